import type { TFunction } from 'i18next';

import { html, type Html, type HtmlValue } from './html';

export type Column<Row> = {
  heading: string;
  renderCell: (row: Row) => HtmlValue;
  /** Columns without a width share the rest of the page. */
  widthPx?: number;
  /** Both align right. A measurement is also larger and bold. */
  kind?: 'number' | 'measurement';
};

type Table<Row> = { title: HtmlValue; columns: readonly Column<Row>[]; rows: readonly Row[] };

/** Two blocks of this size fit on a page. */
const TARGET_ROWS_PER_BLOCK = 15;

/**
 * Renders a titled table in unbreakable blocks, each with the title and the column headings. WebKit
 * does not repeat a <thead> on later pages, so this is what puts headings on every page on iOS.
 */
export function renderTable<Row>(t: TFunction, { title, columns, rows }: Table<Row>): Html {
  const headings = columns.map(
    ({ heading, kind, widthPx }) =>
      html`<th class="${kind}" style="width: ${widthPx ? `${widthPx}px` : 'auto'}">${heading}</th>`,
  );
  const renderRow = (row: Row) =>
    html`<tr>
      ${columns.map(({ kind, renderCell }) => html`<td class="${kind}">${renderCell(row)}</td>`)}
    </tr>`;
  const blocks = splitIntoBlocks(rows).map(
    (blockRows, index) =>
      html`<section class="unbroken">
        <h2>${title} ${index > 0 && html`<small>${t('documents.continued')}</small>`}</h2>
        <table>
          <thead>
            <tr>
              ${headings}
            </tr>
          </thead>
          <tbody>
            ${blockRows.map(renderRow)}
          </tbody>
        </table>
      </section>`,
  );
  return html`${blocks}`;
}

/** Blocks are of nearly equal size, so that the last is never a row or two. */
function splitIntoBlocks<Row>(rows: readonly Row[]): Row[][] {
  if (rows.length === 0) return [];
  const blockCount = Math.max(1, Math.round(rows.length / TARGET_ROWS_PER_BLOCK));
  const getStart = (index: number) => Math.round((index * rows.length) / blockCount);
  return Array.from({ length: blockCount }, (_, index) =>
    rows.slice(getStart(index), getStart(index + 1)),
  );
}
