import { createI18n } from '@/locales/i18n';
import { buildProfile } from '@/test/factories';
import { getOfficialSeries } from '@/test/officialSeries';

import { listWorkingLines } from './listWorkingLines';
import { parseTestOpening } from './testInput';

const { t } = createI18n('en');
const superior = getOfficialSeries('Superior 83 QT');

function parseOpening(widthText, sectionWidthTexts = ['', '', '']) {
  const sections = ['hinged', 'fixed', 'hinged'].map((kind, index) => ({
    cell: { kind, leaf_count: 1 },
    width_mm: sectionWidthTexts[index],
    top_light_height_mm: '',
  }));
  return parseTestOpening(t, { width_mm: widthText, height_mm: '1400', sections }, superior);
}

function getProfileLine(profile) {
  const profiles = [buildProfile(profile), ...superior.profiles];
  return listWorkingLines(t, parseOpening('3000'), { ...superior, profiles })[0].rows[0];
}

it('shows the working and the rounding of a piece', () => {
  const [pieces] = listWorkingLines(t, parseOpening('3000'), superior);
  expect(pieces.rows[3]).toMatchObject({
    title: '8302 · Sash, horizontal',
    result: { size: '975', qty: 4 },
    workings: ['Si − 31 + 6.5 × Mi = 1000 − 31 + 6.5 × 1 = 975.5, cut 975'],
  });
});

it('lists the panes by number', () => {
  const [, panes] = listWorkingLines(t, parseOpening('3000'), superior);
  expect(panes.rows.map((line) => `${line.title}: ${line.result.size}`)).toEqual([
    'Pane 1: 872 × 1266',
    'Pane 2: 958 × 1346',
    'Pane 3: 872 × 1266',
  ]);
});

it('shows the working of a quantity that is a formula', () => {
  expect(getProfileLine({ qty_formula: 'N + 1' }).workings).toEqual([
    'W = 3000',
    'Quantity: N + 1 = 3 + 1 = 4',
  ]);
});

it.each([
  [{ formula: 'S5' }, '“S5” is a section that the opening does not have'],
  [{ formula: 'W / (N - 3)' }, '“W / (N - 3)” divides by zero'],
  [{ formula: 'W * 3' }, 'Invalid length: it must be from 1 to 6000 mm'],
  [{ qty_formula: 'N / 2' }, 'Invalid quantity: it must be a whole number from 0 to 999'],
])('says why %j fails on three sections', (profile, expected) => {
  expect(getProfileLine(profile).error).toBe(expected);
});

it('shares the remaining width among the sections that have none', () => {
  const { sections } = parseOpening('3000', ['', '1600', '']);
  expect(sections.map((section) => section.width_mm)).toEqual([700, 1600, 700]);
});

it.each([
  ['1 200', 1200],
  ['1200 mm', 1200],
  ['1.200', undefined],
  ['120,5', undefined],
])('field case 10: reads a test width of %j as %s', (text, expected) => {
  expect(parseOpening(text)?.width_mm).toBe(expected);
});
