import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { describeHand } from '@/domain/drawing/describeOpening';
import { formatMeasuredSize } from '@/domain/opening/formatOpening';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import { formatColor } from '@/domain/variant/variantColor';

type Props = { item: OpeningWithVariant; maxHandLines?: number };

/** What the drawing does not say in words: hand, mounting side, series, colour and measured size. */
export function OpeningSpecification({ item: { opening, variant }, maxHandLines }: Props) {
  const { t } = useTranslation();
  const details = [
    opening.series_name,
    variant && formatColor(t, variant),
    opening.glazing,
    t('drawing.quantity', { qty: opening.qty }),
    formatMeasuredSize(t, opening),
  ];
  return (
    <View style={styles.container}>
      <AppText variant="label" numberOfLines={maxHandLines}>
        {describeHand(t, opening)}
      </AppText>
      <AppText variant="caption" color={colors.secondaryText}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2 },
});
