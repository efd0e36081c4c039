import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import type { DrawableOpening } from '@/domain/drawing/drawableOpening';

import { OpeningDrawing } from './OpeningDrawing';

/** The padding and the caption, which may wrap to two lines. */
const RESERVED_HEIGHT = 2 * spacing.lg + 44;
const MIN_DRAWING_HEIGHT = 120;

/** Fills its parent. Pinching or a double tap zooms, and a drag pans. */
export function ZoomableDrawing({ opening }: { opening: DrawableOpening }) {
  const [height, setHeight] = useState(0);
  return (
    <View
      style={styles.viewport}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Zoomable isDoubleTapEnabled doubleTapScale={2.5} style={styles.content}>
        <OpeningDrawing
          opening={opening}
          height={Math.max(MIN_DRAWING_HEIGHT, height - RESERVED_HEIGHT)}
        />
      </Zoomable>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.card },
  content: { justifyContent: 'center', padding: spacing.lg },
});
