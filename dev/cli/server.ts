import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { WEBDAV_TEST_LOGIN } from '../testLogins';
import type { DevOptions } from './options';
import {
  readSampleVaultFiles,
  readVaultFiles,
  SAMPLE_VAULT_PATH,
  writeVaultFile,
} from './vaultFiles';
import { startWebDavServer } from '../webdav/startWebDavServer';

/** The copy's name derives from `vaultPath`, so a restart serves the same directory. */
function prepareVaultCopy({ vaultPath, shouldReset }: DevOptions): string {
  const pathHash = createHash('sha256')
    .update(vaultPath ?? SAMPLE_VAULT_PATH)
    .digest('hex');
  const copyPath = join(tmpdir(), `galpi-vault-${pathHash.slice(0, 8)}`);
  if (shouldReset) rmSync(copyPath, { recursive: true, force: true });

  if (!existsSync(copyPath)) {
    const files = vaultPath ? readVaultFiles(vaultPath) : readSampleVaultFiles();
    const stagingPath = mkdtempSync(`${copyPath}-`);
    for (const file of files) writeVaultFile(stagingPath, file);
    renameSync(stagingPath, copyPath);
  }
  return copyPath;
}

export async function startDevServer(options: DevOptions) {
  const directoryPath = prepareVaultCopy(options);
  const { url } = await startWebDavServer({ directoryPath, port: options.serverPort });
  console.log(`
WebDAV server  ${url}
  Username     ${WEBDAV_TEST_LOGIN.username}
  Password     ${WEBDAV_TEST_LOGIN.password}
  Directory    ${directoryPath}`);
}
