import type { TFunction } from 'i18next';

import {
  buildCuttingList,
  formatPieceName,
  formatRoles,
  type PieceRow,
  type ProfileGroup,
} from '@/domain/material-lists/buildCuttingList';
import { formatMeasuredSize, formatOpeningTitle, formatSize } from '@/domain/opening/formatOpening';
import { getFrameSize } from '@/domain/opening/getFrameSize';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import { formatColor } from '@/domain/variant/variantColor';

import { buildCsvDocument } from './buildCsvDocument';
import { buildPdfDocument } from './buildPdfDocument';
import type { CsvDocument, DocumentContext, PdfDocument } from './documentContext';
import { html, type Html } from './html';
import { listPieceColumns } from './pieceColumns';
import { renderLeftOutNotice } from './renderLeftOutNotice';
import { renderTable } from './renderTable';

export function buildCuttingListPdf(
  context: DocumentContext,
  items: readonly OpeningWithVariant[],
): PdfDocument {
  const { t } = context;
  return buildPdfDocument(context, {
    title: t('documents.cuttingList'),
    body: [
      renderLeftOutNotice(
        t,
        items.map(({ opening }) => opening),
      ),
      buildCuttingList(items).map((group) => renderProfileGroup(t, group)),
      renderOpeningsTable(t, items),
    ],
  });
}

export function buildCuttingListCsv(
  context: DocumentContext,
  items: readonly OpeningWithVariant[],
): CsvDocument {
  const { t } = context;
  const records = buildCuttingList(items).flatMap(({ supplierName, rows }) =>
    rows.map(({ opening, variant, piece }) => ({
      profile: piece.code,
      piece: formatPieceName(t, piece),
      length: piece.length_mm,
      startAngle: piece.angle_deg,
      endAngle: piece.end_angle_deg,
      qty: piece.qty,
      opening: opening.ref,
      room: opening.room,
      color: variant && formatColor(t, variant),
      system: supplierName,
    })),
  );
  return buildCsvDocument(context, {
    title: t('documents.cuttingList'),
    columns: [
      'profile',
      'piece',
      'length',
      'startAngle',
      'endAngle',
      'qty',
      'opening',
      'room',
      'color',
      'system',
      'note',
    ],
    records,
    openings: items.map(({ opening }) => opening),
  });
}

function renderProfileGroup(t: TFunction, group: ProfileGroup): Html {
  const details = [formatRoles(t, group.roles), group.supplierName].join(' · ');
  const color = group.variant ? ` · ${formatColor(t, group.variant)}` : '';
  return renderTable<PieceRow>(t, {
    title: html`${group.code}${color} <small>${details}</small>`,
    rows: group.rows,
    columns: [
      {
        heading: t('documents.columns.piece'),
        renderCell: ({ piece }) => formatPieceName(t, piece),
      },
      {
        heading: t('documents.columns.opening'),
        renderCell: ({ opening }) => formatOpeningTitle(opening),
      },
      ...listPieceColumns(t),
    ],
  });
}

function renderOpeningsTable(t: TFunction, items: readonly OpeningWithVariant[]): Html {
  return renderTable(t, {
    title: t('documents.openings'),
    rows: items,
    columns: [
      {
        heading: t('documents.columns.opening'),
        renderCell: ({ opening }) => formatOpeningTitle(opening),
      },
      { heading: t('documents.columns.series'), renderCell: ({ opening }) => opening.series_name },
      {
        heading: t('documents.columns.frameSize'),
        widthPx: 240,
        renderCell: ({ opening }) =>
          html`<b>${formatSize(getFrameSize(opening))}</b>
            <span class="muted">${formatMeasuredSize(t, opening)}</span>`,
      },
      {
        heading: t('documents.columns.qty'),
        kind: 'number',
        widthPx: 60,
        renderCell: ({ opening }) => opening.qty,
      },
    ],
  });
}
