import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { CollapsibleCard } from '@/components/ui/CollapsibleCard';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { isTemplate } from '@/domain/series/catalogGroups';
import { formatConstants, toConstantRows } from '@/domain/series/constantRows';
import { useCanWrite } from '@/hooks/useCanWrite';
import type { Series } from '@/types/records';

import { SeriesSummary } from './SeriesSummary';

/** What the detail screen shows above the cutting table. */
export function SeriesOverview({ series }: { series: Series }) {
  const { t } = useTranslation();
  const canEdit = useCanWrite('series');
  const constantRows = toConstantRows(series.constants);

  return (
    <>
      <Card>
        <SeriesSummary series={series} />
        {series.source_citation !== '' && (
          <AppText variant="detail" color={colors.secondaryText}>
            <AppText variant="label">{t('catalog.editor.source')}: </AppText>
            {series.source_citation}
          </AppText>
        )}
      </Card>
      {series.source === 'official' && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          title={t('catalog.detail.readOnly')}
          message={t(
            isTemplate(series) ? 'catalog.detail.templateNote' : 'catalog.detail.officialNote',
          )}
        />
      )}
      {series.source === 'custom' && !canEdit && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={t('catalog.detail.workshopNote')}
        />
      )}
      {series.notes !== '' && (
        <CollapsibleCard title={t('catalog.editor.notes')} summary={series.notes}>
          <AppText variant="detail">{series.notes}</AppText>
        </CollapsibleCard>
      )}
      {constantRows.length > 0 && (
        <CollapsibleCard
          title={t('catalog.constants.title')}
          summary={formatConstants(series.constants)}
        >
          {constantRows.map(({ name, value }) => (
            <Row key={name} accessible>
              <AppText variant="detail" style={layoutStyles.fill}>
                {name}
              </AppText>
              <AppText variant="subheading">{value}</AppText>
            </Row>
          ))}
        </CollapsibleCard>
      )}
    </>
  );
}
