import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpeningThumbnail } from '@/components/drawing/OpeningThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { CheckboxIndicator } from '@/components/ui/CheckboxIndicator';
import { Divider } from '@/components/ui/Divider';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { formatCalculationError } from '@/domain/cut-list/calculationError';
import type { RecalculationPreview } from '@/domain/cut-list/previewRecalculation';
import { formatOpeningTitle, formatSize } from '@/domain/opening/formatOpening';
import type { Pane } from '@/types/records';

import { ChangeRow } from './ChangeRow';
import { PieceChangeList } from './PieceChangeList';

type Props = { preview: RecalculationPreview; isSelected: boolean; onToggle: () => void };

export function RecalculationCard({ preview, isSelected, onToggle }: Props) {
  const { t } = useTranslation();
  const { opening, errors, resetCheckCount } = preview;
  const versions = t('catalog.recalculate.versions', {
    before: opening.series_version,
    after: preview.newVersion,
  });
  return (
    <Card isOutlined={isSelected}>
      <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle} style={styles.header}>
        <OpeningThumbnail opening={opening} width={60} height={56} />
        <View style={layoutStyles.fill}>
          <AppText variant="subheading" numberOfLines={2}>
            {formatOpeningTitle(opening)}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {opening.series_name}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {versions}
          </AppText>
        </View>
        <CheckboxIndicator isChecked={isSelected} />
      </Touchable>
      <Divider />
      {errors.length > 0 ? (
        <Banner
          tone="error"
          title={t('catalog.recalculate.wouldFail')}
          message={errors.map((error) => formatCalculationError(t, error)).join('\n')}
        />
      ) : (
        <Changes preview={preview} />
      )}
      {resetCheckCount > 0 && (
        <Banner
          tone="warning"
          message={t('catalog.recalculate.checked', { count: resetCheckCount })}
        />
      )}
    </Card>
  );
}

function Changes({ preview: { pieceChanges, paneChanges } }: Pick<Props, 'preview'>) {
  const { t } = useTranslation();
  return (
    <View style={styles.changes}>
      {pieceChanges.length > 0 ? (
        <PieceChangeList changes={pieceChanges} />
      ) : (
        <AppText variant="detail" color={colors.secondaryText}>
          {t('catalog.recalculate.unchanged')}
        </AppText>
      )}
      {paneChanges.map(({ pane_number, before, after }) => (
        <ChangeRow
          key={pane_number}
          title={t('catalog.pane.numbered', { number: pane_number })}
          before={formatPanes(before)}
          after={formatPanes(after)}
        />
      ))}
    </View>
  );
}

function formatPanes(panes: Pane[]): string {
  return panes
    .map((pane) => `${formatSize(pane)}${pane.qty > 1 ? ` (${pane.qty})` : ''}`)
    .join(', ');
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  changes: { gap: spacing.sm },
});
