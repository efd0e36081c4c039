import { getFrameSize } from '@/domain/opening/getFrameSize';
import { type Cell, listCells } from '@/domain/opening/listCells';

import { clamp, insetRect, listCorners, type Rect, splitIntoColumns } from './geometry';
import { drawGlass, drawRollerBlind, drawSlats } from './infills';
import { drawHingedSymbols, drawSlidingArrow, type SymbolContext } from './leafSymbols';
import type { PaneArea } from './paneMarkers';
import { createPolyline, createRectShape, type Shape } from './shapes';

/** The opening without text, in drawing units, with the frame's top left corner at the origin. */
type Elevation = { frame: Rect; shapes: Shape[]; panes: PaneArea[] };

type ElevationContext = SymbolContext & { scale: number; profileWidth: number };

type CellDrawing = { shapes: Shape[]; pane: PaneArea };

// Profiles are symbolic: near a real profile's width, but always visible and never dominant.
const NOMINAL_PROFILE_WIDTH_MM = 65;
const MIN_PROFILE_WIDTH = 2.6;
const MAX_PROFILE_WIDTH = 16;
const MAX_PROFILE_FRACTION = 1 / 6;
const DOOR_THRESHOLD_FRACTION = 0.35;

/** `scale` is drawing units per millimetre. */
export function buildElevation(symbolContext: SymbolContext, scale: number): Elevation {
  const { opening } = symbolContext;
  const { width_mm, height_mm } = getFrameSize(opening);
  const frame = { x: 0, y: 0, width: width_mm * scale, height: height_mm * scale };
  const cells = listCells(opening);
  const smallestCellMm = Math.min(...cells.flatMap(({ width, height }) => [width, height]));
  const profileWidth = Math.min(
    clamp(NOMINAL_PROFILE_WIDTH_MM * scale, MIN_PROFILE_WIDTH, MAX_PROFILE_WIDTH),
    smallestCellMm * scale * MAX_PROFILE_FRACTION,
  );

  if (opening.type === 'blind') {
    const { shapes, fabric } = drawRollerBlind(frame, profileWidth);
    return { frame, shapes, panes: [{ paneNumber: 1, rects: [fabric], hasArrow: false }] };
  }

  const context = { ...symbolContext, scale, profileWidth };
  const cellDrawings = cells.map((cell) => drawCell(cell, context));
  return {
    frame,
    shapes: [...drawFrame(frame, context), ...cellDrawings.flatMap(({ shapes }) => shapes)],
    // A shutter has slats, so it has no panes to number.
    panes: opening.type === 'shutter' ? [] : cellDrawings.map(({ pane }) => pane),
  };
}

/** A door stands on a low threshold instead of a bottom frame member. */
function getBottomWidth({ opening, profileWidth }: ElevationContext): number {
  return opening.type === 'door' ? profileWidth * DOOR_THRESHOLD_FRACTION : profileWidth;
}

function drawFrame(frame: Rect, context: ElevationContext): Shape[] {
  const width = context.profileWidth;
  const insets = { left: width, right: width, top: width, bottom: getBottomWidth(context) };
  const inner = insetRect(frame, insets);
  const mitres = drawMitres(frame, inner);
  return [
    createRectShape('frame', frame),
    createRectShape('outline', inner),
    ...(context.opening.type === 'door' ? mitres.slice(0, 2) : mitres),
  ];
}

/** Returns the four mitre lines, clockwise from the top left. */
function drawMitres(outer: Rect, inner: Rect): Shape[] {
  const innerCorners = listCorners(inner);
  return listCorners(outer).map((corner, index) =>
    createPolyline('outline', corner, innerCorners[index] ?? corner),
  );
}

/** Returns the cell less the frame, and less half of each mullion or transom that bounds it. */
function getClearRect(cell: Cell, context: ElevationContext): Rect {
  const { opening, scale, profileWidth } = context;
  const halfWidth = profileWidth / 2;
  const rect = {
    x: cell.x * scale,
    y: cell.y * scale,
    width: cell.width * scale,
    height: cell.height * scale,
  };
  return insetRect(rect, {
    left: cell.section_index === 0 ? profileWidth : halfWidth,
    right: cell.section_index === opening.sections.length - 1 ? profileWidth : halfWidth,
    top: cell.y === 0 ? profileWidth : halfWidth,
    bottom: cell.is_top_light ? halfWidth : getBottomWidth(context),
  });
}

function drawCell(cell: Cell, context: ElevationContext): CellDrawing {
  const { opening, profileWidth } = context;
  const clearRect = getClearRect(cell, context);
  const section = opening.sections[cell.section_index];
  const drawInfill = opening.type === 'shutter' ? drawSlats : drawGlass;
  const pane = { paneNumber: cell.pane_number, hasArrow: cell.kind === 'sliding' };
  if (cell.kind === 'fixed' || !section) {
    return { shapes: drawInfill(clearRect), pane: { ...pane, rects: [clearRect] } };
  }

  const leaves = splitIntoColumns(clearRect, cell.leaf_count).map((sash, index) => {
    const sashWidth = Math.min(profileWidth, sash.width * MAX_PROFILE_FRACTION);
    const infill = insetRect(sash, sashWidth);
    return { index, leafCount: cell.leaf_count, sash, sashWidth, infill };
  });
  const shapes = leaves.flatMap((leaf) => [
    createRectShape('outline', leaf.sash),
    ...drawMitres(leaf.sash, leaf.infill),
    ...drawInfill(leaf.infill),
    ...(pane.hasArrow ? drawSlidingArrow(leaf) : drawHingedSymbols(leaf, section, context)),
  ]);
  return { shapes, pane: { ...pane, rects: leaves.map(({ infill }) => infill) } };
}
