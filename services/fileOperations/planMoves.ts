import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import {
  getAssetsPath,
  getBaseName,
  getParentPath,
  getPathKey,
  isDescendantPath,
  joinPath,
} from '@/services/files/paths';
import type { Links } from '@/services/links/links';

import { planMove } from './destinations';
import type { FileTask } from './fileTasks';
import { omitOwnedAssets, type PlannedMove, retargetAssetsLink } from './noteAssets';

/** False when `directoryPath` would itself move with `entry`. */
export function canMoveInto(entry: VaultEntry, directoryPath: string): boolean {
  const movedKey = getPathKey(entry.kind === 'note' ? getAssetsPath(entry.path) : entry.path);
  const directoryKey = getPathKey(directoryPath);
  return directoryKey !== movedKey && !isDescendantPath(directoryKey, movedKey);
}

/** Chooses a distinct, unused path in `directoryPath` for each entry that is not there yet. */
export async function chooseDestinations(
  files: FileTree,
  entries: readonly VaultEntry[],
  directoryPath: string,
): Promise<PlannedMove[]> {
  const moves: PlannedMove[] = [];
  const reservedKeys = new Set<string>();
  const isReserved = (path: string) => reservedKeys.has(getPathKey(path));

  for (const entry of omitOwnedAssets(entries)) {
    if (!canMoveInto(entry, directoryPath)) {
      throw new Error(`directoryPath "${directoryPath}" would move with entry "${entry.path}"`);
    }
    if (getParentPath(entry.path) === directoryPath) continue;

    const preferredPath = joinPath(directoryPath, getBaseName(entry.path));
    const move = await planMove(files, entry, preferredPath, isReserved);
    reservedKeys.add(getPathKey(move.destinationPath));
    moves.push(move);
  }
  return moves;
}

function listPathChanges(moves: readonly PlannedMove[]) {
  const changes = [];
  for (const { entry, assets, destinationPath } of moves) {
    changes.push({ sourcePath: entry.path, destinationPath });
    if (assets) {
      changes.push({ sourcePath: assets.path, destinationPath: getAssetsPath(destinationPath) });
    }
  }
  return changes;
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
