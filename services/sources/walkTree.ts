import pLimit from 'p-limit';

import { visitInSlices } from '@/services/common/visitInSlices';
import {
  getBaseName,
  isDescendantPath,
  isVisibleNotePath,
  OBSIDIAN_DIRECTORY_PATH,
  TRASH_DIRECTORY_PATH,
} from '@/services/files/paths';

import { hasErrorCode, isPathError, SourceError } from './sourceError';
import type { ListingOptions, SourceEntry, SourceListing } from './vaultSource';

const SYNCED_HIDDEN_PATHS = [TRASH_DIRECTORY_PATH, OBSIDIAN_DIRECTORY_PATH];

interface WalkOptions extends ListingOptions {
  concurrency: number;
  listDirectory(directoryPath: string): Promise<SourceEntry[]>;
}

/** Plugins and themes below `.obsidian` can hold thousands of files that the app never reads. */
export function shouldEnterDirectory(path: string): boolean {
  if (SYNCED_HIDDEN_PATHS.includes(path)) return true;
  return !getBaseName(path).startsWith('.') && !isDescendantPath(path, OBSIDIAN_DIRECTORY_PATH);
}

/** Spells `.Trash`, which the Files app creates, as `.trash`. Any other path is unchanged. */
export function normalizeHiddenPath(path: string): string {
  const lowerCasePath = path.toLowerCase();
  return SYNCED_HIDDEN_PATHS.includes(lowerCasePath) ? lowerCasePath : path;
}

export async function countNotes(entries: readonly SourceEntry[]): Promise<number> {
  let noteCount = 0;
  await visitInSlices(entries, ({ path, isDirectory }) => {
    if (!isDirectory && isVisibleNotePath(path)) noteCount++;
  });
  return noteCount;
}

/** Implements `VaultSource.listTree` for a source that lists one directory at a time. */
export async function walkTree(options: WalkOptions): Promise<SourceListing> {
  const limit = pLimit(options.concurrency);
  const listing: SourceListing = { entries: [], unreadablePaths: [] };
  let noteCount = 0;

  async function readDirectory(directoryPath: string): Promise<string[]> {
    if (options.signal?.aborted) throw new SourceError('unreachable', 'Listing was aborted');
    // Where letter case is ignored, the request for `.trash` below finds an omitted `.Trash`.
    const children = (await options.listDirectory(directoryPath)).filter(
      ({ path }) => path === normalizeHiddenPath(path),
    );
    for (const child of children) listing.entries.push(child);
    const childNoteCount = await countNotes(children);
    noteCount += childNoteCount;
    options.onProgress?.(noteCount);
    return children
      .filter(({ path, isDirectory }) => isDirectory && shouldEnterDirectory(path))
      .map(({ path }) => path);
  }

  async function visitDirectory(directoryPath: string, isOptional = false): Promise<void> {
    try {
      const childPaths = await limit(readDirectory, directoryPath);
      await Promise.all(childPaths.map((path) => visitDirectory(path)));
    } catch (error) {
      if (!isPathError(error)) throw error;
      if (!isOptional || error.code !== 'notFound') listing.unreadablePaths.push(directoryPath);
      return;
    }
    if (isOptional) listing.entries.push(createDirectoryEntry(directoryPath));
  }

  try {
    const topLevelPaths = await readDirectory('').catch(rethrowRootError);
    // nginx omits hidden names from a listing, but serves them when asked directly.
    const unlistedPaths = SYNCED_HIDDEN_PATHS.filter((path) => !topLevelPaths.includes(path));
    await Promise.all([
      ...topLevelPaths.map((path) => visitDirectory(path)),
      ...unlistedPaths.map((path) => visitDirectory(path, true)),
    ]);
    return listing;
  } finally {
    limit.clearQueue();
  }
}

export function rethrowRootError(error: unknown): never {
  throw hasErrorCode(error, 'notFound') ? new SourceError('rootMissing', error.message) : error;
}

function createDirectoryEntry(path: string): SourceEntry {
  return { path, isDirectory: true, sizeBytes: 0, modifiedAt: 0, validator: null };
}
