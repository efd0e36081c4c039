import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Draws the icon on a tinted disc. */
  tone?: Tone;
  color?: string;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, tone, color = colors.navy, disabled }: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.disc, tone && { backgroundColor: tones[tone].background }]}>
        <Icon name={icon} size={22} color={tone ? tones[tone].foreground : color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disabled: { opacity: 0.35 },
});
