import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v google-chrome', { encoding: 'utf8' }).trim();

const SCREENSHOT_VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 390, height: 844 },
  { width: 768, height: 1024 },
  { width: 1024, height: 768 },
];

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: !!process.env.CI,
  fullyParallel: true,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}x${viewport.height}`,
      testDir: 'e2e/screenshots',
      use: { viewport },
    })),
  ],
});
