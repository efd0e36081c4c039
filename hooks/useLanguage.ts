import { useTranslation } from 'react-i18next';

import { isLanguage, type Language } from '@/locales/i18n';

export function useLanguage(): Language {
  const { resolvedLanguage } = useTranslation().i18n;
  return isLanguage(resolvedLanguage) ? resolvedLanguage : 'en';
}
