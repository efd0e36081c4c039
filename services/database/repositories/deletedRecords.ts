import { and, desc, eq, isNotNull } from 'drizzle-orm';

import type { RecordReader } from '@/services/database/recordReader';
import { records } from '@/services/database/schema';
import type { RecordOf, RecordType } from '@/types/records';

const MAX_RECORD_COUNT = 100;

/** Returns the latest tombstones of `type`, most recently deleted first. */
export async function listDeletedRecords<Type extends RecordType>(
  reader: RecordReader,
  type: Type,
): Promise<RecordOf<Type>[]> {
  const rows: unknown[] = await reader.query([type], (db) =>
    db
      .select()
      .from(records)
      .where(and(eq(records.type, type), isNotNull(records.deleted_at)))
      .orderBy(desc(records.deleted_at))
      .limit(MAX_RECORD_COUNT),
  );
  return rows as RecordOf<Type>[];
}
