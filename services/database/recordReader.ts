import type { SQL } from 'drizzle-orm';

import type { Entity, RecordOf, RecordType } from '@/types/records';

import { formatRecordKey, isOneOf } from './bulkSql';
import type { Sql } from './database';
import { selectLiveRows, selectRowsByKey, toEntity, toSyncRecord } from './recordRows';
import { records } from './schema';
import type { Topic } from './topics';

/** Runs a drizzle query. `topics` name the data that it reads. */
export type RunQuery = <Result>(
  topics: readonly Topic[],
  run: (db: Sql) => PromiseLike<Result>,
) => Promise<Result>;

/** All methods but `getRecord` leave out tombstones. Lists are in no particular order. */
export type RecordReader = {
  get: <Type extends RecordType>(type: Type, id: string) => Promise<Entity<Type> | null>;
  getMany: <Type extends RecordType>(type: Type, ids: readonly string[]) => Promise<Entity<Type>[]>;
  list: <Type extends RecordType>(type: Type) => Promise<Entity<Type>[]>;
  listChildren: <Type extends RecordType>(
    type: Type,
    parentIds: string | readonly string[],
  ) => Promise<Entity<Type>[]>;
  /** Returns the record with its updated_at, updated_by and deleted_at. */
  getRecord: <Type extends RecordType>(type: Type, id: string) => Promise<RecordOf<Type> | null>;
  query: RunQuery;
};

function buildTopics(type: RecordType, ids: readonly string[]): Topic[] {
  return ids.map((id) => `${type}:${id}` as const);
}

export function createRecordReader(query: RunQuery): RecordReader {
  async function selectEntities<Type extends RecordType>(
    type: Type,
    topics: readonly Topic[],
    condition?: SQL,
  ): Promise<Entity<Type>[]> {
    const rows = await query(topics, (db) => selectLiveRows(db, type, condition));
    return rows.map((row) => toEntity<object>(row) as Entity<Type>);
  }

  const getMany: RecordReader['getMany'] = (type, ids) =>
    selectEntities(type, buildTopics(type, ids), isOneOf(records.id, ids));

  return {
    query,
    getMany,
    get: async (type, id) => (await getMany(type, [id]))[0] ?? null,
    list: (type) => selectEntities(type, [type]),
    listChildren(type, parentIds) {
      const ids = [parentIds].flat();
      return selectEntities(type, buildTopics(type, ids), isOneOf(records.parent_id, ids));
    },
    async getRecord(type, id) {
      const rows = await query([`${type}:${id}`], (db) => selectRowsByKey(db, [{ type, id }]));
      const row = rows.get(formatRecordKey({ type, id }));
      return row ? (toSyncRecord(row) as RecordOf<typeof type>) : null;
    },
  };
}
