import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/findChromium';

const PREVIEW_PORT = 8091;
/** Set it to test a preview that is already running. */
const runningPreviewUrl = process.env.GALPI_PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'test',
  testMatch: ['acceptance/*.spec.ts', 'e2e/*.spec.ts'],
  globalSetup: require.resolve('./test/e2e/support/buildPreviewBundle.ts'),
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npx tsx dev/cli/startPreview.ts --preview-port ${PREVIEW_PORT}`,
        cwd: __dirname,
        url: baseURL,
        timeout: 300_000,
        // Turns off Metro's file watcher.
        env: { CI: '1' },
      },
});
