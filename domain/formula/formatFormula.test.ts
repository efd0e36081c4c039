import { formatFormula, formatWorking } from './formatFormula';
import { buildVariables } from './names';

const variables = buildVariables(Object.entries({ W: 1000, Si: 1000, Mi: 1, Offset: -4 }));

it.each([
  ['si/2-3,5', 'Si ÷ 2 − 3.5'],
  ['FLOOR( hi/Pitch )*-2', 'floor(Hi ÷ Pitch) × −2'],
  ['1 200', '1 200'],
])('typesets %j as %j', (formula, expected) => {
  expect(formatFormula(formula)).toBe(expected);
});

it.each([
  ['Si - 31 + 6.5*Mi', 'Si − 31 + 6.5 × Mi = 1000 − 31 + 6.5 × 1 = 975.5'],
  ['W', 'W = 1000'],
  ['2', '2'],
  ['W/3', 'W ÷ 3 = 1000 ÷ 3 = 333.333'],
  ['W - Offset', 'W − Offset = 1000 − (−4) = 1004'],
  ['W - Unknown', 'W − Unknown'],
])('shows the working of %j', (formula, expected) => {
  expect(formatWorking(formula, variables)).toBe(expected);
});
