import { eq } from 'drizzle-orm';

import type { Sql, WriteContext } from './database';
import { settings } from './schema';

export type Settings = {
  default_kerf_mm: number;
  minimum_offcut_mm: number;
  catalog_etag: string | null;
  /** Server time minus device time. */
  clock_offset_ms: number;
  database_epoch: string | null;
  /** Null once the first pull is complete. */
  first_pull_progress: { received_count: number; total_count: number } | null;
  last_pulled_at: string | null;
  pull_cursor: string | null;
};

export const DEFAULT_SETTINGS: Settings = {
  default_kerf_mm: 4,
  minimum_offcut_mm: 500,
  catalog_etag: null,
  clock_offset_ms: 0,
  database_epoch: null,
  first_pull_progress: { received_count: 0, total_count: 0 },
  last_pulled_at: null,
  pull_cursor: null,
};

export async function selectSetting<Key extends keyof Settings>(
  db: Sql,
  key: Key,
): Promise<Settings[Key]> {
  const [row] = await db.select().from(settings).where(eq(settings.key, key));
  return row ? (row.value as Settings[Key]) : DEFAULT_SETTINGS[key];
}

export async function writeSetting<Key extends keyof Settings>(
  { db, changedTopics }: WriteContext,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  if ((await selectSetting(db, key)) === value) return;
  await db
    .insert(settings)
    .values({ key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } });
  changedTopics.add(`settings:${key}`);
}
