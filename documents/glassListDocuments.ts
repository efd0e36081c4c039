import type { TFunction } from 'i18next';

import {
  buildGlassList,
  countPanes,
  formatGlazing,
  type PaneRow,
} from '@/domain/material-lists/buildGlassList';
import { formatOpeningTitle, formatSize } from '@/domain/opening/formatOpening';
import type { Opening } from '@/types/records';

import { buildCsvDocument } from './buildCsvDocument';
import { buildPdfDocument } from './buildPdfDocument';
import type { CsvDocument, DocumentContext, PdfDocument } from './documentContext';
import { html, type Html, type HtmlValue } from './html';
import { renderLeftOutNotice } from './renderLeftOutNotice';
import { renderTable } from './renderTable';

export function buildGlassListPdf(
  context: DocumentContext,
  openings: readonly Opening[],
): PdfDocument {
  const { t } = context;
  const tables = buildGlassList(openings).map((group) => {
    const paneCount = t('cuttingList.paneCount', { count: countPanes(group.rows) });
    return renderPaneTable(
      t,
      html`${formatGlazing(t, group)} <small>${paneCount}</small>`,
      group.rows,
    );
  });
  return buildPdfDocument(context, {
    title: t('documents.glassList'),
    body: [renderLeftOutNotice(t, openings), tables],
  });
}

export function buildGlassListCsv(
  context: DocumentContext,
  openings: readonly Opening[],
): CsvDocument {
  const { t } = context;
  const records = buildGlassList(openings).flatMap((group) =>
    group.rows.map(({ opening, paneNumber, pane }) => ({
      opening: opening.ref,
      room: opening.room,
      pane: paneNumber,
      width: pane?.width_mm,
      height: pane?.height_mm,
      qty: pane?.qty,
      glazing: formatGlazing(t, group),
      note: pane ? null : t('cuttingList.noPaneRule'),
    })),
  );
  return buildCsvDocument(context, {
    title: t('documents.glassList'),
    columns: ['opening', 'room', 'pane', 'width', 'height', 'qty', 'glazing', 'note'],
    records,
    openings,
  });
}

export function renderPaneTable(t: TFunction, title: HtmlValue, rows: readonly PaneRow[]): Html {
  return renderTable(t, {
    title,
    rows,
    columns: [
      {
        heading: t('documents.columns.opening'),
        renderCell: ({ opening }) => formatOpeningTitle(opening),
      },
      { heading: t('documents.columns.pane'), widthPx: 70, renderCell: (row) => row.paneNumber },
      {
        heading: t('documents.columns.paneSize'),
        kind: 'measurement',
        widthPx: 300,
        renderCell: ({ pane }) =>
          pane ? formatSize(pane) : html`<small>${t('cuttingList.noPaneRule')}</small>`,
      },
      {
        heading: t('documents.columns.qty'),
        kind: 'measurement',
        widthPx: 70,
        renderCell: ({ pane }) => pane?.qty,
      },
    ],
  });
}
