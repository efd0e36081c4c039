import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  detail?: string;
  picture?: ReactNode;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** One choice of several that needs a description or a picture. */
export function RadioCard({ label, detail, picture, isSelected, disabled, onPress, style }: Props) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.card,
        isSelected && styles.selected,
        disabled && !isSelected && styles.disabled,
        style,
      ]}
    >
      {picture}
      <Row>
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? colors.orangeText : colors.secondaryText}
        />
        <View style={layoutStyles.fill}>
          <AppText variant={picture ? 'label' : 'bodyStrong'}>{label}</AppText>
          {!!detail && (
            <AppText variant="caption" color={colors.secondaryText}>
              {detail}
            </AppText>
          )}
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.orange, backgroundColor: colors.orangeTint },
  disabled: { opacity: 0.5 },
});
