import { type Bin, copyDemands, type Demand, type StepBudget } from './packing';
import {
  type BasisRow,
  createBasis,
  getDotProduct,
  getDualPrices,
  pivotPattern,
} from './patternBasis';
import { findBestPattern, IMPROVING_VALUE } from './patternPricing';
import type { Task } from './task';

// Fixing slightly fewer bins than the LP uses leaves the remainder enough items to pack well.
const ROUNDING_MARGIN = 0.3;
// Keeps floating-point residue from raising the bound.
const BOUND_TOLERANCE = 1e-6;

type PatternSolution = { lowerBound: number; fixedBins: Bin[]; remainingDemands: Demand[] };

/**
 * Stage 4. Solves the Gilmore-Gomory relaxation, in which a pattern may be used a fractional
 * number of times, by column generation. Rounding the usages down fixes most of the bins.
 */
export function* solvePatternLp(
  demands: Demand[],
  capacity: number,
  budget: StepBudget,
): Task<PatternSolution> {
  const basis = createBasis(demands, capacity);
  const counts = demands.map(({ count }) => count);
  let lowerBound = 0;
  while (budget.remainingSteps > 0) {
    const prices = getDualPrices(basis).map((price) => Math.max(0, price));
    const { pattern, value, isExact } = findBestPattern(demands, prices, capacity, budget);
    if (isExact) {
      // No bin is worth more than `value`. This holds for any prices, optimal or not.
      const farleyBound = getDotProduct(prices, counts) / value;
      lowerBound = Math.max(lowerBound, Math.ceil(farleyBound - BOUND_TOLERANCE));
    }
    if (value <= IMPROVING_VALUE) break;
    pivotPattern(basis, pattern);
    budget.remainingSteps -= demands.length * demands.length;
    yield;
  }
  return { lowerBound, ...fixBins(basis, demands) };
}

function fixBins(basis: BasisRow[], demands: Demand[]): Omit<PatternSolution, 'lowerBound'> {
  const remainingDemands = copyDemands(demands);
  const fixedBins: Bin[] = [];
  for (const { pattern, usage } of basis) {
    const bin = demands.flatMap(({ size }, index) => Array<number>(pattern[index]!).fill(size));
    const availableCopies = remainingDemands.map(({ count }, index) =>
      pattern[index] ? count / pattern[index] : Infinity,
    );
    const copyCount = Math.floor(
      Math.max(0, Math.min(usage - ROUNDING_MARGIN, ...availableCopies)),
    );
    remainingDemands.forEach((demand, index) => (demand.count -= copyCount * pattern[index]!));
    fixedBins.push(...Array<Bin>(copyCount).fill(bin));
  }
  return { fixedBins, remainingDemands: remainingDemands.filter(({ count }) => count > 0) };
}
