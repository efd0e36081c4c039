import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import {
  type BarShape,
  buildBarShapes,
  doesTextFit,
  getLongestStock,
} from '@/domain/bar-plan/barGeometry';
import { type BarLayout, listPiecesAt } from '@/domain/bar-plan/barLayouts';
import type { CheckedKeys } from '@/domain/bar-plan/cutProgress';
import { formatRefs, listCutTexts } from '@/domain/bar-plan/describePlan';
import type { PlanView } from '@/domain/bar-plan/planViews';

type Props = { view: PlanView; layout: BarLayout; checkedKeys: CheckedKeys };

const HEIGHT = 42;
const LENGTH_FONT_SIZE = 13;
const REF_FONT_SIZE = 11;

/** A bar to scale. If a piece is too narrow for its length, the cuts are also listed below. */
export function BarDrawing({ view, layout, checkedKeys }: Props) {
  const [width, setWidth] = useState(0);
  const [bar] = layout;
  const shapes = buildBarShapes(bar, view.plan.kerf_mm, {
    width,
    height: HEIGHT,
    lengthMm: getLongestStock(view.plan),
  });
  const pieces = bar.pieces.map(({ key, length_mm }, index) => {
    const shape = shapes.pieces[index]!;
    const copies = listPiecesAt(layout, index);
    return {
      key,
      shape,
      length_mm,
      refs: formatRefs(copies),
      isCut: copies.every((copy) => checkedKeys.has(copy.key)),
      hasLabel: doesTextFit(String(length_mm), LENGTH_FONT_SIZE, shape),
    };
  });

  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={HEIGHT}>
            {shapes.offcut && (
              <Path
                d={shapes.offcut.pathData}
                fill={colors.fill}
                stroke={colors.inputBorder}
                strokeDasharray="3 2"
              />
            )}
            {pieces.map(({ key, shape, isCut }) => (
              <Path
                key={key}
                d={shape.pathData}
                fill={isCut ? colors.successTint : colors.orangeTint}
                stroke={isCut ? colors.success : colors.orange}
              />
            ))}
          </Svg>
          {pieces.map(
            ({ key, hasLabel, ...label }) => hasLabel && <PieceLabel key={key} {...label} />,
          )}
          {pieces.some(({ hasLabel }) => !hasLabel) && (
            <AppText variant="caption" color={colors.secondaryText}>
              {listCutTexts(bar).join(' · ')}
            </AppText>
          )}
        </>
      )}
    </View>
  );
}

type LabelProps = { shape: BarShape; length_mm: number; refs: string; isCut: boolean };

function PieceLabel({ shape, length_mm, refs, isCut }: LabelProps) {
  return (
    <View style={[styles.label, { left: shape.textLeft, width: shape.textWidth }]}>
      <AppText allowFontScaling={false} numberOfLines={1} style={styles.length}>
        {length_mm}
      </AppText>
      <AppText
        allowFontScaling={false}
        numberOfLines={1}
        color={isCut ? colors.success : colors.secondaryText}
        style={styles.refs}
      >
        {isCut ? `✓ ${refs}` : refs}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: HEIGHT, gap: spacing.xs },
  label: { position: 'absolute', top: 0, height: HEIGHT, justifyContent: 'center' },
  length: { fontSize: LENGTH_FONT_SIZE, fontWeight: '700', textAlign: 'center' },
  refs: { fontSize: REF_FONT_SIZE, textAlign: 'center' },
});
