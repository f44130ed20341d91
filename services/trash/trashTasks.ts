import { planMove } from '@/services/fileOperations/destinations';
import { splitEntryName } from '@/services/fileOperations/entryNames';
import {
  findAssetsDirectory,
  moveWithAssets,
  updateAssetsLinks,
} from '@/services/fileOperations/noteAssets';
import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import { shortenStem } from '@/services/files/nameLength';
import {
  getAssetsPath,
  getBaseName,
  getParentPath,
  isTrashedPath,
  joinPath,
  TRASH_DIRECTORY_PATH,
} from '@/services/files/paths';
import { isConflictPath } from '@/services/files/uniquePaths';

import { getTrashSidecarPath, decodeTrashSidecar, encodeTrashSidecar } from './trashSidecar';

const LONGEST_NUMERIC_SUFFIX = ' 9999';

/** Shortens the entry's name until that of its sidecar, which keeps the original, is valid. */
function getTrashName(entry: VaultEntry): string {
  const { stem, extension } = splitEntryName(entry);
  const sidecarSuffix = getTrashSidecarPath(LONGEST_NUMERIC_SUFFIX + extension);
  return shortenStem(stem, sidecarSuffix) + extension;
}

/** True when `entry` at `trashPath` would take over the sidecar or the assets of another item. */
async function hasSidecarOrAssetsAt(files: FileTree, entry: VaultEntry, trashPath: string) {
  if (await files.findEntry(getTrashSidecarPath(trashPath))) return true;
  return entry.kind === 'note' && (await files.findEntry(getAssetsPath(trashPath))) !== null;
}

/** A conflict copy embeds the assets of its original. Other devices know it only by its name. */
async function hasSharedAssets(files: FileTree, entry: VaultEntry): Promise<boolean> {
  if (!(await findAssetsDirectory(files, entry))) return false;
  const siblings = await files.listDirectory(getParentPath(entry.path));
  return siblings.some(({ path }) => isConflictPath(path, entry.path));
}

/** Deletes the sidecar of `entry` and returns its content. */
async function removeSidecar(files: FileTree, entry: VaultEntry) {
  const sidecarEntry = await files.findEntry(getTrashSidecarPath(entry.path));
  if (!sidecarEntry) return null;
  const snapshot = await files.readFile(sidecarEntry.id);
  await files.deleteEntry(sidecarEntry.id);
  return snapshot && decodeTrashSidecar(snapshot.bytes);
}

export async function moveToTrash(files: FileTree, entry: VaultEntry): Promise<void> {
  if (isTrashedPath(entry.path)) return;
  const preferredPath = joinPath(TRASH_DIRECTORY_PATH, getTrashName(entry));
  const move = await planMove(files, entry, preferredPath, (path) =>
    hasSidecarOrAssetsAt(files, entry, path),
  );
  if (await hasSharedAssets(files, entry)) await files.moveEntry(entry.id, move.destinationPath);
  else await moveWithAssets(files, move);
  await files.createFile(
    getTrashSidecarPath(move.destinationPath),
    encodeTrashSidecar({ originalPath: entry.path, deletedAt: Date.now() }),
  );
}

export async function restoreFromTrash(files: FileTree, entry: VaultEntry): Promise<void> {
  if (!isTrashedPath(entry.path)) return;
  const sidecar = await removeSidecar(files, entry);
  const originalPath = sidecar?.originalPath ?? getBaseName(entry.path);
  const originalParent = await files.findEntry(getParentPath(originalPath));
  const directoryPath = originalParent?.kind === 'directory' ? originalParent.path : '';

  const preferredPath = joinPath(directoryPath, getBaseName(originalPath));
  const move = await planMove(files, entry, preferredPath);
  const restoredEntry = await moveWithAssets(files, move);
  await updateAssetsLinks(files, restoredEntry, originalPath);
}

export async function deleteFromTrash(files: FileTree, entry: VaultEntry): Promise<void> {
  // Another device may have restored the entry since the user confirmed its deletion.
  if (!isTrashedPath(entry.path)) return;
  const assets = await findAssetsDirectory(files, entry);
  if (assets) await files.deleteEntry(assets.id);
  await removeSidecar(files, entry);
  await files.deleteEntry(entry.id);
}
