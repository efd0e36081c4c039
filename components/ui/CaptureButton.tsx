import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = { label: string; onPress: () => void };

/** The bottom padding that keeps a list's last row clear of the button. */
export const CAPTURE_BUTTON_CLEARANCE = sizes.captureButton + 2 * spacing.lg;

/** The orange "add" disc that floats over the bottom of a list. */
export function CaptureButton({ label, onPress }: Props) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.disc}>
      <Icon name="add" size={32} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    width: sizes.captureButton,
    height: sizes.captureButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.orange,
    boxShadow: shadows.primaryButton,
  },
});
