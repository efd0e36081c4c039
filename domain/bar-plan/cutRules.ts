import type { Angle } from '@/types/records';
import { sumBy } from '@/utils/sumBy';

/** The geometry of a piece. `angle_deg` defaults to 90, and `end_angle_deg` to `angle_deg`. */
export type Cut = { length_mm: number; angle_deg?: Angle; end_angle_deg?: Angle };

export type SawSettings = { kerf_mm: number; end_trim_mm: number };

/**
 * Gives the length that a piece needs in the fit test. A blade at 45° takes kerf x √2 along the
 * bar, so a mitred piece needs more than the kerf that the reported figures count.
 */
export function getReservedLength(cut: Cut, kerf_mm: number): number {
  const isMitred = cut.angle_deg === 45 || cut.end_angle_deg === 45;
  return cut.length_mm + (isMitred ? Math.ceil(kerf_mm * Math.SQRT2) : kerf_mm);
}

/** Gives the reported offcut: the stock less each piece's length and kerf. */
export function getOffcutLength(stock_mm: number, cuts: Cut[], kerf_mm: number): number {
  return Math.max(
    0,
    cuts.reduce((rest, cut) => rest - cut.length_mm - kerf_mm, stock_mm),
  );
}

/** Gives the length that the blade turns into chips. */
export function getSawLoss(stock_mm: number, cuts: Cut[], kerf_mm: number): number {
  return getOffcutLength(stock_mm, cuts, 0) - getOffcutLength(stock_mm, cuts, kerf_mm);
}

/** Gives the length that is certain to remain: the offcut less the end trim and mitre reserves. */
export function getUsableOffcutLength(
  stock_mm: number,
  cuts: Cut[],
  { kerf_mm, end_trim_mm }: SawSettings,
): number {
  return Math.max(
    0,
    cuts.reduce((rest, cut) => rest - getReservedLength(cut, kerf_mm), stock_mm - end_trim_mm),
  );
}

/** Gives the share of the stock that no piece or kerf consumes, from 0 to 100. */
export function getWastePercentage(bars: { stock_mm: number; offcut_mm: number }[]): number {
  const totalStock = sumBy(bars, (bar) => bar.stock_mm);
  const totalOffcut = sumBy(bars, (bar) => bar.offcut_mm);
  return totalStock === 0 ? 0 : (totalOffcut * 100) / totalStock;
}

// Each saw setup differs from the one before it at one end only.
const SETUP_ORDER = ['45/45', '45/90', '90/90', '90/45'];

function getSetupRank({ angle_deg = 90, end_angle_deg = angle_deg }: Cut): number {
  return SETUP_ORDER.indexOf(`${angle_deg}/${end_angle_deg}`);
}

/** Orders the pieces of a bar for the fewest angle changes, longest first within one setup. */
export function compareCuts(first: Cut, second: Cut): number {
  return getSetupRank(first) - getSetupRank(second) || second.length_mm - first.length_mm;
}

export function hasSameAngles(first: Cut, second: Cut): boolean {
  return getSetupRank(first) === getSetupRank(second);
}
