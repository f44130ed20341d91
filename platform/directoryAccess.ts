import type { SandboxPath } from './sandbox';

export interface PickedDirectory {
  /** A security-scoped bookmark, in base64. */
  bookmark: string;
  name: string;
}

export interface DirectoryEntry {
  /** An evicted iCloud file has its real name, not that of its `.name.icloud` placeholder. */
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAt: number;
  isDownloaded: boolean;
}

export const DIRECTORY_ACCESS_ERROR_CODES = [
  'accessRevoked',
  'notFound',
  'alreadyExists',
  'contentMismatch',
  'notDownloaded',
  'permissionDenied',
  'storageFull',
  'ioFailure',
] as const;

export type DirectoryAccessErrorCode = (typeof DIRECTORY_ACCESS_ERROR_CODES)[number];

export class DirectoryAccessError extends Error {
  constructor(
    readonly code: DirectoryAccessErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'DirectoryAccessError';
  }
}

/**
 * Coordinated access below a picked directory. Paths are relative to it, and the root is `''`.
 * Methods reject with `DirectoryAccessError`. Only `writeFile` can replace an entry.
 */
export interface ScopedDirectory {
  /** The bookmark to store: it differs from the one passed in when the system renewed it. */
  bookmark: string;
  listEntries(directoryPath: string): Promise<DirectoryEntry[]>;
  getEntry(path: string): Promise<DirectoryEntry | null>;
  /** Downloads an evicted file first, and rejects with `notDownloaded` when that times out. */
  readFile(path: string): Promise<Uint8Array>;
  /**
   * Atomically writes `bytes` if the file holds `expectedBytes` (null: if it does not exist), and
   * rejects with `contentMismatch` otherwise.
   */
  writeFile(
    path: string,
    bytes: Uint8Array,
    expectedBytes: Uint8Array | null,
  ): Promise<DirectoryEntry>;
  createDirectory(path: string): Promise<void>;
  moveEntry(sourcePath: string, destinationPath: string): Promise<void>;
  deleteEntry(path: string): Promise<void>;
  importFile(sourcePath: SandboxPath, path: string): Promise<DirectoryEntry>;
  exportFile(path: string, destinationPath: SandboxPath): Promise<void>;
  close(): Promise<void>;
}

/** Directories outside the app container: on the device, in iCloud Drive or at a file provider. */
export interface DirectoryAccess {
  /** Resolves with null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Rejects with `accessRevoked` when `bookmark` no longer resolves. */
  openDirectory(bookmark: string): Promise<ScopedDirectory>;
}
