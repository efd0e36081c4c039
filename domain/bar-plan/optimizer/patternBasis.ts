import type { Demand } from './packing';
import type { Pattern } from './patternPricing';

/** One row of a revised simplex tableau: a basic pattern and its row of the basis inverse. */
export type BasisRow = { pattern: Pattern; usage: number; inverseRow: number[] };

const PIVOT_TOLERANCE = 1e-9;

/** Creates a feasible basis in which each pattern holds items of one size. */
export function createBasis(demands: Demand[], capacity: number): BasisRow[] {
  return demands.map(({ size, count }, rowIndex) => {
    const countPerBin = Math.min(count, Math.floor(capacity / size));
    return {
      pattern: demands.map((_, index) => (index === rowIndex ? countPerBin : 0)),
      usage: count / countPerBin,
      inverseRow: demands.map((_, index) => (index === rowIndex ? 1 / countPerBin : 0)),
    };
  });
}

/** Gives the dual price of each demand. Every pattern costs one bin. */
export function getDualPrices(basis: BasisRow[]): number[] {
  const prices = basis.map(() => 0);
  for (const { inverseRow } of basis) addMultiple(prices, inverseRow, 1);
  return prices;
}

/** Pivots `pattern` into `basis`, in place of the pattern whose usage first falls to zero. */
export function pivotPattern(basis: BasisRow[], pattern: Pattern): void {
  const directions = basis.map(({ inverseRow }) => getDotProduct(inverseRow, pattern));
  const ratios = basis.map(({ usage }, index) =>
    directions[index]! > PIVOT_TOLERANCE ? usage / directions[index]! : Infinity,
  );
  const usage = Math.min(...ratios);
  const pivotIndex = ratios.indexOf(usage);
  const inverseRow = basis[pivotIndex]!.inverseRow.map((entry) => entry / directions[pivotIndex]!);

  basis.forEach((row, index) => {
    row.usage = Math.max(0, row.usage - directions[index]! * usage);
    addMultiple(row.inverseRow, inverseRow, -directions[index]!);
  });
  basis[pivotIndex] = { pattern, usage, inverseRow };
}

export function getDotProduct(first: number[], second: number[]): number {
  let total = 0;
  for (let index = 0; index < first.length; index++) total += first[index]! * second[index]!;
  return total;
}

function addMultiple(target: number[], source: number[], factor: number): void {
  for (let index = 0; index < target.length; index++) target[index]! += factor * source[index]!;
}
