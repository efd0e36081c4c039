import Papa from 'papaparse';

import { hasCalculationError } from '@/domain/material-lists/hasCalculationError';
import type { en } from '@/locales/en';
import type { Opening } from '@/types/records';

import { type CsvDocument, type DocumentContext, formatFileName } from './documentContext';

type ColumnKey = keyof typeof en.documents.columns;
type CsvRecord = Partial<Record<ColumnKey, string | number | null>>;

type Content = {
  title: string;
  columns: ColumnKey[];
  records: CsvRecord[];
  /** Those with a calculation error are named in the "opening" and "note" columns of extra rows. */
  openings: readonly Opening[];
};

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that a spreadsheet would run as a formula, or convert to a date or a different number, such
 * as 4/12/4, 1.10 or 0812. Papa Parse prefixes it with an apostrophe. Numbers are never escaped.
 */
const MISREAD_TEXT_PATTERN = /^[=+\-@\t\r]|^\d{1,2}([/-]\d{1,2}){1,2}$|^\d+([.,]\d+)+$|^0\d+$/;

export function buildCsvDocument(context: DocumentContext, content: Content): CsvDocument {
  const { t, hasDecimalComma } = context;
  const { title, columns, records, openings } = content;
  const leftOutRecords: CsvRecord[] = openings
    .filter(hasCalculationError)
    .map(({ ref, room }) => ({ opening: ref, room, note: t('documents.leftOutNote') }));
  const headings = columns.map((key) => t(`documents.columns.${key}`));
  const rows = [...records, ...leftOutRecords].map((record) => columns.map((key) => record[key]));
  const text = Papa.unparse([headings, ...rows], {
    delimiter: hasDecimalComma ? ';' : ',',
    escapeFormulae: MISREAD_TEXT_PATTERN,
  });
  return { text: BYTE_ORDER_MARK + text, fileName: formatFileName(context, title, 'csv') };
}
