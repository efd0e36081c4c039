import { createI18n } from '@/locales/i18n';
import { listOfficialSeries } from '@/test/officialSeries';

import { translatePieceName } from './translatePieceName';

const { t } = createI18n('es');

test('translates an official piece name', () => {
  expect(translatePieceName(t, 'Frame, horizontal')).toBe('Marco, horizontal');
});

test.each(['Riel 2.5', 'constructor', ''])('keeps the name "%s"', (name) => {
  expect(translatePieceName(t, name)).toBe(name);
});

test('has a translation for every piece of the official catalog', () => {
  const names = listOfficialSeries().flatMap(({ profiles }) => profiles.map(({ name }) => name));
  expect(names.filter((name) => translatePieceName(t, name) === name)).toEqual([]);
});
