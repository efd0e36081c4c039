import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import { getUnitKey, type PieceUnit } from '@/domain/production/pieceChecks';
import type { Bar, BarPlan, Opening, PlannedPart, ProfileRole } from '@/types/records';

import { getGroupKey, listPieceGroups, type PieceGroup } from './planGroups';

/** A saved part with the details that come from its opening. */
export type PartView = PlannedPart & Pick<Opening, 'ref' | 'room'> & { role: ProfileRole };

/** One physical piece. `key` is its getUnitKey. */
export type PieceView = PartView & PieceUnit & { key: string };

export type BarView = Omit<Bar, 'pieces'> & {
  index: number;
  /** A remnant is the rest of a bar that was partly cut under an earlier plan. */
  source: 'new' | 'offcut' | 'remnant';
  pieces: PieceView[];
};

type OutdatedReason = 'opening_changed' | 'offcut_taken' | 'planned_again';

export type PlanView = Pick<PieceGroup, 'roles' | 'supplierName'> & {
  plan: BarPlan;
  bars: BarView[];
  oversizeParts: PartView[];
  /** Null for a current plan. Any other cannot be printed or cut from. */
  outdatedReason: OutdatedReason | null;
};

export type ProjectPlans = {
  openings: Opening[];
  pieceGroups: PieceGroup[];
  /** In the order of the cutting list, and oldest first within a group. */
  views: PlanView[];
};

/** The id of the plan that reserved or consumed each offcut, by offcut id. */
type OffcutHolders = ReadonlyMap<string, string | null>;

/** Joins a project's saved plans with its openings, and finds the plans that are out of date. */
export function buildProjectPlans(
  items: readonly OpeningWithVariant[],
  plans: readonly BarPlan[],
  offcutHolders: OffcutHolders,
): ProjectPlans {
  const openings = items.map(({ opening }) => opening);
  const openingsById = new Map(openings.map((opening) => [opening.id, opening]));
  const pieceGroups = listPieceGroups(items);
  const getGroupIndex = ({ group }: BarPlan) => {
    const planKey = getGroupKey(group);
    return pieceGroups.findIndex(({ key }) => key === planKey);
  };

  // Two devices can plan the same piece offline. The newer plan keeps it.
  const plannedKeys = new Set<string>();
  const views = sortNewestFirst(plans).map((plan) => {
    const view = buildPlanView(plan, pieceGroups[getGroupIndex(plan)], openingsById);
    const keys = listPieces(view).map(({ key }) => key);
    if (hasLostOffcut(plan, offcutHolders)) view.outdatedReason ??= 'offcut_taken';
    if (keys.some((key) => plannedKeys.has(key))) view.outdatedReason ??= 'planned_again';
    if (isCurrent(view)) for (const key of keys) plannedKeys.add(key);
    return view;
  });
  views.reverse().sort((first, second) => getGroupIndex(first.plan) - getGroupIndex(second.plan));
  return { openings, pieceGroups, views };
}

export function isCurrent(view: PlanView): boolean {
  return view.outdatedReason === null;
}

export function listPieces({ bars }: PlanView): PieceView[] {
  return bars.flatMap((bar) => bar.pieces);
}

export function sortNewestFirst(plans: readonly BarPlan[]): BarPlan[] {
  return [...plans].sort(
    (first, second) =>
      Date.parse(second.created_at) - Date.parse(first.created_at) ||
      (first.id < second.id ? -1 : 1),
  );
}

function hasLostOffcut({ id, bars }: BarPlan, offcutHolders: OffcutHolders): boolean {
  return bars.some(({ offcut_id }) => offcut_id !== null && offcutHolders.get(offcut_id) !== id);
}

function buildPlanView(
  plan: BarPlan,
  pieceGroup: PieceGroup | undefined,
  openingsById: Map<string, Opening>,
): PlanView {
  // A recalculation gives pieces new ids, and a change of colour moves them to another group.
  const rolesByPieceId = new Map(pieceGroup?.rows.map(({ piece }) => [piece.id, piece.role]));
  const hasChangedOpening = plan.parts.some((part) => !rolesByPieceId.has(part.cut_piece_id));

  const partsById = new Map<string, PartView>();
  for (const part of plan.parts) {
    const { ref = '', room = '' } = openingsById.get(part.opening_id) ?? {};
    const role = rolesByPieceId.get(part.cut_piece_id) ?? 'other';
    partsById.set(part.cut_piece_id, { ...part, ref, room, role });
  }
  return {
    plan,
    roles: pieceGroup?.roles ?? [],
    supplierName: pieceGroup?.supplierName ?? plan.group.manufacturer ?? '',
    bars: plan.bars.map((bar, index) => ({
      ...bar,
      index,
      source: getBarSource(plan, bar),
      pieces: bar.pieces.map((piece) => ({
        ...partsById.get(piece.cut_piece_id)!,
        ...piece,
        key: getUnitKey(piece),
      })),
    })),
    oversizeParts: plan.oversize_piece_ids.flatMap((id) => partsById.get(id) ?? []),
    outdatedReason: hasChangedOpening ? 'opening_changed' : null,
  };
}

function getBarSource(plan: BarPlan, bar: Bar): BarView['source'] {
  if (bar.offcut_id !== null) return 'offcut';
  return bar.stock_mm === plan.stock_length_mm ? 'new' : 'remnant';
}
