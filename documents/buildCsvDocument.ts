import Papa from 'papaparse';

import { type CsvDocument, type DocumentContext, formatFileName } from './documentContext';

export type CsvRow = (string | number | null)[];

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that a spreadsheet would run as a formula or convert to a date, such as the glazing 4/12/4.
 * Papa Parse prefixes it with an apostrophe. Numbers are never escaped.
 */
const MISREAD_TEXT_PATTERN = /^[=+\-@\t\r]|^\d{1,2}([/-]\d{1,2}){1,2}$/;

export function buildCsvDocument(
  context: DocumentContext,
  { title, rows }: { title: string; rows: CsvRow[] },
): CsvDocument {
  const text = Papa.unparse(rows, {
    delimiter: context.hasDecimalComma ? ';' : ',',
    escapeFormulae: MISREAD_TEXT_PATTERN,
  });
  return { text: BYTE_ORDER_MARK + text, fileName: formatFileName(context, title, 'csv') };
}
