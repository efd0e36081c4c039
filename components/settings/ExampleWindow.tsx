import { StyleSheet, View } from 'react-native';

import { DrawingSvg } from '@/components/drawing/DrawingSvg';
import { buildThumbnail } from '@/domain/drawing/buildDrawing';
import type { DrawableOpening, TriangleConvention } from '@/domain/drawing/drawableOpening';
import type { Side } from '@/types/records';

type Props = { trianglePointsTo: TriangleConvention; viewSide: Side };

const SIZE = { width: 96, height: 96 };
const WIDTH_MM = 800;

/** A window that opens inward and, seen from inside, has its hinges on the left. */
export function ExampleWindow({ trianglePointsTo, viewSide }: Props) {
  const opening: DrawableOpening = {
    type: 'window',
    width_mm: WIDTH_MM,
    height_mm: 950,
    view_side: viewSide,
    hinge: viewSide === 'internal' ? 'left' : 'right',
    sections: [
      { kind: 'hinged', width_mm: WIDTH_MM, hinge_type: 'side_hung', swing_direction: 'inward' },
    ],
  };
  return (
    <View aria-hidden style={styles.picture}>
      <DrawingSvg drawing={buildThumbnail(opening, { size: SIZE, trianglePointsTo })} {...SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
});
