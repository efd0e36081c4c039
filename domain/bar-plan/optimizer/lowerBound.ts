import { type Demand, type PackingProblem, sumDemandSizes, sumSizes } from './packing';

/** Stage 1. Gives a number of new bins that no packing of `problem` can go below. */
export function getLowerBound({ capacity, offcutCapacities, demands }: PackingProblem): number {
  const smallestSize = demands[demands.length - 1]?.size ?? 0;
  const usableOffcuts = offcutCapacities.filter((offcutCapacity) => offcutCapacity >= smallestSize);
  const sizeBeyondOffcuts = sumDemandSizes(demands) - sumSizes(usableOffcuts);

  // The other two bounds assume equal bins, so they count only the items that fit no offcut.
  const largestOffcut = usableOffcuts[usableOffcuts.length - 1] ?? 0;
  const newBinDemands = demands.filter(({ size }) => size > largestOffcut);

  return Math.max(
    Math.ceil(sizeBeyondOffcuts / capacity),
    getMartelloTothBound(newBinDemands, capacity),
    getCardinalityBound(newBinDemands, capacity),
  );
}

/**
 * Martello and Toth's L2. For a threshold up to half the capacity, ignore the items below it. An
 * item that leaves less than the threshold free then takes up its whole bin.
 */
function getMartelloTothBound(demands: Demand[], capacity: number): number {
  let bound = 0;
  let totalSize = sumDemandSizes(demands);
  let largeIndex = 0;
  for (let smallIndex = demands.length - 1; smallIndex >= 0; smallIndex--) {
    const { size: threshold, count } = demands[smallIndex]!;
    if (threshold > capacity / 2) break;
    for (; demands[largeIndex]!.size > capacity - threshold; largeIndex++) {
      const largeDemand = demands[largeIndex]!;
      totalSize += (capacity - largeDemand.size) * largeDemand.count;
    }
    bound = Math.max(bound, Math.ceil(totalSize / capacity));
    totalSize -= threshold * count;
  }
  return bound;
}

/** A bin holds at most floor(capacity / size) of the items that are `size` or larger. */
function getCardinalityBound(demands: Demand[], capacity: number): number {
  let bound = 0;
  let itemCount = 0;
  for (const { size, count } of demands) {
    itemCount += count;
    bound = Math.max(bound, Math.ceil(itemCount / Math.floor(capacity / size)));
  }
  return bound;
}
