import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8082);

export default defineConfig({
  testDir: 'e2e',
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: '100%',
  // Some scenarios hold a progress state for only a few seconds, which a loaded machine can miss.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    // A phone of 390 × 844 under the strip of dev controls.
    viewport: { width: 390, height: 880 },
    actionTimeout: 20_000,
    timezoneId: 'Asia/Bangkok',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'takeScreenshots.ts' },
  ],
  webServer: {
    // A production-mode bundle loads several times faster, and every test loads it.
    command: `npm run dev -- --no-dev --minify --port ${PORT}`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
