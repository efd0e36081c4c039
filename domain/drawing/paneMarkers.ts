import { createRectAround, getPointAt, type Point, type Rect } from './geometry';
import { type Annotations, mergeAnnotations } from './labels';
import { createPolyline, createRectShape } from './shapes';
import { spreadIntervals } from './spreadIntervals';

/** The glass or fabric of one cell: one rectangle per leaf. */
export type PaneArea = { paneNumber: number; rects: Rect[]; hasArrow: boolean };

const MARKER_SIZE = 15;
const FONT_SIZE = 10;
const CALLOUT_ROW_Y = -20;

/** The length that one marker takes in a row of markers. */
export const MARKER_PITCH = MARKER_SIZE + 3;

/** Numbers each pane. A pane too small for its marker gets one above the frame, on a leader. */
export function buildPaneMarkers(panes: readonly PaneArea[]): Annotations {
  const insideMarkers = panes
    .filter(canHoldMarker)
    .flatMap((pane) => pane.rects.map((rect) => buildMarker(pane, getAnchor(pane, rect))));
  const callouts = buildCallouts(panes.filter((pane) => !canHoldMarker(pane)));
  return mergeAnnotations([...insideMarkers, ...callouts]);
}

function getHeightFraction({ hasArrow }: PaneArea): number {
  return hasArrow ? 0.25 : 0.5;
}

function getAnchor(pane: PaneArea, rect: Rect): Point {
  return getPointAt(rect, 0.5, getHeightFraction(pane));
}

function canHoldMarker(pane: PaneArea): boolean {
  return pane.rects.every(
    ({ width, height }) =>
      width >= MARKER_PITCH && 2 * height * getHeightFraction(pane) >= MARKER_PITCH,
  );
}

function buildCallouts(panes: readonly PaneArea[]): Annotations[] {
  const targets = panes.flatMap((pane) =>
    pane.rects.slice(0, 1).map((rect) => ({ pane, anchor: getAnchor(pane, rect) })),
  );
  const centers = spreadIntervals(
    targets.map(({ anchor }) => ({ center: anchor[0], length: MARKER_PITCH })),
  );
  return targets.map(({ pane, anchor }, index) => {
    const center: Point = [centers[index] ?? anchor[0], CALLOUT_ROW_Y];
    const { shapes, labels } = buildMarker(pane, center);
    const dot = createRectShape('handle', createRectAround(anchor, { width: 1, height: 1 }));
    return { shapes: [createPolyline('dimension', center, anchor), dot, ...shapes], labels };
  });
}

function buildMarker({ paneNumber }: PaneArea, center: Point): Annotations {
  const rect = createRectAround(center, { width: MARKER_SIZE, height: MARKER_SIZE });
  return {
    shapes: [createRectShape('paneMarker', rect)],
    labels: [
      { text: String(paneNumber), center, fontSize: FONT_SIZE, isBold: true, isVertical: false },
    ],
  };
}
