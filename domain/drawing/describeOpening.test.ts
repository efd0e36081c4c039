import { createI18n } from '@/locales/i18n';
import { buildOpening, buildSection } from '@/test/factories';

import { describeDrawing, describeHand, formatCaption } from './describeOpening';

const { t } = createI18n('en');

function buildHinged(overrides = {}) {
  return buildSection({ kind: 'hinged', swing_direction: 'inward', ...overrides });
}

describe('describeHand', () => {
  test.each(
    [
      [[buildHinged()], 'Hinges left, opens in, seen from inside; internal mounting'],
      [[buildSection()], 'Seen from inside; internal mounting'],
      [
        [buildHinged({ hinge_type: 'top_hung', swing_direction: 'outward' })],
        'Hinges at the top, opens out, seen from inside; internal mounting',
      ],
      [
        [buildHinged({ hinge_type: 'tilt_turn', leaf_count: 2, hinge: 'right' })],
        'Tilt and turn, active leaf hinges right, opens in, seen from inside; internal mounting',
      ],
      [
        [buildHinged(), buildSection(), buildHinged({ hinge: 'right' })],
        'Section 1: hinges left, opens in; section 3: hinges right, opens in; seen from inside; internal mounting',
      ],
    ].map(([sections, expected]) => [expected, sections]),
  )('%s', (expected, sections) => {
    expect(describeHand(t, buildOpening({ hinge: 'left', sections }))).toBe(expected);
  });

  test('describes sections that open alike once', () => {
    const sections = [buildHinged(), buildSection(), buildHinged()];
    expect(describeHand(t, buildOpening({ hinge: 'left', sections }))).toBe(
      'Sections 1, 3: hinges left, opens in; seen from inside; internal mounting',
    );
  });

  test('says when the hinge side is missing', () => {
    const opening = buildOpening({
      sections: [buildHinged()],
      view_side: 'external',
      mount_side: 'external',
    });
    expect(describeHand(t, opening)).toBe(
      'Hinge side not chosen, opens in, seen from outside; external mounting',
    );
  });
});

test('the caption states the view side and the triangle convention', () => {
  expect(formatCaption(t, buildOpening({ view_side: 'external' }), 'hinge')).toBe(
    'Seen from outside · triangle points to the hinge',
  );
});

test('the caption explains an empty drawing', () => {
  expect(formatCaption(t, buildOpening({ width_mm: 200, gap_left_mm: 200 }), 'hinge')).toBe(
    'These sizes leave nothing to draw',
  );
});

test('the spoken summary describes each section', () => {
  const sections = [
    buildHinged({ hinge: 'left' }),
    buildSection({ kind: 'sliding', leaf_count: 2, top_light_height_mm: 300 }),
  ];
  expect(describeDrawing(t, buildOpening({ type: 'composite', width_mm: 2400, sections }))).toBe(
    'Composite, 2400 by 1400 mm, seen from inside. Section 1: hinged, hinges left, opens in. Section 2: sliding, 2 leaves, top light 300 mm high.',
  );
});
