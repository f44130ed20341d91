import { openDatabase } from '@/services/database/database';
import { createVaultServices } from '@/services/vaults/createVaultServices';
import { VAULT_MIGRATIONS } from '@/services/vaults/vaultSchema';
import { InMemoryVaultSource } from '@/test/fakes/InMemoryVaultSource';

import { createTestPlatform } from './createTestPlatform';

const stopFunctions: (() => Promise<void>)[] = [];

afterEach(() => Promise.allSettled(stopFunctions.splice(0).map((stopVault) => stopVault())));

/**
 * Every service of a vault over an in-memory source, with no sync scheduler: a test calls
 * `sync.syncNow()`. Passing an earlier vault's `platform` and `source` acts as a relaunch.
 */
export async function openTestVault({
  platform = createTestPlatform(),
  source = new InMemoryVaultSource(platform.sandbox),
} = {}) {
  const database = await openDatabase(platform.sqlite, 'vault.db', VAULT_MIGRATIONS);
  const vault = createVaultServices({
    id: 'test',
    platform,
    database,
    source,
    isNetworkSource: true,
    getIsWifiOnly: () => false,
  });
  stopFunctions.push(async () => {
    const { fileTasks, recordings, notes, sync, index } = vault;
    for (const service of [fileTasks, recordings, notes, sync, index]) await service.stop();
  });
  await vault.sync.loadStatus();
  await vault.index.start();
  return { ...vault, platform, source };
}

/** A vault that has synced and indexed `textsByPath` from its source. */
export async function createTestVault(textsByPath: Record<string, string> = {}) {
  const vault = await openTestVault();
  for (const [path, text] of Object.entries(textsByPath)) vault.source.setText(path, text);
  await vault.sync.syncNow();
  await vault.index.waitUntilIdle();
  return vault;
}
