import { type FileTree, PathCollisionError } from './fileStore';
import {
  getBaseName,
  getParentPath,
  getPathKey,
  joinPath,
  listAncestorPaths,
  OBSIDIAN_DIRECTORY_PATH,
} from './paths';

interface Destination {
  path: string;
  /** The entry that moves to `path`, and so does not collide with it. */
  id?: number;
}

export function assertWritablePath(path: string) {
  const segments = getPathKey(path).split('/');
  if (path.includes('\0') || segments.some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`Path "${path}" has a NUL, or an empty or relative segment`);
  }
  if (segments[0] === OBSIDIAN_DIRECTORY_PATH) {
    throw new Error(`Path "${path}" is in the read-only directory ${OBSIDIAN_DIRECTORY_PATH}`);
  }
}

export function assertPathsOutside(paths: readonly string[], rootPaths: readonly string[]) {
  const rootPathSet = new Set(rootPaths);
  for (const path of paths) {
    const rootPath = listAncestorPaths(path).find((ancestorPath) => rootPathSet.has(ancestorPath));
    if (rootPath) throw new Error(`Path "${path}" is inside "${rootPath}"`);
  }
}

/**
 * Creates the missing parent directories, and returns `requests` with each path in NFC and in the
 * letter case of its directory. Rejects with `PathCollisionError` when a path is in use.
 */
export async function prepareDestinations<Request extends Destination>(
  files: FileTree,
  requests: readonly Request[],
): Promise<Request[]> {
  const directoryPaths = new Map<string, string>();
  const destinations: Request[] = [];
  for (const request of requests) {
    assertWritablePath(request.path);
    const parentPath = getParentPath(request.path);
    const directoryPath =
      directoryPaths.get(parentPath) ?? (await ensureDirectory(files, parentPath));
    directoryPaths.set(parentPath, directoryPath);
    const name = getBaseName(request.path).normalize('NFC');
    destinations.push({ ...request, path: joinPath(directoryPath, name) });
  }
  await assertNoCollisions(files, destinations);
  return destinations;
}

async function ensureDirectory(files: FileTree, path: string): Promise<string> {
  if (path === '') return path;
  const directory = (await files.findEntry(path)) ?? (await files.createDirectory(path));
  if (directory.kind !== 'directory') throw new PathCollisionError(directory.path);
  return directory.path;
}

async function assertNoCollisions(files: FileTree, destinations: readonly Destination[]) {
  const existingEntries = await files.findEntries(destinations.map(({ path }) => path));
  const usedKeys = new Set<string>();
  for (const { id, path } of destinations) {
    const existingEntry = existingEntries.get(path);
    if (usedKeys.has(getPathKey(path)) || (existingEntry && existingEntry.id !== id)) {
      throw new PathCollisionError(path);
    }
    usedKeys.add(getPathKey(path));
  }
}
