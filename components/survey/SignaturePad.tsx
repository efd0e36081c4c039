import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import {
  buildSignaturePath,
  type Point,
  SIGNATURE_CANVAS,
  type Stroke,
  toCanvasPoint,
} from '@/domain/survey/signaturePath';

import { SignatureImage } from './SignatureImage';

type Props = {
  strokes: Stroke[];
  hasError: boolean;
  onStrokeStart: (point: Point) => void;
  onStrokeMove: (point: Point) => void;
};

export function SignaturePad({ strokes, hasError, onStrokeStart, onStrokeMove }: Props) {
  const { t } = useTranslation();
  const [width, setWidth] = useState<number>(SIGNATURE_CANVAS.width);

  // With no minimum distance, the pad takes the touch before the form can scroll.
  const pan = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .onBegin((touch) => onStrokeStart(toCanvasPoint(touch, width)))
    .onUpdate((touch) => onStrokeMove(toCanvasPoint(touch, width)))
    // Dismissing the keyboard can move the pad, so it waits for the end of the stroke.
    .onFinalize(() => Keyboard.dismiss());

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={t('survey.signature.pad')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.pad, hasError && styles.invalid]}
      >
        <View style={styles.baseline}>
          <AppText variant="caption" color={colors.secondaryText} isCentered>
            {t('survey.signature.padPlaceholder')}
          </AppText>
        </View>
        <View style={styles.ink}>
          <SignatureImage svgPath={buildSignaturePath(strokes)} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    aspectRatio: SIGNATURE_CANVAS.width / SIGNATURE_CANVAS.height,
    justifyContent: 'flex-end',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  baseline: {
    marginHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  ink: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
