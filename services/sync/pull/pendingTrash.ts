import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import { isTrashedPath } from '@/services/files/paths';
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
