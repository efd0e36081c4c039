import fc from 'fast-check';

import { createI18n } from '@/locales/i18n';

import { evaluateFormula } from './evaluateFormula';
import { formatFormulaError } from './formulaError';
import { buildVariables } from './names';

const { t } = createI18n('en');
const VALUES = { W: 1200, H: 1400, N: 3, S1: 400, S2: 500, S3: 300, Gap: 3.5 };
const variables = buildVariables(Object.entries(VALUES));

describe('a valid formula', () => {
  it.each([
    ['W - 12', 1188],
    ['W−12', 1188],
    ['W – 12', 1188],
    ['2 + 3 × 4', 14],
    ['(2 + 3) * 4', 20],
    ['W / 2 / 3', 200],
    ['W - 10 - 5', 1185],
    ['-W + H', 200],
    ['W - -5', 1205],
    ['s1 + S2 + gAP', 903.5],
    ['W * ,5', 600],
    ['floor(H / 55)', 25],
    ['CEIL(H / 55)', 26],
    ['\u00a0W\t+\n1 ', 1201],
  ])('%j gives %d', (formula, expected) => {
    expect(evaluateFormula(formula, variables)).toEqual({ value: expected, error: null });
  });

  it('field case 10: reads w ÷ 2 − 3,5 as W/2 - 3.5', () => {
    expect(evaluateFormula('w ÷ 2 − 3,5', variables).value).toBe(596.5);
  });

  it.each([
    ['floor(0.3 / 0.1)', 3],
    ['ceil((0.1 + 0.2) * 10)', 3],
  ])('ignores floating-point residue in %s', (formula, expected) => {
    expect(evaluateFormula(formula, variables).value).toBe(expected);
  });

  it('may use a constant named like a JavaScript keyword', () => {
    const keywords = buildVariables([
      ['this', 1],
      ['null', 2],
      ['true', 4],
    ]);
    expect(evaluateFormula('this + null + true', keywords).value).toBe(7);
  });

  it('may have 32 nesting levels', () => {
    expect(evaluateFormula(`${'('.repeat(32)}W${')'.repeat(32)}`, variables).value).toBe(1200);
  });

  it('may have 500 characters', () => {
    expect(evaluateFormula(`${'1+'.repeat(249)}10`, variables).value).toBe(259);
  });
});

describe('an invalid formula', () => {
  it.each([
    ['  ', 'Enter a formula'],
    ['W - holgura', '“holgura” is not a variable or a constant of this series'],
    ['W - Año', '“Año” is not a variable or a constant of this series'],
    ['constructor', '“constructor” is not a variable or a constant of this series'],
    ['__proto__', '“__proto__” is not a variable or a constant of this series'],
    ['S5 - 10', '“S5” is a section that the opening does not have'],
    ['Si - 10', '“Si” belongs to a section. Use W or H, or repeat this for each section'],
    ['W / (N - 3)', '“W / (N - 3)” divides by zero'],
    ['1 / (1 / 0)', '“1 / (1 / 0)” divides by zero'],
    ['W / (0.1 + 0.2 - 0.3)', '“W / (0.1 + 0.2 - 0.3)” divides by zero'],
    ['W ^ 2', '“^” cannot be used in a formula'],
    ['W.length', '“.” cannot be used in a formula'],
    ['W + 🪟', '“🪟” cannot be used in a formula'],
    ['floor(W, 2)', '“,” cannot be used in a formula'],
    ['W - 1.200,5', '“1.200,5” is not a number'],
    ['2W', 'Put +, −, × or ÷ before “W”'],
    ['1 200', 'Put +, −, × or ÷ before “200”'],
    ['W(2)', 'Put +, −, × or ÷ before “(”'],
    ['W ** 2', 'Put a number or a name before “*”'],
    ['floor()', 'Put a number or a name before “)”'],
    ['W −', 'Put a number or a name after “−”'],
    ['(W - 2', '“(” needs a closing “)”'],
    ['W - 2)', '“)” has no “(” before it'],
    ['floor + 1', '“floor” needs brackets, as in floor(H ÷ 50)'],
    ['sqrt(W)', '“sqrt” is not a function. Use floor or ceil, or put × before the bracket'],
  ])('%j gives: %s', (formula, expected) => {
    expect(formatFormulaError(t, evaluateFormula(formula, variables).error)).toBe(expected);
  });

  it.each([
    [
      '33 nesting levels',
      `${'('.repeat(33)}W${')'.repeat(33)}`,
      'Use at most 32 levels of brackets',
    ],
    ['501 characters', `${'1+'.repeat(250)}1`, 'A formula has at most 500 characters'],
    ['a 400-digit number', '9'.repeat(400), 'The result is too large'],
  ])('names the limit for %s', (_name, formula, expected) => {
    expect(formatFormulaError(t, evaluateFormula(formula, variables).error)).toBe(expected);
  });
});

describe('properties', () => {
  const OPERATORS = {
    '+': { precedence: 1, symbols: ['+'], apply: (left, right) => left + right },
    '-': { precedence: 1, symbols: ['-', '−'], apply: (left, right) => left - right },
    '*': { precedence: 2, symbols: ['*', '×'], apply: (left, right) => left * right },
    '/': {
      precedence: 2,
      symbols: ['/', '÷'],
      apply: (left, right) => (Math.abs(right) < 5e-7 ? NaN : left / right),
    },
  };
  const wrap = (node, precedence) => (node.precedence < precedence ? `(${node.text})` : node.text);

  // Each node holds its text, with only the brackets that it needs, and its directly computed value.
  const { tree } = fc.letrec((tie) => ({
    number: fc.tuple(fc.nat(9999), fc.constantFrom('.', ',')).map(([tenths, separator]) => ({
      text: String(tenths / 10).replace('.', separator),
      value: tenths / 10,
      precedence: 3,
    })),
    variable: fc
      .constantFrom(...Object.keys(VALUES))
      .chain((name) =>
        fc
          .mixedCase(fc.constant(name))
          .map((text) => ({ text, value: VALUES[name], precedence: 3 })),
      ),
    negation: tie('tree').map((node) => ({
      text: `-${wrap(node, 3)}`,
      value: -node.value,
      precedence: 3,
    })),
    binary: fc
      .tuple(tie('tree'), fc.constantFrom(...Object.values(OPERATORS)), tie('tree'), fc.nat(3))
      .map(([left, { precedence, symbols, apply }, right, style]) => ({
        text: [
          wrap(left, precedence),
          symbols[style % symbols.length],
          wrap(right, precedence + 1),
        ].join(style < 2 ? '' : ' '),
        value: apply(left.value, right.value),
        precedence,
      })),
    tree: fc.oneof(
      { maxDepth: 5, depthSize: 'xlarge' },
      tie('number'),
      tie('variable'),
      tie('negation'),
      { arbitrary: tie('binary'), weight: 5 },
    ),
  }));

  it('agrees with directly computed expression trees', () => {
    fc.assert(
      fc.property(tree, ({ text, value }) => {
        expect(evaluateFormula(text, variables).value).toBe(Number.isNaN(value) ? null : value);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('gives a finite number or a formula error for any string', () => {
    const fragment = fc.constantFrom(
      ...'W Si 1 2,5 . e + - * / ( ) floor this [ ? : "'.split(' '),
      ' ',
    );
    const formula = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 600, size: 'max' }),
      fc.string({ unit: 'grapheme' }),
      { arbitrary: fc.string({ unit: fragment, maxLength: 8 }), weight: 8 },
    );
    fc.assert(
      fc.property(formula, (text) => {
        const { value, error } = evaluateFormula(text, variables);
        expect(Number.isFinite(value)).toBe(error === null);
      }),
      { seed: 2, numRuns: 10_000 },
    );
  });
});
