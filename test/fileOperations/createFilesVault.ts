import { createTestVault, type openTestVault } from '@/test/support/createTestVault';

type TestVault = Awaited<ReturnType<typeof openTestVault>>;
export type FilesVault = Awaited<ReturnType<typeof createFilesVault>>;

export async function syncAndReadSource(vault: TestVault) {
  await vault.sync.syncNow();
  return vault.source.getTexts();
}

/** A synced vault, with commands that take paths in place of entry ids. */
export async function createFilesVault(textsByPath: Record<string, string> = {}) {
  const vault = await createTestVault(textsByPath);

  async function findId(path: string) {
    const entry = await vault.files.findEntry(path);
    if (!entry) throw new Error(`No entry has path "${path}"`);
    return entry.id;
  }
  const findIds = (paths: string[]) => Promise.all(paths.map(findId));

  return {
    ...vault,
    findId,
    renamePath: async (path: string, typedName: string) =>
      vault.operations.renameEntry(await findId(path), typedName),
    movePaths: async (paths: string[], directoryPath: string) =>
      vault.operations.moveEntries(await findIds(paths), directoryPath),
    copyPath: async (path: string) => vault.operations.copyEntry(await findId(path)),
    trashPaths: async (paths: string[]) => vault.trash.trashEntries(await findIds(paths)),
    restorePaths: async (paths: string[]) => vault.trash.restoreEntries(await findIds(paths)),
    readSource: () => syncAndReadSource(vault),
    listSourcePaths: async () => Object.keys(await syncAndReadSource(vault)).sort(),
  };
}
