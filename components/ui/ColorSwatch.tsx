import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';
import { isPresetColor, PRESET_COLORS } from '@/domain/variant/variantColor';

import { Icon } from './Icon';

type Props = { color: string; size?: number };

/** A dot in a variant's colour, or a palette icon for a colour that the user typed. */
export function ColorSwatch({ color, size = 14 }: Props) {
  if (!isPresetColor(color))
    return <Icon name="color-palette-outline" size={size} color={colors.secondaryText} />;
  return (
    <View
      style={[styles.dot, { width: size, height: size, backgroundColor: PRESET_COLORS[color] }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.inputBorder },
});
