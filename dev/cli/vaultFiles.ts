import { mkdirSync, readdirSync, readFileSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';

import type { VaultFile } from '../sampleVault';

export const SAMPLE_VAULT_PATH = join(__dirname, '..', 'sample-vault');

const MINUTE_MS = 60_000;

export function readVaultFiles(directoryPath: string): VaultFile[] {
  return readdirSync(directoryPath, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort()
    .map((filePath) => ({
      path: relative(directoryPath, filePath).replaceAll(sep, '/'),
      bytes: readFileSync(filePath),
      modifiedAt: statSync(filePath).mtimeMs,
    }));
}

const getDepth = ({ path }: VaultFile) => path.split('/').length;

/** Git stores no modification times, so they are spread over the last months, the top level first. */
export function readSampleVaultFiles(): VaultFile[] {
  return readVaultFiles(SAMPLE_VAULT_PATH)
    .reverse()
    .sort((first, second) => getDepth(first) - getDepth(second))
    .map((file, index) => ({
      ...file,
      modifiedAt: Date.now() - (index + 1) ** 2 * 97 * MINUTE_MS,
    }));
}

export function writeVaultFile(directoryPath: string, { path, bytes, modifiedAt }: VaultFile) {
  const filePath = join(directoryPath, path);
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(filePath, bytes);
  utimesSync(filePath, new Date(modifiedAt), new Date(modifiedAt));
}
