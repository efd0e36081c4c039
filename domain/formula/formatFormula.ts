import { evaluateFormula } from './evaluateFormula';
import { CELL_VARIABLES, FUNCTIONS, OPENING_VARIABLES, type Variables } from './names';
import { removeResidue } from './rounding';
import { endsOperand, tokenizeFormula, type Token } from './tokenizeFormula';

const DISPLAY_TEXTS = new Map([
  ['-', '−'],
  ['*', '×'],
  ['/', '÷'],
  ...[...OPENING_VARIABLES, ...CELL_VARIABLES].map((name) => [name.toUpperCase(), name] as const),
  ...[...FUNCTIONS.keys()].map((name) => [name, name.toLowerCase()] as const),
]);

/** Typesets a formula: "si/2-3,5" becomes "Si ÷ 2 − 3.5". */
export function formatFormula(formula: string): string {
  return joinTokens(tokenizeFormula(formula), formatToken);
}

/**
 * Gives the formula, the formula with its values and the result, without repeating a step:
 * "Si − 31 = 1000 − 31 = 969". A formula that fails is given alone.
 */
export function formatWorking(formula: string, variables: Variables): string {
  const { value } = evaluateFormula(formula, variables);
  if (value === null) return formatFormula(formula);
  const substitution = joinTokens(tokenizeFormula(formula), (token) => {
    const variableValue = variables.get(token.normalizedText);
    if (variableValue === undefined) return formatToken(token);
    return variableValue < 0 ? `(${formatNumber(variableValue)})` : formatNumber(variableValue);
  });
  return [...new Set([formatFormula(formula), substitution, formatNumber(value)])].join(' = ');
}

/** Shows at most three decimals. */
export function formatNumber(value: number): string {
  return String(Number(removeResidue(value).toFixed(3))).replace(/^-/, '−');
}

function formatToken(token: Token): string {
  if (token.type === 'number') return token.normalizedText;
  return DISPLAY_TEXTS.get(token.normalizedText) ?? token.text;
}

function joinTokens(tokens: Token[], format: (token: Token) => string): string {
  return tokens
    .map((token, index) => {
      const followsOperand = endsOperand(tokens[index - 1]);
      if (token.type === 'operator' && followsOperand) return ` ${format(token)} `;
      const needsSpace = followsOperand && (token.type === 'name' || token.type === 'number');
      return needsSpace ? ` ${format(token)}` : format(token);
    })
    .join('');
}
