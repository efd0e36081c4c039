import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpeningDrawing } from '@/components/drawing/OpeningDrawing';
import { OpeningThumbnail } from '@/components/drawing/OpeningThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { describeDrawing } from '@/domain/drawing/describeOpening';
import type { OpeningPreview } from '@/domain/opening-form/previewOpening';

type Props = { preview: OpeningPreview; height: number; onPress: () => void };

const SKETCH_WIDTH = 300;
const ICON_SIZE = 18;

/** The dimensioned drawing, or a sketch of the style until the sizes are valid. */
export function LiveDrawing({ preview, height, onPress }: Props) {
  const { t } = useTranslation();
  const { measurements, opening, sketch } = preview;
  if (!opening) {
    return (
      <View style={styles.sketch}>
        <OpeningThumbnail opening={sketch} width={SKETCH_WIDTH} height={height} />
        <AppText variant="caption" color={colors.secondaryText} isCentered>
          {t(measurements ? 'opening.drawing.checkSections' : 'opening.drawing.enterSize')}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('opening.drawing.enlarge')}
      accessibilityHint={describeDrawing(t, opening)}
      onPress={onPress}
    >
      <OpeningDrawing opening={opening} height={height} />
      <View style={[styles.icon, { top: height - ICON_SIZE }]}>
        <Icon name="expand-outline" size={ICON_SIZE} color={colors.orangeText} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sketch: { alignItems: 'center', gap: spacing.xs },
  // The corner between the two dimension chains is always empty.
  icon: { position: 'absolute', right: 0 },
});
