import type { TFunction } from 'i18next';

import type { CheckedKeys } from '@/domain/bar-plan/cutProgress';
import { formatMaterial, formatShortList } from '@/domain/bar-plan/describePlan';
import type { PieceView, ProjectPlans } from '@/domain/bar-plan/planViews';
import { listSawSteps, type SawStep } from '@/domain/bar-plan/sawSequence';
import { formatPieceName } from '@/domain/material-lists/buildCuttingList';
import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import { chunk } from '@/utils/chunk';

import { type DocumentContext, formatFileName, type PdfDocument } from './documentContext';
import { html, type Html } from './html';
import { listPlanOmissions, type PlanOmission } from './listPlanOmissions';
import { renderCutShape } from './pieceColumns';

// Avery L7160 and its equivalents: 3 columns and 7 rows of 63.5 x 38.1 mm on A4.
const LABELS_PER_SHEET = 21;

const LABEL_STYLES = html`<style>
  @page {
    size: A4;
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      11px/1.25 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    -webkit-text-size-adjust: none;
  }
  .sheet {
    display: grid;
    grid-template-columns: repeat(3, 63.5mm);
    grid-auto-rows: 38.1mm;
    column-gap: 2.54mm;
    width: 210mm;
    padding: 15.15mm 0 0 7.21mm;
  }
  .sheet + .sheet {
    break-before: page;
  }
  .label {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    padding: 3mm 4mm;
    overflow: hidden;
  }
  .label p,
  .shortened {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .label .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 6px;
  }
  .opening {
    font-size: 15px;
    font-weight: 700;
  }
  .length {
    font-size: 30px;
    line-height: 1.1;
  }
  .angles {
    display: flex;
    align-items: center;
    gap: 4px;
    font-size: 13px;
  }
</style>`;

type Content = { projectPlans: ProjectPlans; checkedKeys: CheckedKeys };

/** Gives one label for each piece of the current plans, in cutting order, then their omissions. */
export function buildLabelsPdf(
  context: DocumentContext,
  { projectPlans, checkedKeys }: Content,
): PdfDocument {
  const { t } = context;
  const title = t('barPlan.labels.title');
  const labels = [
    ...listSawSteps(projectPlans.views).flatMap((step) =>
      step.bar.pieces.map((piece) => renderLabel(context, step, piece)),
    ),
    ...listPlanOmissions(t, projectPlans, checkedKeys).map((each) => renderOmission(t, each)),
  ];
  const markup = html`<!doctype html>
    <html lang="${context.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${LABEL_STYLES}
      </head>
      <body>
        ${chunk(labels, LABELS_PER_SHEET).map((sheet) => html`<div class="sheet">${sheet}</div>`)}
      </body>
    </html>`;
  return { html: markup.toString(), fileName: formatFileName(context, title, 'pdf'), marginMm: 0 };
}

function renderLabel(
  { t, project, clientName }: DocumentContext,
  { view, bar }: SawStep,
  piece: PieceView,
): Html {
  return html`<div class="label">
    <p class="opening">${formatOpeningTitle(piece)}</p>
    <p>${formatPieceName(t, piece)}</p>
    <p class="row">
      <b class="length">${piece.length_mm}</b><span class="angles">${renderCutShape(piece)}</span>
    </p>
    <p class="row">
      <b class="shortened">${formatMaterial(t, view.plan.group)}</b>
      <b>${t('barPlan.bar.title', { number: bar.index + 1 })}</b>
    </p>
    <p>${clientName} · ${project.name}</p>
  </div>`;
}

function renderOmission(t: TFunction, { title, names }: PlanOmission): Html {
  return html`<div class="label">
    <span><b>${title}</b> ${formatShortList(t, names, '; ')}</span>
  </div>`;
}
