import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { DocumentOutput } from './deviceServices';
import { sanitizeFileName } from './sanitizeFileName';

const A4_POINTS = { width: 595, height: 842 };
const POINTS_PER_MM = 72 / 25.4;

function buildPrintOptions(html: string, marginMm: number): FilePrintOptions {
  const margin = marginMm * POINTS_PER_MM;
  return {
    html,
    ...A4_POINTS,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

/** iOS rejects when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const expoDocumentOutput: DocumentOutput = {
  async print(html, marginMm) {
    try {
      await printAsync(buildPrintOptions(html, marginMm));
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },

  async sharePdf(html, fileName, marginMm) {
    const { uri } = await printToFileAsync(buildPrintOptions(html, marginMm));
    const file = new File(Paths.cache, sanitizeFileName(fileName));
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareCsv(text, fileName) {
    const file = new File(Paths.cache, sanitizeFileName(fileName));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
