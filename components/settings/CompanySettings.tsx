import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors } from '@/constants/theme';
import { useCanWrite } from '@/hooks/useCanWrite';
import type { Company } from '@/types/records';

import { CompanyNameSheet } from './CompanyNameSheet';
import { DrawingSettingsSheet } from './DrawingSettingsSheet';

export function CompanySettings({ company }: { company: Company }) {
  const { t } = useTranslation();
  const canEdit = useCanWrite('company');
  const [sheet, setSheet] = useState<'name' | 'drawings' | null>(null);
  const closeSheet = () => setSheet(null);
  const adminNote = (
    <AppText variant="caption" color={colors.secondaryText}>
      {t('settings.company.adminOnly')}
    </AppText>
  );
  return (
    <>
      <SectionHeading title={t('settings.sections.company')} trailing={!canEdit && adminNote} />
      <RowGroup>
        <ListRow
          icon="business-outline"
          title={t('account.fields.companyName')}
          detail={company.name}
          onPress={canEdit ? () => setSheet('name') : undefined}
        />
        <ListRow
          icon="shapes-outline"
          title={t('settings.company.drawings')}
          detail={t('settings.company.drawingsSummary', {
            triangle: t(`settings.company.triangle.${company.triangle_points_to}`),
            viewSide: t(`settings.company.viewSide.${company.default_view_side}`),
          })}
          onPress={canEdit ? () => setSheet('drawings') : undefined}
        />
      </RowGroup>
      {sheet === 'name' && <CompanyNameSheet company={company} onClose={closeSheet} />}
      {sheet === 'drawings' && <DrawingSettingsSheet company={company} onClose={closeSheet} />}
    </>
  );
}
