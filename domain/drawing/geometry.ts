export type Point = readonly [x: number, y: number];
export type Size = { width: number; height: number };
export type Rect = Size & { x: number; y: number };
export type Edge = 'left' | 'right' | 'top' | 'bottom';

export const OPPOSITE_EDGES: Record<Edge, Edge> = {
  left: 'right',
  right: 'left',
  top: 'bottom',
  bottom: 'top',
};

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the point at the given fractions of the rectangle's width and height. */
export function getPointAt(rect: Rect, widthFraction: number, heightFraction: number): Point {
  return [rect.x + rect.width * widthFraction, rect.y + rect.height * heightFraction];
}

export function getEdgeEnds(rect: Rect, edge: Edge): [Point, Point] {
  const isVertical = edge === 'left' || edge === 'right';
  const fraction = edge === 'left' || edge === 'top' ? 0 : 1;
  return isVertical
    ? [getPointAt(rect, fraction, 0), getPointAt(rect, fraction, 1)]
    : [getPointAt(rect, 0, fraction), getPointAt(rect, 1, fraction)];
}

export function getEdgeMidpoint(rect: Rect, edge: Edge): Point {
  const [start, end] = getEdgeEnds(rect, edge);
  return [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
}

/** Lists the corners clockwise from the top left. */
export function listCorners(rect: Rect): Point[] {
  return [...getEdgeEnds(rect, 'top'), ...getEdgeEnds(rect, 'bottom').reverse()];
}

export function insetRect(rect: Rect, insets: number | Record<Edge, number>): Rect {
  const { left, right, top, bottom } =
    typeof insets === 'number'
      ? { left: insets, right: insets, top: insets, bottom: insets }
      : insets;
  return {
    x: rect.x + left,
    y: rect.y + top,
    width: rect.width - left - right,
    height: rect.height - top - bottom,
  };
}

export function createRectAround([x, y]: Point, { width, height }: Size): Rect {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function splitIntoColumns(rect: Rect, columnCount: number): Rect[] {
  const width = rect.width / columnCount;
  return Array.from({ length: columnCount }, (_, index) => ({
    ...rect,
    x: rect.x + index * width,
    width,
  }));
}

export function getBoundingRect(points: readonly Point[]): Rect {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
