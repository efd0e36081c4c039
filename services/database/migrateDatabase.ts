import type { SqlConnection } from '@/services/device/deviceServices';

import bundle from './migrations/migrations';

/** Applies, each in its own transaction, the bundled migrations after `PRAGMA user_version`. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const scripts: string[] = Object.values(bundle.migrations);
  const rows = await connection.query('PRAGMA user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  for (const [index, script] of scripts.entries()) {
    if (index < appliedCount) continue;
    await connection.execute(`BEGIN; ${script}\nPRAGMA user_version = ${index + 1}; COMMIT;`);
  }
}
