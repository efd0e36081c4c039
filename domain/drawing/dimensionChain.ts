import { sumBy } from '@/utils/sumBy';

import type { Point } from './geometry';
import { type Annotations, estimateTextWidth } from './labels';
import { createPolyline, roundCoordinate } from './shapes';
import { spreadIntervals } from './spreadIntervals';

/** Consecutive lengths that share one dimension line, from the frame's top or left edge. */
export type DimensionChain = { lengthsMm: number[]; isOverall: boolean };

type ChainPlacement = {
  isVertical: boolean;
  /** Drawing units per millimetre. */
  scale: number;
  /** Where the chain's band starts: a y for a horizontal chain, an x for a vertical one. */
  bandStart: number;
};

type Span = { text: string; start: number; end: number; center: number; labelLength: number };

const FONT_SIZE = 12;
const LABEL_GAP = 4;
const TICK_RADIUS = 2.5;

/** Offsets across the band. Labels that do not fit their spans go past the line, on leaders. */
const BAND_OFFSETS = {
  inline: { label: 8, line: 17, end: 21 },
  displaced: { line: 6, label: 23, end: 31 },
};
const LEADER_END_OFFSET = 16;

export const INLINE_BAND_WIDTH = BAND_OFFSETS.inline.end;

/** Returns the length that the chain's labels need when they are set side by side. */
export function getLabelRowLength({ lengthsMm }: DimensionChain): number {
  return sumBy(listSpans(lengthsMm, 1), (span) => span.labelLength);
}

export function buildDimensionChain(
  { lengthsMm, isOverall }: DimensionChain,
  { isVertical, scale, bandStart }: ChainPlacement,
): Annotations & { bandEnd: number } {
  const toPoint = (along: number, across: number): Point =>
    isVertical ? [bandStart + across, along] : [along, bandStart + across];
  const spans = listSpans(lengthsMm, scale);
  const isDisplaced = spans.some((span) => span.labelLength > span.end - span.start);
  const { line, label, end } = isDisplaced ? BAND_OFFSETS.displaced : BAND_OFFSETS.inline;
  const labelCenters = spreadIntervals(
    spans.map(({ center, labelLength }) => ({ center, length: labelLength })),
  );
  const placedSpans = spans.map((span, index) => ({
    ...span,
    labelCenter: labelCenters[index] ?? span.center,
  }));

  const drawBoundary = (along: number) => [
    createPolyline('dimension', toPoint(along, 0), toPoint(along, line + TICK_RADIUS)),
    createPolyline(
      'solidSymbol',
      toPoint(along - TICK_RADIUS, line + TICK_RADIUS),
      toPoint(along + TICK_RADIUS, line - TICK_RADIUS),
    ),
  ];
  const lines = spans.flatMap((span) => [
    createPolyline('dimension', toPoint(span.start, line), toPoint(span.end, line)),
    ...drawBoundary(span.end),
  ]);
  const leaders = (isDisplaced ? placedSpans : []).map(({ center, labelCenter }) =>
    createPolyline('dimension', toPoint(center, line), toPoint(labelCenter, LEADER_END_OFFSET)),
  );

  return {
    shapes: [...drawBoundary(0), ...lines, ...leaders],
    labels: placedSpans.map(({ text, labelCenter }) => ({
      text,
      center: toPoint(labelCenter, label),
      fontSize: FONT_SIZE,
      isBold: isOverall,
      isVertical,
    })),
    bandEnd: bandStart + end,
  };
}

function listSpans(lengthsMm: readonly number[], scale: number): Span[] {
  let end = 0;
  return lengthsMm.map((lengthMm) => {
    const start = end;
    end += lengthMm * scale;
    const text = String(roundCoordinate(lengthMm));
    const labelLength = estimateTextWidth(text, FONT_SIZE) + LABEL_GAP;
    return { text, start, end, center: (start + end) / 2, labelLength };
  });
}
