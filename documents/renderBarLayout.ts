import type { TFunction } from 'i18next';

import { colors } from '@/constants/theme';
import {
  type BarShape,
  buildBarShapes,
  doesTextFit,
  getLongestStock,
} from '@/domain/bar-plan/barGeometry';
import { type BarLayout, getCutKey, listPiecesAt } from '@/domain/bar-plan/barLayouts';
import type { CheckedKeys } from '@/domain/bar-plan/cutProgress';
import {
  formatBarSource,
  formatLayoutTitle,
  formatOffcut,
  formatRefs,
} from '@/domain/bar-plan/describePlan';
import type { PlanView } from '@/domain/bar-plan/planViews';
import { formatAngles } from '@/domain/drawing/cutShape';
import { groupBy } from '@/utils/groupBy';

import { html, type Html } from './html';
import { CONTENT_WIDTH_PX } from './pageStyles';

const HEIGHT = 26;
const FONT_SIZE = 12;

export const BAR_LAYOUT_STYLES = html`<style>
  .bar {
    margin-bottom: 10px;
  }
  .bar .title {
    display: flex;
    gap: 10px;
  }
  .bar .count {
    padding: 0 6px;
    border-radius: 4px;
    outline: 1.5px solid;
  }
  .bar .offcut {
    margin-left: auto;
  }
  .bar svg {
    display: block;
    margin: 2px 0;
    font-size: ${FONT_SIZE}px;
    font-weight: 700;
  }
  .bar .cuts {
    display: flex;
    flex-wrap: wrap;
    gap: 0 18px;
    font-size: 11px;
  }
</style>`;

/** Renders a bar to scale. The line below it lists every cut, also those too narrow for a label. */
export function renderBarLayout(
  t: TFunction,
  { plan }: PlanView,
  layout: BarLayout,
  checkedKeys: CheckedKeys,
): Html {
  const [bar] = layout;
  const shapes = buildBarShapes(bar, plan.kerf_mm, {
    width: CONTENT_WIDTH_PX,
    height: HEIGHT,
    lengthMm: getLongestStock(plan),
  });
  const pieces = shapes.pieces.map((shape, index) => {
    const copies = listPiecesAt(layout, index);
    const mark = copies.every(({ key }) => checkedKeys.has(key)) ? '✓ ' : '';
    return renderPiece(shape, `${mark}${bar.pieces[index]!.length_mm}`);
  });

  return html`<div class="bar unbroken">
    <p class="title">
      <b>${formatLayoutTitle(t, layout)}</b>
      ${layout.length > 1 && html`<b class="count">× ${layout.length}</b>`}
      <span class="${bar.source === 'new' && 'muted'}">${formatBarSource(t, bar)}</span>
      <span class="offcut muted">${formatOffcut(t, bar)}</span>
    </p>
    <svg width="${CONTENT_WIDTH_PX}" height="${HEIGHT}">
      ${shapes.offcut && html`<path d="${shapes.offcut.pathData}" fill="${colors.track}" stroke="${colors.inputBorder}" stroke-dasharray="3 2" />`}
      ${pieces}
    </svg>
    <p class="cuts">${renderCuts(t, layout, checkedKeys)}</p>
  </div>`;
}

function renderPiece(shape: BarShape, label: string): Html {
  const x = Math.round(shape.textLeft + shape.textWidth / 2);
  const text = html`<text
    x="${x}"
    y="${(HEIGHT + FONT_SIZE) / 2 - 2}"
    text-anchor="middle"
    fill="${colors.navy}"
    >${label}</text
  >`;
  return html`<path
      d="${shape.pathData}"
      fill="none"
      stroke="${colors.navy}"
    />${doesTextFit(label, FONT_SIZE, shape) && text}`;
}

/** A plan may be printed again mid-job, so each cut states how many of its pieces are checked. */
function renderCuts(t: TFunction, layout: BarLayout, checkedKeys: CheckedKeys): Html[] {
  const piecesByCut = groupBy(
    layout.flatMap((bar) => bar.pieces),
    getCutKey,
  );
  return [...piecesByCut.values()].map((pieces) => {
    const checked = pieces.filter(({ key }) => checkedKeys.has(key)).length;
    const progress = t('production.checklist.partlyCut', { checked, total: pieces.length });
    return html`<span
      ><b>${pieces.length / layout.length} × ${pieces[0].length_mm}</b> ${formatAngles(pieces[0])}
      <span class="muted">${formatRefs(pieces)}</span>
      ${checked > 0 && html`<b>✓ ${progress}</b>`}</span
    >`;
  });
}
