// The optimizer solves plain bin packing: an item is a piece with its kerf and mitre reserve, and
// a bin is a bar less its end trim. All sizes are integers.

/** The items of one size. */
export type Demand = { size: number; count: number };

export type PackingProblem = {
  /** The capacity of a new bin. No item is larger. */
  capacity: number;
  /** The capacities of the stock offcuts, in ascending order. Using them costs nothing. */
  offcutCapacities: number[];
  /** In descending order of size. */
  demands: Demand[];
};

/** The sizes of the items in one bin. */
export type Bin = number[];

export type Packing = {
  /** One bin, possibly empty, for each entry of `offcutCapacities`. */
  offcutBins: Bin[];
  /** The optimizer minimizes the number of these. */
  newBins: Bin[];
};

/** The search steps that remain. Counting steps instead of time keeps results deterministic. */
export type StepBudget = { remainingSteps: number };

export function sumSizes(bin: Bin): number {
  return bin.reduce((total, size) => total + size, 0);
}

export function sumDemandSizes(demands: Demand[]): number {
  return demands.reduce((total, { size, count }) => total + size * count, 0);
}

export function copyDemands(demands: Demand[]): Demand[] {
  return demands.map(({ size, count }) => ({ size, count }));
}

/** Counts the items of each size, in descending order of size. */
export function countDemands(sizes: number[]): Demand[] {
  const demands: Demand[] = [];
  for (const size of Int32Array.from(sizes).sort().reverse()) {
    const lastDemand = demands[demands.length - 1];
    if (lastDemand?.size === size) lastDemand.count += 1;
    else demands.push({ size, count: 1 });
  }
  return demands;
}

/** Finds the first index from `startIndex` whose size is at most `space`, or `demands.length`. */
export function findFirstFittingIndex(demands: Demand[], space: number, startIndex = 0): number {
  let low = startIndex;
  let high = demands.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (demands[middle]!.size > space) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Removes one item of `size` from `demands`, and its entry if it was the last. */
export function removeItem(demands: Demand[], size: number): void {
  const index = findFirstFittingIndex(demands, size);
  const demand = demands[index]!;
  demand.count -= 1;
  if (demand.count === 0) demands.splice(index, 1);
}
