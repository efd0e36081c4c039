import { buildCutPiece, buildOpening, buildVariant } from '@/test/factories';

import { buildCuttingList } from './buildCuttingList';

function buildItem(openingFields = {}, variantFields = {}) {
  return {
    opening: buildOpening({ series_id: 'series', ...openingFields }),
    variant: buildVariant(variantFields),
  };
}

test('lists the pieces of one profile together, longest first', () => {
  const groups = buildCuttingList([
    buildItem({ ref: 'W1', width_mm: 900 }),
    buildItem({ ref: 'W2', width_mm: 1500 }),
  ]);
  expect(groups.map((group) => group.rows.map((row) => row.opening.ref))).toEqual([['W2', 'W1']]);
});

test('lists frames first and beads last, with every role of a shared profile', () => {
  const cut_pieces = [
    buildCutPiece({ code: 'B', role: 'bead' }),
    buildCutPiece({ code: 'S', role: 'mullion' }),
    buildCutPiece({ code: 'S', role: 'sash' }),
    buildCutPiece({ code: 'F', role: 'frame' }),
  ];
  expect(buildCuttingList([buildItem({ cut_pieces })])).toMatchObject([
    { code: 'F', roles: ['frame'] },
    { code: 'S', roles: ['sash', 'mullion'] },
    { code: 'B', roles: ['bead'] },
  ]);
});

test.each([
  ['colour', buildItem({}, { color: 'anthracite' })],
  ['finish', buildItem({}, { finish: 'matt' })],
  ['manufacturer', buildItem({ series_manufacturer: 'SODAL' })],
  ['series without a manufacturer', buildItem({ series_id: 'other' })],
])('separates the same code in another %s', (_, item) => {
  expect(buildCuttingList([buildItem(), item])).toHaveLength(2);
});

test.each([
  ['code', buildItem({ cut_pieces: [buildCutPiece({ code: 'f1' })] }, { finish: 'matt' })],
  ['finish', buildItem({}, { finish: 'Matt' })],
])('ignores the case of the %s, as the bar plan does', (_, item) => {
  expect(buildCuttingList([buildItem({}, { finish: 'matt' }), item])).toHaveLength(1);
});

test("joins the same code across one manufacturer's series", () => {
  const items = ['first', 'second'].map((series_id) =>
    buildItem({ series_id, series_manufacturer: 'SODAL' }),
  );
  expect(buildCuttingList(items)).toMatchObject([{ supplierName: 'SODAL' }]);
});

test("keeps one supplier's profiles together", () => {
  const cut_pieces = [
    buildCutPiece({ code: 'F', role: 'frame' }),
    buildCutPiece({ code: 'B', role: 'bead' }),
  ];
  const items = ['Aluar', 'SODAL'].map((series_manufacturer) =>
    buildItem({ series_manufacturer, cut_pieces }),
  );
  expect(buildCuttingList(items).map((group) => group.supplierName)).toEqual([
    'Aluar',
    'Aluar',
    'SODAL',
    'SODAL',
  ]);
});

test("keeps one colour's profiles together", () => {
  const cut_pieces = [
    buildCutPiece({ code: 'F', role: 'frame' }),
    buildCutPiece({ code: 'B', role: 'bead' }),
  ];
  const items = ['white', 'oak'].map((color) => buildItem({ cut_pieces }, { color }));
  expect(buildCuttingList(items).map((group) => `${group.variant.color} ${group.code}`)).toEqual([
    'white F',
    'white B',
    'oak F',
    'oak B',
  ]);
});
