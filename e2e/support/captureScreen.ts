import { type Page, test } from '@playwright/test';

/** Writes screenshots/WIDTHxHEIGHT/NAME.png, for the viewport of the running Playwright project. */
export async function captureScreen(page: Page, name: string) {
  const { width, height } = test.info().project.use.viewport;
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({
    path: `screenshots/${width}x${height}/${name}.png`,
    animations: 'disabled',
  });
}
