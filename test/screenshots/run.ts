import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

const [optionName, outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (optionName !== '--output-directory' || !outputDirectory) {
  console.error('Usage: npm run screenshots -- --output-directory DIRECTORY [Playwright options]');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--config', __dirname, ...playwrightArguments],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      GALPI_SCREENSHOT_DIRECTORY: resolve(process.env.INIT_CWD ?? '.', outputDirectory),
    },
  },
);
process.exit(status ?? 1);
