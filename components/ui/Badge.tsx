import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="badge" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
