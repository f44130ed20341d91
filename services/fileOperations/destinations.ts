import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import { getAssetsPath } from '@/services/files/paths';
import { getNumberedPath } from '@/services/files/uniquePaths';

import { findAssetsDirectory, type PlannedMove } from './noteAssets';

/**
 * Chooses `preferredPath`, or its first numbered variant, at which both `entry` and its assets
 * directory collide with nothing. `isReserved` excludes further paths.
 */
export async function planMove(
  files: FileTree,
  entry: VaultEntry,
  preferredPath: string,
  isReserved: (path: string) => boolean | Promise<boolean> = () => false,
): Promise<PlannedMove> {
  const assets = await findAssetsDirectory(files, entry);
  for (let ordinal = 1; ; ordinal++) {
    const path = getNumberedPath(preferredPath, ordinal, entry.kind === 'directory');
    const hasCollision =
      (await isReserved(path)) ||
      (await isUsedByOtherEntry(files, path, entry)) ||
      (assets && (await isUsedByOtherEntry(files, getAssetsPath(path), assets)));
    if (!hasCollision) return { entry, assets, destinationPath: path };
  }
}

/** An entry does not collide with itself, which permits a case-only rename. */
async function isUsedByOtherEntry(files: FileTree, path: string, entry: VaultEntry) {
  const existingEntry = await files.findEntry(path);
  return existingEntry !== null && existingEntry.id !== entry.id;
}
