import { getFrameSize } from '@/domain/opening/getFrameSize';
import { listCells } from '@/domain/opening/listCells';
import { scaleSectionWidths } from '@/domain/opening/sectionWidths';

import { buildElevation } from './buildElevation';
import {
  buildDimensionChain,
  type DimensionChain,
  getLabelRowLength,
  INLINE_BAND_WIDTH,
} from './dimensionChain';
import { type DrawableOpening, isDrawable, type TriangleConvention } from './drawableOpening';
import { getBoundingRect, insetRect, listCorners, type Rect, type Size } from './geometry';
import { type Annotations, getLabelRect, type Label, mergeAnnotations } from './labels';
import { buildPaneMarkers, MARKER_PITCH } from './paneMarkers';
import { type LayerPath, mergeShapesByLayer, roundCoordinate } from './shapes';

export type Drawing = { viewBox: Rect; paths: LayerPath[]; labels: Label[] };

/** `size` is the space available, in the unit of the font sizes: dp on screen, px in a document. */
export type DrawingOptions = { size: Size; trianglePointsTo: TriangleConvention };

type Chains = { horizontal: DimensionChain[]; vertical: DimensionChain[] };

const PADDING = 2;
const MAX_LAYOUT_SIZE = { width: 520, height: 360 };
const FRAME_TO_DIMENSION_GAP = 4;

/** Builds the elevation alone, without text. */
export function buildThumbnail(opening: DrawableOpening, options: DrawingOptions): Drawing {
  const { size, trianglePointsTo } = options;
  if (!isDrawable(opening)) return createEmptyDrawing(size);
  const scale = getScaleToFit(opening, size.width - 2 * PADDING, size.height - 2 * PADDING);
  const { frame, shapes } = buildElevation({ opening, trianglePointsTo }, scale);
  return { viewBox: insetRect(frame, -PADDING), paths: mergeShapesByLayer(shapes), labels: [] };
}

/**
 * Builds the elevation with dimensions and pane numbers. Text never overlaps: if it needs more room
 * than `size`, the view box is larger than `size` and the renderer scales the whole drawing down.
 */
export function buildDrawing(opening: DrawableOpening, options: DrawingOptions): Drawing {
  const { size, trianglePointsTo } = options;
  if (!isDrawable(opening)) return createEmptyDrawing(size);
  const chains = listChains(opening);
  const scale = chooseScale(opening, chains, getLayoutSize(size));
  const { frame, shapes, panes } = buildElevation({ opening, trianglePointsTo }, scale);

  const markers = buildPaneMarkers(panes);
  const widths = stackChains(chains.horizontal, { isVertical: false, scale }, frame.height);
  // The heights start right of all other text, which can extend past a narrow frame.
  const bounds = getBounds(frame, mergeAnnotations([markers, widths]));
  const heights = stackChains(
    chains.vertical,
    { isVertical: true, scale },
    bounds.x + bounds.width,
  );

  const annotations = mergeAnnotations([markers, widths, heights]);
  return {
    viewBox: insetRect(getBounds(frame, annotations), -PADDING),
    paths: mergeShapesByLayer([...shapes, ...annotations.shapes]),
    labels: annotations.labels,
  };
}

export function formatViewBox({ x, y, width, height }: Rect): string {
  return [x, y, width, height].map(roundCoordinate).join(' ');
}

function createEmptyDrawing(size: Size): Drawing {
  return { viewBox: { x: 0, y: 0, ...size }, paths: [], labels: [] };
}

/** Lists each side's chains from the frame outward: sections or top lights, then the overall size. */
function listChains(opening: DrawableOpening): Chains {
  const { width_mm, height_mm } = getFrameSize(opening);
  const sectionChains = opening.sections.length > 1 ? [scaleSectionWidths(opening)] : [];
  const topLightHeights = opening.sections.flatMap((section) => section.top_light_height_mm ?? []);
  const topLightChains = [...new Set(topLightHeights)].map((height) => [
    height,
    height_mm - height,
  ]);
  const appendOverall = (partialChains: number[][], overallMm: number): DimensionChain[] => [
    ...partialChains.map((lengthsMm) => ({ lengthsMm, isOverall: false })),
    { lengthsMm: [overallMm], isOverall: true },
  ];
  return {
    horizontal: appendOverall(sectionChains, width_mm),
    vertical: appendOverall(topLightChains, height_mm),
  };
}

/** A large drawing is laid out smaller and scaled up, so that its text stays in proportion. */
function getLayoutSize({ width, height }: Size): Size {
  const ratio = Math.min(width / MAX_LAYOUT_SIZE.width, height / MAX_LAYOUT_SIZE.height);
  const magnification = Math.max(1, ratio);
  return { width: width / magnification, height: height / magnification };
}

function getScaleToFit(opening: DrawableOpening, width: number, height: number): number {
  const { width_mm, height_mm } = getFrameSize(opening);
  return Math.min(width / width_mm, height / height_mm);
}

/** Fits the frame into `size`, less the dimensions, after enlarging `size` to hold the text. */
function chooseScale(opening: DrawableOpening, chains: Chains, size: Size): number {
  const getMargin = (sideChains: DimensionChain[]) =>
    sideChains.length * INLINE_BAND_WIDTH + FRAME_TO_DIMENSION_GAP + 2 * PADDING;
  const marginX = getMargin(chains.vertical);
  const marginY = getMargin(chains.horizontal);
  const textWidth = Math.max(
    listCells(opening).length * MARKER_PITCH,
    ...chains.horizontal.map(getLabelRowLength),
  );
  const textHeight = Math.max(...chains.vertical.map(getLabelRowLength));
  const enlargement = Math.max(
    1,
    (textWidth + marginX) / size.width,
    (textHeight + marginY) / size.height,
  );
  return getScaleToFit(
    opening,
    size.width * enlargement - marginX,
    size.height * enlargement - marginY,
  );
}

function stackChains(
  chains: readonly DimensionChain[],
  placement: { isVertical: boolean; scale: number },
  contentEdge: number,
): Annotations {
  let bandStart = contentEdge + FRAME_TO_DIMENSION_GAP;
  return mergeAnnotations(
    chains.map((chain) => {
      const annotations = buildDimensionChain(chain, { ...placement, bandStart });
      bandStart = annotations.bandEnd;
      return annotations;
    }),
  );
}

function getBounds(frame: Rect, { shapes, labels }: Annotations): Rect {
  return getBoundingRect([
    ...listCorners(frame),
    ...shapes.flatMap(({ points }) => points),
    ...labels.map(getLabelRect).flatMap(listCorners),
  ]);
}
