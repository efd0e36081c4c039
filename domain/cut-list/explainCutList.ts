import { formatWorking } from '@/domain/formula/formatFormula';
import type { Variables } from '@/domain/formula/names';
import type { Measurements } from '@/domain/opening/measurements';
import type { PaneRule, Profile } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

import type { SeriesRules } from './calculateCutList';
import { MAX_PANE_SIZE_MM } from './calculatePanes';
import { evaluateLength, evaluateQuantity, type RuleResult } from './evaluateRule';
import { buildLayout, listRepetitions, type Layout } from './listRepetitions';

/** A formula's result, and the text that shows how it was reached. */
export type Step = RuleResult & { working: string };

export type PieceExplanation = {
  profile: Profile;
  length: Step;
  quantity: Step;
  /** How many repetitions of the profile have this same working. */
  repetitionCount: number;
};

export type PaneExplanation = { pane_number: number; width: Step; height: Step; quantity: Step };

/**
 * Gives the working of every piece and pane. Unlike calculateCutList it goes on after a formula
 * fails, so it is for the test calculator only. `measurements` must pass findLayoutErrors.
 */
export function explainCutList(
  measurements: Measurements,
  series: SeriesRules,
): { pieces: PieceExplanation[]; panes: PaneExplanation[] } {
  const layout = buildLayout(measurements, series.constants);
  return {
    pieces: series.profiles.flatMap((profile) => explainProfile(profile, layout)).filter(isPresent),
    panes: series.pane_rules
      .flatMap((rule) => explainPaneRule(rule, layout))
      .filter(isPresent)
      .sort((first, second) => first.pane_number - second.pane_number),
  };
}

function isPresent({ quantity }: { quantity: Step }): boolean {
  return quantity.value !== 0;
}

function explainProfile(profile: Profile, layout: Layout): PieceExplanation[] {
  const repetitions = listRepetitions(profile, layout).map(({ variables }) => ({
    length: explainLength(profile.formula, variables, profile.stock_length_mm),
    quantity: explainQuantity(profile.qty_formula, variables),
  }));
  const groups = groupBy(
    repetitions,
    (steps) => `${steps.length.working};${steps.quantity.working}`,
  );
  return [...groups.values()].flatMap((group) =>
    group[0] ? [{ ...group[0], profile, repetitionCount: group.length }] : [],
  );
}

function explainPaneRule(rule: PaneRule, layout: Layout): PaneExplanation[] {
  return listRepetitions(rule, layout).map(({ variables, pane_number }) => ({
    pane_number,
    width: explainLength(rule.width_formula, variables, MAX_PANE_SIZE_MM),
    height: explainLength(rule.height_formula, variables, MAX_PANE_SIZE_MM),
    quantity: explainQuantity(rule.qty_formula, variables),
  }));
}

function explainLength(formula: string, variables: Variables, maximum: number): Step {
  const working = formatWorking(formula, variables);
  return { ...evaluateLength(formula, variables, maximum), working };
}

function explainQuantity(formula: string, variables: Variables): Step {
  return { ...evaluateQuantity(formula, variables), working: formatWorking(formula, variables) };
}
