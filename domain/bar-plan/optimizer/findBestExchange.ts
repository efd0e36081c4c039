import type { StepBudget } from './packing';
import { findBestSubset, type Subset, type ValuedItem } from './paretoFront';

export type ValuedBin = { items: ValuedItem[]; slack: number };
export type Exchange = { removedItems: ValuedItem[]; addedSubset: Subset };

// Bounds the number of pairs in a bin of very small items.
const CANDIDATE_LIMIT = 16;
// A smaller gain is floating-point residue.
const MINIMUM_GAIN = 1e-6;
const STEPS_PER_LOOKUP = 4;

/**
 * Finds the exchange of up to two of the bin's items for a subset from `front` that adds the most
 * value to the bin, or null if none adds any.
 */
export function findBestExchange(
  { items, slack }: ValuedBin,
  front: Subset[],
  budget: StepBudget,
): Exchange | null {
  let bestExchange: Exchange | null = null;
  let bestGain = MINIMUM_GAIN;

  const insertion = findBestSubset(front, slack);
  if (insertion.value > bestGain) {
    bestExchange = { removedItems: [], addedSubset: insertion };
    bestGain = insertion.value;
  }

  const candidateCount = Math.min(items.length, CANDIDATE_LIMIT);
  for (let firstIndex = 0; firstIndex < candidateCount; firstIndex++) {
    const first = items[firstIndex]!;
    // Equal indexes stand for removing the first item alone.
    for (let secondIndex = firstIndex; secondIndex < candidateCount; secondIndex++) {
      const second = secondIndex === firstIndex ? null : items[secondIndex]!;
      const addedSubset = findBestSubset(front, slack + first.size + (second?.size ?? 0));
      const gain = addedSubset.value - first.value - (second?.value ?? 0);
      if (gain > bestGain) {
        bestExchange = { removedItems: second ? [first, second] : [first], addedSubset };
        bestGain = gain;
      }
    }
  }
  budget.remainingSteps -= STEPS_PER_LOOKUP * (1 + (candidateCount * (candidateCount + 1)) / 2);
  return bestExchange;
}
