import {
  DirectoryAccessError,
  type DirectoryEntry,
  type ScopedDirectory,
} from '@/platform/directoryAccess';
import type { Sandbox, SandboxPath } from '@/platform/sandbox';
import { areBytesEqual } from '@/services/files/bytes';
import { getBaseName, getParentPath, getPathKey, isDescendantPath } from '@/services/files/paths';

export interface StoredEntry {
  path: string;
  /** Null for a directory. */
  bytes: Uint8Array | null;
  modifiedAt: number;
  isEvicted?: boolean;
}

const ROOT_ENTRY: StoredEntry = { path: '', bytes: null, modifiedAt: 0 };

interface ScopeOptions {
  bookmark: string;
  entries: Map<string, StoredEntry>;
  sandbox: Sandbox;
  assertAccess(): void;
}

/** Like iCloud Drive, preserves the spelling of names but compares them case-insensitively. */
export class FakeScopedDirectory implements ScopedDirectory {
  readonly bookmark: string;

  constructor(private readonly options: ScopeOptions) {
    this.bookmark = options.bookmark;
  }

  async listEntries(directoryPath: string) {
    this.assertDirectory(directoryPath);
    const directoryKey = getPathKey(directoryPath);
    return [...this.getEntries()]
      .filter(([key]) => getParentPath(key) === directoryKey)
      .map(([, entry]) => describeEntry(entry));
  }

  async getEntry(path: string) {
    const entry = this.findEntry(path);
    return entry ? describeEntry(entry) : null;
  }

  async readFile(path: string) {
    return new Uint8Array(this.requireBytes(path));
  }

  async writeFile(path: string, bytes: Uint8Array, expectedBytes: Uint8Array | null) {
    const entry = this.findEntry(path);
    if (!areBytesEqual(entry ? this.requireBytes(path) : null, expectedBytes)) {
      throw new DirectoryAccessError('contentMismatch', `"${path}" differs from expectedBytes`);
    }
    return this.storeEntry(entry?.path ?? path, new Uint8Array(bytes));
  }

  async createDirectory(path: string) {
    this.assertAbsent(path);
    this.storeEntry(path, null);
  }

  async moveEntry(sourcePath: string, destinationPath: string) {
    this.requireEntry(sourcePath);
    this.assertAbsent(destinationPath);
    this.assertDirectory(getParentPath(destinationPath));
    const sourceDepth = sourcePath.split('/').length;
    for (const entry of this.removeTree(sourcePath)) {
      const path = [destinationPath, ...entry.path.split('/').slice(sourceDepth)].join('/');
      this.getEntries().set(getPathKey(path), { ...entry, path });
    }
  }

  async deleteEntry(path: string) {
    this.requireEntry(path);
    this.removeTree(path);
  }

  async importFile(sourcePath: SandboxPath, path: string) {
    const bytes = await this.options.sandbox.readFile(sourcePath);
    this.assertAbsent(path);
    return this.storeEntry(path, bytes);
  }

  async exportFile(path: string, destinationPath: SandboxPath) {
    await this.options.sandbox.writeFile(destinationPath, this.requireBytes(path));
  }

  async close() {}

  private getEntries() {
    this.options.assertAccess();
    return this.options.entries;
  }

  private findEntry(path: string) {
    const entries = this.getEntries();
    return path === '' ? ROOT_ENTRY : entries.get(getPathKey(path));
  }

  private requireEntry(path: string): StoredEntry {
    const entry = this.findEntry(path);
    if (!entry) throw new DirectoryAccessError('notFound', `"${path}" does not exist`);
    return entry;
  }

  private requireBytes(path: string): Uint8Array {
    const { bytes, isEvicted } = this.requireEntry(path);
    if (isEvicted) throw new DirectoryAccessError('notDownloaded', `"${path}" is not downloaded`);
    if (!bytes) throw new DirectoryAccessError('ioFailure', `"${path}" is a directory`);
    return bytes;
  }

  private assertAbsent(path: string) {
    if (this.findEntry(path)) throw new DirectoryAccessError('alreadyExists', `"${path}" exists`);
  }

  private assertDirectory(path: string) {
    if (this.requireEntry(path).bytes !== null) {
      throw new DirectoryAccessError('notFound', `"${path}" is not a directory`);
    }
  }

  private storeEntry(path: string, bytes: Uint8Array | null): DirectoryEntry {
    this.assertDirectory(getParentPath(path));
    // APFS has nanosecond timestamps, so two writes never share one.
    const modifiedAt = Math.max(Date.now(), (this.findEntry(path)?.modifiedAt ?? 0) + 1);
    const entry = { path, bytes, modifiedAt };
    this.getEntries().set(getPathKey(path), entry);
    return describeEntry(entry);
  }

  private removeTree(path: string): StoredEntry[] {
    const rootKey = getPathKey(path);
    const removed = [...this.getEntries()].filter(
      ([key]) => key === rootKey || isDescendantPath(key, rootKey),
    );
    for (const [key] of removed) this.getEntries().delete(key);
    return removed.map(([, entry]) => entry);
  }
}

function describeEntry({ path, bytes, modifiedAt, isEvicted }: StoredEntry): DirectoryEntry {
  return {
    name: getBaseName(path),
    isDirectory: bytes === null,
    sizeBytes: bytes?.length ?? 0,
    modifiedAt,
    isDownloaded: !isEvicted,
  };
}
