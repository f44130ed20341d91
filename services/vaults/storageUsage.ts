import type { Sandbox } from '@/platform/sandbox';

import type { OpenVault } from './openVault';
import { getVaultStorage } from './vaultStorage';

/** The space taken by a vault's database, its files waiting for upload and its cache. */
export async function measureStorageUsage(
  { id, database, downloads }: OpenVault,
  sandbox: Sandbox,
) {
  const databases = await database.selectRows<{ sizeBytes: number }>(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size',
  );
  const dataFiles = await sandbox.listFiles(getVaultStorage(id).dataPath);
  const cacheBytes = await downloads.getCacheSize();
  const totalBytes = [...databases, ...dataFiles].reduce(
    (sum, { sizeBytes }) => sum + sizeBytes,
    cacheBytes,
  );
  return { totalBytes, cacheBytes };
}
