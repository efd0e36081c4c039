import type { DocumentOutput } from '@/services/device/deviceServices';
import { sanitizeFileName } from '@/services/device/sanitizeFileName';

async function downloadFile(content: string, fileName: string, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = sanitizeFileName(fileName);
  link.click();
}

/** A page cannot write a PDF, so "Name.pdf" is downloaded as its source, "Name.pdf.html". */
export const browserDocumentOutput: DocumentOutput = {
  print: (html) => downloadFile(html, 'print.html', 'text/html'),
  sharePdf: (html, fileName) => downloadFile(html, `${fileName}.html`, 'text/html'),
  shareCsv: (text, fileName) => downloadFile(text, fileName, 'text/csv'),
  shareText: (text) => downloadFile(text, 'shared.txt', 'text/plain'),
};
