import { getFrameSize, isOutOfSquare } from './getFrameSize';

const size = { width_mm: 1200, height_mm: 1400 };

it('field case 8: deducts the fitting gap of each side', () => {
  const gaps = { gap_left_mm: 20, gap_right_mm: 20, gap_top_mm: 20, gap_bottom_mm: 30 };
  expect(getFrameSize({ ...size, ...gaps })).toEqual({ width_mm: 1160, height_mm: 1350 });
});

it('adds a negative gap as an overlap', () => {
  expect(getFrameSize({ ...size, gap_left_mm: -50, gap_right_mm: -50 }).width_mm).toBe(1300);
});

it('uses the smallest reading', () => {
  const readings = {
    additional_width_readings_mm: [1204, 1196],
    additional_height_readings_mm: [1402],
  };
  expect(getFrameSize({ ...size, ...readings })).toEqual({ width_mm: 1196, height_mm: 1400 });
});

it('deducts the tolerance from an opening that is out of square', () => {
  const frame = getFrameSize({ ...size, diag1_mm: 1800, diag2_mm: 1806, tolerance_mm: 5 });
  expect(frame).toEqual({ width_mm: 1195, height_mm: 1395 });
});

it('ignores the tolerance of a square opening', () => {
  expect(getFrameSize({ ...size, tolerance_mm: 5 })).toEqual({ width_mm: 1200, height_mm: 1400 });
});

it.each([
  [1800, 1803, false],
  [1800, 1804, true],
  [1804, 1800, true],
  [1800, null, false],
])('with diagonals %d and %s, out of square is %s', (diag1_mm, diag2_mm, expected) => {
  expect(isOutOfSquare({ diag1_mm, diag2_mm })).toBe(expected);
});
