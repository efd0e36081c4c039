import {
  type Bin,
  copyDemands,
  countDemands,
  type Demand,
  findFirstFittingIndex,
  type Packing,
  type PackingProblem,
  removeItem,
} from './packing';
import type { Task } from './task';

/** Fills one bin of `capacity`, and removes its items from `demands`. */
type FillBin = (demands: Demand[], capacity: number) => Bin;

/** Fills the offcuts, shortest first, and then new bins until no item remains. */
export function* packBinByBin(problem: PackingProblem, fillBin: FillBin): Task<Packing> {
  const demands = copyDemands(problem.demands);
  const packing: Packing = { offcutBins: [], newBins: [] };
  for (const offcutCapacity of problem.offcutCapacities) {
    packing.offcutBins.push(fillBin(demands, offcutCapacity));
    yield;
  }
  while (demands.length > 0) {
    const bin = fillBin(demands, problem.capacity);
    packing.newBins.push(bin);
    yield;
    // Repeating a bin saves a search here, and setup time at the saw.
    while (containsItems(demands, bin)) {
      for (const size of bin) removeItem(demands, size);
      packing.newBins.push(bin);
      yield;
    }
  }
  return packing;
}

function containsItems(demands: Demand[], bin: Bin): boolean {
  return countDemands(bin).every(({ size, count }) => {
    const demand = demands[findFirstFittingIndex(demands, size)];
    return demand?.size === size && demand.count >= count;
  });
}
