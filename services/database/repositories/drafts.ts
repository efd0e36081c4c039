import { eq } from 'drizzle-orm';

import type { RecordReader } from '@/services/database/recordReader';
import type { RecordTransaction } from '@/services/database/recordStore';
import { drafts } from '@/services/database/schema';

/** `Content` is the type that the caller saved under `key`. */
export async function getDraft<Content>(
  reader: RecordReader,
  key: string,
): Promise<Content | null> {
  const [row] = await reader.query([`drafts:${key}`], (db) =>
    db.select().from(drafts).where(eq(drafts.key, key)),
  );
  return row ? (row.content as Content) : null;
}

export async function saveDraft(
  tx: RecordTransaction,
  key: string,
  content: object,
): Promise<void> {
  await tx.execute(['drafts', `drafts:${key}`], (db) =>
    db
      .insert(drafts)
      .values({ key, content })
      .onConflictDoUpdate({ target: drafts.key, set: { content } }),
  );
}

export async function deleteDraft(tx: RecordTransaction, key: string): Promise<void> {
  await tx.execute(['drafts', `drafts:${key}`], (db) =>
    db.delete(drafts).where(eq(drafts.key, key)),
  );
}
