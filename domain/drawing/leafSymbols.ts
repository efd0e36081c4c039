import {
  type DrawableOpening,
  type DrawableSection,
  getHand,
  type Hand,
  type TriangleConvention,
} from './drawableOpening';
import {
  createRectAround,
  type Edge,
  getEdgeEnds,
  getEdgeMidpoint,
  getPointAt,
  insetRect,
  OPPOSITE_EDGES,
  type Rect,
} from './geometry';
import { createPolyline, createRectShape, type Shape } from './shapes';

export type Leaf = {
  index: number;
  leafCount: number;
  /** The glass or slats inside the sash. */
  infill: Rect;
  sashWidth: number;
};

export type SymbolContext = { opening: DrawableOpening; trianglePointsTo: TriangleConvention };

const MAX_ARROW_LENGTH = 44;

export function drawHingedSymbols(
  leaf: Leaf,
  section: DrawableSection,
  { opening, trianglePointsTo }: SymbolContext,
): Shape[] {
  const opensInward = section.swing_direction !== 'outward';
  const opensTowardViewer = opensInward === (opening.view_side === 'internal');
  const drawTriangle = (hingeEdge: Edge): Shape => {
    const apexEdge = trianglePointsTo === 'hinge' ? hingeEdge : OPPOSITE_EDGES[hingeEdge];
    const [baseStart, baseEnd] = getEdgeEnds(leaf.infill, OPPOSITE_EDGES[apexEdge]);
    const layer = opensTowardViewer ? 'solidSymbol' : 'dashedSymbol';
    return createPolyline(layer, baseStart, getEdgeMidpoint(leaf.infill, apexEdge), baseEnd);
  };

  if (section.hinge_type === 'top_hung') return [drawTriangle('top'), drawHandle(leaf, 'bottom')];

  const hand = getHand(opening, section);
  const hingeEdge = getHingeEdge(leaf, hand);
  // A leaf whose hand is still to be chosen gets no symbol: a guess could be built wrong-handed.
  if (hingeEdge === null) return [];
  if (!isActiveLeaf(leaf, hand)) return [drawTriangle(hingeEdge)];
  return [
    drawTriangle(hingeEdge),
    ...(section.hinge_type === 'tilt_turn' ? [drawTriangle('bottom')] : []),
    drawHandle(leaf, OPPOSITE_EDGES[hingeEdge]),
  ];
}

/** Leaves hinge on the nearer side of their cell. A single or middle leaf follows `hand`. */
function getHingeEdge({ index, leafCount }: Leaf, hand: Hand | null): Hand | null {
  const middleIndex = (leafCount - 1) / 2;
  if (index === middleIndex) return hand;
  return index < middleIndex ? 'left' : 'right';
}

/** The active leaf carries the handle: the innermost leaf that hinges on the side of `hand`. */
function isActiveLeaf({ index, leafCount }: Leaf, hand: Hand | null): boolean {
  const middleIndex = (leafCount - 1) / 2;
  if (hand === null) return false;
  return index === (hand === 'left' ? Math.floor(middleIndex) : Math.ceil(middleIndex));
}

function drawHandle({ infill, sashWidth }: Leaf, edge: Edge): Shape {
  const center = getEdgeMidpoint(insetRect(infill, -sashWidth / 2), edge);
  const thickness = sashWidth * 0.4;
  const length = sashWidth * 2.2;
  const size =
    edge === 'bottom' ? { width: length, height: thickness } : { width: thickness, height: length };
  return createRectShape('handle', createRectAround(center, size));
}

/** Sliding leaves pass each other in pairs. A single or middle leaf slides either way. */
export function drawSlidingArrow({ index, leafCount, infill }: Leaf): Shape[] {
  const isUnpaired = index === (leafCount - 1) / 2;
  const isFirstOfPair = index % 2 === 0 && index < leafCount - 1;
  const pairedDirection = isFirstOfPair ? 1 : -1;
  const directions = isUnpaired ? [-1, 1] : [pairedDirection];

  const [x, y] = getPointAt(infill, 0.5, 0.5);
  const halfLength = Math.min(infill.width * 0.6, MAX_ARROW_LENGTH) / 2;
  const headSize = Math.min(halfLength / 2, infill.height / 3, 5);
  const heads = directions.map((direction) => {
    const tipX = x + direction * halfLength;
    const backX = tipX - direction * headSize;
    return createPolyline('solidSymbol', [backX, y - headSize], [tipX, y], [backX, y + headSize]);
  });
  return [createPolyline('solidSymbol', [x - halfLength, y], [x + halfLength, y]), ...heads];
}
