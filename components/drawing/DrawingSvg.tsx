import Svg, { Path, Text } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { type Drawing, formatViewBox } from '@/domain/drawing/buildDrawing';
import type { Size } from '@/domain/drawing/geometry';
import { getLabelAttributes } from '@/domain/drawing/labels';
import { LAYER_STYLES } from '@/domain/drawing/shapes';

type Props = Size & { drawing: Drawing };

export function DrawingSvg({ drawing, width, height }: Props) {
  return (
    <Svg width={width} height={height} viewBox={formatViewBox(drawing.viewBox)}>
      {drawing.paths.map(({ layer, pathData }) => (
        <Path key={layer} d={pathData} strokeLinejoin="round" {...LAYER_STYLES[layer]} />
      ))}
      {drawing.labels.map((label, index) => (
        <Text
          key={index}
          fill={colors.navy}
          fontFamily="System"
          textAnchor="middle"
          {...getLabelAttributes(label)}
        >
          {label.text}
        </Text>
      ))}
    </Svg>
  );
}
