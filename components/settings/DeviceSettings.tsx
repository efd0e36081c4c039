import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGE_NAMES } from '@/locales/i18n';
import { getSetting } from '@/services/database/repositories/settings';

import { KerfSheet } from './KerfSheet';
import { LanguageSheet } from './LanguageSheet';

export function DeviceSettings() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [sheet, setSheet] = useState<'kerf' | 'language' | null>(null);
  const closeSheet = () => setSheet(null);
  const { data: kerfMm } = useDatabaseQuery(['defaultKerfSetting'], (reader) =>
    getSetting(reader, 'default_kerf_mm'),
  );
  return (
    <>
      <SectionHeading title={t('settings.sections.device')} />
      <RowGroup>
        <ListRow
          icon="cut-outline"
          title={t('settings.kerf.title')}
          detail={`${kerfMm ?? '–'} ${t('common.mm')}`}
          onPress={() => setSheet('kerf')}
        />
        <ListRow
          icon="resize-outline"
          title={t('settings.units.title')}
          detail={t('settings.units.value')}
        />
        <ListRow
          icon="language-outline"
          title={t('settings.language')}
          detail={LANGUAGE_NAMES[language]}
          onPress={() => setSheet('language')}
        />
      </RowGroup>
      {sheet === 'kerf' && kerfMm !== undefined && (
        <KerfSheet kerfMm={kerfMm} onClose={closeSheet} />
      )}
      {sheet === 'language' && <LanguageSheet onClose={closeSheet} />}
    </>
  );
}
