import { planMove } from '@/services/fileOperations/destinations';
import {
  moveWithAssets,
  omitOwnedAssets,
  type PlannedMove,
  updateAssetsLinks,
} from '@/services/fileOperations/noteAssets';
import type { LockedFileTree } from '@/services/files/fileStore';
import { getPathKey } from '@/services/files/paths';
import type { SourceEntry } from '@/services/sources/vaultSource';
import { getTrashSidecarPath } from '@/services/trash/trashSidecar';

import type { SyncRecord } from '../syncRecords';
import type { ListingMatch } from './matchListing';

/**
 * Numbers each pending move whose destination is new at the source. `mergeTrees` would number the
 * entry alone, and leave its assets and its trash sidecar to the entry that took the name.
 * Returns whether it changed the local tree.
 */
export async function numberCollidingMoves(
  files: LockedFileTree,
  records: readonly SyncRecord[],
  entries: readonly SourceEntry[],
  match: ListingMatch,
): Promise<boolean> {
  const movedRecords = records.filter(
    (record) => record.isMoved && !match.absentRecords.has(record),
  );
  if (movedRecords.length === 0) return false;

  const newEntries = entries.filter((entry) => !match.recordsByEntry.has(entry));
  const newPathKeys = new Set(newEntries.map(({ path }) => getPathKey(path)));
  const isNewAtSource = (path: string) => newPathKeys.has(getPathKey(path));
  const collidingIds = movedRecords
    .filter(({ path }) => path !== null && isNewAtSource(path))
    .flatMap(({ entryId }) => entryId ?? []);
  const collidingEntries = await files.getEntries(collidingIds);

  for (const { id } of omitOwnedAssets(collidingEntries)) {
    // Numbering an ancestor changes the entry's path.
    const entry = await files.getEntry(id);
    if (!entry || !isNewAtSource(entry.path)) continue;
    const move = await planMove(files, entry, entry.path, isNewAtSource);
    await moveWithAssetsAndSidecar(files, move);
  }
  return collidingEntries.length > 0;
}

async function moveWithAssetsAndSidecar(files: LockedFileTree, move: PlannedMove) {
  const { entry, destinationPath } = move;
  await moveWithAssets(files, [move]);
  const sidecar = await files.findEntry(getTrashSidecarPath(entry.path));
  // The links of a trashed note are updated when it is restored.
  if (!sidecar) return updateAssetsLinks(files, [entry]);

  const sidecarPath = getTrashSidecarPath(destinationPath);
  if (!(await files.findEntry(sidecarPath))) await files.moveEntry(sidecar.id, sidecarPath);
}
