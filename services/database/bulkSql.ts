import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

// SQLite binds at most 32,766 parameters per statement, and no table has more than 16 columns.
const ROWS_PER_STATEMENT = 1000;

export type RecordKey = { type: RecordType; id: string };

export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}:${id}`;
}

/** Like drizzle's inArray, but binds one parameter, so `values` can have any length. */
export function isOneOf(column: SQLiteColumn, values: Iterable<string>): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify([...values])}))`;
}

/** Returns one primary key condition per record type in `keys`. */
export function buildKeyConditions(
  table: { type: SQLiteColumn; id: SQLiteColumn },
  keys: readonly RecordKey[],
): (SQL | undefined)[] {
  return [...groupBy(keys, (key) => key.type)].map(([type, typeKeys]) => {
    const ids = typeKeys.map((key) => key.id);
    return and(eq(table.type, type), isOneOf(table.id, ids));
  });
}

/** In an upsert, the value that the conflicting insert had for `column`. */
export function getExcludedValue(column: SQLiteColumn): SQL {
  return sql`excluded.${sql.identifier(column.name)}`;
}

/**
 * Returns a SELECT of `rows`, for an insert into `table`. Unlike drizzle's values(), it binds one
 * parameter, which is faster for thousands of rows. Omitted columns are NULL.
 */
export function selectRowValues<Table extends SQLiteTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
): SQL {
  const columns = Object.entries(getTableColumns(table));
  const values = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] == null ? null : column.mapToDriverValue(row[key]))),
  );
  const fields = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  // Without WHERE, SQLite parses the ON of an upsert as a join constraint.
  return sql`SELECT ${fields} FROM json_each(${JSON.stringify(values)}) WHERE true`;
}

/** Calls `write` with slices of `rows` that each fit one statement; never with an empty one. */
export async function writeInChunks<Row>(
  rows: readonly Row[],
  write: (chunk: Row[]) => PromiseLike<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await write(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}
