import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CutShape } from '@/components/drawing/CutShape';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CheckboxIndicator } from '@/components/ui/CheckboxIndicator';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing, type Tone } from '@/constants/theme';
import { formatAngles } from '@/domain/drawing/cutShape';
import { formatPieceName } from '@/domain/material-lists/buildCuttingList';
import type { AssemblySide, CutPiece } from '@/types/records';

type Props = { piece: CutPiece; checkedCount: number; onChange: (isChecked: boolean) => void };

const SIDE_TONES: Record<AssemblySide, Tone> = {
  internal: 'info',
  external: 'brand',
  both: 'neutral',
};

/** The whole row is the checkbox. It checks every unit of the piece, or unchecks them if all are. */
export function PartRow({ piece, checkedCount, onChange }: Props) {
  const { t } = useTranslation();
  const isChecked = checkedCount === piece.qty;
  const isPartial = checkedCount > 0 && !isChecked;
  const name = formatPieceName(t, piece);
  const side = t(`common.side.${piece.side}`);
  const partialText =
    isPartial && t('production.checklist.partlyCut', { checked: checkedCount, total: piece.qty });
  const label = t('production.checklist.partLabel', {
    name,
    side,
    code: piece.code,
    length: piece.length_mm,
    angles: formatAngles(piece),
    qty: piece.qty,
  });

  return (
    <Touchable
      role="checkbox"
      aria-label={partialText ? `${label}, ${partialText}` : label}
      aria-checked={isPartial ? 'mixed' : isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={styles.indicator}>
        <CheckboxIndicator isChecked={isChecked} color={colors.success} />
      </View>
      <View style={layoutStyles.fill}>
        <AppText variant="measurement">
          {piece.length_mm} <AppText variant="label">× {piece.qty}</AppText>
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {piece.code} · {name}
        </AppText>
        {partialText && (
          <AppText variant="badge" color={colors.orangeText}>
            {partialText}
          </AppText>
        )}
      </View>
      <CutShape piece={piece} isLabelHidden />
      <View style={styles.side}>
        <Badge label={side} tone={SIDE_TONES[piece.side]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  indicator: { marginRight: spacing.xs },
  side: { minWidth: 70, alignItems: 'flex-end' },
});
