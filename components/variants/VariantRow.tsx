import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorSwatch } from '@/components/ui/ColorSwatch';
import { ListRow } from '@/components/ui/ListRow';
import { colors, radii } from '@/constants/theme';
import { formatColor, isPresetColor } from '@/domain/variant/variantColor';
import type { Variant } from '@/types/records';

type Props = { variant: Variant; openingCount: number; onPress?: () => void };

const SWATCH_SIZE = 40;

export function VariantRow({ variant, openingCount, onPress }: Props) {
  const { t } = useTranslation();
  const colorText = formatColor(t, variant);
  const usageText =
    openingCount > 0
      ? t('projects.variant.openingCount', { count: openingCount })
      : t('projects.variant.unused');
  return (
    <ListRow
      leading={
        <View style={styles.swatch}>
          <ColorSwatch
            color={variant.color}
            size={isPresetColor(variant.color) ? SWATCH_SIZE : SWATCH_SIZE / 2}
          />
        </View>
      }
      title={variant.name}
      detail={colorText === variant.name ? usageText : `${colorText} · ${usageText}`}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
});
