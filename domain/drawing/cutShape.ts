import type { CutPiece } from '@/types/records';

import { formatPathData } from './shapes';

export type CutAngles = Pick<CutPiece, 'angle_deg' | 'end_angle_deg'>;

export const CUT_SHAPE_SIZE = { width: 34, height: 12 } as const;

/** Returns the SVG path data of a piece seen from the side, with its longer edge at the bottom. */
export function getCutShapePathData({ angle_deg, end_angle_deg }: CutAngles): string {
  const [left, top] = [1, 1];
  const right = CUT_SHAPE_SIZE.width - 1;
  const bottom = CUT_SHAPE_SIZE.height - 1;
  const getSetback = (angle: number) => (angle === 45 ? bottom - top : 0);
  return formatPathData({
    points: [
      [left + getSetback(angle_deg), top],
      [right - getSetback(end_angle_deg), top],
      [right, bottom],
      [left, bottom],
    ],
    isClosed: true,
  });
}

export function formatAngles({ angle_deg, end_angle_deg }: CutAngles): string {
  return `${angle_deg}°/${end_angle_deg}°`;
}
