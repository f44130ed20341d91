import { findAssetsDirectory } from '@/services/fileOperations/noteAssets';
import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import { getAssetsPath, isTrashedPath, rebasePath } from '@/services/files/paths';
import { findRecoveryPath } from '@/services/files/uniquePaths';

/** The user has trashed the entry or an ancestor, and the source does not know yet. */
export function isTrashPending(path: string, sourcePath: string): boolean {
  return isTrashedPath(path) && !isTrashedPath(sourcePath);
}

/** Keeps text that the user has never seen from going to the trash. */
export async function moveOutOfTrash(
  files: FileTree,
  entryId: number,
  sourcePath: string,
): Promise<VaultEntry> {
  return files.moveEntry(entryId, await findRecoveryPath(files, sourcePath));
}

/** Also moves the files in a note's assets directory, which emptying the trash would delete. */
export async function moveOutOfTrashWithAssets(
  files: FileTree,
  entry: VaultEntry,
  sourcePath: string,
): Promise<VaultEntry> {
  const assets = await findAssetsDirectory(files, entry);
  const restoredEntry = await moveOutOfTrash(files, entry.id, sourcePath);
  if (!assets) return restoredEntry;

  // File by file, because a new remote recording may already have restored the directory.
  const assetsPath = getAssetsPath(restoredEntry.path);
  for (const { id, kind, path } of await files.listDescendants(assets.path)) {
    if (kind === 'directory') continue;
    await moveOutOfTrash(files, id, rebasePath(path, assets.path, assetsPath));
  }
  return restoredEntry;
}
