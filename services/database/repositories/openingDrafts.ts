import { like } from 'drizzle-orm';

import type { OpeningDraft } from '@/domain/opening-form/openingDraft';
import type { RecordReader } from '@/services/database/recordReader';
import type { RecordTransaction } from '@/services/database/recordStore';
import { drafts } from '@/services/database/schema';

import { deleteDraft, getDraft, saveDraft } from './drafts';

const KEY_PREFIX = 'opening:';

export function getOpeningDraft(
  reader: RecordReader,
  openingId: string,
): Promise<OpeningDraft | null> {
  return getDraft(reader, KEY_PREFIX + openingId);
}

export async function listOpeningDrafts(reader: RecordReader): Promise<OpeningDraft[]> {
  const rows = await reader.query(['drafts'], (db) =>
    db
      .select()
      .from(drafts)
      .where(like(drafts.key, `${KEY_PREFIX}%`)),
  );
  return rows.map((row) => row.content as OpeningDraft);
}

export function saveOpeningDraft(tx: RecordTransaction, draft: OpeningDraft): Promise<void> {
  return saveDraft(tx, KEY_PREFIX + draft.openingId, draft);
}

export function deleteOpeningDraft(tx: RecordTransaction, openingId: string): Promise<void> {
  return deleteDraft(tx, KEY_PREFIX + openingId);
}
