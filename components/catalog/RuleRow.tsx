import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CutShape } from '@/components/drawing/CutShape';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { getCutAngles } from '@/domain/cut-list/calculatePieces';
import { describeRule } from '@/domain/series/describeRule';
import type { RuleEntry } from '@/domain/series/groupRules';

type Props = { entry: RuleEntry; error?: string; onPress?: () => void };

/** One line of a cutting table: a profile or a pane rule. */
export function RuleRow({ entry, error, onPress }: Props) {
  const { t } = useTranslation();
  const { title, formulas, detail } = describeRule(t, entry);
  const content = (
    <>
      <View style={styles.symbol}>
        {entry.type === 'profile' ? (
          <CutShape piece={getCutAngles(entry.rule)} />
        ) : (
          <Icon name="tablet-portrait-outline" size={24} color={colors.info} />
        )}
      </View>
      <View style={[layoutStyles.fill, styles.texts]}>
        <AppText variant="detail">{title}</AppText>
        {formulas.map((formula, index) => (
          <AppText key={index} variant="subheading" color={error ? colors.error : colors.navy}>
            {formula}
          </AppText>
        ))}
        <AppText variant="caption" color={error ? colors.error : colors.secondaryText}>
          {error ?? detail}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={colors.secondaryText} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  symbol: { minWidth: 54, alignItems: 'center' },
  texts: { gap: 2 },
});
