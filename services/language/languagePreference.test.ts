import { getLocales } from 'expo-localization';

import { createI18n } from '@/locales/i18n';

import { getLocaleTag } from './languagePreference';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['en', 'GB', 'on 4 Jan 2027'],
  ['en', 'US', 'on Jan 4, 2027'],
  ['en', null, 'on Jan 4, 2027'],
  ['es', 'GB', 'el 4 ene 2027'],
])('language %s in region %s writes a date as "%s"', (language, regionCode, expected) => {
  getLocales.mockReturnValue([{ regionCode }]);
  const { t } = createI18n(getLocaleTag(language));
  expect(t('projects.day.date', { date: new Date(2027, 0, 4) })).toBe(expected);
});
