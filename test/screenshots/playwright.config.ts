import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const DEVICES = {
  small: {
    viewport: { width: 375, height: 667 },
    safeArea: { top: 20, bottom: 0 },
    deviceScaleFactor: 2,
  },
  phone: {
    viewport: { width: 390, height: 844 },
    safeArea: { top: 47, bottom: 34 },
    deviceScaleFactor: 2,
  },
  ipad: {
    viewport: { width: 1194, height: 834 },
    safeArea: { top: 24, bottom: 20 },
    deviceScaleFactor: 1.5,
  },
};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  timeout: 300_000,
  projects: Object.entries(DEVICES).flatMap(([deviceName, device]) =>
    (['light', 'dark'] as const).flatMap((colorScheme) =>
      ['en-US', 'ko-KR'].map((locale) => ({
        name: `${deviceName}-${colorScheme}-${locale.slice(0, 2)}`,
        use: { ...device, colorScheme, locale },
      })),
    ),
  ),
});
