import fc from 'fast-check';

import { buildOpening, buildSection } from '@/test/factories';

import { buildDrawing, buildThumbnail } from './buildDrawing';
import { getLabelRect } from './labels';

const PHONE = { size: { width: 328, height: 200 }, trianglePointsTo: 'handle' };

function buildComposite(widths, overrides = {}) {
  return buildOpening({
    type: 'composite',
    width_mm: widths.reduce((sum, width) => sum + width),
    sections: widths.map((width_mm) => buildSection({ width_mm })),
    ...overrides,
  });
}

function listTexts(opening) {
  return buildDrawing(opening, PHONE).labels.map((label) => label.text);
}

function listLayers(opening) {
  return buildThumbnail(opening, PHONE).paths.map((path) => path.layer);
}

function listOverlaps(labels) {
  const rects = labels.map((label) => ({ ...getLabelRect(label), text: label.text }));
  return rects.flatMap((first, index) =>
    rects
      .slice(index + 1)
      .filter((second) => first.x < second.x + second.width && second.x < first.x + first.width)
      .filter((second) => first.y < second.y + second.height && second.y < first.y + first.height)
      .map((second) => [first.text, second.text]),
  );
}

describe('dimensions', () => {
  test('shows the frame size, not the measured size', () => {
    const opening = buildOpening({
      gap_left_mm: 20,
      gap_right_mm: 20,
      gap_top_mm: 20,
      gap_bottom_mm: 30,
    });
    expect(listTexts(opening)).toEqual(['1', '1160', '1350']);
  });

  test('keeps the fraction of equal sections', () => {
    expect(listTexts(buildComposite([600, 600], { width_mm: 1201 }))).toEqual([
      '1',
      '2',
      '600.5',
      '600.5',
      '1201',
      '1400',
    ]);
  });

  test('puts the section widths between the frame and the overall width', () => {
    const { labels } = buildDrawing(buildComposite([1000, 2000]), PHONE);
    const getY = (text) => labels.find((label) => label.text === text).center[1];
    expect(getY('1000')).toBeLessThan(getY('3000'));
  });

  test('sets the top light and overall heights vertically', () => {
    const opening = buildOpening({ sections: [buildSection({ top_light_height_mm: 400 })] });
    const verticalLabels = buildDrawing(opening, PHONE).labels.filter((label) => label.isVertical);
    expect(verticalLabels.map((label) => label.text)).toEqual(['400', '1000', '1400']);
  });

  test('field case 9: sections of 200, 200 and 5600 have no overlapping text', () => {
    const { labels } = buildDrawing(buildComposite([200, 200, 5600]), PHONE);
    expect(labels.map((label) => label.text).sort()).toEqual([
      '1',
      '1400',
      '2',
      '200',
      '200',
      '3',
      '5600',
      '6000',
    ]);
    expect(listOverlaps(labels)).toEqual([]);
  });
});

describe('any opening in any viewport', () => {
  const sectionArbitrary = fc.record({
    kind: fc.constantFrom('fixed', 'sliding', 'hinged'),
    width_mm: fc.oneof(fc.integer({ min: 100, max: 200 }), fc.integer({ min: 100, max: 6000 })),
    leaf_count: fc.integer({ min: 1, max: 4 }),
    top_light_height_mm: fc.option(fc.integer({ min: 100, max: 5900 }), { freq: 2 }),
  });
  const drawingArbitrary = fc
    .record({
      type: fc.constantFrom('window', 'door', 'shutter', 'blind', 'composite'),
      width_mm: fc.integer({ min: 200, max: 6000 }),
      height_mm: fc.integer({ min: 200, max: 6000 }),
      sections: fc.oneof(
        fc.array(sectionArbitrary, { minLength: 1, maxLength: 3 }),
        fc.array(sectionArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
      ),
      size: fc.record({
        width: fc.integer({ min: 120, max: 1000 }),
        height: fc.integer({ min: 100, max: 800 }),
      }),
    })
    .map(({ size, sections, ...fields }) => {
      const fittingSections = sections.map((section) => ({
        ...section,
        top_light_height_mm:
          section.top_light_height_mm &&
          Math.min(section.top_light_height_mm, fields.height_mm - 100),
      }));
      return buildDrawing(buildOpening({ ...fields, hinge: 'left', sections: fittingSections }), {
        ...PHONE,
        size,
      });
    });

  test('has no overlapping text', () => {
    fc.assert(
      fc.property(drawingArbitrary, ({ labels }) => {
        expect(labels.length).toBeGreaterThanOrEqual(2);
        expect(listOverlaps(labels)).toEqual([]);
      }),
      { numRuns: 300 },
    );
  });

  test('has all its text inside the view box', () => {
    fc.assert(
      fc.property(drawingArbitrary, ({ labels, viewBox }) =>
        labels
          .map(getLabelRect)
          .every(
            ({ x, y, width, height }) =>
              x >= viewBox.x &&
              y >= viewBox.y &&
              x + width <= viewBox.x + viewBox.width &&
              y + height <= viewBox.y + viewBox.height,
          ),
      ),
    );
  });
});

describe('opening types', () => {
  test('hatches the glass of a window', () => {
    expect(listLayers(buildOpening())).toEqual(['frame', 'glass', 'hatch', 'outline']);
  });

  test.each(['shutter', 'blind'])('gives a %s no glass', (type) => {
    const layers = listLayers(buildOpening({ type }));
    expect(layers).toContain('panel');
    expect(layers).not.toContain('glass');
  });

  test('gives a shutter no pane number', () => {
    expect(listTexts(buildOpening({ type: 'shutter' }))).toEqual(['1200', '1400']);
  });
});

test('a thumbnail has no text', () => {
  expect(buildThumbnail(buildComposite([1000, 2000]), PHONE).labels).toEqual([]);
});

test.each([
  ['gaps wider than the opening', { width_mm: 300, gap_left_mm: 200, gap_right_mm: 200 }],
  [
    'a top light taller than the frame',
    { sections: [buildSection({ top_light_height_mm: 1500 })] },
  ],
  ['a width that is not a number', { width_mm: NaN }],
])('draws nothing for %s', (_, overrides) => {
  expect(buildDrawing(buildOpening(overrides), PHONE)).toMatchObject({ paths: [], labels: [] });
});
