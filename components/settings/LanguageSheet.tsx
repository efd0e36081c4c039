import { useTranslation } from 'react-i18next';

import { RadioCard } from '@/components/ui/RadioCard';
import { Sheet } from '@/components/ui/Sheet';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useLanguage } from '@/hooks/useLanguage';
import { useShowSaveError } from '@/hooks/useShowSaveError';
import { type Language, LANGUAGE_NAMES } from '@/locales/i18n';
import { getLocaleTag, saveLanguage } from '@/services/language/languagePreference';

const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t, i18n } = useTranslation();
  const currentLanguage = useLanguage();
  const { preferences } = useDeviceServices();
  const showSaveError = useShowSaveError();

  function selectLanguage(language: Language): void {
    onClose();
    saveLanguage(preferences, language).then(
      () => i18n.changeLanguage(getLocaleTag(language)),
      showSaveError,
    );
  }

  return (
    <Sheet visible title={t('settings.language')} onClose={onClose}>
      {LANGUAGES.map((language) => (
        <RadioCard
          key={language}
          label={LANGUAGE_NAMES[language]}
          isSelected={language === currentLanguage}
          onPress={() => selectLanguage(language)}
        />
      ))}
    </Sheet>
  );
}
