import type { Sandbox } from '@/platform/sandbox';
import { getDatabaseSizeBytes } from '@/services/database/queries';
import { sumFileSizes } from '@/services/files/sandboxFiles';

import type { OpenVault } from './openVault';
import { getVaultStorage } from './vaultStorage';

/** The space taken by a vault's database, its files waiting for upload and its cache. */
export async function measureStorageUsage(
  { id, database, downloads }: OpenVault,
  sandbox: Sandbox,
) {
  const databaseBytes = await getDatabaseSizeBytes(database);
  const dataFiles = await sandbox.listFiles(getVaultStorage(id).dataPath);
  const cacheBytes = await downloads.getCacheSize();
  return { totalBytes: databaseBytes + sumFileSizes(dataFiles) + cacheBytes, cacheBytes };
}
