import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

import { getButton } from './locators';

/** Taps a Print, Share or CSV button, and returns the file that the preview downloads. */
export async function downloadDocument(page: Page, buttonName: string) {
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await pendingDownload;
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

/** Prints HTML to a PDF, as a phone's web view does, and returns the text of each page. */
export async function printPdfPages(page: Page, html: string): Promise<string[]> {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
