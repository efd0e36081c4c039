import type { TFunction } from 'i18next';

import { colors } from '@/constants/theme';
import {
  CUT_SHAPE_SIZE,
  type CutAngles,
  formatAngles,
  getCutShapePathData,
} from '@/domain/drawing/cutShape';
import type { CutPiece } from '@/types/records';

import { html, type Html } from './html';
import type { Column } from './renderTable';

export function renderCutShape(piece: CutAngles): Html {
  const { width, height } = CUT_SHAPE_SIZE;
  return html`<svg width="${width}" height="${height}">
      <path d="${getCutShapePathData(piece)}" fill="none" stroke="${colors.navy}" /></svg
    >${formatAngles(piece)}`;
}

/** The columns that end every table of pieces: length, angles, quantity and a box to tick. */
export function listPieceColumns(t: TFunction): Column<{ piece: CutPiece }>[] {
  return [
    {
      heading: t('documents.columns.length'),
      kind: 'measurement',
      widthPx: 100,
      renderCell: ({ piece }) => piece.length_mm,
    },
    {
      heading: t('documents.columns.angles'),
      widthPx: 120,
      renderCell: ({ piece }) => renderCutShape(piece),
    },
    {
      heading: t('documents.columns.qty'),
      kind: 'measurement',
      widthPx: 60,
      renderCell: ({ piece }) => piece.qty,
    },
    { heading: '', widthPx: 30, renderCell: () => html`<div class="checkbox"></div>` },
  ];
}
