import { eq } from 'drizzle-orm';

import type { OpeningProgress } from '@/domain/production/openingProgress';
import { getPieceCheckId, getUnitKey, type PieceUnit } from '@/domain/production/pieceChecks';
import type { RecordReader } from '@/services/database/recordReader';
import type { RecordStore, RecordTransaction } from '@/services/database/recordStore';
import { openingSummaries } from '@/services/database/schema';
import type { Opening, OpeningStage } from '@/types/records';

import { consumeOffcuts } from './offcuts';

const PROGRESS_COLUMNS = {
  stage: openingSummaries.stage,
  piece_count: openingSummaries.piece_count,
  checked_count: openingSummaries.checked_count,
};

/** Returns the progress of each opening in the project, by opening id. */
export async function getProjectProgress(
  reader: RecordReader,
  projectId: string,
): Promise<Record<string, OpeningProgress>> {
  const rows = await reader.query([`opening_summaries:${projectId}`], (db) =>
    db
      .select({ opening_id: openingSummaries.opening_id, ...PROGRESS_COLUMNS })
      .from(openingSummaries)
      .where(eq(openingSummaries.project_id, projectId)),
  );
  return Object.fromEntries(rows.map(({ opening_id, ...progress }) => [opening_id, progress]));
}

export async function getOpeningProgress(
  reader: RecordReader,
  openingId: string,
): Promise<OpeningProgress | null> {
  const [progress] = await reader.query(
    [`opening:${openingId}`, `piece_check:${openingId}`, `opening_stage:${openingId}`],
    (db) =>
      db
        .select(PROGRESS_COLUMNS)
        .from(openingSummaries)
        .where(eq(openingSummaries.opening_id, openingId)),
  );
  return progress ?? null;
}

/** Returns the getUnitKey of each checked unit, including those of earlier calculations. */
export async function getCheckedUnitKeys(
  reader: RecordReader,
  openingIds: readonly string[],
): Promise<Set<string>> {
  const checks = await reader.listChildren('piece_check', openingIds);
  return new Set(checks.filter((check) => check.checked).map(getUnitKey));
}

export async function savePieceChecks(
  tx: RecordTransaction,
  units: readonly PieceUnit[],
  checked: boolean,
): Promise<void> {
  for (const { opening_id, cut_piece_id, unit_index } of units) {
    const id = getPieceCheckId({ cut_piece_id, unit_index });
    tx.save('piece_check', { id, opening_id, cut_piece_id, unit_index, checked });
  }
  if (checked) await consumeOffcuts(tx, units);
}

export function setPiecesChecked(
  store: RecordStore,
  units: readonly PieceUnit[],
  checked: boolean,
): Promise<void> {
  return store.transaction((tx) => savePieceChecks(tx, units, checked));
}

export function setOpeningStage(
  store: RecordStore,
  opening: Pick<Opening, 'id' | 'calculation_id'>,
  stage: OpeningStage['stage'],
): Promise<void> {
  return store.transaction(async (tx) => {
    const progress = await getOpeningProgress(tx, opening.id);
    if (!progress || progress.stage === 'to_cut') {
      throw new Error(`Stage ${stage} requires every piece of opening ${opening.id} checked.`);
    }
    tx.save('opening_stage', { id: opening.calculation_id, opening_id: opening.id, stage });
  });
}
