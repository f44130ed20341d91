import dayjs from 'dayjs';

import type { FileTree } from './fileStore';
import { shortenStem } from './nameLength';
import { getBaseName, getParentPath, joinPath, listAncestorPaths, splitExtension } from './paths';

/** Shortens the stem when the name would otherwise be too long to upload. */
export function appendToStem(path: string, suffix: string, isDirectory = false): string {
  const name = getBaseName(path);
  const { stem, extension } = isDirectory ? { stem: name, extension: '' } : splitExtension(name);
  const ending = suffix + extension;
  return joinPath(getParentPath(path), shortenStem(stem, ending) + ending);
}

/** `a.md`, `a 2.md`, `a 3.md` and so on. A directory name has no extension. */
export function getNumberedPath(path: string, ordinal: number, isDirectory = false): string {
  if (ordinal === 1) return path;
  return appendToStem(path, ` ${ordinal}`, isDirectory);
}

/** `a (conflict 2027-01-09).md`, `a (conflict 2027-01-09) 2.md` and so on. */
export function getConflictPath(path: string, ordinal: number): string {
  const suffix = ` (conflict ${dayjs().format('YYYY-MM-DD')})`;
  return appendToStem(path, ordinal === 1 ? suffix : `${suffix} ${ordinal}`);
}

/** The start of every unshortened result of `getConflictPath(path)`, on any day. */
export function getConflictPathPrefix(path: string): string {
  return `${splitExtension(path).stem} (conflict `;
}

/** The name that an entry has between the two steps of a move. */
export function getIntermediatePath(path: string, uniqueNumber: number): string {
  return appendToStem(path, ` (moving ${uniqueNumber})`);
}

/** Returns the first of `getCandidatePath(1)`, `getCandidatePath(2)`, ... that is not in use. */
export async function findAvailablePath(
  files: Pick<FileTree, 'findEntry'>,
  getCandidatePath: (ordinal: number) => string,
): Promise<string> {
  for (let ordinal = 1; ; ordinal++) {
    const path = getCandidatePath(ordinal);
    if (!(await files.findEntry(path))) return path;
  }
}

/** Returns `path`, or its first numbered variant that is not in use. */
export function findNumberedPath(
  files: Pick<FileTree, 'findEntry'>,
  path: string,
): Promise<string> {
  return findAvailablePath(files, (ordinal) => getNumberedPath(path, ordinal));
}

/**
 * An available path for a file that returns to `path`. It is in the vault root when a file has
 * since taken the path of one of the directories.
 */
export async function findRecoveryPath(
  files: Pick<FileTree, 'findEntry'>,
  path: string,
): Promise<string> {
  for (const ancestorPath of listAncestorPaths(path)) {
    const entry = await files.findEntry(ancestorPath);
    if (entry && entry.kind !== 'directory') return findRecoveryPath(files, getBaseName(path));
  }
  return findNumberedPath(files, path);
}
