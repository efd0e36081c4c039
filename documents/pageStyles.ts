import { colors } from '@/constants/theme';

import { html } from './html';

export const PAGE_MARGIN_MM = 14;

/** The width of A4 inside the margins, in CSS pixels. */
export const CONTENT_WIDTH_PX = Math.floor(((210 - 2 * PAGE_MARGIN_MM) * 96) / 25.4);

/** Rules and type carry the structure, not fills, so a page stays legible in black and white. */
export const PAGE_STYLES = html`<style>
  @page {
    size: A4;
    margin: ${PAGE_MARGIN_MM}mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font:
        10px Roboto,
        Helvetica,
        Arial,
        sans-serif;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    color: ${colors.navy};
    font:
      12px/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  h1 {
    font-size: 22px;
  }
  h2 {
    margin: 16px 0 4px;
    font-size: 15px;
    break-after: avoid;
  }
  h2 small {
    margin-left: 6px;
    font-size: 12px;
    font-weight: 400;
  }
  .muted,
  dt,
  figcaption {
    color: ${colors.secondaryText};
  }
  .unbroken,
  tr,
  figure {
    break-inside: avoid;
  }

  header {
    margin-bottom: 12px;
    padding-bottom: 8px;
    border-bottom: 2px solid ${colors.orange};
  }
  header .titles {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 24px;
  }
  header .company {
    max-width: 50%;
    font-size: 14px;
    font-weight: 700;
    text-align: right;
  }
  .facts {
    display: flex;
    flex-wrap: wrap;
    gap: 6px 28px;
    margin-top: 8px;
  }
  dt {
    font-size: 10px;
  }
  dd {
    font-weight: 600;
    white-space: pre-line;
  }
  .notice {
    margin: 12px 0;
    padding: 8px 12px;
    border: 2px solid;
    border-radius: 6px;
  }
  .drawing {
    margin: 0 auto;
    text-align: center;
  }
  figcaption {
    font-size: 11px;
  }

  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 3px 6px;
    text-align: left;
  }
  th {
    border-bottom: 1.5px solid;
    font-size: 10px;
  }
  td {
    border-bottom: 1px solid ${colors.inputBorder};
  }
  .number {
    text-align: right;
  }
  td.measurement {
    white-space: nowrap;
    font-size: 14px;
    font-weight: 700;
  }
  .measurement {
    padding-right: 16px;
    text-align: right;
  }
  td svg {
    margin-right: 6px;
    vertical-align: middle;
  }
  .checkbox {
    width: 13px;
    height: 13px;
    border: 1.5px solid;
  }
</style>`;
