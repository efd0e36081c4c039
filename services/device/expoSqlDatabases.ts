import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDatabases, SqlValue } from './deviceServices';

async function queryRows(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

export const expoSqlDatabases: SqlDatabases = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    return {
      execute: (sql) => database.execAsync(sql),
      query: (sql, parameters) => queryRows(database, sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  delete: (name) => deleteDatabaseAsync(name),
};
