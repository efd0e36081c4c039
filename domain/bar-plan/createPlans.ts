import { listPieceUnits, type PieceUnit } from '@/domain/production/pieceChecks';
import type { BarPlan, PlanGroup, PlannedPart } from '@/types/records';

import { countPieces, PIECE_LIMIT } from './barPlanInput';
import type { CheckedKeys } from './cutProgress';
import type { Leftover } from './offcutRules';
import type { TaskOptions } from './optimizer/task';
import { planBars } from './planBars';
import { getMaterialKey, type PieceGroup } from './planGroups';
import { createUnplannedTest, type PlanRequest } from './planRequests';
import { getStockLength, type PlanSettings } from './planSettings';
import type { ProjectPlans } from './planViews';

/** A plan before it is saved. */
export type PlanDraft = Omit<BarPlan, 'id' | 'project_id' | 'created_at'>;

type PendingPart = { part: PlannedPart; units: PieceUnit[]; qty: number };
type PendingGroup = { group: PlanGroup; pendingParts: PendingPart[] };
type Workshop = {
  projectPlans: ProjectPlans;
  checkedKeys: CheckedKeys;
  leftovers: readonly Leftover[];
};

export class TooManyPiecesError extends Error {
  constructor(readonly code: string) {
    super(`The group of profile ${code} has more than ${PIECE_LIMIT} pieces to plan.`);
  }
}

/** Plans each group that `request` leaves pieces in, one after the other. */
export async function createPlans(
  request: PlanRequest,
  workshop: Workshop,
  { signal, onProgress }: TaskOptions = {},
): Promise<PlanDraft[]> {
  const pendingGroups = listPendingGroups(request, workshop);
  const oversizeGroup = pendingGroups.find(
    ({ pendingParts }) => countPieces(pendingParts) > PIECE_LIMIT,
  );
  if (oversizeGroup) throw new TooManyPiecesError(oversizeGroup.group.code);

  const leftovers = new Set(request.settings.usesOffcuts ? workshop.leftovers : []);
  const drafts: PlanDraft[] = [];
  for (const [index, pendingGroup] of pendingGroups.entries()) {
    const reportProgress = (progress: number) =>
      onProgress?.((index + progress) / pendingGroups.length);
    reportProgress(0);
    drafts.push(
      await planGroup(pendingGroup, request.settings, leftovers, {
        signal,
        onProgress: reportProgress,
      }),
    );
  }
  return drafts;
}

function listPendingGroups(
  request: PlanRequest,
  { projectPlans, checkedKeys }: Workshop,
): PendingGroup[] {
  const replacedIds = new Set(request.replacedViews.map(({ plan }) => plan.id));
  const remainingViews = projectPlans.views.filter(({ plan }) => !replacedIds.has(plan.id));
  const cutKeys = new Set(checkedKeys);
  if (request.miscutPiece) cutKeys.delete(request.miscutPiece.key);
  const isUnplanned = createUnplannedTest(remainingViews, cutKeys);

  function listPendingParts({ rows }: PieceGroup): PendingPart[] {
    return rows.flatMap(({ opening, piece }) => {
      if (!request.openingIds.has(opening.id)) return [];
      const { id, name, length_mm, angle_deg, end_angle_deg } = piece;
      const part = {
        cut_piece_id: id,
        opening_id: opening.id,
        name,
        length_mm,
        angle_deg,
        end_angle_deg,
      };
      const units = listPieceUnits({ id: opening.id, cut_pieces: [piece] }).filter(isUnplanned);
      return units.length > 0 ? { part, units, qty: units.length } : [];
    });
  }

  return projectPlans.pieceGroups
    .map((pieceGroup) => ({ group: pieceGroup.group, pendingParts: listPendingParts(pieceGroup) }))
    .filter(({ pendingParts }) => pendingParts.length > 0);
}

/** Removes the leftovers that the plan cuts from `leftovers`. */
async function planGroup(
  { group, pendingParts }: PendingGroup,
  settings: PlanSettings,
  leftovers: Set<Leftover>,
  options: TaskOptions,
): Promise<PlanDraft> {
  const { kerf_mm, end_trim_mm } = settings;
  const stock_length_mm = getStockLength(settings, group);
  const materialKey = getMaterialKey(group);
  const matches = [...leftovers].filter(
    (leftover) => getMaterialKey(leftover.group) === materialKey,
  );

  const { bars, ...figures } = await planBars(
    {
      stock_length_mm,
      kerf_mm,
      end_trim_mm,
      pieces: pendingParts.map(({ part, qty }) => ({ ...part, id: part.cut_piece_id, qty })),
      offcuts: matches.map(({ length_mm }, index) => ({ id: String(index), length_mm })),
    },
    options,
  );

  const unitsByPieceId = new Map(pendingParts.map(({ part, units }) => [part.cut_piece_id, units]));
  const savedBars = bars.map((bar) => {
    const leftover = bar.offcut_id === null ? undefined : matches[Number(bar.offcut_id)];
    if (leftover) leftovers.delete(leftover);
    const pieces = bar.pieces.map((cut_piece_id) => ({
      cut_piece_id,
      unit_index: unitsByPieceId.get(cut_piece_id)!.shift()!.unit_index,
    }));
    return { ...bar, offcut_id: leftover?.offcut_id ?? null, pieces };
  });
  const parts = pendingParts.map(({ part }) => part);
  return { group, stock_length_mm, kerf_mm, end_trim_mm, parts, bars: savedBars, ...figures };
}
