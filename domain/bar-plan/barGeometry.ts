import { formatPathData } from '@/domain/drawing/shapes';
import type { BarPlan } from '@/types/records';

import type { BarView } from './planViews';

/** A piece or the offcut, in pixels. The text area leaves out the mitres. */
export type BarShape = { pathData: string; textLeft: number; textWidth: number };

type Canvas = {
  width: number;
  height: number;
  /** The length that spans `width`. */ lengthMm: number;
};

const STROKE_MARGIN = 1;
// At true scale a mitre would be too small to see.
const MITRE_SETBACK = 8;

/** Lays a bar out to scale, with each mitre's longer edge at the bottom. */
export function buildBarShapes(
  bar: BarView,
  kerf_mm: number,
  { width, height, lengthMm }: Canvas,
): { pieces: BarShape[]; offcut: BarShape | null } {
  const scale = (width - 2 * STROKE_MARGIN) / lengthMm;

  function buildShape(startMm: number, length_mm: number, angles: number[]): BarShape {
    const left = STROKE_MARGIN + startMm * scale;
    const right = left + length_mm * scale;
    const [top, bottom] = [STROKE_MARGIN, height - STROKE_MARGIN];
    const setback = Math.min(MITRE_SETBACK, (right - left) / 3);
    const [leftSetback = 0, rightSetback = 0] = angles.map((angle) => (angle === 45 ? setback : 0));
    return {
      pathData: formatPathData({
        points: [
          [left + leftSetback, top],
          [right - rightSetback, top],
          [right, bottom],
          [left, bottom],
        ],
        isClosed: true,
      }),
      textLeft: left + leftSetback / 2,
      textWidth: right - left - (leftSetback + rightSetback) / 2,
    };
  }

  let startMm = 0;
  const pieces = bar.pieces.map(({ length_mm, angle_deg, end_angle_deg }) => {
    const shape = buildShape(startMm, length_mm, [angle_deg, end_angle_deg]);
    startMm += length_mm + kerf_mm;
    return shape;
  });
  return { pieces, offcut: bar.offcut_mm > 0 ? buildShape(startMm, bar.offcut_mm, []) : null };
}

/** Gives the length of the longest bar in a plan, so that all its bars share one scale. */
export function getLongestStock({ bars, stock_length_mm }: BarPlan): number {
  return bars.reduce((longest, bar) => Math.max(longest, bar.stock_mm), stock_length_mm);
}

/** Estimates whether bold `text` fits in `shape`. */
export function doesTextFit(text: string, fontSize: number, shape: BarShape): boolean {
  return text.length * fontSize * 0.68 <= shape.textWidth;
}
