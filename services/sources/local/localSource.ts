import {
  DirectoryAccessError,
  type DirectoryAccess,
  type DirectoryAccessErrorCode,
  type DirectoryEntry,
  type ScopedDirectory,
} from '@/platform/directoryAccess';
import type { SandboxPath } from '@/platform/sandbox';
import { areBytesEqual } from '@/services/files/bytes';
import { getParentPath, joinPath } from '@/services/files/paths';
import { moveWithCaseFallback } from '@/services/sources/moveWithCaseFallback';
import { SourceError, type SourceErrorCode } from '@/services/sources/sourceError';
import type {
  ListingOptions,
  SourceEntry,
  VaultSource,
  WriteResult,
} from '@/services/sources/vaultSource';
import { walkTree } from '@/services/sources/walkTree';

const SOURCE_ERROR_CODES: Record<DirectoryAccessErrorCode, SourceErrorCode> = {
  accessRevoked: 'unauthorized',
  notFound: 'notFound',
  alreadyExists: 'alreadyExists',
  contentMismatch: 'alreadyExists',
  notDownloaded: 'notDownloaded',
  permissionDenied: 'forbidden',
  storageFull: 'quotaExceeded',
  ioFailure: 'serverError',
};

interface LocalSourceDependencies {
  directoryAccess: DirectoryAccess;
  getBookmark(): string;
  /** Stores the bookmark that the system issued in place of a stale one. */
  onBookmarkRenewed(bookmark: string): Promise<void>;
}

/** A directory from the Files picker: on the device, in iCloud Drive or at a file provider. */
export class LocalSource implements VaultSource {
  /** Reading an evicted iCloud file starts its download, so this also bounds downloads. */
  readonly maxConcurrency = 8;
  private directory: Promise<ScopedDirectory> | null = null;

  constructor(private readonly dependencies: LocalSourceDependencies) {}

  listTree(options?: ListingOptions) {
    return walkTree({
      ...options,
      concurrency: this.maxConcurrency,
      listDirectory: (directoryPath) => this.listDirectory(directoryPath),
    });
  }

  async listDirectory(directoryPath: string) {
    const entries = await this.runOperation((directory) => directory.listEntries(directoryPath));
    return entries.map((entry) => toSourceEntry(directoryPath, entry));
  }

  async getEntry(path: string) {
    const entry = await this.runOperation((directory) => directory.getEntry(path));
    return entry && toSourceEntry(getParentPath(path), entry);
  }

  readFile(path: string) {
    return this.runOperation((directory) => suppressError('notFound', directory.readFile(path)));
  }

  async writeFile(
    path: string,
    bytes: Uint8Array,
    expectedBytes: Uint8Array | null,
  ): Promise<WriteResult> {
    const entry = await this.runOperation((directory) =>
      suppressError('contentMismatch', directory.writeFile(path, bytes, expectedBytes)),
    );
    return entry
      ? { status: 'written', entry: toSourceEntry(getParentPath(path), entry) }
      : { status: 'mismatch', actualBytes: await this.readFile(path) };
  }

  downloadFile(path: string, destinationPath: SandboxPath) {
    return this.runOperation((directory) => directory.exportFile(path, destinationPath));
  }

  async uploadFile(path: string, sourcePath: SandboxPath) {
    const entry = await this.runOperation((directory) => directory.importFile(sourcePath, path));
    return toSourceEntry(getParentPath(path), entry);
  }

  async createDirectory(path: string) {
    await this.runOperation((directory) =>
      suppressError('alreadyExists', directory.createDirectory(path)),
    );
    if ((await this.getEntry(path))?.isDirectory === false) {
      throw new SourceError('alreadyExists', `"${path}" is a file, expected a directory`);
    }
  }

  moveEntry(sourcePath: string, destinationPath: string): Promise<void> {
    return moveWithCaseFallback(this, {
      sourcePath,
      destinationPath,
      sendMove: (fromPath, toPath) =>
        this.runOperation((directory) => directory.moveEntry(fromPath, toPath)),
    });
  }

  async deleteFile(path: string, expectedBytes: Uint8Array) {
    if (!areBytesEqual(await this.readFile(path), expectedBytes)) return false;
    await this.deleteEntry(path);
    return true;
  }

  async deleteEntry(path: string) {
    await this.runOperation((directory) => suppressError('notFound', directory.deleteEntry(path)));
  }

  async close() {
    const { directory } = this;
    this.directory = null;
    // A directory that failed to open, or whose access was revoked, holds nothing to release.
    await directory?.then((opened) => opened.close()).catch(() => undefined);
  }

  private async runOperation<Result>(operation: (directory: ScopedDirectory) => Promise<Result>) {
    try {
      this.directory ??= this.openDirectory().catch((error: unknown) => {
        this.directory = null;
        throw error;
      });
      return await operation(await this.directory);
    } catch (error) {
      if (!(error instanceof DirectoryAccessError)) throw error;
      // The next call resolves the bookmark again, in case the file provider has returned.
      if (error.code === 'accessRevoked') await this.close();
      throw new SourceError(SOURCE_ERROR_CODES[error.code], error.message);
    }
  }

  private async openDirectory(): Promise<ScopedDirectory> {
    const { directoryAccess, getBookmark, onBookmarkRenewed } = this.dependencies;
    const bookmark = getBookmark();
    const directory = await directoryAccess.openDirectory(bookmark);
    if (directory.bookmark !== bookmark) await onBookmarkRenewed(directory.bookmark);
    return directory;
  }
}

function toSourceEntry(directoryPath: string, entry: DirectoryEntry): SourceEntry {
  const { name, isDirectory, sizeBytes, modifiedAt, isDownloaded } = entry;
  return {
    path: joinPath(directoryPath, name),
    isDirectory,
    sizeBytes,
    modifiedAt,
    // The attributes of an iCloud placeholder say nothing about the content that it stands for.
    validator: isDirectory || !isDownloaded ? null : `${sizeBytes}|${modifiedAt}`,
  };
}

/** Resolves with null when `operation` rejects with `code`. */
async function suppressError<Result>(code: DirectoryAccessErrorCode, operation: Promise<Result>) {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DirectoryAccessError && error.code === code) return null;
    throw error;
  }
}
