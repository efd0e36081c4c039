import { getNextField } from './fieldGroups';

test.each([
  ['width_mm', [], 'height_mm'],
  ['height_mm', [], null],
  ['width_mm', ['readings'], 'width2_mm'],
  ['width3_mm', ['readings'], 'height_mm'],
  ['height_mm', ['diagonals', 'gaps'], 'diag1_mm'],
  ['height_mm', ['gaps'], 'gap_left_mm'],
])('Next on %s, with %j expanded, leads to %s', (field, expandedGroups, expected) => {
  expect(getNextField(field, expandedGroups)).toBe(expected);
});
