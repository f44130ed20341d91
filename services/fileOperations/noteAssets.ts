import { TimeSlice } from '@/services/common/timeSlice';
import { areBytesEqual } from '@/services/files/bytes';
import type {
  EntryMove,
  FileEdit,
  FileTree,
  LockedFileTree,
  VaultEntry,
} from '@/services/files/fileStore';
import {
  getAssetsPath,
  getBaseName,
  getPathKey,
  joinPath,
  splitExtension,
} from '@/services/files/paths';
import { rewriteLinkPaths } from '@/services/links/rewriteLinkPaths';

export interface PlannedMove extends EntryMove {
  /** The assets directory that follows `entry`. */
  assets: VaultEntry | null;
}

/** The `<title>.assets` directory of each note in `entries` that has one, by the id of the note. */
export async function findAssetsDirectories(
  files: FileTree,
  entries: readonly VaultEntry[],
): Promise<Map<number, VaultEntry>> {
  const notes = entries.filter(({ kind }) => kind === 'note');
  const candidates = await files.findEntries(notes.map(({ path }) => getAssetsPath(path)));
  // A case-sensitive source can hold `a.md` and `A.md`. Only the first owns `a.assets`.
  const getOwnerPath = (assets: VaultEntry) => `${splitExtension(assets.path).stem}.md`;
  const owners = await files.findEntries([...candidates.values()].map(getOwnerPath));

  const assetsByNoteId = new Map<number, VaultEntry>();
  for (const note of notes) {
    const assets = candidates.get(getAssetsPath(note.path));
    if (assets?.kind === 'directory' && owners.get(getOwnerPath(assets))?.id === note.id) {
      assetsByNoteId.set(note.id, assets);
    }
  }
  return assetsByNoteId;
}

export async function findAssetsDirectory(
  files: FileTree,
  entry: VaultEntry,
): Promise<VaultEntry | null> {
  return (await findAssetsDirectories(files, [entry])).get(entry.id) ?? null;
}

/** The key of the only directory that can move with an entry of `kind` at `path`. */
export function getMovedDirectoryKey({ kind, path }: Pick<VaultEntry, 'kind' | 'path'>): string {
  return getPathKey(kind === 'note' ? getAssetsPath(path) : path);
}

/** Drops each assets directory whose note is also in `entries`. */
export function omitOwnedAssets<Entry extends VaultEntry>(entries: readonly Entry[]): Entry[] {
  if (!entries.some((entry) => entry.kind === 'directory')) return [...entries];

  const notes = entries.filter((entry) => entry.kind === 'note');
  const assetsKeys = new Set(notes.map(getMovedDirectoryKey));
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

/** Saves only the notes in which `getNewPath` changes at least one link. */
export async function rewriteNoteLinks(
  files: LockedFileTree,
  entryIds: readonly number[],
  getNewPath: (linkPath: string, note: VaultEntry) => string | null,
): Promise<void> {
  const snapshots = await files.readFiles(entryIds);
  const slice = new TimeSlice();
  const edits: FileEdit[] = [];
  for (const current of snapshots) {
    await slice.yieldIfExpired();
    const bytes = rewriteLinkPaths(current.bytes, (path) => getNewPath(path, current.entry));
    if (!areBytesEqual(bytes, current.bytes)) edits.push({ current, bytes });
  }
  await files.editFiles(edits);
}

/** Repairs the links from each note into its own assets, which were written for its old path. */
export async function updateAssetsLinks(
  files: LockedFileTree,
  oldLocations: readonly Pick<VaultEntry, 'id' | 'path'>[],
): Promise<void> {
  const oldPathsById = new Map(oldLocations.map(({ id, path }) => [id, path]));
  const entries = await files.getEntries([...oldPathsById.keys()]);
  const assetsByNoteId = await findAssetsDirectories(files, entries);
  await rewriteNoteLinks(files, [...assetsByNoteId.keys()], (linkPath, note) =>
    retargetAssetsLink(linkPath, oldPathsById.get(note.id) ?? note.path, note.path),
  );
}

export function listEntryMoves({ entry, assets, destinationPath }: PlannedMove): EntryMove[] {
  const moves = [{ entry, destinationPath }];
  if (assets) moves.push({ entry: assets, destinationPath: getAssetsPath(destinationPath) });
  return moves;
}

export function moveWithAssets(files: LockedFileTree, moves: readonly PlannedMove[]) {
  return files.moveEntries(moves.flatMap(listEntryMoves));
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
export async function qualifyAssetsLinks(files: LockedFileTree, note: VaultEntry): Promise<void> {
  const assets = await findAssetsDirectory(files, note);
  if (!assets) return;
  const children = await files.listDirectory(assets.path);
  const nameKeys = new Set(children.map(({ path }) => getPathKey(getBaseName(path))));
  await rewriteNoteLinks(files, [note.id], (linkPath) =>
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
