import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpeningThumbnail } from '@/components/drawing/OpeningThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';
import { hasCalculationError } from '@/domain/material-lists/hasCalculationError';
import { formatOpeningTitle, formatSize } from '@/domain/opening/formatOpening';
import { getFrameSize } from '@/domain/opening/getFrameSize';
import type { BoardItem } from '@/domain/production/groupOpeningsByStage';

type Props = BoardItem & {
  onPress: (openingId: string) => void;
  /** Puts the drawing above the text, for a narrow column. */
  isStacked?: boolean;
};

/** Memoized, since the board stays mounted under the checklist and each check changes one card. */
export const BoardCard = memo(function BoardCard({ opening, progress, onPress, isStacked }: Props) {
  const { t } = useTranslation();
  const title = formatOpeningTitle(opening);
  const counts = { checked: progress.checked_count, total: progress.piece_count };
  const hasError = hasCalculationError(opening);
  const status = hasError ? t('production.calculationError') : t('production.progressLong', counts);

  return (
    <Card
      onPress={() => onPress(opening.id)}
      accessibilityLabel={[title, t(`common.stage.${progress.stage}`), status].join(', ')}
      style={isStacked ? styles.stackedCard : styles.card}
    >
      <OpeningThumbnail opening={opening} width={isStacked ? 120 : 68} height={60} />
      <View style={isStacked ? styles.stackedDetails : layoutStyles.fill}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="heading">{formatSize(getFrameSize(opening))}</AppText>
        <Row>
          {hasError ? (
            <Badge label={status} tone="error" icon="alert-circle-outline" />
          ) : (
            <>
              <ProgressBar
                label={status}
                value={counts.checked}
                total={counts.total}
                style={layoutStyles.fill}
              />
              <AppText variant="caption" color={colors.secondaryText}>
                {t('production.progress', counts)}
              </AppText>
            </>
          )}
        </Row>
      </View>
      {!isStacked && <Icon name="chevron-forward" color={colors.secondaryText} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  stackedCard: { alignItems: 'center', gap: spacing.sm },
  stackedDetails: { alignSelf: 'stretch' },
});
