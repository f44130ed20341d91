import { spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { SAMPLE_VAULT_FILE_NAME, serializeVaultFiles } from '../sampleVault';
import type { DevOptions } from './options';
import { readSampleVaultFiles } from './vaultFiles';

const DEV_PROJECT_PATH = join(__dirname, '..');

export function startPreview({ previewPort, isProduction }: DevOptions) {
  writeFileSync(
    join(DEV_PROJECT_PATH, 'public', SAMPLE_VAULT_FILE_NAME),
    serializeVaultFiles(readSampleVaultFiles()),
  );
  console.log(`
Preview        http://localhost:${previewPort}
  Reset        http://localhost:${previewPort}/?reset
`);

  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      DEV_PROJECT_PATH,
      '--web',
      '--localhost',
      '--port',
      `${previewPort}`,
      ...(isProduction ? ['--no-dev'] : []),
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}
