import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import type { Series } from '@/types/records';

import { SeriesCard } from './SeriesCard';

type Props = {
  visible: boolean;
  templates: readonly Series[];
  /** `templateId` is undefined for a blank series. */
  onChoose: (templateId?: string) => void;
  onClose: () => void;
};

export function NewSeriesSheet({ visible, templates, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('catalog.newSeries')} onClose={onClose}>
      <Card isOutlined>
        <ListRow
          icon="document-outline"
          title={t('catalog.start.blank')}
          detail={t('catalog.start.blankDetail')}
          onPress={onChoose}
        />
      </Card>
      {templates.length > 0 && (
        <AppText variant="label" role="heading" color={colors.secondaryText}>
          {t('catalog.start.templates')}
        </AppText>
      )}
      {templates.map((template) => (
        <SeriesCard key={template.id} series={template} onPress={() => onChoose(template.id)} />
      ))}
    </Sheet>
  );
}
