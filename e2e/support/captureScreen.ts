import { expect, type Page, test } from '@playwright/test';

import { getVisibleText } from './navigation';

/** Writes screenshots/WIDTHxHEIGHT/NAME.png, for the viewport of the running Playwright project. */
export async function captureScreen(page: Page, name: string) {
  const { width, height } = test.info().project.use.viewport;
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({
    path: `screenshots/${width}x${height}/${name}.png`,
    animations: 'disabled',
  });
}

export async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}
