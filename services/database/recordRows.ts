import { dequal } from 'dequal';
import { and, eq, isNull, type SQL } from 'drizzle-orm';

import type { RecordOf, RecordType, SyncRecord } from '@/types/records';

import { buildKeyConditions, formatRecordKey, type RecordKey } from './bulkSql';
import type { Sql } from './database';
import { records } from './schema';

/** The parent_id of the official series, which come from the catalog and not from a pull. */
export const OFFICIAL_CATALOG_ID = 'official_catalog';

type LocalColumns = { parent_id: string | null; is_local_edit: boolean };

export type RecordRow<Type extends RecordType = RecordType> = RecordOf<Type> & LocalColumns;

function getParentId(record: SyncRecord): string | null {
  switch (record.type) {
    case 'project':
      return record.data.client_id;
    case 'variant':
    case 'opening':
    case 'survey_signature':
    case 'bar_plan':
      return record.data.project_id;
    case 'media':
    case 'piece_check':
    case 'opening_stage':
      return record.data.opening_id;
    case 'offcut':
      return record.data.reserved_by_bar_plan_id;
    case 'series':
      return record.data.source === 'official' ? OFFICIAL_CATALOG_ID : null;
    default:
      return null;
  }
}

export function toRecordRow(record: SyncRecord, is_local_edit: boolean): RecordRow {
  return { ...record, parent_id: getParentId(record), is_local_edit };
}

export function toSyncRecord({ parent_id, is_local_edit, ...record }: RecordRow): SyncRecord {
  return record;
}

export function toEntity<Data>(record: { id: string; data: Data }): Data & { id: string } {
  return { ...record.data, id: record.id };
}

function getEditableData(record: SyncRecord): SyncRecord['data'] {
  // Only the server sets object_key.
  return record.type === 'media' ? { ...record.data, object_key: null } : record.data;
}

/** Compares what a member can edit, ignoring who made each version and when. */
export function hasSameContent(first: SyncRecord, second: SyncRecord): boolean {
  return (
    (first.deleted_at === null) === (second.deleted_at === null) &&
    dequal(getEditableData(first), getEditableData(second))
  );
}

/** Selects the rows of `type` that match `condition` and are not tombstones. */
export async function selectLiveRows<Type extends RecordType>(
  db: Sql,
  type: Type,
  condition?: SQL,
): Promise<RecordRow<Type>[]> {
  const rows = await db
    .select()
    .from(records)
    .where(and(eq(records.type, type), isNull(records.deleted_at), condition));
  return rows as RecordRow<Type>[];
}

/** Selects rows, tombstones included, into a map keyed by formatRecordKey. */
export async function selectRowsByKey(
  db: Sql,
  keys: readonly RecordKey[],
): Promise<Map<string, RecordRow>> {
  const rowsByKey = new Map<string, RecordRow>();
  for (const condition of buildKeyConditions(records, keys)) {
    const rows = (await db.select().from(records).where(condition)) as RecordRow[];
    for (const row of rows) rowsByKey.set(formatRecordKey(row), row);
  }
  return rowsByKey;
}
