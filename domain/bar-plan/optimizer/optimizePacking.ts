import { eliminateBins } from './barElimination';
import { packFirstFitDecreasing } from './firstFitDecreasing';
import { getLowerBound } from './lowerBound';
import { packMinimumBinSlack } from './minimumBinSlack';
import {
  copyDemands,
  type Packing,
  type PackingProblem,
  removeItem,
  type StepBudget,
} from './packing';
import { solvePatternLp } from './patternLp';
import type { Task } from './task';

const LP_SIZE_LIMIT = 50;
const LP_STEPS = 1_500_000;
const SHORT_ELIMINATION_STEPS = 300_000;
const ELIMINATION_STEPS = 3_000_000;
// A small problem is searched out much sooner, and a very large one needs several passes.
const MAXIMUM_STEPS_PER_ITEM = 20_000;
const MINIMUM_STEPS_PER_ITEM = 500;
// From this many items per size, elimination rarely succeeds before the LP has run.
const HIGH_QUANTITY = 20;

type Solution = { packing: Packing; lowerBound: number };
type Stage = {
  steps: number;
  solve: (problem: PackingProblem, best: Solution, budget: StepBudget) => Task<Solution>;
};

/**
 * Packs by first-fit decreasing, then runs the improvement stages until the number of new bins
 * meets the lower bound. A stage's packing is kept only if it has fewer new bins.
 */
export function* optimizePacking(
  problem: PackingProblem,
): Task<Solution & { ffdBinCount: number }> {
  const ffdPacking = yield* packFirstFitDecreasing(problem);
  const best = { packing: ffdPacking, lowerBound: getLowerBound(problem) };

  const stages = listStages(problem);
  for (const [index, { steps, solve }] of stages.entries()) {
    if (best.packing.newBins.length <= best.lowerBound) break;

    const budget = { remainingSteps: steps };
    const task = solve(problem, best, budget);
    let step = task.next();
    for (; !step.done; step = task.next()) {
      yield (index + 1 - Math.max(0, budget.remainingSteps) / steps) / stages.length;
    }
    best.lowerBound = step.value.lowerBound;
    if (step.value.packing.newBins.length < best.packing.newBins.length) {
      best.packing = step.value.packing;
    }
  }
  return { ...best, ffdBinCount: ffdPacking.newBins.length };
}

function listStages({ demands }: PackingProblem): Stage[] {
  const itemCount = demands.reduce((total, { count }) => total + count, 0);
  // Minimum bin slack has a node limit of its own, and spends no steps.
  const stages: Stage[] = [{ steps: 1, solve: solveByMinimumBinSlack }];
  if (demands.length <= LP_SIZE_LIMIT) {
    if (itemCount < HIGH_QUANTITY * demands.length) {
      stages.push({ steps: SHORT_ELIMINATION_STEPS, solve: solveByElimination });
    }
    stages.push({ steps: LP_STEPS, solve: solveByPatternLp });
  }
  const steps = Math.min(
    Math.max(ELIMINATION_STEPS, MINIMUM_STEPS_PER_ITEM * itemCount),
    MAXIMUM_STEPS_PER_ITEM * itemCount,
  );
  return [...stages, { steps, solve: solveByElimination }];
}

function* solveByMinimumBinSlack(
  problem: PackingProblem,
  { lowerBound }: Solution,
): Task<Solution> {
  return { packing: yield* packMinimumBinSlack(problem), lowerBound };
}

function* solveByElimination(
  problem: PackingProblem,
  { packing, lowerBound }: Solution,
  budget: StepBudget,
): Task<Solution> {
  return { packing: yield* eliminateBins(problem, packing, lowerBound, budget), lowerBound };
}

/** Fixes most new bins from the LP, and packs the remaining items by stages 2 and 3. */
function* solveByPatternLp(
  problem: PackingProblem,
  best: Solution,
  budget: StepBudget,
): Task<Solution> {
  const { capacity } = problem;
  const { offcutBins, newBins } = best.packing;
  const demands = copyDemands(problem.demands);
  for (const size of offcutBins.flat()) removeItem(demands, size);
  const lp = yield* solvePatternLp(demands, capacity, budget);

  // The LP's bound covers only the items that it was given, and others could go in the offcuts.
  const hasUsedOffcut = offcutBins.some((bin) => bin.length > 0);
  const lowerBound = hasUsedOffcut ? best.lowerBound : Math.max(best.lowerBound, lp.lowerBound);
  if (newBins.length <= lowerBound) return { packing: best.packing, lowerBound };

  const remainder = { capacity, offcutCapacities: [], demands: lp.remainingDemands };
  const remainderPacking = yield* eliminateBins(
    remainder,
    yield* packMinimumBinSlack(remainder),
    Math.max(getLowerBound(remainder), lowerBound - lp.fixedBins.length),
    { remainingSteps: SHORT_ELIMINATION_STEPS },
  );
  return {
    packing: { offcutBins, newBins: [...lp.fixedBins, ...remainderPacking.newBins] },
    lowerBound,
  };
}
