import {
  DirectoryAccessError,
  type DirectoryAccess,
  type PickedDirectory,
} from '@/platform/directoryAccess';
import type { Sandbox } from '@/platform/sandbox';
import { getParentPath, getPathKey } from '@/services/files/paths';

import { FakeScopedDirectory, type StoredEntry } from './FakeScopedDirectory';

interface FakeDirectoryOptions {
  sandbox: Sandbox;
  name?: string;
  /** Keyed by path key. Values are replaced and never mutated, so a subclass can persist them. */
  entries?: Map<string, StoredEntry>;
}

/** A Files picker that always returns one directory, with the controls of another app on it. */
export class FakeDirectoryAccess implements DirectoryAccess {
  /** While true, opening the directory renews its bookmark, as after the directory was moved. */
  isBookmarkStale = false;
  private readonly entries: Map<string, StoredEntry>;
  private grantIndex = 0;

  constructor(private readonly options: FakeDirectoryOptions) {
    this.entries = options.entries ?? new Map();
  }

  async pickDirectory(): Promise<PickedDirectory> {
    return { bookmark: this.createBookmark('picked'), name: this.options.name ?? 'Notes' };
  }

  async openDirectory(bookmark: string) {
    const assertAccess = () => {
      if (!atob(bookmark).startsWith(`${this.grantIndex}:`)) {
        throw new DirectoryAccessError('accessRevoked', 'The bookmark no longer resolves');
      }
    };
    assertAccess();
    return new FakeScopedDirectory({
      bookmark: this.isBookmarkStale ? this.createBookmark('renewed') : bookmark,
      entries: this.entries,
      sandbox: this.options.sandbox,
      assertAccess,
    });
  }

  /** Creates or replaces a file, and creates its parent directories. */
  putFile(path: string, bytes: Uint8Array, modifiedAt = Date.now()) {
    for (let parent = getParentPath(path); parent !== ''; parent = getParentPath(parent)) {
      if (this.entries.has(getPathKey(parent))) break;
      this.entries.set(getPathKey(parent), { path: parent, bytes: null, modifiedAt });
    }
    this.entries.set(getPathKey(path), { path, bytes, modifiedAt });
  }

  getFileBytes(path: string): Uint8Array | null {
    return this.entries.get(getPathKey(path))?.bytes ?? null;
  }

  /** Makes `path` an iCloud placeholder whose download times out, until `putFile` replaces it. */
  evictFile(path: string) {
    const entry = this.entries.get(getPathKey(path));
    if (entry) this.entries.set(getPathKey(path), { ...entry, isEvicted: true });
  }

  revokeBookmarks() {
    this.grantIndex += 1;
  }

  private createBookmark(origin: string): string {
    return btoa(`${this.grantIndex}:${origin}`);
  }
}
