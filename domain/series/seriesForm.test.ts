import { createI18n } from '@/locales/i18n';
import { buildProfile, buildSeries } from '@/test/factories';
import { getOfficialSeries, listOfficialSeries } from '@/test/officialSeries';

import { buildSeriesSchema, copySeries, toSeriesFormValues } from './seriesForm';

const { t } = createI18n('en');

function parseForm(overrides) {
  return buildSeriesSchema(t).safeParse({ ...toSeriesFormValues(buildSeries()), ...overrides });
}

const listMessages = (overrides) => parseForm(overrides).error.issues.map((issue) => issue.message);

it.each(listOfficialSeries())('passes $name through the form unchanged', (series) => {
  const { id, source, version, ...content } = series;
  expect(parseForm(toSeriesFormValues(series)).data).toEqual(content);
});

it('field case 10: reads a constant typed as 3,5', () => {
  const { data } = parseForm({ constants: [{ name: ' Gap ', value: '3,5' }] });
  expect(data.constants).toEqual({ Gap: 3.5 });
});

it('ignores a blank constant row', () => {
  expect(parseForm({ constants: [{ name: '', value: ' ' }] }).data.constants).toEqual({});
});

it.each([
  ['w', '“w” already has a meaning in formulas'],
  ['SI', '“SI” already has a meaning in formulas'],
  ['S2', '“S2” already has a meaning in formulas'],
  ['floor', '“floor” already has a meaning in formulas'],
  ['constructor', '“constructor” is reserved. Choose another name'],
  ['__proto__', '“__proto__” is reserved. Choose another name'],
  ['sash gap', 'Start with a letter, and use only A to Z, digits and _'],
  ['A'.repeat(41), 'Use at most 40 characters'],
  ['', 'Give it a name'],
])('rejects a constant named %j', (name, expected) => {
  expect(listMessages({ constants: [{ name, value: '1' }] })).toEqual([expected]);
});

it('rejects two constants that differ only in case', () => {
  const constants = ['GAP', 'gap'].map((name) => ({ name, value: '1' }));
  expect(listMessages({ constants })).toEqual(['“gap” is already a constant']);
});

it('rejects a constant whose value is not a number', () => {
  const constants = [{ name: 'GAP', value: '1.200,5' }];
  expect(listMessages({ constants })).toEqual(['Enter a number']);
});

it('rejects a formula whose constant was removed', () => {
  const profiles = [buildProfile({ formula: 'W - GAP' })];
  expect(listMessages({ profiles })).toEqual(['Correct the formula marked in red.']);
});

it('requires a hinge type for a series that builds hinged leaves', () => {
  expect(listMessages({ hinge_types: [] })).toEqual(['Choose at least one']);
});

it('cites the original in a copy, in place of the catalogue', () => {
  const copy = copySeries(t, getOfficialSeries('Superior 83 QT'), () => 'new-id');
  expect(copy).toMatchObject({
    name: 'Superior 83 QT (copy)',
    source_citation: 'Copied from Superior 83 QT',
  });
});
