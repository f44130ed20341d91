import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { test as appTest } from '../e2e/support/fixtures';

const MAX_ATTEMPT_COUNT = 12;
/** Hides the browser's focus ring, which a test's key press turns on. */
const SCREENSHOT_OPTIONS = { style: 'button:focus-visible { outline: none }' };

/** Repeats until two frames match. A screen with a spinner never settles, so it gives its last. */
async function captureSettledFrame(page: Page) {
  let frame = await page.screenshot(SCREENSHOT_OPTIONS);
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const previousFrame = frame;
    frame = await page.screenshot(SCREENSHOT_OPTIONS);
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

export const test = appTest.extend<{
  safeArea: { top: number; bottom: number };
  saveScreenshot(name: string): Promise<void>;
}>({
  safeArea: [{ top: 0, bottom: 0 }, { option: true }],

  async page({ page, context, safeArea }, provideFixture) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeArea });
    await provideFixture(page);
  },

  async saveScreenshot({ page }, provideFixture, { project }) {
    const directoryPath = join(process.env.GALPI_SCREENSHOT_DIRECTORY, project.name);
    mkdirSync(directoryPath, { recursive: true });
    await provideFixture(async (name) => {
      writeFileSync(join(directoryPath, `${name}.png`), await captureSettledFrame(page));
    });
  },
});

export { expect } from '../e2e/support/fixtures';
