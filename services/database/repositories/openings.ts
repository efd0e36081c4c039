import { listChangedLengths, type PieceChange } from '@/domain/cut-list/listChangedLengths';
import type { MediaChanges } from '@/domain/media/mediaChanges';
import { applyInput, type OpeningEdit } from '@/domain/opening-form/applyInput';
import type { OpeningFormOptions } from '@/domain/opening-form/formValues';
import { filterCurrentChecks } from '@/domain/production/pieceChecks';
import type { RecordReader } from '@/services/database/recordReader';
import { toEntity } from '@/services/database/recordRows';
import type { RecordStore } from '@/services/database/recordStore';
import type { Opening } from '@/types/records';

import { listDeletedRecords } from './deletedRecords';
import { saveMediaChanges } from './media';
import { deleteOpeningDraft } from './openingDrafts';
import { listSeries } from './series';
import { getVariantUsage } from './variants';

/** What saving an edit does to the pieces that the workshop has checked. */
export type CheckReset = { checkedCount: number; changes: PieceChange[] };

export async function getOpeningFormOptions(
  reader: RecordReader,
  projectId: string,
  companyId: string,
): Promise<OpeningFormOptions> {
  const series = await listSeries(reader);
  const deletedRecords = await listDeletedRecords(reader, 'series');
  const deletedSeries = deletedRecords.map(({ id, data }) => ({ ...data, id }));
  const { variants } = await getVariantUsage(reader, projectId);
  const company = await reader.get('company', companyId);
  const defaultViewSide = company?.default_view_side ?? 'internal';
  return { series, deletedSeries, variants, defaultViewSide };
}

/** Includes a deleted opening, which saving restores. */
async function getStoredOpening(reader: RecordReader, id: string): Promise<Opening | null> {
  const record = await reader.getRecord('opening', id);
  return record && toEntity(record);
}

/** Returns null if saving `edit` clears no check. `changes` lists checked pieces only. */
export async function getCheckReset(
  reader: RecordReader,
  edit: OpeningEdit,
  createId: () => string,
): Promise<CheckReset | null> {
  const stored = await getStoredOpening(reader, edit.id);
  const edited = stored && applyInput(edit, stored, createId);
  if (!stored || !edited || edited.calculation_id === stored.calculation_id) return null;

  const checks = filterCurrentChecks(stored, await reader.listChildren('piece_check', edit.id));
  if (checks.length === 0) return null;
  const checkedIds = new Set(checks.map((check) => check.cut_piece_id));
  const changes = listChangedLengths(stored, edited).filter(
    ({ before }) => before && checkedIds.has(before.id),
  );
  return { checkedCount: checks.length, changes };
}

/**
 * Saves the opening with its media and deletes its draft, in one transaction. Returns null, and
 * writes nothing, if the edit needs a calculation and has no series.
 */
export function saveOpening(
  store: RecordStore,
  edit: OpeningEdit,
  mediaChanges: MediaChanges,
  createId: () => string,
): Promise<Opening | null> {
  return store.transaction(async (tx) => {
    const opening = applyInput(edit, await getStoredOpening(tx, edit.id), createId);
    if (!opening) return null;
    tx.save('opening', opening);
    await saveMediaChanges(tx, opening.id, mediaChanges);
    await deleteOpeningDraft(tx, opening.id);
    return opening;
  });
}
