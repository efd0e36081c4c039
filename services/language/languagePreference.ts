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

export async function loadLanguage(preferences: KeyValueStore): Promise<Language> {
  const storedLanguage = await preferences.get(LANGUAGE_KEY);
  return isLanguage(storedLanguage) ? storedLanguage : getDeviceLanguage();
}

export function saveLanguage(preferences: KeyValueStore, language: Language): Promise<void> {
  return preferences.set(LANGUAGE_KEY, language);
}
