import { clamp, createRectAround, getEdgeEnds, insetRect, type Rect } from './geometry';
import { createPolyline, createRectShape, type Shape } from './shapes';

const HATCH_SPACING = 13;
const SLAT_SPACING = 6;

function listOffsets(length: number, spacing: number): number[] {
  const intervalCount = Math.max(2, Math.round(length / spacing));
  return Array.from(
    { length: intervalCount - 1 },
    (_, index) => ((index + 1) * length) / intervalCount,
  );
}

/** Each hatch line is clipped to the rectangle here, so that no renderer needs an SVG pattern. */
export function drawGlass(rect: Rect): Shape[] {
  const { x, y, width, height } = rect;
  const hatchLines = listOffsets(width + height, HATCH_SPACING).map((offset) =>
    createPolyline(
      'hatch',
      [x + Math.max(0, offset - height), y + Math.min(offset, height)],
      [x + Math.min(offset, width), y + Math.max(0, offset - width)],
    ),
  );
  return [createRectShape('glass', rect), ...hatchLines];
}

export function drawSlats(rect: Rect): Shape[] {
  const slats = listOffsets(rect.height, SLAT_SPACING).map((offset) =>
    createPolyline('dimension', ...getEdgeEnds({ ...rect, y: rect.y + offset }, 'top')),
  );
  return [createRectShape('panel', rect), ...slats];
}

/** Draws the roller, the fabric, the bottom bar and the chain, all within `rect`. */
export function drawRollerBlind(
  rect: Rect,
  profileWidth: number,
): { shapes: Shape[]; fabric: Rect } {
  const rollerHeight = Math.min(profileWidth * 2, rect.height / 4);
  const barHeight = rollerHeight / 2;
  const margin = profileWidth;
  const fabric = insetRect(rect, {
    left: margin,
    right: margin,
    top: rollerHeight,
    bottom: barHeight,
  });
  const roller = { ...rect, height: rollerHeight };
  const chainX = rect.x + rect.width - margin * 0.4;
  const chainEnd = [chainX, fabric.y + fabric.height * 0.6] as const;
  const weightWidth = clamp(margin / 4, 0.5, 2);
  const shapes = [
    createRectShape('frame', roller),
    createRectShape('frame', { ...fabric, y: fabric.y + fabric.height, height: barHeight }),
    createRectShape('panel', fabric),
    createRectShape('outline', { ...roller, x: fabric.x, width: fabric.width }),
    createPolyline('outline', [chainX, fabric.y], chainEnd),
    createRectShape('handle', createRectAround(chainEnd, { width: weightWidth, height: margin })),
  ];
  return { shapes, fabric };
}
