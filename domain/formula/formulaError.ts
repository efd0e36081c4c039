import type { TFunction } from 'i18next';

export type FormulaErrorCode =
  | 'empty'
  | 'too_long'
  | 'too_deep'
  | 'unexpected_character'
  | 'invalid_number'
  | 'missing_operator'
  | 'missing_operand_before'
  | 'missing_operand_after'
  | 'unclosed_parenthesis'
  | 'unopened_parenthesis'
  | 'missing_argument'
  | 'unknown_function'
  | 'unknown_name'
  | 'missing_section'
  | 'variable_out_of_scope'
  | 'division_by_zero'
  | 'overflow';

/** `token` is the offending text as it was typed, or the limit that was exceeded. */
export type FormulaError = { code: FormulaErrorCode; token: string };

export function formatFormulaError(t: TFunction, { code, token }: FormulaError): string {
  return t(`calculation.formulaError.${code}`, { token });
}
