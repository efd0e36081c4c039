import { openDatabase } from '@/services/database/database';
import { createRecordStore, type RecordStore } from '@/services/database/recordStore';
import type { Role } from '@/types/records';

import { createFakeSqlDatabases } from './fakeSqlDatabases';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';

/** An empty, migrated store in memory, with no sync engine. */
export async function createTestStore(role: Role = 'admin'): Promise<RecordStore> {
  const database = await openDatabase(await createFakeSqlDatabases().open('test'));
  return createRecordStore(database, () => ({ user_id: TEST_USER_ID, role }));
}
