import { getParentPath, getPathKey } from '@/services/files/paths';
import { appendToStem } from '@/services/files/uniquePaths';

import { isPathError } from './sourceError';
import type { VaultSource } from './vaultSource';

interface Move {
  sourcePath: string;
  destinationPath: string;
  /** One move at the source, which never replaces an entry. */
  sendMove(fromPath: string, toPath: string): Promise<void>;
}

/**
 * A case-insensitive source sees the destination of a case-only rename as taken, so that rename is
 * repeated in two steps. The intermediate name is visible, so an interruption hides no note.
 */
export async function moveWithCaseFallback(source: VaultSource, move: Move): Promise<void> {
  const { sourcePath, destinationPath, sendMove } = move;
  try {
    await sendMove(sourcePath, destinationPath);
  } catch (error) {
    if (!isPathError(error) || !isCaseOnlyRename(move)) throw error;
    const directoryPath = getParentPath(destinationPath);
    const siblingPaths = (await source.listDirectory(directoryPath)).map(({ path }) => path);
    if (siblingPaths.includes(destinationPath)) throw error;

    const intermediatePath = appendToStem(destinationPath, ' (renaming)');
    // After an interruption, the first step has already been made.
    if (siblingPaths.includes(sourcePath)) await sendMove(sourcePath, intermediatePath);
    await sendMove(intermediatePath, destinationPath);
  }
}

/** True when only the letter case or the Unicode normalization of the last segment differs. */
function isCaseOnlyRename({ sourcePath, destinationPath }: Move): boolean {
  return (
    getParentPath(sourcePath) === getParentPath(destinationPath) &&
    getPathKey(sourcePath) === getPathKey(destinationPath)
  );
}
