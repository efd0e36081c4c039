import { buildOpening, buildSection } from '@/test/factories';

import { drawHingedSymbols, drawSlidingArrow } from './leafSymbols';

const LEFT = [0, 100];
const RIGHT = [100, 100];
const TOP = [50, 0];
const BOTTOM = [50, 200];

function listLeaves(leafCount) {
  const infill = { x: 0, y: 0, width: 100, height: 200 };
  return Array.from({ length: leafCount }, (_, index) => ({
    index,
    leafCount,
    infill,
    sashWidth: 10,
  }));
}

function drawLeaves(sectionFields, { trianglePointsTo = 'handle', ...openingFields } = {}) {
  const section = buildSection({ kind: 'hinged', swing_direction: 'inward', ...sectionFields });
  const opening = buildOpening({ hinge: 'left', ...openingFields });
  return listLeaves(section.leaf_count).map((leaf) => {
    const shapes = drawHingedSymbols(leaf, section, { opening, trianglePointsTo });
    const triangles = shapes.filter((shape) => shape.layer !== 'handle');
    return {
      apexes: triangles.map((triangle) => triangle.points[1]),
      layer: triangles[0]?.layer,
      handleX: shapes.find((shape) => shape.layer === 'handle')?.points[0][0] ?? null,
    };
  });
}

describe('hinged leaves', () => {
  test.each([
    ['left', 'handle', RIGHT],
    ['right', 'handle', LEFT],
    ['left', 'hinge', LEFT],
    ['right', 'hinge', RIGHT],
  ])('hinges %s, with the triangle pointing to the %s', (hinge, trianglePointsTo, apex) => {
    expect(drawLeaves({}, { hinge, trianglePointsTo })[0].apexes).toEqual([apex]);
  });

  test.each(['handle', 'hinge'])(
    'puts the handle opposite the hinges under the %s convention',
    (trianglePointsTo) => {
      expect(drawLeaves({}, { trianglePointsTo })[0].handleX).toBe(103);
    },
  );

  test("prefers the section's hinge side to the opening's", () => {
    expect(drawLeaves({ hinge: 'right' })[0].apexes).toEqual([LEFT]);
  });

  test.each([
    ['inward', 'internal', 'solidSymbol'],
    ['outward', 'internal', 'dashedSymbol'],
    ['inward', 'external', 'dashedSymbol'],
    ['outward', 'external', 'solidSymbol'],
  ])(
    'opening %s, seen from the %s side, is a %s and is not mirrored',
    (swing_direction, view_side, layer) => {
      expect(drawLeaves({ swing_direction }, { view_side })[0]).toMatchObject({
        layer,
        apexes: [RIGHT],
      });
    },
  );

  test('draws a top-hung leaf with its handle at the bottom', () => {
    expect(drawLeaves({ hinge_type: 'top_hung' })[0].apexes).toEqual([BOTTOM]);
  });

  test('gives only the active leaf of a tilt-and-turn pair a second triangle and a handle', () => {
    expect(drawLeaves({ hinge_type: 'tilt_turn', leaf_count: 2, hinge: 'right' })).toMatchObject([
      { apexes: [RIGHT], handleX: null },
      { apexes: [LEFT, TOP], handleX: -7 },
    ]);
  });

  test.each([
    [3, [null, 103, null]],
    [4, [null, 103, null, null]],
  ])('gives %i leaves one handle', (leaf_count, expected) => {
    expect(drawLeaves({ leaf_count }).map((leaf) => leaf.handleX)).toEqual(expected);
  });

  test('does not guess a hand that was not chosen', () => {
    expect(drawLeaves({}, { hinge: 'none' })).toMatchObject([{ apexes: [], handleX: null }]);
  });
});

test.each([
  [1, [['left', 'right']]],
  [2, [['right'], ['left']]],
  [3, [['right'], ['left', 'right'], ['left']]],
  [4, [['right'], ['left'], ['right'], ['left']]],
])('points the arrows of %i sliding leaves', (leafCount, expected) => {
  const directions = listLeaves(leafCount).map((leaf) => {
    const [, ...heads] = drawSlidingArrow(leaf);
    return heads.map((head) => (head.points[1][0] > 50 ? 'right' : 'left'));
  });
  expect(directions).toEqual(expected);
});
