import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ColorSwatch } from '@/components/ui/ColorSwatch';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { PRESET_COLOR_KEYS } from '@/domain/variant/parseColor';

type Props = { selectedColor: string; onSelect: (colorName: string) => void };

export function ColorPresets({ selectedColor, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.grid}>
      {PRESET_COLOR_KEYS.map((color) => {
        const colorName = t(`common.color.${color}`);
        const isSelected = color === selectedColor;
        return (
          <Touchable
            key={color}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(colorName)}
            style={styles.cell}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <ColorSwatch color={color} size={36} />
            </View>
            <AppText
              variant="badge"
              color={isSelected ? colors.orangeText : colors.secondaryText}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {colorName}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '20%', alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 3, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.orange },
});
