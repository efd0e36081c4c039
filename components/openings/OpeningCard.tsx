import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpeningThumbnail } from '@/components/drawing/OpeningThumbnail';
import { MediaCounts } from '@/components/media/MediaCounts';
import { StageBadge } from '@/components/production/StageBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ColorSwatch } from '@/components/ui/ColorSwatch';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';
import { formatCalculationError } from '@/domain/cut-list/calculationError';
import { formatMeasuredSize, formatOpeningTitle, formatSize } from '@/domain/opening/formatOpening';
import { getFrameSize, isOutOfSquare } from '@/domain/opening/getFrameSize';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import type { Stage } from '@/domain/production/openingProgress';
import { formatColor } from '@/domain/variant/variantColor';
import type { MediaCount } from '@/services/database/repositories/media';
import type { Opening } from '@/types/records';

type Props = OpeningWithVariant & {
  stage?: Stage;
  mediaCount?: MediaCount;
  onOpen: (openingId: string) => void;
  onShowActions: (opening: Opening) => void;
};

export const OpeningCard = memo(function OpeningCard(props: Props) {
  const { t } = useTranslation();
  const { opening, variant, stage, mediaCount, onOpen, onShowActions } = props;
  const measuredSize = formatMeasuredSize(t, opening);
  const [error] = opening.calculation_errors;

  return (
    <View style={styles.container}>
      <Card
        onPress={() => onOpen(opening.id)}
        onLongPress={() => onShowActions(opening)}
        style={styles.card}
      >
        <OpeningThumbnail opening={opening} />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={2} style={styles.title}>
            {formatOpeningTitle(opening)}
          </AppText>
          <View style={styles.size}>
            <AppText variant="measurement">{formatSize(getFrameSize(opening))}</AppText>
            <AppText variant="caption" color={colors.secondaryText}>
              {t('opening.list.quantity', { quantity: opening.qty })}
            </AppText>
          </View>
          {!!measuredSize && (
            <AppText variant="caption" color={colors.secondaryText}>
              {measuredSize}
            </AppText>
          )}
          <ProductLine opening={opening} variant={variant} />
          <Row isWrapping gap={6} style={styles.badges}>
            {error ? (
              <Badge
                tone="error"
                icon="alert-circle-outline"
                label={t('opening.calculation.failed')}
              />
            ) : (
              stage && <StageBadge stage={stage} />
            )}
            {isOutOfSquare(opening) && (
              <Badge tone="warning" icon="warning-outline" label={t('opening.outOfSquare.badge')} />
            )}
            <MediaCounts counts={mediaCount} />
          </Row>
          {error && (
            <AppText variant="caption" color={colors.error} numberOfLines={2}>
              {formatCalculationError(t, error)}
            </AppText>
          )}
        </View>
      </Card>
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-vertical"
          color={colors.secondaryText}
          label={t('opening.list.actions', { reference: opening.ref })}
          onPress={() => onShowActions(opening)}
        />
      </View>
    </View>
  );
});

/** The series name is shortened first, so that the colour stays in view. */
function ProductLine({ opening, variant }: OpeningWithVariant) {
  const { t } = useTranslation();
  const textProps = { variant: 'caption', color: colors.secondaryText, numberOfLines: 1 } as const;
  return (
    <Row gap={spacing.xs}>
      {variant && <ColorSwatch color={variant.color} />}
      <AppText {...textProps} style={layoutStyles.shrink}>
        {opening.series_name}
      </AppText>
      {variant && (
        <AppText {...textProps} style={styles.color}>
          {`· ${formatColor(t, variant)}`}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2, alignSelf: 'flex-start' },
  title: { marginRight: spacing.xl + spacing.xs, fontWeight: '700' },
  size: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  color: { maxWidth: '50%', flexShrink: 0 },
  badges: { marginTop: 2 },
  menuButton: { position: 'absolute', top: -2, right: -2 },
});
