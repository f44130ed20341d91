import {
  getBaseName,
  getParentPath,
  getPathKey,
  joinPath,
  splitExtension,
} from '@/services/files/paths';

import { SourceError } from './sourceError';
import type { SourceEntry } from './vaultSource';

interface CaseOnlyRename {
  sourcePath: string;
  destinationPath: string;
  listDirectory(directoryPath: string): Promise<SourceEntry[]>;
  moveEntry(sourcePath: string, destinationPath: string): Promise<void>;
}

/**
 * Renames in two steps, because a case-insensitive source sees the destination as taken. The
 * intermediate name is visible and keeps its extension, so an interruption hides no note.
 */
export async function renameCaseOnly(rename: CaseOnlyRename): Promise<void> {
  const { sourcePath, destinationPath, listDirectory, moveEntry } = rename;
  const directoryPath = getParentPath(destinationPath);
  const siblingPaths = (await listDirectory(directoryPath)).map(({ path }) => path);
  if (siblingPaths.includes(destinationPath)) {
    const code = siblingPaths.includes(sourcePath) ? 'alreadyExists' : 'notFound';
    throw new SourceError(code, `"${destinationPath}" exists, so "${sourcePath}" was not renamed`);
  }

  const { stem, extension } = splitExtension(getBaseName(destinationPath));
  const intermediatePath = joinPath(directoryPath, `${stem} (renaming)${extension}`);
  const isResuming = siblingPaths.includes(intermediatePath) && !siblingPaths.includes(sourcePath);
  if (!isResuming) await moveEntry(sourcePath, intermediatePath);
  await moveEntry(intermediatePath, destinationPath);
}

/** True when only the letter case or the Unicode normalization of the last segment differs. */
export function isCaseOnlyRename(sourcePath: string, destinationPath: string): boolean {
  return (
    getParentPath(sourcePath) === getParentPath(destinationPath) &&
    getPathKey(sourcePath) === getPathKey(destinationPath)
  );
}
