import { buildKeyConditions, getExcludedValue, selectRowValues, writeInChunks } from './bulkSql';
import type { WriteContext } from './database';
import type { RecordRow } from './recordRows';
import { refreshSummaries } from './refreshSummaries';
import { records } from './schema';

export type RowChange = { previous: RecordRow | undefined; next: RecordRow };

async function publishChanges(context: WriteContext, rows: readonly RecordRow[]): Promise<void> {
  for (const { type, id, parent_id } of rows) {
    context.changedTopics.add(type).add(`${type}:${id}`);
    if (parent_id !== null) context.changedTopics.add(`${type}:${parent_id}`);
  }
  await refreshSummaries(context, rows);
}

/** Every change to `records` goes through this module, which keeps summaries and topics right. */
export async function writeRecordRows(
  context: WriteContext,
  changes: readonly RowChange[],
): Promise<void> {
  const nextRows = changes.map((change) => change.next);
  await writeInChunks(nextRows, (chunk) =>
    context.db
      .insert(records)
      .select(selectRowValues(records, chunk))
      .onConflictDoUpdate({
        target: [records.type, records.id],
        set: {
          parent_id: getExcludedValue(records.parent_id),
          updated_at: getExcludedValue(records.updated_at),
          updated_by: getExcludedValue(records.updated_by),
          deleted_at: getExcludedValue(records.deleted_at),
          is_local_edit: getExcludedValue(records.is_local_edit),
          data: getExcludedValue(records.data),
        },
      }),
  );
  // A previous row names the parent that a moved record has left.
  const previousRows = changes.flatMap((change) => change.previous ?? []);
  await publishChanges(context, [...previousRows, ...nextRows]);
}

/** Removes rows from this device without leaving tombstones. */
export async function eraseRecordRows(
  context: WriteContext,
  rows: readonly RecordRow[],
): Promise<void> {
  for (const condition of buildKeyConditions(records, rows)) {
    await context.db.delete(records).where(condition);
  }
  await publishChanges(context, rows);
}
