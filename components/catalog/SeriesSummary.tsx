import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpeningThumbnail } from '@/components/drawing/OpeningThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';
import { describeCells, describeSeries } from '@/domain/series/describeSeries';
import { buildSampleOpening } from '@/domain/series/sampleOpening';
import type { Series } from '@/types/records';

/** A series' name, a drawing of what it builds, and its main facts. */
export function SeriesSummary({ series }: { series: Series }) {
  const { t } = useTranslation();
  const opening = useMemo(() => buildSampleOpening(series), [series]);
  return (
    <Row gap={spacing.md} style={styles.summary}>
      <OpeningThumbnail opening={opening} />
      <View style={styles.texts}>
        <AppText variant="subheading" numberOfLines={3}>
          {series.name}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText} numberOfLines={2}>
          {describeSeries(t, series)}
        </AppText>
        <Row isWrapping gap={spacing.xs}>
          <Badge tone="brand" label={describeCells(t, series)} />
          {series.source === 'custom' && (
            <Badge label={t('catalog.version', { version: series.version })} />
          )}
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
  texts: { flex: 1, gap: spacing.xs },
});
