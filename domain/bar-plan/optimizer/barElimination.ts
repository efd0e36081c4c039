import { type Exchange, findBestExchange, type ValuedBin } from './findBestExchange';
import { packMinimumBinSlack } from './minimumBinSlack';
import {
  type Bin,
  countDemands,
  type Packing,
  type PackingProblem,
  type StepBudget,
  sumSizes,
} from './packing';
import { buildParetoFront, listItems, type Subset, type ValuedItem } from './paretoFront';
import { createRandomGenerator } from './random';
import type { Task } from './task';

const EMPTIED_BIN_COUNT = 3;
const INITIAL_PASS_COUNT = 100;
// The front can double with each item, so it is built from a random sample of a larger pool.
const POOL_SAMPLE_SIZE = 9;
// At equal total size, a bin prefers fewer items. That leaves the pool small ones, which pack well.
const ITEM_PENALTY = 0.9;
const INITIAL_GAIN_RATE = 0.001;
const FINAL_GAIN_RATE = 0.02;
const STEPS_PER_POOL_ITEM = 40;
const RANDOM_SEED = 123_456_789;

type Search = { capacity: number; budget: StepBudget; getRandom: () => number };

/**
 * Stage 3. Removes one new bin at a time from `packing`, until `targetBinCount` remain or `budget`
 * runs out.
 */
export function* eliminateBins(
  { capacity, offcutCapacities }: PackingProblem,
  packing: Packing,
  targetBinCount: number,
  budget: StepBudget,
): Task<Packing> {
  const search = { capacity, budget, getRandom: createRandomGenerator(RANDOM_SEED) };
  let bestPacking = packing;
  let passCount = INITIAL_PASS_COUNT;
  while (bestPacking.newBins.length > targetBinCount && budget.remainingSteps > 0) {
    const offcutBins = bestPacking.offcutBins.map((bin, index) =>
      toValuedBin(bin, offcutCapacities[index]!),
    );
    const newBins = bestPacking.newBins.map((bin) => toValuedBin(bin, capacity));
    yield;
    newBins.sort((first, second) => second.slack - first.slack);
    // Unless there is only one new bin, at least one stays to exchange with.
    const emptiedBins = newBins.splice(
      0,
      Math.min(EMPTIED_BIN_COUNT, Math.max(1, newBins.length - 1)),
    );

    const poolBins = yield* shrinkPool(search, emptiedBins, [...newBins, ...offcutBins], passCount);
    if (poolBins) {
      bestPacking = {
        offcutBins: offcutBins.map(toBin),
        newBins: [...newBins.map(toBin), ...poolBins],
      };
    } else {
      passCount *= 2;
    }
    yield;
  }
  return bestPacking;
}

/**
 * Pools the items of `emptiedBins` and exchanges them with those in `bins`, which it changes, until
 * the pool fits one bin fewer. Gives the pool's bins, or null if `passCount` passes were not enough.
 */
function* shrinkPool(
  search: Search,
  emptiedBins: ValuedBin[],
  bins: ValuedBin[],
  passCount: number,
): Task<Bin[] | null> {
  const { budget, getRandom } = search;
  let pool = emptiedBins.flatMap((bin) => bin.items);

  for (let pass = 0; pass < passCount; pass++) {
    let front = buildPoolFront(search, pool);
    for (const bin of bins) {
      yield;
      if (budget.remainingSteps <= 0) return null;
      const exchange = findBestExchange(bin, front, budget);
      if (!exchange) continue;

      pool = applyExchange(bin, pool, exchange);
      const poolBins = yield* packPool(search, pool, emptiedBins.length - 1);
      if (poolBins) return poolBins;
      front = buildPoolFront(search, pool);
    }

    // Items that stay in the pool gain value, until some bin takes them in place of easier ones.
    const progress = pass / passCount;
    const gainRate =
      INITIAL_GAIN_RATE + (FINAL_GAIN_RATE - INITIAL_GAIN_RATE) * progress * progress;
    for (const item of pool) item.value += getRandom() * gainRate * item.size;
  }
  return null;
}

function buildPoolFront({ capacity, budget, getRandom }: Search, pool: ValuedItem[]): Subset[] {
  const sample = pool.slice();
  while (sample.length > POOL_SAMPLE_SIZE)
    sample.splice(Math.floor(getRandom() * sample.length), 1);
  budget.remainingSteps -= pool.length;
  // Large items first keep the front short for longer.
  sample.sort((first, second) => second.size - first.size);
  return buildParetoFront(sample, capacity, budget);
}

/** Changes `bin` and gives the new pool. */
function applyExchange(bin: ValuedBin, pool: ValuedItem[], exchange: Exchange): ValuedItem[] {
  const { removedItems, addedSubset } = exchange;
  const addedItems = listItems(addedSubset);
  bin.items = [...bin.items.filter((item) => !removedItems.includes(item)), ...addedItems];
  bin.slack += sumSizes(removedItems.map((item) => item.size)) - addedSubset.size;
  return [...pool.filter((item) => !addedItems.includes(item)), ...removedItems];
}

/** Packs `pool` into at most `binCount` bins, or gives null. */
function* packPool(
  { capacity, budget }: Search,
  pool: ValuedItem[],
  binCount: number,
): Task<Bin[] | null> {
  const sizes = pool.map((item) => item.size);
  if (sumSizes(sizes) > binCount * capacity) return null;

  budget.remainingSteps -= STEPS_PER_POOL_ITEM * pool.length;
  const { newBins } = yield* packMinimumBinSlack({
    capacity,
    offcutCapacities: [],
    demands: countDemands(sizes),
  });
  return newBins.length <= binCount ? newBins : null;
}

function toValuedBin(bin: Bin, capacity: number): ValuedBin {
  return {
    items: bin.map((size) => ({ size, value: size - ITEM_PENALTY })),
    slack: capacity - sumSizes(bin),
  };
}

function toBin({ items }: ValuedBin): Bin {
  return items.map((item) => item.size);
}
