import { getLocales } from 'expo-localization';

import { isLanguage, type Language } from '@/locales/i18n';
import type { KeyValueStore } from '@/services/device/deviceServices';

const LANGUAGE_KEY = 'language';

/** The first of the device's languages that the app has, or English. */
export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  );
}

/** Adds the device's region, which decides how dates and numbers are written: "en" gives "en-GB". */
export function getLocaleTag(language: Language): string {
  const [{ regionCode }] = getLocales();
  return regionCode ? `${language}-${regionCode}` : language;
}

export async function loadLanguage(preferences: KeyValueStore): Promise<Language> {
  const storedLanguage = await preferences.get(LANGUAGE_KEY);
  return isLanguage(storedLanguage) ? storedLanguage : getDeviceLanguage();
}

export function saveLanguage(preferences: KeyValueStore, language: Language): Promise<void> {
  return preferences.set(LANGUAGE_KEY, language);
}
