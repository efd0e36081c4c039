import type { TFunction } from 'i18next';

import { listBarLayouts } from '@/domain/bar-plan/barLayouts';
import type { CheckedKeys } from '@/domain/bar-plan/cutProgress';
import {
  formatMaterial,
  formatOversizePart,
  formatPercentage,
  formatPlanDetails,
} from '@/domain/bar-plan/describePlan';
import { type OrderLine, type PlanSummary, summarizePlans } from '@/domain/bar-plan/planSummary';
import { isCurrent, type PlanView, type ProjectPlans } from '@/domain/bar-plan/planViews';
import { formatColor } from '@/domain/variant/variantColor';
import { chunk } from '@/utils/chunk';

import { buildPdfDocument, renderFacts } from './buildPdfDocument';
import type { DocumentContext, PdfDocument } from './documentContext';
import { html, type Html, type HtmlValue } from './html';
import { listPlanOmissions } from './listPlanOmissions';
import { BAR_LAYOUT_STYLES, renderBarLayout } from './renderBarLayout';
import { renderTable } from './renderTable';

const LAYOUTS_PER_BLOCK = 6;

type Content = { projectPlans: ProjectPlans; checkedKeys: CheckedKeys; minimumOffcutMm: number };

/** Prints the current plans, and names everything that they leave out. */
export function buildBarPlanPdf(
  context: DocumentContext,
  { projectPlans, checkedKeys, minimumOffcutMm }: Content,
): PdfDocument {
  const { t } = context;
  const currentViews = projectPlans.views.filter(isCurrent);
  const omissions = listPlanOmissions(t, projectPlans, checkedKeys);
  const summary = summarizePlans(projectPlans.views, checkedKeys, minimumOffcutMm);
  return buildPdfDocument(context, {
    title: t('documents.barPlan'),
    styles: BAR_LAYOUT_STYLES,
    body: [
      renderSummary(t, summary),
      omissions.map(({ title, names }) => renderNotice(title, names)),
      renderOrderTable(t, summary.orderLines),
      currentViews.map((view) => renderPlan(t, view, checkedKeys)),
    ],
  });
}

function renderNotice(title: string, texts: readonly string[]): HtmlValue {
  return texts.length > 0 && html`<p class="notice"><b>${title}</b> ${texts.join('; ')}</p>`;
}

function renderSummary(t: TFunction, summary: PlanSummary): Html {
  return renderFacts([
    [t('barPlan.order.title'), summary.orderedBarCount],
    [t('barPlan.document.waste'), formatPercentage(t, summary.wastePercentage)],
    [t('barPlan.document.sawLoss'), `${summary.sawLossMm} ${t('common.mm')}`],
    [t('barPlan.document.result'), summary.isOptimal ? t('barPlan.summary.optimal') : null],
  ]);
}

function renderOrderTable(t: TFunction, lines: readonly OrderLine[]): Html {
  return renderTable(t, {
    title: t('barPlan.order.title'),
    rows: lines,
    columns: [
      {
        heading: t('barPlan.document.profile'),
        renderCell: ({ view }) => html`<b>${view.plan.group.code}</b>`,
      },
      {
        heading: t('barPlan.document.color'),
        renderCell: ({ view }) => formatColor(t, view.plan.group),
      },
      { heading: t('barPlan.document.supplier'), renderCell: ({ view }) => view.supplierName },
      {
        heading: t('documents.columns.length'),
        kind: 'number',
        widthPx: 100,
        renderCell: ({ view }) => view.plan.stock_length_mm,
      },
      {
        heading: t('barPlan.document.bars'),
        kind: 'measurement',
        widthPx: 80,
        renderCell: ({ barCount }) => barCount,
      },
    ],
  });
}

/** Each block of bars repeats the heading, so that every page names its profile. */
function renderPlan(t: TFunction, view: PlanView, checkedKeys: CheckedKeys): Html[] {
  const { plan, oversizeParts } = view;
  const details = [
    formatPlanDetails(t, view),
    t('barPlan.chips.kerf', { length: plan.kerf_mm }),
    plan.end_trim_mm > 0 && t('barPlan.chips.endTrim', { length: plan.end_trim_mm }),
  ];
  const oversizeNotice = renderNotice(
    `${t('barPlan.oversize.title', { length: plan.stock_length_mm })}:`,
    oversizeParts.map((part) => formatOversizePart(t, part)),
  );
  const [firstBlock = [], ...laterBlocks] = chunk(listBarLayouts(view.bars), LAYOUTS_PER_BLOCK);
  return [firstBlock, ...laterBlocks].map(
    (layouts, index) =>
      html`<section class="unbroken">
        <h2>
          ${formatMaterial(t, plan.group)}
          <small
            >${index === 0 ? details.filter(Boolean).join(' · ') : t('documents.continued')}</small
          >
        </h2>
        ${index === 0 && oversizeNotice}
        ${layouts.map((layout) => renderBarLayout(t, view, layout, checkedKeys))}
      </section>`,
  );
}
