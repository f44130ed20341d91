import type { VaultEntry } from '@/services/files/fileStore';
import { isNameTooLong } from '@/services/files/nameLength';
import { getBaseName, getNoteTitle, splitExtension } from '@/services/files/paths';

/** Rejected by Windows, OneDrive or iOS, or part of link syntax. */
const FORBIDDEN_CHARACTER_PATTERN = /[/\\:*?"<>|#^[\]\p{Cc}\p{Cs}]|%%/u;
const WINDOWS_DEVICE_NAME_PATTERN = /^(?:con|prn|aux|nul|com[1-9]|lpt[1-9])(?:\.|$)/i;

type NameErrorCode =
  | 'empty'
  | 'forbiddenCharacter'
  | 'leadingPeriod'
  | 'trailingPeriod'
  | 'reserved'
  | 'tooLong'
  | 'collision';

export class InvalidNameError extends Error {
  constructor(
    readonly code: NameErrorCode,
    entryName: string,
  ) {
    super(`Entry name "${entryName}" failed validation with code ${code}`);
    this.name = 'InvalidNameError';
  }
}

function findNameError(stem: string, extension: string): NameErrorCode | null {
  const name = stem + extension;
  if (stem === '') return 'empty';
  if (FORBIDDEN_CHARACTER_PATTERN.test(stem)) return 'forbiddenCharacter';
  if (name.startsWith('.')) return 'leadingPeriod';
  if (name.endsWith('.')) return 'trailingPeriod';
  if (WINDOWS_DEVICE_NAME_PATTERN.test(name)) return 'reserved';
  return isNameTooLong(name) ? 'tooLong' : null;
}

/**
 * Returns the full name for `typedName`, which may or may not end in `extension`. Throws
 * `InvalidNameError` unless the name is valid on every platform.
 */
export function parseEntryName(typedName: string, extension: string): string {
  const name = typedName.normalize('NFC').trim();
  const hasExtension = name.toLowerCase().endsWith(extension.toLowerCase());
  const stem = hasExtension ? name.slice(0, name.length - extension.length).trimEnd() : name;

  const errorCode = findNameError(stem, extension);
  if (errorCode) throw new InvalidNameError(errorCode, typedName);
  return stem + extension;
}

/** Separates the part of a name that Rename changes from the part that it keeps. */
export function splitEntryName({ path, kind }: Pick<VaultEntry, 'path' | 'kind'>) {
  const name = getBaseName(path);
  return kind === 'directory' ? { stem: name, extension: '' } : splitExtension(name);
}

/** A note is shown without its extension. */
export function getDisplayName({ path, kind }: Pick<VaultEntry, 'path' | 'kind'>): string {
  return kind === 'note' ? getNoteTitle(path) : getBaseName(path);
}
