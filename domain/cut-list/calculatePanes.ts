import { FIELD_LIMITS } from '@/constants/fieldLimits';
import type { CalculationError, Pane, PaneRule } from '@/types/records';

import { buildCalculationError } from './calculationError';
import { evaluateLength, evaluateQuantity } from './evaluateRule';
import { listRepetitions, type Layout } from './listRepetitions';

export const MAX_PANE_SIZE_MM = FIELD_LIMITS.Pane.width_mm.maximum;

/** Gives one rule's panes, one entry per cell, or its first error. */
export function calculatePanes(
  rule: PaneRule,
  layout: Layout,
  openingQuantity: number,
): Pane[] | CalculationError {
  const panes: Pane[] = [];
  for (const { variables, pane_number, section_index } of listRepetitions(rule, layout)) {
    const buildError = (value: number | null) =>
      buildCalculationError('invalid_pane', {
        section_index: layout.sections.length > 1 ? section_index : null,
        value,
      });
    const quantity = evaluateQuantity(rule.qty_formula, variables);
    if (!quantity.isValid) return buildError(null);
    if (quantity.value === 0) continue;

    const width = evaluateLength(rule.width_formula, variables, MAX_PANE_SIZE_MM);
    if (!width.isValid) return buildError(width.value);
    const height = evaluateLength(rule.height_formula, variables, MAX_PANE_SIZE_MM);
    if (!height.isValid) return buildError(height.value);

    const qty = quantity.value * openingQuantity;
    panes.push({ pane_number, width_mm: width.value, height_mm: height.value, qty });
  }
  return panes;
}
