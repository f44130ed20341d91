import { createTestVault, type TestVault } from '@/test/support/createTestVault';
import { getEntryId } from '@/test/support/vaultEntries';

export type VaultDriver = Awaited<ReturnType<typeof createVaultDriver>>;

export async function syncAndReadSource(vault: TestVault) {
  await vault.sync.syncNow();
  return vault.source.getTexts();
}

/** A synced vault, with commands that take paths in place of entry ids. */
export async function createVaultDriver(textsByPath: Record<string, string> = {}) {
  const vault = await createTestVault(textsByPath);

  const getEntryIds = (paths: string[]) =>
    Promise.all(paths.map((path) => getEntryId(vault, path)));

  return {
    ...vault,
    renamePath: async (path: string, typedName: string) =>
      vault.operations.renameEntry(await getEntryId(vault, path), typedName),
    movePaths: async (paths: string[], directoryPath: string) =>
      vault.operations.moveEntries(await getEntryIds(paths), directoryPath),
    copyPath: async (path: string) => vault.operations.copyEntry(await getEntryId(vault, path)),
    trashPaths: async (paths: string[]) => vault.trash.trashEntries(await getEntryIds(paths)),
    restorePaths: async (paths: string[]) => vault.trash.restoreEntries(await getEntryIds(paths)),
    syncAndReadSource: () => syncAndReadSource(vault),
    syncAndListSource: async () => Object.keys(await syncAndReadSource(vault)).sort(),
  };
}
