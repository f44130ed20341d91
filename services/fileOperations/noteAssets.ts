import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import {
  getAssetsPath,
  getBaseName,
  getPathKey,
  joinPath,
  splitExtension,
} from '@/services/files/paths';
import { rewriteLinkPaths } from '@/services/links/rewriteLinkPaths';

export interface PlannedMove {
  entry: VaultEntry;
  /** The assets directory that follows `entry`. */
  assets: VaultEntry | null;
  destinationPath: string;
}

/** The `<title>.assets` directory of a note, or null for any other entry. */
export async function findAssetsDirectory(
  files: FileTree,
  entry: VaultEntry,
): Promise<VaultEntry | null> {
  if (entry.kind !== 'note') return null;
  const assets = await files.findEntry(getAssetsPath(entry.path));
  if (assets?.kind !== 'directory') return null;

  // A case-sensitive source can hold `a.md` and `A.md`. Only the first owns `a.assets`.
  const owner = await files.findEntry(`${splitExtension(assets.path).stem}.md`);
  return owner?.id === entry.id ? assets : null;
}

/** Drops each assets directory whose note is also in `entries`. */
export function omitOwnedAssets<Entry extends VaultEntry>(entries: readonly Entry[]): Entry[] {
  if (!entries.some((entry) => entry.kind === 'directory')) return [...entries];

  const notes = entries.filter((entry) => entry.kind === 'note');
  const assetsKeys = new Set(notes.map((note) => getPathKey(getAssetsPath(note.path))));
  return entries.filter(
    (entry) => entry.kind !== 'directory' || !assetsKeys.has(getPathKey(entry.path)),
  );
}

function replacePathPrefix(path: string, oldPrefix: string, newPrefix: string): string | null {
  if (oldPrefix === newPrefix) return null;
  if (!getPathKey(path).startsWith(`${getPathKey(oldPrefix)}/`)) return null;
  // Counts segments, because `path` may be in NFD and so have a longer prefix.
  return joinPath(newPrefix, ...path.split('/').slice(oldPrefix.split('/').length));
}

/**
 * The new spelling of a link from a note into its own assets directory, after both have moved.
 * Null when `linkPath` points elsewhere or is still valid.
 */
export function retargetAssetsLink(
  linkPath: string,
  oldNotePath: string,
  newNotePath: string,
): string | null {
  const oldPath = getAssetsPath(oldNotePath);
  const newPath = getAssetsPath(newNotePath);
  const oldName = getBaseName(oldPath);
  const newName = getBaseName(newPath);
  return (
    replacePathPrefix(linkPath, oldName, newName) ??
    replacePathPrefix(linkPath, `./${oldName}`, `./${newName}`) ??
    (oldPath === oldName ? null : replacePathPrefix(linkPath, oldPath, newPath))
  );
}

/** Saves the note only when `getNewPath` changes at least one of its links. */
export async function rewriteNoteLinks(
  files: FileTree,
  entryId: number,
  getNewPath: (linkPath: string) => string | null,
): Promise<void> {
  const snapshot = await files.readFile(entryId);
  if (!snapshot) return;
  const bytes = rewriteLinkPaths(snapshot.bytes, getNewPath);
  if (bytes !== snapshot.bytes) await files.saveFile(snapshot, bytes);
}

/** Repairs the links from `note` into its own assets, which were written for `oldNotePath`. */
export async function updateAssetsLinks(files: FileTree, note: VaultEntry, oldNotePath: string) {
  if (!(await findAssetsDirectory(files, note))) return;
  await rewriteNoteLinks(files, note.id, (linkPath) =>
    retargetAssetsLink(linkPath, oldNotePath, note.path),
  );
}

export async function moveWithAssets(
  files: FileTree,
  { entry, assets, destinationPath }: PlannedMove,
) {
  if (assets) await files.moveEntry(assets.id, getAssetsPath(destinationPath));
  return files.moveEntry(entry.id, destinationPath);
}

export async function copyWithAssets(files: FileTree, entry: VaultEntry, destinationPath: string) {
  const assets = await findAssetsDirectory(files, entry);
  if (assets) await files.copyEntry(assets.id, getAssetsPath(destinationPath));
  return files.copyEntry(entry.id, destinationPath);
}

/**
 * Adds the directory to each link that names a file in the note's own assets by its name alone.
 * In a copy, that name also matches the file of the original, which has the shorter path and wins.
 */
export async function qualifyAssetsLinks(files: FileTree, note: VaultEntry): Promise<void> {
  const assets = await findAssetsDirectory(files, note);
  if (!assets) return;
  const children = await files.listDirectory(assets.path);
  const nameKeys = new Set(children.map(({ path }) => getPathKey(getBaseName(path))));
  await rewriteNoteLinks(files, note.id, (linkPath) =>
    nameKeys.has(getPathKey(linkPath)) ? joinPath(getBaseName(assets.path), linkPath) : null,
  );
}

export async function listNotesWithAssets(files: FileTree, directory: VaultEntry) {
  const entries = await files.listDescendants(directory.path);
  const pathKeys = new Set(entries.map(({ path }) => getPathKey(path)));
  return entries.filter(
    ({ kind, path }) => kind === 'note' && pathKeys.has(getPathKey(getAssetsPath(path))),
  );
}
