import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** "radio" for one choice of several, "checkbox" for a toggle, "button" for an action. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  disabled,
  accessibilityLabel,
}: Props) {
  const color = isSelected ? colors.orangeText : colors.secondaryText;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && !isSelected && styles.disabled]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.orange, backgroundColor: colors.orangeTint },
  disabled: { opacity: 0.5 },
});
