import { formatPieceName, type PieceRow } from '@/domain/material-lists/buildCuttingList';
import { listPaneRows } from '@/domain/material-lists/buildGlassList';
import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';

import { buildPdfDocument } from './buildPdfDocument';
import type { DocumentContext, PdfDocument } from './documentContext';
import { renderPaneTable } from './glassListDocuments';
import { html, type Html } from './html';
import { CONTENT_WIDTH_PX } from './pageStyles';
import { listPieceColumns } from './pieceColumns';
import { renderDrawing } from './renderDrawing';
import { renderLeftOutNotice } from './renderLeftOutNotice';
import { renderOpeningFacts } from './renderOpeningFacts';
import { renderTable } from './renderTable';

const FULL_PAGE_DRAWING_HEIGHT_PX = 620;
const SUMMARY_DRAWING_HEIGHT_PX = 230;

export function buildDrawingPdf(context: DocumentContext, item: OpeningWithVariant): PdfDocument {
  return buildPdfDocument(context, {
    title: context.t('documents.drawing', { ref: item.opening.ref }),
    body: renderOverview(context, item, FULL_PAGE_DRAWING_HEIGHT_PX),
  });
}

export function buildAssemblySheetPdf(
  context: DocumentContext,
  item: OpeningWithVariant,
): PdfDocument {
  const { t } = context;
  const { opening } = item;
  const parts = renderTable<PieceRow>(t, {
    title: t('documents.parts'),
    rows: opening.cut_pieces.map((piece) => ({ ...item, piece })),
    columns: [
      {
        heading: t('documents.columns.profile'),
        widthPx: 90,
        renderCell: ({ piece }) => piece.code,
      },
      {
        heading: t('documents.columns.piece'),
        renderCell: ({ piece }) => formatPieceName(t, piece),
      },
      {
        heading: t('documents.columns.side'),
        widthPx: 100,
        renderCell: ({ piece }) => t(`common.side.${piece.side}`),
      },
      ...listPieceColumns(t),
    ],
  });
  const panesTitle = t(opening.type === 'blind' ? 'cuttingList.fabric' : 'cuttingList.glass');
  return buildPdfDocument(context, {
    title: t('documents.assemblySheet', { ref: opening.ref }),
    body: [
      renderOverview(context, item, SUMMARY_DRAWING_HEIGHT_PX),
      renderLeftOutNotice(t, [opening]),
      parts,
      renderPaneTable(t, panesTitle, listPaneRows(opening)),
    ],
  });
}

function renderOverview(
  { t, trianglePointsTo }: DocumentContext,
  { opening, variant }: OpeningWithVariant,
  drawingHeightPx: number,
): Html {
  const size = { width: CONTENT_WIDTH_PX, height: drawingHeightPx };
  return html`<h2>${formatOpeningTitle(opening)}</h2>
    ${renderDrawing(t, opening, { size, trianglePointsTo })}
    ${renderOpeningFacts(t, opening, variant)}`;
}
