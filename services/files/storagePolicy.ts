import { MAX_INDEXED_NOTE_BYTES } from './fileStore';
import {
  getParentPath,
  isDescendantPath,
  isNotePath,
  OBSIDIAN_DIRECTORY_PATH,
  TRASH_DIRECTORY_PATH,
} from './paths';

const JSON_EXTENSION_PATTERN = /\.json$/i;

/** Vault settings, trash sidecars and recording sidecars. */
function isMetadataPath(path: string): boolean {
  const parentPath = getParentPath(path);
  return (
    JSON_EXTENSION_PATTERN.test(path) &&
    (parentPath === OBSIDIAN_DIRECTORY_PATH ||
      parentPath === TRASH_DIRECTORY_PATH ||
      parentPath.endsWith('.assets'))
  );
}

/** Whether sync keeps a file's content in the database. Other files are fetched on open. */
export function isStoredInDatabase(path: string, sizeBytes: number): boolean {
  if (sizeBytes > MAX_INDEXED_NOTE_BYTES) return false;
  return isNotePath(path) ? !isDescendantPath(path, OBSIDIAN_DIRECTORY_PATH) : isMetadataPath(path);
}
