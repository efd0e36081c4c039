import { buildOpening, buildSection, buildVariant } from '@/test/factories';

import { hashOpenings } from './hashOpenings';

const variant = buildVariant();
const first = buildOpening({ ref: 'W1', variant_id: variant.id });
const second = buildOpening({ ref: 'W2', variant_id: variant.id });
const signedHash = hashWithVariant([first, second], variant);

function hashWithVariant(openings, variant) {
  return hashOpenings(openings.map((opening) => ({ opening, variant })));
}

test('ignores the order of the openings', () => {
  expect(hashWithVariant([second, first], variant)).toBe(signedHash);
});

test('ignores a recalculation', () => {
  const recalculated = { ...first, calculation_id: 'other', series_version: 2, cut_pieces: [] };

  expect(hashWithVariant([recalculated, second], variant)).toBe(signedHash);
});

test.each([
  { height_mm: 1401 },
  { gap_bottom_mm: 30 },
  { hinge: 'left' },
  { notes: 'Obscure glass' },
  { sections: [buildSection({ kind: 'hinged' })] },
])('changes with %j', (change) => {
  expect(hashWithVariant([{ ...first, ...change }, second], variant)).not.toBe(signedHash);
});

test('changes when an opening is removed', () => {
  expect(hashWithVariant([first], variant)).not.toBe(signedHash);
});

test('changes with the colour of a variant in use', () => {
  expect(hashWithVariant([first, second], { ...variant, color: 'oak' })).not.toBe(signedHash);
});
