import type { SandboxPath } from '@/platform/sandbox';
import type { SqlExecutor } from '@/platform/sqlite';
import type { VersionReason } from '@/services/history/versionTable';

/** Larger notes are listed, fetched on open, and not indexed. */
export const MAX_INDEXED_NOTE_BYTES = 5 * 1024 * 1024;

/** Larger notes are refused on open. */
export const MAX_NOTE_BYTES = 20 * 1024 * 1024;

export type EntryKind = 'directory' | 'note' | 'attachment';

export interface VaultEntry {
  /** Stable across edits, moves and trash, and never reused. */
  id: number;
  /** The vault path in NFC. */
  path: string;
  kind: EntryKind;
  sizeBytes: number;
  modifiedAt: number;
  /** Increases whenever the local content changes, by an edit or by a download. */
  revision: number;
  /** The source does not yet have this entry's content or path. */
  isUploadPending: boolean;
  /** The entry is the local side of an unresolved conflict. */
  isConflictCopy: boolean;
}

/** A file's bytes together with the entry as it was when they were read. */
export interface FileSnapshot {
  entry: VaultEntry;
  bytes: Uint8Array;
}

export interface NewFile {
  path: string;
  bytes: Uint8Array;
}

export interface FileEdit {
  /** The file as the same transaction read it. */
  current: FileSnapshot;
  bytes: Uint8Array;
}

export interface EntryMove {
  /** The entry as the same transaction read it. */
  entry: VaultEntry;
  destinationPath: string;
}

export class PathCollisionError extends Error {
  constructor(readonly path: string) {
    super(`An entry already exists at path "${path}"`);
    this.name = 'PathCollisionError';
  }
}

/**
 * The local copy of a vault. No method uses the network: a change commits locally, and the sync
 * engine sends it later. Methods that take a destination path create its parent directories, and
 * reject with `PathCollisionError` when another entry has the same path key.
 */
export interface FileTree {
  getEntry(entryId: number): Promise<VaultEntry | null>;
  /** Rejects when the entry does not exist. */
  requireEntry(entryId: number): Promise<VaultEntry>;
  /** Omits ids that do not exist. */
  getEntries(entryIds: readonly number[]): Promise<VaultEntry[]>;
  /** Prefers the exact path, then one with the same path key. */
  findEntry(path: string): Promise<VaultEntry | null>;
  /** `findEntry` for each of `paths`. Omits those that have no entry. */
  findEntries(paths: readonly string[]): Promise<Map<string, VaultEntry>>;
  /** The entries whose exact path starts with one of `pathPrefixes`. */
  listEntriesByPrefix(pathPrefixes: readonly string[]): Promise<VaultEntry[]>;
  /** Direct children, hidden ones included, in no particular order. */
  listDirectory(directoryPath: string): Promise<VaultEntry[]>;
  listDescendants(directoryPath: string): Promise<VaultEntry[]>;
  /** Null when the entry does not exist or its content is not in the database. */
  readFile(entryId: number): Promise<FileSnapshot | null>;
  /** The results of `readFile` that are not null, in no particular order. */
  readFiles(entryIds: readonly number[]): Promise<FileSnapshot[]>;

  /**
   * Stores an edit of `base` and returns the entry that now holds `bytes`. No text is dropped:
   * when the content has changed since `base` was read, `bytes` go to a conflict copy, and when
   * the entry has been deleted, it is created again.
   */
  saveFile(base: FileSnapshot, bytes: Uint8Array): Promise<VaultEntry>;
  /** Creates a note or a small metadata file. */
  createFile(path: string, bytes: Uint8Array): Promise<VaultEntry>;
  /**
   * Creates an attachment from a copy of `sourcePath`, which the caller may then delete. The copy
   * stays on the device until its upload is verified.
   */
  importFile(path: string, sourcePath: SandboxPath): Promise<VaultEntry>;
  createDirectory(path: string): Promise<VaultEntry>;
  /** Moves a file or a directory tree. The destination may differ only in letter case. */
  moveEntry(entryId: number, destinationPath: string): Promise<VaultEntry>;
  /** Copies a file or a directory tree, including attachments that are not on the device. */
  copyEntry(entryId: number, destinationPath: string): Promise<VaultEntry>;
  /** Permanently deletes a file or a directory tree. */
  deleteEntry(entryId: number): Promise<void>;
}

/**
 * The file tree inside a transaction, where no concurrent change can invalidate a read. A method
 * that takes a list makes a fixed number of statements, and one for each destination directory.
 */
export interface LockedFileTree extends FileTree {
  /** Returns the id of the first file. The others have the ids that follow it. */
  createFiles(newFiles: readonly NewFile[]): Promise<number>;
  editFiles(edits: readonly FileEdit[]): Promise<void>;
  /** Rejects when an entry or a destination is inside one of the moved directories. */
  moveEntries(moves: readonly EntryMove[]): Promise<void>;
  /** Deletes `entries`, which this transaction read, with their descendants. */
  deleteEntries(entries: readonly VaultEntry[]): Promise<void>;
  /** Replaces `current`, which this transaction read, and always keeps it as a version. */
  replaceFile(current: FileSnapshot, bytes: Uint8Array, reason: VersionReason): Promise<VaultEntry>;
}

export interface FileStore extends FileTree {
  /**
   * Commits every change that `task` makes, or none. `task` must use only its arguments: any other
   * access to the vault database would deadlock.
   */
  runTransaction<Result>(
    task: (files: LockedFileTree, transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}
