import type { FormulaError } from './formulaError';
import { FUNCTIONS, isBuiltInName } from './names';
import { endsOperand, startsOperand, type Token } from './tokenizeFormula';

const MAX_NESTING_DEPTH = 32;
const NUMBER_PATTERN = /^\d*\.?\d+$/;

/**
 * Returns the first syntax error. jsep accepts much more than arithmetic and reports only a
 * character index, so the tokens are checked before it sees them.
 */
export function findSyntaxError(tokens: readonly Token[]): FormulaError | null {
  const lastToken = tokens[tokens.length - 1];
  if (!lastToken) return { code: 'empty', token: '' };
  for (const [index, token] of tokens.entries()) {
    const error =
      findTokenError(token, tokens[index + 1]) ?? findOrderError(tokens[index - 1], token);
    if (error) return error;
  }
  if (!endsOperand(lastToken)) return { code: 'missing_operand_after', token: lastToken.text };
  return findParenthesisError(tokens);
}

function findTokenError(token: Token, next: Token | undefined): FormulaError | null {
  if (token.type === 'invalid') return { code: 'unexpected_character', token: token.text };
  if (token.type === 'number' && !NUMBER_PATTERN.test(token.normalizedText)) {
    return { code: 'invalid_number', token: token.text };
  }
  if (FUNCTIONS.has(token.normalizedText) && next?.type !== 'open') {
    return { code: 'missing_argument', token: token.text };
  }
  return null;
}

function findOrderError(previous: Token | undefined, token: Token): FormulaError | null {
  if (previous?.type === 'name' && token.type === 'open') {
    if (FUNCTIONS.has(previous.normalizedText)) return null;
    if (!isBuiltInName(previous.text)) return { code: 'unknown_function', token: previous.text };
  }
  if (endsOperand(previous)) {
    return startsOperand(token) ? { code: 'missing_operator', token: token.text } : null;
  }
  const isSign = token.normalizedText === '-' || token.normalizedText === '+';
  if (startsOperand(token) || isSign) return null;
  return { code: 'missing_operand_before', token: token.text };
}

function findParenthesisError(tokens: readonly Token[]): FormulaError | null {
  let depth = 0;
  for (const token of tokens) {
    if (token.type === 'open') depth += 1;
    if (token.type === 'close') depth -= 1;
    if (depth < 0) return { code: 'unopened_parenthesis', token: ')' };
    if (depth > MAX_NESTING_DEPTH) return { code: 'too_deep', token: String(MAX_NESTING_DEPTH) };
  }
  return depth > 0 ? { code: 'unclosed_parenthesis', token: '(' } : null;
}
