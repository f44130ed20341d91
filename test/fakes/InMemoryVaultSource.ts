import type { Sandbox, SandboxPath } from '@/platform/sandbox';
import { areBytesEqual, decodeText, encodeText } from '@/services/files/bytes';
import {
  getBaseName,
  getParentPath,
  getPathKey,
  isDescendantPath,
  isNotePath,
  joinPath,
  rebasePath,
} from '@/services/files/paths';
import { SourceError } from '@/services/sources/sourceError';
import type {
  ListingOptions,
  SourceEntry,
  SourceListing,
  VaultSource,
  WriteResult,
} from '@/services/sources/vaultSource';

interface StoredItem {
  itemId: string;
  path: string;
  /** Null for a directory. */
  bytes: Uint8Array | null;
  modifiedAt: number;
}

interface StorageOptions {
  hasItemIds?: boolean;
  isCaseInsensitive?: boolean;
  omitsValidators?: boolean;
}

/** The server side. Several sources can share one, as several devices do. */
export class InMemoryStorage {
  /** Keyed by path, or by path key when `isCaseInsensitive`. */
  readonly items = new Map<string, StoredItem>();
  /** Every content that was ever written. Each write has its own time. */
  readonly bytesByModifiedAt = new Map<number, Uint8Array | null>();
  writeCount = 0;

  constructor(readonly options: StorageOptions = {}) {}
}

const FIRST_MODIFIED_AT = Date.UTC(2027, 0, 1);

export class InMemoryVaultSource implements VaultSource {
  readonly maxConcurrency = 4;

  constructor(
    private readonly sandbox: Sandbox,
    readonly storage = new InMemoryStorage(),
  ) {}

  /** Writes as another app would: unconditionally, and creating parent directories. */
  setText(path: string, text: string) {
    const segments = path.split('/');
    for (let length = 1; length < segments.length; length++) {
      const directoryPath = joinPath(...segments.slice(0, length));
      if (!this.findItem(directoryPath)) this.storeItem(directoryPath, null);
    }
    this.storeItem(path, encodeText(text));
  }

  /** Leaves `fraction` of a file, as an interrupted upload does on some servers. */
  truncateFile(path: string, fraction: number) {
    const bytes = this.findItem(path)?.bytes;
    if (bytes) this.storeItem(path, bytes.slice(0, Math.floor(bytes.length * fraction)));
  }

  /** The text of every file, by path. */
  getTexts(): Record<string, string | null> {
    return Object.fromEntries(
      this.listItems().flatMap(({ path, bytes }) => (bytes ? [[path, decodeText(bytes)]] : [])),
    );
  }

  async listTree(options?: ListingOptions): Promise<SourceListing> {
    const entries = this.listItems().map((item) => this.describeItem(item));
    options?.onProgress?.(entries.filter(({ path }) => isNotePath(path)).length);
    return { entries, unreadablePaths: [] };
  }

  async listDirectory(directoryPath: string) {
    const parentPath = this.requireDirectoryPath(directoryPath);
    return this.listItems()
      .filter(({ path }) => getParentPath(path) === parentPath)
      .map((item) => this.describeItem(item));
  }

  async getEntry(path: string) {
    const item = this.findItem(path);
    return item ? this.describeItem(item) : null;
  }

  async readFile(path: string, _signal?: AbortSignal, itemId?: string | null) {
    const item = itemId
      ? this.listItems().find((other) => other.itemId === itemId)
      : this.findItem(path);
    return item?.bytes ?? null;
  }

  async writeFile(
    path: string,
    bytes: Uint8Array,
    expectedBytes: Uint8Array | null,
  ): Promise<WriteResult> {
    const item = this.findItem(path);
    if (item?.bytes === null) throw new SourceError('alreadyExists', `"${path}" is a directory`);
    const actualBytes = item?.bytes ?? null;
    if (!areBytesEqual(actualBytes, expectedBytes)) return { status: 'mismatch', actualBytes };
    return { status: 'written', entry: this.storeItem(path, bytes) };
  }

  async downloadFile(path: string, destinationPath: SandboxPath) {
    const bytes = this.findItem(path)?.bytes;
    if (!bytes) throw new SourceError('notFound', `File "${path}" does not exist`);
    await this.sandbox.writeFile(destinationPath, bytes);
  }

  async uploadFile(path: string, sourcePath: SandboxPath) {
    const bytes = await this.sandbox.readFile(sourcePath);
    if (this.findItem(path)) throw new SourceError('alreadyExists', `"${path}" exists`);
    return this.storeItem(path, bytes);
  }

  async createDirectory(path: string) {
    const item = this.findItem(path);
    if (item?.bytes) throw new SourceError('alreadyExists', `"${path}" is a file`);
    if (!item) this.storeItem(path, null);
  }

  async moveEntry(sourcePath: string, destinationPath: string) {
    const root = this.findItem(sourcePath);
    if (!root) throw new SourceError('notFound', `"${sourcePath}" does not exist`);
    if ((this.findItem(destinationPath) ?? root) !== root) {
      throw new SourceError('alreadyExists', `"${destinationPath}" exists`);
    }
    const rootPath = this.resolveNewPath(destinationPath);
    if (isDescendantPath(rootPath, root.path)) {
      throw new SourceError('forbidden', `"${destinationPath}" is inside "${sourcePath}"`);
    }
    for (const item of this.removeTree(root)) {
      const path = rebasePath(item.path, root.path, rootPath);
      this.storage.items.set(this.getKey(path), { ...item, path });
    }
  }

  async deleteFile(path: string, expectedBytes: Uint8Array) {
    const item = this.findItem(path);
    if (!item || !areBytesEqual(item.bytes, expectedBytes)) return false;
    this.removeTree(item);
    return true;
  }

  async deleteEntry(path: string) {
    const root = this.findItem(path);
    if (root) this.removeTree(root);
  }

  async close() {}

  private getKey(path: string): string {
    return this.storage.options.isCaseInsensitive ? getPathKey(path) : path;
  }

  private findItem(path: string): StoredItem | undefined {
    return this.storage.items.get(this.getKey(path));
  }

  private listItems(): StoredItem[] {
    return [...this.storage.items.values()];
  }

  private requireDirectoryPath(path: string): string {
    if (path === '') return path;
    const item = this.findItem(path);
    if (item?.bytes !== null) throw new SourceError('notFound', `"${path}" is not a directory`);
    return item.path;
  }

  private resolveNewPath(path: string): string {
    return joinPath(this.requireDirectoryPath(getParentPath(path)), getBaseName(path));
  }

  private storeItem(path: string, bytes: Uint8Array | null): SourceEntry {
    const newPath = this.resolveNewPath(path);
    const version = ++this.storage.writeCount;
    const identity = this.findItem(path) ?? { itemId: `item-${version}`, path: newPath };
    const item = { ...identity, bytes, modifiedAt: FIRST_MODIFIED_AT + version * 1000 };
    this.storage.bytesByModifiedAt.set(item.modifiedAt, bytes);
    this.storage.items.set(this.getKey(path), item);
    return this.describeItem(item);
  }

  private removeTree(root: StoredItem): StoredItem[] {
    const items = this.listItems().filter(
      (item) => item === root || isDescendantPath(item.path, root.path),
    );
    for (const { path } of items) this.storage.items.delete(this.getKey(path));
    return items;
  }

  private describeItem({ itemId, path, bytes, modifiedAt }: StoredItem): SourceEntry {
    return {
      path,
      isDirectory: bytes === null,
      sizeBytes: bytes?.length ?? 0,
      modifiedAt,
      validator: bytes && !this.storage.options.omitsValidators ? `v${modifiedAt}` : null,
      ...(this.storage.options.hasItemIds && { itemId }),
    };
  }
}
