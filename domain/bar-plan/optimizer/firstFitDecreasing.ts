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

/**
 * First-fit decreasing. Filling each bin in turn with the largest item that fits gives the same
 * packing as placing each item in the first bin that has room, in O(n log n).
 */
export function packFirstFitDecreasing(problem: PackingProblem): Task<Packing> {
  return packBinByBin(problem, fillWithLargestItems);
}

function fillWithLargestItems(demands: Demand[], capacity: number): Bin {
  const bin: Bin = [];
  let space = capacity;
  for (;;) {
    const demand = demands[findFirstFittingIndex(demands, space)];
    if (!demand) return bin;
    bin.push(demand.size);
    space -= demand.size;
    removeItem(demands, demand.size);
  }
}
