import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import { buildDrawing } from '@/domain/drawing/buildDrawing';
import { describeDrawing, formatCaption } from '@/domain/drawing/describeOpening';
import type { DrawableOpening } from '@/domain/drawing/drawableOpening';
import { useTriangleConvention } from '@/hooks/drawing/useTriangleConvention';

import { DrawingSvg } from './DrawingSvg';

/** `height` excludes the caption. */
type Props = { opening: DrawableOpening; height?: number };

/** The dimensioned drawing and its caption, as wide as its parent. */
export function OpeningDrawing({ opening, height = 200 }: Props) {
  const { t } = useTranslation();
  const trianglePointsTo = useTriangleConvention();
  const [width, setWidth] = useState(0);
  const drawing = useMemo(
    () => (width > 0 ? buildDrawing(opening, { size: { width, height }, trianglePointsTo }) : null),
    [opening, width, height, trianglePointsTo],
  );

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={describeDrawing(t, opening)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.canvas, { height }]}
      >
        {drawing && <DrawingSvg drawing={drawing} width={width} height={height} />}
      </View>
      <AppText variant="caption" color={colors.secondaryText} isCentered>
        {formatCaption(t, opening, trianglePointsTo)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.xs },
  canvas: { overflow: 'hidden' },
});
