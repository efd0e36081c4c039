import initSqlJs, { type Database } from 'sql.js';

import type { SqlDatabases, SqlValue } from '@/services/device/deviceServices';

/** Real SQLite, in memory. A database keeps its content until it is deleted, as a file would. */
export function createFakeSqlDatabases(): SqlDatabases & { listNames(): string[] } {
  const databases = new Map<string, Database>();
  return {
    async open(name) {
      const database = databases.get(name) ?? new (await initSqlJs()).Database();
      databases.set(name, database);
      return {
        execute: async (sql) => void database.exec(sql),
        query: async (sql, parameters) =>
          (database.exec(sql, parameters)[0]?.values ?? []) as SqlValue[][],
        close: async () => {},
      };
    },
    async delete(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
    listNames: () => [...databases.keys()],
  };
}
