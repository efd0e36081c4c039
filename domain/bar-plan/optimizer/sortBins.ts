import { type Bin, sumSizes } from './packing';
import type { Task } from './task';

/** Orders `bins` from the fullest to the emptiest, with identical bins next to each other. */
export function* sortBins(bins: Bin[]): Task<Bin[]> {
  const groups = new Map<string, { totalSize: number; bins: Bin[] }>();
  for (const bin of bins) {
    const key = Int32Array.from(bin).sort().join();
    const group = groups.get(key) ?? { totalSize: sumSizes(bin), bins: [] };
    group.bins.push(bin);
    groups.set(key, group);
    yield;
  }
  const sortedGroups = [...groups.values()].sort(
    (first, second) => second.totalSize - first.totalSize,
  );
  yield;
  return sortedGroups.flatMap((group) => group.bins);
}
