import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { OpeningDrawing } from '@/components/drawing/OpeningDrawing';
import { OpeningThumbnail } from '@/components/drawing/OpeningThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { describeDrawing } from '@/domain/drawing/describeOpening';
import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import type { OpeningEditor } from '@/hooks/opening/useOpeningEditor';

import { DrawingModal } from './DrawingModal';

type Props = {
  editor: OpeningEditor;
  height: number;
  /** The viewer shows and prints the saved version, so it is used only while nothing has changed. */
  onOpenViewer: (openingId: string) => void;
};

const SKETCH_WIDTH = 300;

/** The dimensioned drawing, or a sketch of the style until the sizes are valid. */
export function LiveDrawing({ editor: { form, hasChanges }, height, onOpenViewer }: Props) {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { measurements, opening, sketch } = form.preview;

  function enlargeDrawing(): void {
    Keyboard.dismiss();
    if (form.stored && !hasChanges) onOpenViewer(form.stored.id);
    else setIsEnlarged(true);
  }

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
    <>
      <Touchable
        aria-label={t('opening.drawing.enlarge')}
        accessibilityHint={describeDrawing(t, opening)}
        onPress={enlargeDrawing}
      >
        <OpeningDrawing opening={opening} height={height} />
        <View style={styles.icon}>
          <Icon name="expand-outline" size={18} color={colors.orangeText} />
        </View>
      </Touchable>
      {isEnlarged && (
        <DrawingModal
          title={formatOpeningTitle(form.values)}
          opening={opening}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sketch: { alignItems: 'center', gap: spacing.xs },
  icon: { position: 'absolute', top: 0, left: -spacing.sm },
});
