import { buildBarShapes } from './barGeometry';

it('draws pieces and the offcut to scale, with a slope at each mitre', () => {
  const bar = {
    offcut_mm: 1000,
    pieces: [
      { length_mm: 3000, angle_deg: 45, end_angle_deg: 90 },
      { length_mm: 2000, angle_deg: 90, end_angle_deg: 90 },
    ],
  };

  const { pieces, offcut } = buildBarShapes(bar, 0, { width: 602, height: 42, lengthMm: 6000 });

  expect([...pieces, offcut].map(({ pathData }) => pathData.match(/\d+/g).join(' '))).toEqual([
    '9 1 301 1 301 41 1 41',
    '301 1 501 1 501 41 301 41',
    '501 1 601 1 601 41 501 41',
  ]);
});
