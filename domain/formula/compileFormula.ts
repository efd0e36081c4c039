import jsep from 'jsep';

import { FIELD_LIMITS } from '@/constants/fieldLimits';

import { findSyntaxError } from './findSyntaxError';
import type { FormulaError } from './formulaError';
import { FUNCTIONS, type Variables } from './names';
import { removeResidue } from './rounding';
import { tokenizeFormula, type Token } from './tokenizeFormula';

/** Gives NaN after a division by zero. */
type Evaluator = (variables: Variables) => number;

type CompileResult = { error: FormulaError } | { variableTokens: Token[]; evaluate: Evaluator };

const MAX_LENGTH = FIELD_LIMITS.Profile.formula.maxLength;
const MAX_CACHE_SIZE = 2000;

const BINARY_OPERATIONS = new Map<string, (left: number, right: number) => number>([
  ['+', (left, right) => left + right],
  ['-', (left, right) => left - right],
  ['*', (left, right) => left * right],
  ['/', (left, right) => (removeResidue(right) === 0 ? NaN : left / right)],
]);

const cache = new Map<string, CompileResult>();

/** Parses `formula` once; later calls with the same text return the cached result. */
export function compileFormula(formula: string): CompileResult {
  if (formula.length > MAX_LENGTH) {
    return { error: { code: 'too_long', token: String(MAX_LENGTH) } };
  }
  const result = cache.get(formula) ?? compileTokens(tokenizeFormula(formula));
  // Every keystroke in a formula field adds an entry.
  if (cache.size >= MAX_CACHE_SIZE) cache.clear();
  cache.set(formula, result);
  return result;
}

function compileTokens(tokens: Token[]): CompileResult {
  const error = findSyntaxError(tokens);
  if (error) return { error };
  return {
    variableTokens: tokens.filter(
      (token) => token.type === 'name' && !FUNCTIONS.has(token.normalizedText),
    ),
    evaluate: compileNode(jsep(tokens.map((token) => token.normalizedText).join(' '))),
  };
}

function compileNode(expression: jsep.Expression): Evaluator {
  const node = expression as jsep.CoreExpression;
  switch (node.type) {
    case 'Literal':
      return () => Number(node.value);
    case 'Identifier':
      return (variables) => variables.get(node.name) ?? NaN;
    case 'UnaryExpression': {
      const argument = compileNode(node.argument);
      return node.operator === '-' ? (variables) => -argument(variables) : argument;
    }
    case 'BinaryExpression':
      return compileBinaryExpression(node);
    case 'CallExpression':
      return compileCall(node);
    default:
      throw new Error(`Node type ${node.type} passed findSyntaxError but is not supported`);
  }
}

function compileBinaryExpression(node: jsep.BinaryExpression): Evaluator {
  const operation = BINARY_OPERATIONS.get(node.operator);
  if (!operation) throw new Error(`Operator ${node.operator} is not supported`);
  const left = compileNode(node.left);
  const right = compileNode(node.right);
  return (variables) => operation(left(variables), right(variables));
}

function compileCall(node: jsep.CallExpression): Evaluator {
  const name = String(node.callee.name);
  const operation = FUNCTIONS.get(name);
  const [argumentNode] = node.arguments;
  if (!operation || !argumentNode) throw new Error(`Call of ${name} is not supported`);
  const argument = compileNode(argumentNode);
  return (variables) => operation(argument(variables));
}
