import { planMoves } from '@/services/fileOperations/destinations';
import { splitEntryName } from '@/services/fileOperations/entryNames';
import {
  findAssetsDirectories,
  listEntryMoves,
  moveWithAssets,
  type PlannedMove,
  updateAssetsLinks,
} from '@/services/fileOperations/noteAssets';
import type { FileTree, LockedFileTree, VaultEntry } from '@/services/files/fileStore';
import { shortenStem } from '@/services/files/nameLength';
import {
  getAssetsPath,
  getBaseName,
  getParentPath,
  isTrashedPath,
  joinPath,
  TRASH_DIRECTORY_PATH,
} from '@/services/files/paths';
import { getConflictPathPrefix } from '@/services/files/uniquePaths';

import { getTrashSidecarPath, decodeTrashSidecar, encodeTrashSidecar } from './trashSidecar';

const LONGEST_NUMERIC_SUFFIX = ' 9999';

interface ItemOrigin {
  entry: VaultEntry;
  originalPath: string;
}

/** Shortens the entry's name until that of its sidecar, which keeps the original, is valid. */
function getTrashName(entry: VaultEntry): string {
  const { stem, extension } = splitEntryName(entry);
  const sidecarSuffix = getTrashSidecarPath(LONGEST_NUMERIC_SUFFIX + extension);
  return shortenStem(stem, sidecarSuffix) + extension;
}

/** An entry at one of these paths belongs to another item, which the moved one would take over. */
function listSidecarAndAssetsPaths({ entry, destinationPath }: PlannedMove): string[] {
  const sidecarPath = getTrashSidecarPath(destinationPath);
  return entry.kind === 'note' ? [sidecarPath, getAssetsPath(destinationPath)] : [sidecarPath];
}

/**
 * A conflict copy embeds the assets of its original, so those stay unless an earlier move takes the
 * copy. Other devices know a conflict copy only by its name.
 */
async function omitSharedAssets(files: FileTree, moves: readonly PlannedMove[]) {
  const conflictEntries = await files.listEntriesByPrefix(
    moves.filter(({ assets }) => assets).map(({ entry }) => getConflictPathPrefix(entry.path)),
  );
  const trashedIds = new Set<number>();
  const finalMoves: PlannedMove[] = [];
  for (const move of moves) {
    const copyPrefix = getConflictPathPrefix(move.entry.path);
    const isShared = conflictEntries.some(
      ({ id, path }) =>
        path.startsWith(copyPrefix) &&
        getParentPath(path) === getParentPath(move.entry.path) &&
        !trashedIds.has(id),
    );
    const finalMove = isShared ? { ...move, assets: null } : move;
    for (const { entry } of listEntryMoves(finalMove)) trashedIds.add(entry.id);
    finalMoves.push(finalMove);
  }
  return finalMoves;
}

function findSidecars(files: FileTree, items: readonly VaultEntry[]) {
  return files.findEntries(items.map(({ path }) => getTrashSidecarPath(path)));
}

/** Deletes the sidecars of `items`, and returns the original path of each item. */
async function removeSidecars(files: LockedFileTree, items: readonly VaultEntry[]) {
  const sidecarsByPath = await findSidecars(files, items);
  const sidecars = [...sidecarsByPath.values()];
  const snapshots = await files.readFiles(sidecars.map(({ id }) => id));
  await files.deleteEntries(sidecars);

  const originalPathsBySidecarId = new Map(
    snapshots.map(({ entry, bytes }) => [entry.id, decodeTrashSidecar(bytes)?.originalPath]),
  );
  return items.map((entry): ItemOrigin => {
    const sidecar = sidecarsByPath.get(getTrashSidecarPath(entry.path));
    const originalPath = sidecar && originalPathsBySidecarId.get(sidecar.id);
    return { entry, originalPath: originalPath ?? getBaseName(entry.path) };
  });
}

export async function moveToTrash(files: LockedFileTree, entries: readonly VaultEntry[]) {
  const requests = entries
    .filter(({ path }) => !isTrashedPath(path))
    .map((entry) => ({
      entry,
      preferredPath: joinPath(TRASH_DIRECTORY_PATH, getTrashName(entry)),
    }));
  const moves = await planMoves(files, requests, { listRequiredPaths: listSidecarAndAssetsPaths });
  await moveWithAssets(files, await omitSharedAssets(files, moves));
  const deletedAt = Date.now();
  await files.createFiles(
    moves.map(({ entry, destinationPath }) => ({
      path: getTrashSidecarPath(destinationPath),
      bytes: encodeTrashSidecar({ originalPath: entry.path, deletedAt }),
    })),
  );
}

export async function restoreFromTrash(files: LockedFileTree, entries: readonly VaultEntry[]) {
  const items = entries.filter(({ path }) => isTrashedPath(path));
  const origins = await removeSidecars(files, items);
  await moveToOrigins(files, origins);
  const oldLocations = origins.map(({ entry, originalPath }) => ({
    id: entry.id,
    path: originalPath,
  }));
  await updateAssetsLinks(files, oldLocations);
}

/** An item whose directory is missing moves last, because another may restore that directory. */
async function moveToOrigins(files: LockedFileTree, origins: readonly ItemOrigin[]): Promise<void> {
  const requests = await createRestoreRequests(files, origins);
  const readyRequests = requests.filter(({ hasDirectory }) => hasDirectory);
  if (readyRequests.length === 0) return moveWithAssets(files, await planMoves(files, requests));

  await moveWithAssets(files, await planMoves(files, readyRequests));
  const deferredRequests = requests.filter(({ hasDirectory }) => !hasDirectory);
  await moveToOrigins(files, deferredRequests);
}

/** `preferredPath` is in the root when the original directory is missing. */
async function createRestoreRequests(files: FileTree, origins: readonly ItemOrigin[]) {
  const parents = await files.findEntries(
    origins.map(({ originalPath }) => getParentPath(originalPath)),
  );
  return origins.map(({ entry, originalPath }) => {
    const parentPath = getParentPath(originalPath);
    const parent = parents.get(parentPath);
    const directoryPath = parent?.kind === 'directory' ? parent.path : '';
    return {
      entry,
      originalPath,
      preferredPath: joinPath(directoryPath, getBaseName(originalPath)),
      hasDirectory: parentPath === '' || directoryPath !== '',
    };
  });
}

export async function deleteFromTrash(files: LockedFileTree, entries: readonly VaultEntry[]) {
  // Another device may have restored an entry since the user confirmed its deletion.
  const items = entries.filter(({ path }) => isTrashedPath(path));
  const assetsByNoteId = await findAssetsDirectories(files, items);
  const sidecarsByPath = await findSidecars(files, items);
  await files.deleteEntries([...items, ...assetsByNoteId.values(), ...sidecarsByPath.values()]);
}
