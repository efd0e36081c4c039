import type { TFunction } from 'i18next';

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { evaluateQuantity, MAX_QUANTITY } from '@/domain/cut-list/evaluateRule';
import { hasCellVariables } from '@/domain/cut-list/scopes';
import { evaluateFormula } from '@/domain/formula/evaluateFormula';
import { formatFormulaError, type FormulaError } from '@/domain/formula/formulaError';
import { buildVariables, CELL_VARIABLES, OPENING_VARIABLES } from '@/domain/formula/names';
import type { PaneRule, Profile, Scope } from '@/types/records';

import { isValidConstantName } from './constantRows';

export type FormulaContext = { scope: Scope; constantNames: readonly string[] };

/** Gives the message for the user, or undefined if the formula is valid. */
export type FormulaValidator = (
  t: TFunction,
  formula: string,
  context: FormulaContext,
) => string | undefined;

const SECTION_WIDTH_VARIABLES = Array.from(
  { length: FIELD_LIMITS.OpeningData.sections.maxItems },
  (_, index) => `S${index + 1}`,
);

/**
 * Finds an error that no opening could avoid. The formula is tried with two unrelated sets of
 * values, so that `W / 0` is an error and `W / (N - 1)` is not.
 */
function findFormulaError(formula: string, context: FormulaContext): FormulaError | null {
  const names = [
    ...OPENING_VARIABLES,
    ...(hasCellVariables(context.scope) ? CELL_VARIABLES : []),
    ...SECTION_WIDTH_VARIABLES,
    ...context.constantNames,
  ];
  function findErrorWith(getValue: (index: number) => number): FormulaError | null {
    const variables = buildVariables(names.map((name, index) => [name, getValue(index)]));
    return evaluateFormula(formula, variables).error;
  }
  return findErrorWith((index) => 9001.7 / (index + 1)) && findErrorWith((index) => index + 1.3);
}

/** Gives the unknown name in `formula`, if a constant could have that name. */
export function findUndefinedConstant(formula: string, context: FormulaContext): string | null {
  const error = findFormulaError(formula, context);
  return error?.code === 'unknown_name' && isValidConstantName(error.token) ? error.token : null;
}

export const validateLength: FormulaValidator = (t, formula, context) => {
  const error = findFormulaError(formula, context);
  return error ? formatFormulaError(t, error) : undefined;
};

/** Also checks the range of a quantity that is the same for every opening. */
export const validateQuantity: FormulaValidator = (t, formula, context) => {
  const { isValid, value } = evaluateQuantity(formula, new Map());
  if (isValid || value === null) return validateLength(t, formula, context);
  return t('common.validation.wholeNumber', { minimum: 0, maximum: MAX_QUANTITY });
};

/** Gives the message of the first invalid formula of a profile or pane rule. */
export function validateRule(
  t: TFunction,
  rule: Profile | PaneRule,
  constantNames: readonly string[],
): string | undefined {
  const context = { scope: rule.scope, constantNames };
  const messages = listLengthFormulas(rule).map((formula) => validateLength(t, formula, context));
  return messages.find(Boolean) ?? validateQuantity(t, rule.qty_formula, context);
}

export function listLengthFormulas(rule: Profile | PaneRule): string[] {
  return 'formula' in rule ? [rule.formula] : [rule.width_formula, rule.height_formula];
}
