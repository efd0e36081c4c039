import { packBinByBin } from './packBinByBin';
import {
  type Bin,
  type Demand,
  findFirstFittingIndex,
  type Packing,
  type PackingProblem,
  removeItem,
} from './packing';
import type { Task } from './task';

const NODE_LIMIT_PER_BIN = 300;

/**
 * Stage 2. Fills one bin at a time with the fullest subset that contains the largest item that
 * fits. Placing that item first keeps the large items from piling up in the last bins.
 */
export function packMinimumBinSlack(problem: PackingProblem): Task<Packing> {
  return packBinByBin(problem, fillWithFullestSubset);
}

function fillWithFullestSubset(demands: Demand[], capacity: number): Bin {
  const largestSize = demands[findFirstFittingIndex(demands, capacity)]?.size;
  if (largestSize === undefined) return [];
  removeItem(demands, largestSize);

  const subset = findFullestSubset(demands, capacity - largestSize);
  for (const size of subset) removeItem(demands, size);
  return [largestSize, ...subset];
}

/** Searches depth-first, larger items first, until an exact fit or the node limit. */
function findFullestSubset(demands: Demand[], capacity: number): Bin {
  const subset: Bin = [];
  let bestSubset: Bin = [];
  let bestSlack = capacity;
  let nodeCount = 0;

  function extendSubset(startIndex: number, slack: number): void {
    const firstIndex = findFirstFittingIndex(demands, slack, startIndex);
    if (firstIndex === demands.length && slack < bestSlack) {
      bestSubset = subset.slice();
      bestSlack = slack;
    }
    for (let index = firstIndex; index < demands.length; index++) {
      const { size, count } = demands[index]!;
      const maximumCount = Math.min(count, Math.floor(slack / size));
      for (let copy = 0; copy < maximumCount; copy++) subset.push(size);

      for (let usedCount = maximumCount; usedCount > 0; usedCount--) {
        nodeCount += 1;
        extendSubset(index + 1, slack - usedCount * size);
        if (bestSlack === 0 || nodeCount >= NODE_LIMIT_PER_BIN) return;
        subset.pop();
      }
    }
  }

  extendSubset(0, capacity);
  return bestSubset;
}
