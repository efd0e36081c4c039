import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { colors } from '@/constants/theme';

const WIDTH = 280;
const HEIGHT = 176;
const FRAME = { x: 40, y: 34, width: 200, height: 112 };
const PANES = [
  { x: 47, y: 41, width: 94, height: 98, fill: colors.glass },
  { x: 149, y: 41, width: 84, height: 27, fill: colors.glass },
  { x: 149, y: 76, width: 84, height: 63, fill: colors.orangeHalo },
];
const AXES = 'M145 34V160M145 72H254';
// Each path is a dimension line with a tick at both ends.
const DIMENSIONS = [
  { label: 'W', x: 140, y: 15, path: 'M40 21H240M40 16V26M240 16V26', color: colors.navy },
  { label: 'H', x: 14, y: 95, path: 'M27 34V146M22 34H32M22 146H32', color: colors.navy },
  {
    label: 'Si',
    x: 192,
    y: 174,
    path: 'M145 157H240M145 152V162M240 152V162',
    color: colors.orangeText,
  },
  {
    label: 'Hi',
    x: 268,
    y: 114,
    path: 'M252 72V146M247 72H257M247 146H257',
    color: colors.orangeText,
  },
];

/** Shows where W, H, Si and Hi are measured, on a composite with a top light. */
export function FormulaDiagram() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('catalog.formula.diagram')}>
      <Svg width="100%" height={HEIGHT + 4} viewBox={`0 0 ${WIDTH} ${HEIGHT + 4}`}>
        <Rect {...FRAME} fill={colors.card} stroke={colors.navy} strokeWidth={1.5} />
        {PANES.map((pane) => (
          <Rect key={`${pane.x},${pane.y}`} {...pane} stroke={colors.navy} />
        ))}
        <Path d={AXES} stroke={colors.orangeText} strokeDasharray="5 3" fill="none" />
        {DIMENSIONS.map(({ label, x, y, path, color }) => (
          <G key={label}>
            <Path d={path} stroke={color} fill="none" />
            <SvgText
              x={x}
              y={y}
              fill={color}
              fontFamily="sans-serif"
              fontSize={14}
              fontWeight="700"
              textAnchor="middle"
            >
              {label}
            </SvgText>
          </G>
        ))}
      </Svg>
    </View>
  );
}
