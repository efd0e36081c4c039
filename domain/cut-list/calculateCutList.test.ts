import fc from 'fast-check';

import { createI18n } from '@/locales/i18n';
import { buildOpening, buildProfile, buildSection, buildSeries } from '@/test/factories';
import { getOfficialSeries } from '@/test/officialSeries';

import { calculateCutList } from './calculateCutList';
import { formatCalculationError } from './calculationError';

const { t } = createI18n('en');
const mullion = buildProfile({ code: 'M', scope: 'section_boundary', qty_formula: '0' });
const transom = buildProfile({ code: 'T', scope: 'top_light', qty_formula: '0' });

function buildComposite(sections, overrides = {}) {
  const width_mm = sections.reduce((sum, section) => sum + section.width_mm, 0);
  return buildOpening({
    type: 'composite',
    width_mm,
    sections: sections.map(buildSection),
    ...overrides,
  });
}

function calculateProfile(profile, opening = buildOpening()) {
  const profiles = [buildProfile(profile), mullion, transom];
  return calculateCutList(opening, buildSeries({ profiles }));
}

const listCuts = ({ pieces }) => pieces.map((piece) => [piece.length_mm, piece.qty]);
const listMessages = ({ errors }) => errors.map((error) => formatCalculationError(t, error));

describe('scopes', () => {
  const opening = buildComposite([
    { kind: 'hinged', width_mm: 600, top_light_height_mm: 400 },
    { kind: 'fixed', width_mm: 900 },
    { kind: 'hinged', width_mm: 1100, leaf_count: 2 },
  ]);

  function listLengths(scope, formula, leaf_count = null) {
    const otherKinds = [
      ['fixed', 1],
      ['hinged', 1],
      ['hinged', 2],
    ].map(([kind, count]) => buildProfile({ scope: kind, leaf_count: count, qty_formula: '0' }));
    const profile = buildProfile({ scope, leaf_count, formula, qty_formula: '1' });
    const series = buildSeries({ profiles: [profile, ...otherKinds, mullion, transom] });
    const { pieces } = calculateCutList(opening, series);
    return pieces.flatMap((piece) => Array(piece.qty).fill(piece.length_mm));
  }

  it.each([
    ['opening', 'W + N', null, [2603]],
    ['opening', 'S3 - S1', null, [500]],
    ['section', 'Si + Mi', null, [601, 902, 1101]],
    ['section', 'Hi + Ti', null, [1400, 1400, 1400]],
    ['fixed', 'Hi + Ti', 1, [401, 1400]],
    ['hinged', 'Hi + Ti', 1, [1001]],
    ['hinged', 'Si', 2, [1100]],
    ['hinged', 'Si', null, [600, 1100]],
    ['section_boundary', 'H', null, [1400, 1400]],
    ['top_light', 'Si + Hi', null, [1000]],
  ])('repeats %s with %s and leaf count %s', (scope, formula, leaf_count, expected) => {
    expect(listLengths(scope, formula, leaf_count)).toEqual(expected);
  });
});

describe('pieces', () => {
  it.each([
    ['975.5', 975],
    ['975.51', 976],
    ['975.49', 975],
    ['(0.1 + 0.2) * 1005', 301],
  ])('rounds %s to %d', (formula, expected) => {
    expect(listCuts(calculateProfile({ formula }))).toEqual([[expected, 2]]);
  });

  it('multiplies quantities by the quantity of the opening', () => {
    expect(listCuts(calculateProfile({}, buildOpening({ qty: 3 })))).toEqual([[1200, 6]]);
  });

  it('skips a profile whose quantity is 0, whatever its length', () => {
    const cutList = calculateProfile({ qty_formula: 'N - 1', formula: 'S2' });
    expect(cutList).toEqual({ pieces: [], panes: [], errors: [] });
  });

  it('accepts a piece as long as its bar', () => {
    expect(listCuts(calculateProfile({ stock_length_mm: 1200 }))).toEqual([[1200, 2]]);
  });

  it('gives the second end the angle of the first by default', () => {
    expect(calculateProfile({ angle_deg: 45 }).pieces[0].end_angle_deg).toBe(45);
  });

  it('field case 7: gives two equal sections of a 1201 frame identical sashes and panes', () => {
    const section = { kind: 'hinged', width_mm: 600 };
    const opening = buildComposite([section, section], { width_mm: 1201 });

    const { pieces, panes } = calculateCutList(opening, getOfficialSeries('Superior 83 QT'));

    expect(listCuts({ pieces: pieces.filter((piece) => piece.role === 'sash') })).toEqual([
      [576, 4],
      [1369, 4],
    ]);
    expect(panes).toEqual([
      { pane_number: 1, width_mm: 472, height_mm: 1266, qty: 1 },
      { pane_number: 2, width_mm: 472, height_mm: 1266, qty: 1 },
    ]);
  });

  it('field case 8: cuts the frame to the manufacturing size', () => {
    const gaps = { gap_left_mm: 20, gap_right_mm: 20, gap_top_mm: 20, gap_bottom_mm: 30 };
    const cutList = calculateCutList(buildOpening(gaps), getOfficialSeries('SODAL S-38 RPT'));
    expect(listCuts(cutList).slice(0, 2)).toEqual([
      [1160, 2],
      [1350, 2],
    ]);
  });

  it('field case 9: numbers the panes from left to right, whatever the order of the rules', () => {
    const opening = buildComposite([
      { kind: 'fixed', width_mm: 200 },
      { kind: 'hinged', width_mm: 200 },
      { kind: 'fixed', width_mm: 5600 },
    ]);

    const { panes } = calculateCutList(opening, getOfficialSeries('Superior 83 QT'));

    expect(panes.map((pane) => [pane.pane_number, pane.width_mm])).toEqual([
      [1, 152],
      [2, 78],
      [3, 5552],
    ]);
  });
});

describe('errors', () => {
  it.each([
    [{ formula: 'W - 1200' }, 'Profile F1: invalid length (Frame, 0 mm)'],
    [{ formula: '0.5' }, 'Profile F1: invalid length (Frame, 0 mm)'],
    [{ formula: 'W - 1300' }, 'Profile F1: invalid length (Frame, −100 mm)'],
    [{ formula: '6001' }, 'Profile F1: invalid length (Frame, 6001 mm)'],
    [{ formula: 'W / (N - 1)' }, 'Profile F1: invalid length (Frame)'],
    [{ formula: 'S5' }, 'Profile F1: its formula does not work for this opening (Frame)'],
    [{ qty_formula: '1.5' }, 'Profile F1: invalid quantity (Frame, 1.5)'],
    [{ qty_formula: '1000' }, 'Profile F1: invalid quantity (Frame, 1000)'],
    [{ qty_formula: '-1' }, 'Profile F1: invalid quantity (Frame, −1)'],
  ])('reports %j', (profile, expected) => {
    expect(listMessages(calculateProfile(profile))).toEqual([expected]);
  });

  it('names the section whose piece fails', () => {
    const opening = buildComposite([{ width_mm: 900 }, { width_mm: 200 }]);
    const cutList = calculateProfile({ scope: 'section', formula: 'Si - 250' }, opening);
    expect(listMessages(cutList)).toEqual([
      'Profile F1: invalid length (Frame, section 2, −50 mm)',
    ]);
  });

  it('gives no pieces when only a pane fails', () => {
    const rule = {
      scope: 'section',
      leaf_count: null,
      qty_formula: '1',
      width_formula: 'Si',
      height_formula: '0',
    };
    const cutList = calculateCutList(buildOpening(), buildSeries({ pane_rules: [rule] }));
    expect(cutList).toMatchObject({ pieces: [], panes: [], errors: [{ code: 'invalid_pane' }] });
  });

  it.each([
    ['missing_mullion_profile', buildComposite([{ width_mm: 600 }, { width_mm: 600 }])],
    ['missing_transom_profile', buildComposite([{ width_mm: 600, top_light_height_mm: 300 }])],
    ['unsupported_section', buildComposite([{ width_mm: 600, kind: 'sliding', leaf_count: 2 }])],
    ['unsupported_section', buildComposite([{ width_mm: 600, kind: 'hinged', leaf_count: 2 }])],
    ['section_sum_mismatch', buildComposite([{ width_mm: 600 }], { width_mm: 602 })],
    ['invalid_frame_size', buildOpening({ width_mm: 300, gap_left_mm: 150, gap_right_mm: 150 })],
    ['invalid_frame_size', buildComposite([{ width_mm: 600, top_light_height_mm: 1400 }])],
  ])('gives %s and no partial list', (code, opening) => {
    const cutList = calculateCutList(opening, getOfficialSeries('SODAL S-38 RPT'));
    expect(cutList).toMatchObject({ pieces: [], panes: [], errors: [{ code }] });
  });

  it('refuses a total quantity that the server would reject', () => {
    const sections = Array(30).fill({ width_mm: 200, top_light_height_mm: 400 });
    const opening = buildComposite(sections, { qty: 99 });
    const { errors } = calculateProfile(
      { scope: 'fixed', formula: 'Si', qty_formula: '999' },
      opening,
    );
    expect(errors).toMatchObject([{ code: 'invalid_quantity' }]);
  });
});

it('stays within the limits of the sync schema for any opening and formulas', () => {
  const formula = fc.constantFrom(
    '2',
    '0',
    '999',
    'W',
    'Si/2',
    'Hi*9',
    'S3',
    'H/Ti',
    '-N',
    '9'.repeat(308),
    '?',
  );
  const scope = fc.constantFrom('opening', 'section', 'fixed', 'section_boundary', 'top_light');
  const section = fc.record({
    width_mm: fc.integer({ min: 100, max: 1200 }),
    top_light_height_mm: fc.option(fc.integer({ min: 100, max: 1500 }), { freq: 2 }),
  });
  const rule = fc.record({ scope, qty_formula: formula, formula });
  const isWithin = (value, maximum) => Number.isInteger(value) && value >= 1 && value <= maximum;

  fc.assert(
    fc.property(fc.array(section, { minLength: 1, maxLength: 5 }), rule, (sections, fields) => {
      const paneRule = {
        ...fields,
        leaf_count: null,
        width_formula: fields.formula,
        height_formula: 'H',
      };
      const series = buildSeries({
        profiles: [buildProfile(fields), mullion, transom],
        pane_rules: [paneRule],
      });

      const { pieces, panes, errors } = calculateCutList(
        buildComposite(sections, { qty: 99 }),
        series,
      );

      expect(
        pieces.every((piece) => isWithin(piece.length_mm, 6000) && isWithin(piece.qty, 3e6)),
      ).toBe(true);
      expect(
        panes.every((pane) => isWithin(pane.width_mm, 12_000) && isWithin(pane.pane_number, 60)),
      ).toBe(true);
      expect(errors.every(({ value }) => value === null || Number.isFinite(value))).toBe(true);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
