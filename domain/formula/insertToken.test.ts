import { insertToken } from './insertToken';

it.each([
  ['a name into an empty formula', '', [0, 0], 'Si', 'Si', 2],
  ['an operator with spaces', 'Si', [2, 2], '÷', 'Si ÷ ', 5],
  ['at the cursor', 'W12', [1, 1], '−', 'W − 12', 4],
  ['over the selection', 'W − 12', [0, 1], 'Si', 'Si − 12', 2],
  ['a space between two names', 'S', [1, 1], 'W', 'S W', 3],
])('inserts %s', (_name, formula, [start, end], token, expected, cursorIndex) => {
  expect(insertToken(formula, { start, end }, token)).toEqual({ formula: expected, cursorIndex });
});
