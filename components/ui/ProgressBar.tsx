import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii } from '@/constants/theme';

type Props = { label: string; value: number; total: number; style?: StyleProp<ViewStyle> };

export function ProgressBar({ label, value, total, style }: Props) {
  const percent = total > 0 ? Math.min(100, Math.floor((100 * value) / total)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }, percent === 100 && styles.complete]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.orange },
  complete: { backgroundColor: colors.success },
});
