import { type FileTree, PathCollisionError, type VaultEntry } from '@/services/files/fileStore';
import { getBaseName, isTrashedPath } from '@/services/files/paths';
import { findAvailablePath, getNumberedPath } from '@/services/files/uniquePaths';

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
  async function moveNear(path: string) {
    const availablePath = await findAvailablePath(files, (ordinal) =>
      getNumberedPath(path, ordinal),
    );
    return files.moveEntry(entryId, availablePath);
  }

  try {
    return await moveNear(sourcePath);
  } catch (error) {
    // A file now has the path of one of the directories.
    if (error instanceof PathCollisionError) return moveNear(getBaseName(sourcePath));
    throw error;
  }
}
