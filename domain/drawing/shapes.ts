import { colors } from '@/constants/theme';

import { listCorners, type Point, type Rect } from './geometry';

type LayerStyle = { fill: string; stroke: string; strokeWidth: number; strokeDasharray?: string };

const INK = colors.navy;

/** SVG presentation attributes by layer, in painting order. */
export const LAYER_STYLES = {
  frame: { fill: colors.card, stroke: INK, strokeWidth: 1.5 },
  glass: { fill: colors.glass, stroke: INK, strokeWidth: 0.8 },
  panel: { fill: colors.fill, stroke: INK, strokeWidth: 0.8 },
  hatch: { fill: 'none', stroke: colors.glassHatch, strokeWidth: 0.7 },
  outline: { fill: 'none', stroke: INK, strokeWidth: 0.8 },
  solidSymbol: { fill: 'none', stroke: INK, strokeWidth: 1.1 },
  dashedSymbol: { fill: 'none', stroke: INK, strokeWidth: 1.1, strokeDasharray: '4 3' },
  handle: { fill: INK, stroke: INK, strokeWidth: 0.8 },
  dimension: { fill: 'none', stroke: INK, strokeWidth: 0.7 },
  paneMarker: { fill: colors.card, stroke: INK, strokeWidth: 0.7 },
} satisfies Record<string, LayerStyle>;

type Layer = keyof typeof LAYER_STYLES;

export type Shape = { layer: Layer; points: Point[]; isClosed: boolean };

/** All the shapes of one layer as SVG path data. */
export type LayerPath = { layer: Layer; pathData: string };

export function createPolyline(layer: Layer, ...points: Point[]): Shape {
  return { layer, points, isClosed: false };
}

export function createRectShape(layer: Layer, rect: Rect): Shape {
  return { layer, points: listCorners(rect), isClosed: true };
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatPathData({ points, isClosed }: Omit<Shape, 'layer'>): string {
  const coordinates = points.map(([x, y]) => `${roundCoordinate(x)} ${roundCoordinate(y)}`);
  return `M${coordinates.join('L')}${isClosed ? 'Z' : ''}`;
}

/** Merges the shapes into one path per layer, so that a drawing needs only a few native views. */
export function mergeShapesByLayer(shapes: readonly Shape[]): LayerPath[] {
  return (Object.keys(LAYER_STYLES) as Layer[])
    .map((layer) => ({
      layer,
      pathData: shapes
        .filter((shape) => shape.layer === layer)
        .map(formatPathData)
        .join(''),
    }))
    .filter(({ pathData }) => pathData !== '');
}
