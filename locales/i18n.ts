import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { es } from './es';
import { it } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español', it: 'Italiano' } as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export function isLanguage(code: string | null | undefined): code is Language {
  return !!code && Object.hasOwn(LANGUAGE_NAMES, code);
}

export function createI18n(localeTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: localeTag,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es }, it: { translation: it } },
    initAsync: false,
    // React renders values as text, and documents escape the translated string as a whole.
    interpolation: { escapeValue: false },
  });
  return instance;
}
