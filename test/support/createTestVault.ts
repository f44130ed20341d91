import { InMemoryVaultSource } from '@/test/fakes/InMemoryVaultSource';

import { createTestPlatform } from './createTestPlatform';
import { openVaultServices } from './openVaultServices';

export type TestVault = Awaited<ReturnType<typeof openTestVault>>;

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
  const vault = await openVaultServices(platform, source);
  stopFunctions.push(async () => {
    const { fileTasks, recordings, notes, sync, index } = vault;
    for (const service of [fileTasks, recordings, notes, sync, index]) await service.stop();
  });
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
