import { compileFormula } from './compileFormula';
import type { FormulaError, FormulaErrorCode } from './formulaError';
import { isCellVariable, isSectionWidthVariable, type Variables } from './names';

type FormulaResult = { value: number; error: null } | { value: null; error: FormulaError };

/** Gives a finite, unrounded number or an error. No `formula` makes it throw. */
export function evaluateFormula(formula: string, variables: Variables): FormulaResult {
  const compiled = compileFormula(formula);
  if ('error' in compiled) return { value: null, error: compiled.error };

  const unbound = compiled.variableTokens.find((token) => !variables.has(token.normalizedText));
  if (unbound) {
    return { value: null, error: { code: getUnboundErrorCode(unbound.text), token: unbound.text } };
  }

  const value = compiled.evaluate(variables);
  if (Number.isFinite(value)) return { value, error: null };
  const code = Number.isNaN(value) ? 'division_by_zero' : 'overflow';
  return { value: null, error: { code, token: formula.trim() } };
}

function getUnboundErrorCode(name: string): FormulaErrorCode {
  if (isCellVariable(name)) return 'variable_out_of_scope';
  return isSectionWidthVariable(name) ? 'missing_section' : 'unknown_name';
}
