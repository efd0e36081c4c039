import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

type Props = { isChecked: boolean; color?: string };

/** Only the picture of a checkbox: the row around it has the role and takes the press. */
export function CheckboxIndicator({ isChecked, color = colors.navy }: Props) {
  return (
    <View aria-hidden style={styles.indicator}>
      <Checkbox
        value={isChecked}
        color={isChecked ? color : colors.secondaryText}
        style={styles.checkbox}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
  checkbox: { width: 28, height: 28, borderRadius: 6 },
});
