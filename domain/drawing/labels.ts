import { createRectAround, type Point, type Rect } from './geometry';
import { roundCoordinate, type Shape } from './shapes';

export type Label = {
  text: string;
  center: Point;
  fontSize: number;
  isBold: boolean;
  /** Vertical text reads upward. */
  isVertical: boolean;
};

export type Annotations = { shapes: Shape[]; labels: Label[] };

// Upper bounds, in em, for the digits of the system fonts.
const DIGIT_WIDTH_EM = 0.66;
const DIGIT_HEIGHT_EM = 0.72;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * DIGIT_WIDTH_EM;
}

export function getLabelRect({ text, center, fontSize, isVertical }: Label): Rect {
  const textWidth = estimateTextWidth(text, fontSize);
  return createRectAround(
    center,
    isVertical ? { width: fontSize, height: textWidth } : { width: textWidth, height: fontSize },
  );
}

/** Returns the SVG text attributes. Renderers disagree on `dominant-baseline`, so it is not used. */
export function getLabelAttributes({ center, fontSize, isBold, isVertical }: Label) {
  const x = roundCoordinate(center[0]);
  const y = roundCoordinate(center[1]);
  return {
    x,
    y: roundCoordinate(y + (fontSize * DIGIT_HEIGHT_EM) / 2),
    fontSize,
    fontWeight: isBold ? '700' : '400',
    transform: `rotate(${isVertical ? -90 : 0} ${x} ${y})`,
  };
}

export function mergeAnnotations(annotations: readonly Annotations[]): Annotations {
  return {
    shapes: annotations.flatMap(({ shapes }) => shapes),
    labels: annotations.flatMap(({ labels }) => labels),
  };
}
