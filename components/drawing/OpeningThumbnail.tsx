import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { buildThumbnail } from '@/domain/drawing/buildDrawing';
import type { DrawableOpening } from '@/domain/drawing/drawableOpening';
import { useTriangleConvention } from '@/hooks/drawing/useTriangleConvention';

import { DrawingSvg } from './DrawingSvg';

type Props = { opening: DrawableOpening; width?: number; height?: number };

const PADDING = spacing.xs;
/** Built larger than it is shown, which makes its lines finer. */
const MAGNIFICATION = 1.3;

/** A decorative drawing without text, on a tinted tile. Its row carries the accessibility label. */
export function OpeningThumbnail({ opening, width = 84, height = 76 }: Props) {
  const trianglePointsTo = useTriangleConvention();
  const innerWidth = width - 2 * PADDING;
  const innerHeight = height - 2 * PADDING;
  const drawing = useMemo(() => {
    const size = { width: innerWidth * MAGNIFICATION, height: innerHeight * MAGNIFICATION };
    return buildThumbnail(opening, { size, trianglePointsTo });
  }, [opening, innerWidth, innerHeight, trianglePointsTo]);

  return (
    <View aria-hidden style={styles.tile}>
      <DrawingSvg drawing={drawing} width={innerWidth} height={innerHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: PADDING, borderRadius: radii.badge, backgroundColor: colors.page },
});
