import { buildOpening } from '@/test/factories';

import { checkSurvey } from './checkSurvey';

function listFindings(overrides) {
  const opening = buildOpening({ width_mm: 1200, height_mm: 1400, ...overrides });
  return checkSurvey([opening]).flaggedOpenings.flatMap(({ findings }) => findings);
}

test('flags nothing when the diagonals fit and differ by 3 mm', () => {
  expect(listFindings({ diag1_mm: 1843, diag2_mm: 1846 })).toEqual([]);
});

test('flags a racked opening as out of square, not as a typing error', () => {
  expect(listFindings({ diag1_mm: 1824, diag2_mm: 1864, tolerance_mm: 10 })).toEqual([
    { kind: 'out_of_square', difference_mm: 40, tolerance_mm: 10 },
  ]);
});

test('flags a single diagonal with transposed digits', () => {
  expect(listFindings({ diag1_mm: 1484 })).toEqual([
    { kind: 'implausible_diagonal', diagonal_mm: 1484, expected_mm: 1844 },
  ]);
});

test('flags equal diagonals once when the width was mistyped', () => {
  expect(listFindings({ width_mm: 2100, diag1_mm: 1844, diag2_mm: 1844 })).toEqual([
    { kind: 'implausible_diagonal', diagonal_mm: 1844, expected_mm: 2524 },
  ]);
});

test.each([
  [{ additional_width_readings_mm: [1198, 1020] }, { smallest_mm: 1020, largest_mm: 1200 }],
  [{ additional_height_readings_mm: [1451] }, { smallest_mm: 1400, largest_mm: 1451 }],
])('flags the readings %j as a typing error', (readings, expected) => {
  expect(listFindings(readings)).toEqual([{ kind: 'implausible_readings', ...expected }]);
});

test('allows readings to differ by 50 mm', () => {
  expect(listFindings({ additional_width_readings_mm: [1150] })).toEqual([]);
});

test('allows a small opening a deviation of 20 mm', () => {
  expect(listFindings({ width_mm: 300, height_mm: 400, diag1_mm: 520 })).toEqual([]);
});

test('flags the first calculation error', () => {
  const calculation_errors = [{ code: 'invalid_length' }, { code: 'invalid_pane' }];

  expect(listFindings({ calculation_errors })).toEqual([
    { kind: 'calculation_error', error: { code: 'invalid_length' } },
  ]);
});

test('flags references that differ only in case or spaces', () => {
  const openings = ['W1', 'W2', 'w 1'].map((ref) => buildOpening({ ref }));

  expect(checkSurvey(openings).flaggedOpenings).toMatchObject([
    { opening: { ref: 'W1' }, findings: [{ kind: 'repeated_reference', openingCount: 2 }] },
    { opening: { ref: 'w 1' }, findings: [{ kind: 'repeated_reference', openingCount: 2 }] },
  ]);
});

test('counts an overlap as a fitting gap', () => {
  const openings = [buildOpening({ ref: 'W1' }), buildOpening({ ref: 'B1', gap_top_mm: -50 })];

  expect(checkSurvey(openings).openingsWithoutGap).toMatchObject([{ ref: 'W1' }]);
});
