import { visitInSlices } from '@/services/common/visitInSlices';
import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import {
  getBaseName,
  getParentPath,
  getPathKey,
  isDescendantPath,
  joinPath,
} from '@/services/files/paths';
import type { Links } from '@/services/links/links';

import { type MoveRequest, planMoves } from './destinations';
import type { FileTask } from './fileTasks';
import {
  getMovedDirectoryKey,
  listEntryMoves,
  omitOwnedAssets,
  type PlannedMove,
  retargetAssetsLink,
} from './noteAssets';

/** False when `directoryPath` would itself move with `entry`. */
export function canMoveInto(entry: VaultEntry, directoryPath: string): boolean {
  const movedKey = getMovedDirectoryKey(entry);
  const directoryKey = getPathKey(directoryPath);
  return directoryKey !== movedKey && !isDescendantPath(directoryKey, movedKey);
}

/** Chooses a distinct, unused path in `directoryPath` for each entry that is not there yet. */
export async function chooseDestinations(
  files: FileTree,
  entries: readonly VaultEntry[],
  directoryPath: string,
): Promise<PlannedMove[]> {
  const requests: MoveRequest[] = [];
  await visitInSlices(omitOwnedAssets(entries), (entry) => {
    if (!canMoveInto(entry, directoryPath)) {
      throw new Error(`directoryPath "${directoryPath}" would move with entry "${entry.path}"`);
    }
    if (getParentPath(entry.path) === directoryPath) return;
    requests.push({ entry, preferredPath: joinPath(directoryPath, getBaseName(entry.path)) });
  });
  return planMoves(files, requests);
}

function listPathChanges(moves: readonly PlannedMove[]) {
  return moves
    .flatMap(listEntryMoves)
    .map(({ entry, destinationPath }) => ({ sourcePath: entry.path, destinationPath }));
}

/** One task for each move, then one for each note that has links which the moves break. */
export async function planMoveTasks(
  links: Pick<Links, 'planLinkUpdates'>,
  moves: readonly PlannedMove[],
): Promise<FileTask[]> {
  const movesByEntryId = new Map(moves.map((move) => [move.entry.id, move]));
  const tasks: FileTask[] = moves.map(({ entry, destinationPath }) => ({
    type: 'move',
    entryId: entry.id,
    destinationPath,
  }));

  for (const update of await links.planLinkUpdates(listPathChanges(moves))) {
    // The move task itself repairs the links from a note into its own assets.
    const move = movesByEntryId.get(update.entryId);
    const replacements = update.replacements.filter(
      ({ oldPath }) => !move || !retargetAssetsLink(oldPath, move.entry.path, move.destinationPath),
    );
    if (replacements.length > 0) tasks.push({ ...update, type: 'updateLinks', replacements });
  }
  return tasks;
}
