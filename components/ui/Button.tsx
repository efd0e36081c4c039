import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS = {
  primary: colors.navy,
  outline: colors.navy,
  pill: colors.orangeText,
  text: colors.orangeText,
  danger: colors.card,
  dangerText: colors.error,
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: Props) {
  const isText = variant === 'text' || variant === 'dangerText';
  const labelColor = disabled ? colors.secondaryText : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.base,
        styles[isText ? 'text' : variant],
        disabled && !isText && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={labelColor} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={labelColor} />}
      <AppText
        variant={isText || variant === 'pill' ? 'label' : 'subheading'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  primary: {
    minHeight: sizes.control,
    backgroundColor: colors.orange,
    boxShadow: shadows.primaryButton,
  },
  outline: {
    minHeight: sizes.control,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.orange,
  },
  pill: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.orange,
    borderRadius: radii.pill,
  },
  text: { paddingHorizontal: spacing.xs },
  danger: { minHeight: sizes.control, backgroundColor: colors.error },
  disabled: { backgroundColor: colors.border, borderColor: colors.border, boxShadow: [] },
});
