import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CutShape } from '@/components/drawing/CutShape';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import type { PieceView } from '@/domain/bar-plan/planViews';
import { formatAngles } from '@/domain/drawing/cutShape';
import { formatPieceName } from '@/domain/material-lists/buildCuttingList';
import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import { useIsTablet } from '@/hooks/useIsTablet';

type Props = {
  piece: PieceView;
  isChecked: boolean;
  /** The first uncut piece of the bar. */
  isNext: boolean;
  onChange: (isChecked: boolean) => void;
  onRecut: () => void;
};

export function SawPieceRow({ piece, isChecked, isNext, onChange, onRecut }: Props) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const length = piece.length_mm;
  const opening = formatOpeningTitle(piece);
  const name = formatPieceName(t, piece);

  return (
    <View style={[styles.card, isNext && styles.nextCard, isChecked && styles.checkedCard]}>
      <Touchable
        role="checkbox"
        aria-label={t('barPlan.saw.pieceLabel', {
          length,
          opening,
          name,
          angles: formatAngles(piece),
        })}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.piece}
      >
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={40}
          color={isChecked ? colors.success : colors.inputBorder}
        />
        <View style={layoutStyles.fill}>
          <AppText
            numberOfLines={1}
            adjustsFontSizeToFit
            color={isChecked ? colors.success : colors.navy}
            style={[styles.length, isTablet && styles.tabletLength]}
          >
            {length}
          </AppText>
          <AppText variant="detail" color={colors.secondaryText} numberOfLines={2}>
            {opening} · {name}
          </AppText>
        </View>
        {!isChecked && (
          <View style={styles.angles}>
            <CutShape piece={piece} scale={2} isLabelHidden />
            <AppText variant="heading">{formatAngles(piece)}</AppText>
          </View>
        )}
      </Touchable>
      {isChecked && (
        <Button
          variant="pill"
          label={t('barPlan.recut.action')}
          accessibilityLabel={t('barPlan.recut.label', { length })}
          onPress={onRecut}
          style={styles.recut}
        />
      )}
    </View>
  );
}

// The angles and Recut are equally wide, so that a tick does not rewrap the row and move the next.
const TRAILING_WIDTH = 76;

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  nextCard: { borderColor: colors.orange },
  checkedCard: { borderColor: colors.successTint, backgroundColor: colors.successTint },
  piece: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  length: { fontSize: 46, fontWeight: '700', fontVariant: ['tabular-nums'] },
  tabletLength: { fontSize: 64 },
  angles: { minWidth: TRAILING_WIDTH, alignItems: 'center', gap: 2 },
  recut: {
    minWidth: TRAILING_WIDTH,
    paddingHorizontal: spacing.sm,
    marginLeft: -spacing.xs,
    marginRight: spacing.md,
  },
});
