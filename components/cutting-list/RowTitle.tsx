import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { colors, spacing } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';

type Props = { title: string; openingTitle: string };

/** A row's name and opening: stacked on a phone, and two columns on a tablet. */
export function RowTitle({ title, openingTitle }: Props) {
  const isTablet = useIsTablet();
  const textStyle = isTablet && layoutStyles.fill;
  return (
    <View style={[layoutStyles.fill, isTablet && styles.columns]}>
      <AppText variant="label" numberOfLines={2} style={textStyle}>
        {title}
      </AppText>
      <AppText variant="caption" color={colors.secondaryText} numberOfLines={1} style={textStyle}>
        {openingTitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
