import { getNoteTitle, getPathKey } from '@/services/files/paths';

/** The form in which link paths, file paths and aliases are compared. */
export function getLinkKey(text: string): string {
  return getPathKey(text).replaceAll('\u00a0', ' ').replaceAll('\u202f', ' ');
}

/** The last segment of a key, without `.md`. A link can only resolve to a file with its name. */
export function getLinkName(path: string): string {
  return getLinkKey(getNoteTitle(path));
}
