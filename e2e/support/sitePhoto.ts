import type { Page } from '@playwright/test';

type PhotoOptions = { width?: number; height?: number; seed?: number };

/** Runs in the page. Grain makes the picture compress about as badly as a photograph does. */
function drawWindowInBrickWall({ width, height, seed }: Required<PhotoOptions>): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  let state = seed + 1;
  const getRandom = () => (state = (state * 48271) % 2147483647) / 2147483647;

  function fillRectangle(color: string, x: number, y: number, w: number, h: number) {
    context.fillStyle = color;
    context.fillRect(x * width, y * height, w * width, h * height);
  }

  fillRectangle('#cfc8bb', 0, 0, 1, 1);
  for (let row = 0; row < 25; row += 1) {
    for (let column = 0; column < 11; column += 1) {
      const color = `hsl(${12 + (seed % 4) * 9} ${30 + getRandom() * 15}% ${38 + getRandom() * 16}%)`;
      fillRectangle(color, column / 10 - (row % 2) / 20, row / 25, 0.095, 0.034);
    }
  }
  fillRectangle('#f1efe9', 0.24, 0.2, 0.52, 0.58);
  fillRectangle('#b9b4a8', 0.21, 0.78, 0.58, 0.04);
  const paneCount = 1 + (seed % 3);
  for (let pane = 0; pane < paneCount; pane += 1) {
    fillRectangle(
      '#5b7891',
      0.265 + (pane * 0.49) / paneCount,
      0.23,
      0.49 / paneCount - 0.02,
      0.52,
    );
  }
  for (let speck = 0; speck < 150_000; speck += 1) {
    fillRectangle(speck % 2 ? '#00000022' : '#ffffff22', getRandom(), getRandom(), 0.002, 0.002);
  }
  return canvas.toDataURL('image/jpeg', 0.7).split(',')[1];
}

/** Draws a JPEG that stands for a photo taken on site. */
export async function drawSitePhoto(page: Page, options: PhotoOptions = {}): Promise<Buffer> {
  const base64 = await page.evaluate(drawWindowInBrickWall, {
    width: 1200,
    height: 900,
    seed: 1,
    ...options,
  });
  return Buffer.from(base64, 'base64');
}
