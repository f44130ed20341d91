import type { SandboxPath } from '@/platform/sandbox';

export interface SourceEntry {
  /** Relative to the vault root, in the source's own spelling, which may be NFD. */
  path: string;
  isDirectory: boolean;
  sizeBytes: number;
  /** By the source's clock. For display and sorting only. */
  modifiedAt: number;
  /** Equal validators mean equal content. Null when the source cannot yet promise that. */
  validator: string | null;
  /** An identity that survives moves, on sources that have one. */
  itemId?: string;
}

export interface SourceListing {
  /** The whole tree. Of the hidden directories, only `.trash` and `.obsidian` are entered. */
  entries: SourceEntry[];
  /** Directories that could not be listed. Nothing is known about their descendants. */
  unreadablePaths: string[];
}

export interface ListingOptions {
  signal?: AbortSignal;
  onProgress?(foundNoteCount: number): void;
}

export type WriteResult =
  | { status: 'written'; entry: SourceEntry }
  /** Nothing was written. `actualBytes` is null when the file does not exist. */
  | { status: 'mismatch'; actualBytes: Uint8Array | null };

/**
 * The storage that holds a vault. Paths are in the source's own spelling. Methods reject with
 * `SourceError`; a destination's parent directory must exist, or the code is `notFound`.
 */
export interface VaultSource {
  /** The maximum number of concurrent calls. */
  readonly maxConcurrency: number;

  /** Rejects with `rootMissing` when the vault root does not exist. */
  listTree(options?: ListingOptions): Promise<SourceListing>;
  /** The direct children as they are now, hidden ones included where the source reports them. */
  listDirectory(directoryPath: string): Promise<SourceEntry[]>;
  /** Null only when the source confirms that `path` does not exist. */
  getEntry(path: string): Promise<SourceEntry | null>;
  /**
   * Null only when the source confirms that the file does not exist. Given `itemId`, a source with
   * item ids reads that item, wherever it is now.
   */
  readFile(path: string, signal?: AbortSignal, itemId?: string | null): Promise<Uint8Array | null>;
  /** Writes `bytes` only if the file holds `expectedBytes` (null: if it does not exist). */
  writeFile(
    path: string,
    bytes: Uint8Array,
    expectedBytes: Uint8Array | null,
  ): Promise<WriteResult>;

  /** Streams a file to disk. */
  downloadFile(path: string, destinationPath: SandboxPath, signal?: AbortSignal): Promise<void>;
  /** Streams a new file from disk. Rejects with `alreadyExists` instead of replacing one. */
  uploadFile(path: string, sourcePath: SandboxPath, signal?: AbortSignal): Promise<SourceEntry>;

  /** Succeeds when the directory already exists. */
  createDirectory(path: string): Promise<void>;
  /** Rejects with `alreadyExists` instead of replacing an entry. A case-only rename works. */
  moveEntry(sourcePath: string, destinationPath: string, isDirectory: boolean): Promise<void>;
  /** Deletes the file only if it holds `expectedBytes`, and returns whether it did. */
  deleteFile(path: string, expectedBytes: Uint8Array): Promise<boolean>;
  /** Deletes a file or a directory tree. Succeeds when `path` does not exist. */
  deleteEntry(path: string, isDirectory: boolean): Promise<void>;

  /** Drops cached credentials and open handles. A later call acquires them again. */
  close(): Promise<void>;
}
