import { evaluateFormula } from '@/domain/formula/evaluateFormula';
import type { FormulaError } from '@/domain/formula/formulaError';
import type { Variables } from '@/domain/formula/names';
import { removeResidue, roundLength } from '@/domain/formula/rounding';

export const MAX_QUANTITY = 999;

/** `value` is rounded, and null if the formula failed. `isValid` includes the range check. */
export type RuleResult =
  | { isValid: true; value: number; formulaError: null }
  | { isValid: false; value: number | null; formulaError: FormulaError | null };

export function evaluateLength(formula: string, variables: Variables, maximum: number): RuleResult {
  const { value, error } = evaluateFormula(formula, variables);
  if (error) return { isValid: false, value: null, formulaError: error };
  const length = roundLength(value);
  return { isValid: length > 0 && length <= maximum, value: length, formulaError: null };
}

export function evaluateQuantity(formula: string, variables: Variables): RuleResult {
  const { value, error } = evaluateFormula(formula, variables);
  if (error) return { isValid: false, value: null, formulaError: error };
  const quantity = removeResidue(value);
  const isValid = Number.isInteger(quantity) && quantity >= 0 && quantity <= MAX_QUANTITY;
  return { isValid, value: quantity, formulaError: null };
}
