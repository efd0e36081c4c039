import { getUnitKey, listPieceUnits, type PieceUnit } from '@/domain/production/pieceChecks';
import type { Opening } from '@/types/records';

import { type CheckedKeys, isBarFinished, isBarStarted } from './cutProgress';
import { getSavedSettings, type PlanSettings } from './planSettings';
import {
  isCurrent,
  listPieces,
  type PieceView,
  type PlanView,
  type ProjectPlans,
} from './planViews';

/** Plans the uncut pieces of some openings, except those in a plan that is not replaced. */
export type PlanRequest = {
  openingIds: ReadonlySet<string>;
  replacedViews: PlanView[];
  settings: PlanSettings;
  /** A piece that took its length from its bar, and has to be cut again. */
  miscutPiece?: PieceView;
};

export function isPlanFinished(view: PlanView, checkedKeys: CheckedKeys): boolean {
  return (
    isCurrent(view) &&
    view.oversizeParts.length === 0 &&
    view.bars.every((bar) => isBarFinished(bar, checkedKeys))
  );
}

/** Replaces the unfinished plans of the openings. Plans that hold only other openings stay. */
export function buildOpeningsRequest(
  { views }: ProjectPlans,
  checkedKeys: CheckedKeys,
  openingIds: ReadonlySet<string>,
  settings: PlanSettings,
): PlanRequest {
  const replacedViews = views.filter(
    (view) =>
      !isPlanFinished(view, checkedKeys) &&
      view.plan.parts.some((part) => openingIds.has(part.opening_id)),
  );
  return { openingIds, replacedViews, settings };
}

/** Adds plans for `openings` and leaves every saved plan as it is. */
export function buildAdditionRequest(
  openings: readonly Opening[],
  settings: PlanSettings,
): PlanRequest {
  return { openingIds: new Set(openings.map(({ id }) => id)), replacedViews: [], settings };
}

export function buildOutdatedRequest({ views }: ProjectPlans, settings: PlanSettings): PlanRequest {
  const replacedViews = views.filter((view) => !isCurrent(view));
  return { openingIds: getOpeningIds(replacedViews), replacedViews, settings };
}

export function buildRecutRequest(view: PlanView, miscutPiece: PieceView): PlanRequest {
  const settings = getSavedSettings([view.plan], view.plan.kerf_mm);
  return { openingIds: getOpeningIds([view]), replacedViews: [view], settings, miscutPiece };
}

export function isReplacingStartedPlan(
  { replacedViews }: PlanRequest,
  checkedKeys: CheckedKeys,
): boolean {
  return replacedViews.some((view) => view.bars.some((bar) => isBarStarted(bar, checkedKeys)));
}

export function listPlannableOpenings({ openings }: ProjectPlans): Opening[] {
  return openings.filter((opening) => opening.cut_pieces.length > 0);
}

export function getOpeningIds(views: readonly PlanView[]): Set<string> {
  return new Set(views.flatMap(({ plan }) => plan.parts.map((part) => part.opening_id)));
}

/** Creates a test for a piece that is not cut, and that none of `views` plans or lists as oversize. */
export function createUnplannedTest(
  views: readonly PlanView[],
  checkedKeys: CheckedKeys,
): (unit: PieceUnit) => boolean {
  const plannedKeys = new Set(views.flatMap(listPieces).map(({ key }) => key));
  const oversizeIds = new Set(views.flatMap(({ plan }) => plan.oversize_piece_ids));
  return (unit) => {
    const key = getUnitKey(unit);
    return !checkedKeys.has(key) && !plannedKeys.has(key) && !oversizeIds.has(unit.cut_piece_id);
  };
}

/** Lists the openings with an unplanned piece, except those that an out-of-date plan stands for. */
export function listUncoveredOpenings(
  { openings, views }: ProjectPlans,
  checkedKeys: CheckedKeys,
): Opening[] {
  const outdatedOpeningIds = getOpeningIds(views.filter((view) => !isCurrent(view)));
  const isUnplanned = createUnplannedTest(views, checkedKeys);
  return openings.filter(
    (opening) => !outdatedOpeningIds.has(opening.id) && listPieceUnits(opening).some(isUnplanned),
  );
}
