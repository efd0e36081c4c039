import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentButtons } from '@/components/documents/DocumentButtons';
import { OpeningDrawing } from '@/components/drawing/OpeningDrawing';
import { OpeningSpecification } from '@/components/drawing/OpeningSpecification';
import { OpeningThumbnail } from '@/components/drawing/OpeningThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { buildAssemblySheetPdf } from '@/documents/openingDocuments';
import { describeDrawing } from '@/domain/drawing/describeOpening';
import { formatSize } from '@/domain/opening/formatOpening';
import { getFrameSize } from '@/domain/opening/getFrameSize';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import type { OpeningProgress } from '@/domain/production/openingProgress';
import { useIsTablet } from '@/hooks/useIsTablet';

import { StageBadge } from './StageBadge';

type Props = { item: OpeningWithVariant; progress: OpeningProgress; onOpenDrawing: () => void };

export function ChecklistSummary({ item, progress, onOpenDrawing }: Props) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { opening } = item;
  const counts = { checked: progress.checked_count, total: progress.piece_count };
  const progressText = t('production.progressLong', counts);

  return (
    <Card style={styles.card}>
      <View style={isTablet ? styles.stackedOverview : styles.overview}>
        <Touchable
          aria-label={t('production.checklist.viewDrawing')}
          accessibilityHint={describeDrawing(t, opening)}
          onPress={onOpenDrawing}
        >
          {isTablet ? (
            <OpeningDrawing opening={opening} height={220} />
          ) : (
            <OpeningThumbnail opening={opening} width={104} />
          )}
        </Touchable>
        <View style={[styles.status, !isTablet && layoutStyles.fill]}>
          <AppText variant="measurement">{formatSize(getFrameSize(opening))}</AppText>
          <Row isWrapping gap={spacing.xs} style={styles.spread}>
            <AppText variant="caption" color={colors.secondaryText}>
              {progressText}
            </AppText>
            <StageBadge stage={progress.stage} />
          </Row>
          <ProgressBar label={progressText} value={counts.checked} total={counts.total} />
        </View>
      </View>
      <OpeningSpecification item={item} />
      {!!opening.notes && <AppText variant="detail">{opening.notes}</AppText>}
      <Divider />
      <Row isWrapping>
        <AppText variant="label" color={colors.secondaryText} style={styles.sheetLabel}>
          {t('production.checklist.assemblySheet')}
        </AppText>
        <DocumentButtons
          projectId={opening.project_id}
          documentName={t('production.checklist.assemblySheet')}
          buildPdf={(context) => buildAssemblySheetPdf(context, item)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  overview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedOverview: { gap: spacing.md },
  status: { gap: spacing.xs },
  spread: { justifyContent: 'space-between' },
  sheetLabel: { flexGrow: 1, flexBasis: 90 },
});
