import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import {
  CUT_SHAPE_SIZE,
  type CutAngles,
  formatAngles,
  getCutShapePathData,
} from '@/domain/drawing/cutShape';

type Props = { piece: CutAngles; scale?: number; isLabelHidden?: boolean };

/** A piece's end cuts as a shape, with the angles below it. */
export function CutShape({ piece, scale = 1, isLabelHidden }: Props) {
  const { width, height } = CUT_SHAPE_SIZE;
  const angles = formatAngles(piece);
  return (
    <View accessible role="img" aria-label={angles} style={styles.container}>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={getCutShapePathData(piece)}
          fill={colors.fill}
          stroke={colors.navy}
          strokeLinejoin="round"
        />
      </Svg>
      {!isLabelHidden && (
        <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
          {angles}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 2 },
});
