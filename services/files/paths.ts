// A vault path is relative to the vault root, uses `/`, and has no leading or trailing slash.
// The root is the empty string.

const NOTE_EXTENSION_PATTERN = /\.md$/i;

export const TRASH_DIRECTORY_PATH = '.trash';
export const OBSIDIAN_DIRECTORY_PATH = '.obsidian';

export function joinPath(...segments: string[]): string {
  return segments.filter((segment) => segment !== '').join('/');
}

export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

/** Nearest first, without the root. */
export function listAncestorPaths(path: string): string[] {
  const parentPath = getParentPath(path);
  return parentPath === '' ? [] : [parentPath, ...listAncestorPaths(parentPath)];
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** `extension` includes its period. A leading period belongs to the stem. */
export function splitExtension(name: string): { stem: string; extension: string } {
  const periodIndex = name.lastIndexOf('.');
  if (periodIndex <= 0) return { stem: name, extension: '' };
  return { stem: name.slice(0, periodIndex), extension: name.slice(periodIndex) };
}

export function isNotePath(path: string): boolean {
  return NOTE_EXTENSION_PATTERN.test(path);
}

export function getNoteTitle(path: string): string {
  return getBaseName(path).replace(NOTE_EXTENSION_PATTERN, '');
}

/** The directory beside a note that holds its recordings. */
export function getAssetsPath(notePath: string): string {
  return joinPath(getParentPath(notePath), `${getNoteTitle(notePath)}.assets`);
}

/** True when any segment starts with a period, as in `.trash/a.md` and `.obsidian`. */
export function isHiddenPath(path: string): boolean {
  return path.startsWith('.') || path.includes('/.');
}

export function isVisibleNotePath(path: string): boolean {
  return isNotePath(path) && !isHiddenPath(path);
}

export function isDescendantPath(path: string, directoryPath: string): boolean {
  return directoryPath === '' ? path !== '' : path.startsWith(`${directoryPath}/`);
}

export function isTrashedPath(path: string): boolean {
  return isDescendantPath(path, TRASH_DIRECTORY_PATH);
}

/** Where `path`, which is `oldPath` or below it, is after `oldPath` moves to `newPath`. */
export function rebasePath(path: string, oldPath: string, newPath: string): string {
  return newPath + path.slice(oldPath.length);
}

/** Two paths collide on a case-insensitive source exactly when their keys are equal. */
export function getPathKey(path: string): string {
  return path.normalize('NFC').toLowerCase();
}
