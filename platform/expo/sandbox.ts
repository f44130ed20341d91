import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { GalpiSystem } from '@/modules/galpi-system';

import type { Sandbox, SandboxPath } from '../sandbox';
import { getSandboxUri } from './sandboxUri';

function resolveFile(path: SandboxPath): File {
  return new File(getSandboxUri(path));
}

/** Creates the parent directories of `path` and returns its file. */
export function prepareDestination(path: SandboxPath): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const sandbox: Sandbox = {
  async getFile(path) {
    const { exists, size = 0, modificationTime = 0 } = resolveFile(path).info();
    return exists ? { path, sizeBytes: size, modifiedAt: modificationTime } : null;
  },

  // expo-file-system's listing blocks the JavaScript thread, with several native calls per file.
  async listFiles(directoryPath) {
    const files = await GalpiSystem.listFiles(getSandboxUri(directoryPath));
    return files.map(({ relativePath, ...attributes }) => ({
      path: `${directoryPath}/${relativePath}` as const,
      ...attributes,
    }));
  },

  readFile: async (path) => resolveFile(path).bytes(),

  async readRange(path, byteOffset, byteLength) {
    const handle = resolveFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = byteOffset;
      return await handle.readBytes(byteLength);
    } finally {
      handle.close();
    }
  },

  // expo-file-system's own write is not atomic.
  writeFile: async (path, bytes) =>
    GalpiSystem.writeFileAtomically(prepareDestination(path).uri, bytes),
  copyFile: async (sourcePath, destinationPath) =>
    resolveFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true }),
  moveFile: async (sourcePath, destinationPath) =>
    resolveFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),

  async deleteEntry(path) {
    const uri = getSandboxUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    const entry = isDirectory ? new Directory(uri) : new File(uri);
    entry.delete();
  },

  hashFile: async (path) => resolveFile(path).digest('SHA-256'),
  getFileUri: async (path) => getSandboxUri(path),
  getFreeBytes: async () => Paths.availableDiskSpace,
};
