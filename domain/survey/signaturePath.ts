export type Point = { x: number; y: number };
export type Stroke = Point[];

/** The coordinate space of `svg_path`, on every device and in the report. */
export const SIGNATURE_CANVAS = { width: 600, height: 360, strokeWidth: 4 } as const;
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_CANVAS.width} ${SIGNATURE_CANVAS.height}`;

/** Anything smaller is an accidental touch. */
const MIN_SIGNATURE_EXTENT = 30;

function clampCoordinate(value: number, maximum: number): number {
  return Math.min(Math.max(Math.round(value), 0), maximum);
}

/** Converts a touch on a pad that is `padWidth` wide and has the aspect ratio of the canvas. */
export function toCanvasPoint(touch: Point, padWidth: number): Point {
  const scale = SIGNATURE_CANVAS.width / padWidth;
  return {
    x: clampCoordinate(touch.x * scale, SIGNATURE_CANVAS.width),
    y: clampCoordinate(touch.y * scale, SIGNATURE_CANVAS.height),
  };
}

/** Curves through the midpoints. A single point gives a zero-length segment, drawn as a dot. */
function buildStrokePath(stroke: Stroke): string {
  return stroke
    .map(({ x, y }, index) => {
      const next = stroke[index + 1];
      const move = index === 0 ? `M${x} ${y}` : '';
      return move + (next ? `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}` : `L${x} ${y}`);
    })
    .join('');
}

export function buildSignaturePath(strokes: Stroke[]): string {
  return strokes.map(buildStrokePath).join('');
}

export function isSignatureDrawn(strokes: Stroke[]): boolean {
  const [first, ...others] = strokes.flat();
  if (!first) return false;
  return others.some(({ x, y }) => Math.hypot(x - first.x, y - first.y) >= MIN_SIGNATURE_EXTENT);
}
