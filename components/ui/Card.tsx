import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '@/constants/theme';

import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  /** Draws the thin orange outline. */
  isOutlined?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  isOutlined,
  onPress,
  onLongPress,
  accessibilityLabel,
  style,
}: Props) {
  const cardStyle = [styles.card, isOutlined && styles.outlined, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  outlined: { borderColor: colors.orange },
});
