import type { DevicePlatform } from '@/platform/devicePlatform';

/** Where a vault keeps its data on the device. */
export function getVaultStorage(vaultId: string) {
  return {
    databaseName: `vault-${vaultId}.db`,
    dataPath: `data/vaults/${vaultId}`,
    cachePath: `cache/vaults/${vaultId}`,
  } as const;
}

export async function deleteVaultStorage({ sqlite, sandbox }: DevicePlatform, vaultId: string) {
  const { databaseName, dataPath, cachePath } = getVaultStorage(vaultId);
  await sqlite.deleteDatabase(databaseName);
  await sandbox.deleteEntry(dataPath);
  await sandbox.deleteEntry(cachePath);
}
