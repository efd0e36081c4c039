import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/services/device/deviceServices';
import { createEmitter, type Emitter } from '@/utils/createEmitter';

import { migrateDatabase } from './migrateDatabase';
import type { Topic } from './topics';

export type Sql = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** An open transaction. Subscribers receive `changedTopics` after the commit. */
export type WriteContext = { db: Sql; changedTopics: Set<Topic> };

export type Database = {
  read: <Result>(run: (db: Sql) => PromiseLike<Result>) => Promise<Result>;
  write: <Result>(run: (context: WriteContext) => Promise<Result>) => Promise<Result>;
  subscribe: Emitter<ReadonlySet<Topic>>['subscribe'];
  close: () => Promise<void>;
};

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execute('PRAGMA journal_mode = WAL');
  await migrateDatabase(connection);

  const db = drizzle(async (sql, params, method) => {
    const rows = await connection.query(sql, params);
    // For 'get', drizzle expects the row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  // There is one connection, so without the mutex a read would see an uncommitted transaction.
  const mutex = new Mutex();
  const changes = createEmitter<ReadonlySet<Topic>>();

  return {
    read: (run) => mutex.runExclusive(async () => run(db)),
    async write(run) {
      const changedTopics = new Set<Topic>();
      const result = await mutex.runExclusive(() =>
        db.transaction((transaction) => run({ db: transaction, changedTopics })),
      );
      if (changedTopics.size > 0) changes.emit(changedTopics);
      return result;
    },
    subscribe: changes.subscribe,
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
