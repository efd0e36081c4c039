import { getCutShapePathData } from './cutShape';

test.each([
  [45, 45, 'M11 1L23 1L33 11L1 11Z'],
  [45, 90, 'M11 1L33 1L33 11L1 11Z'],
  [90, 90, 'M1 1L33 1L33 11L1 11Z'],
])('outlines a piece cut at %i and %i degrees', (angle_deg, end_angle_deg, expected) => {
  expect(getCutShapePathData({ angle_deg, end_angle_deg })).toBe(expected);
});
