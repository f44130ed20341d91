import { getBaseName, getParentPath } from '@/services/files/paths';

import { GraphError } from './graphHttp';
import { computeQuickXorHash } from './quickXorHash';

export const DRIVE_ID = 'A1B2C3D4E5F60718';
export const ROOT_ID = `${DRIVE_ID}!0`;

const FORBIDDEN_NAME_PATTERN = /["*:<>?/\\|]|^[ ~]| $|^$/;

export interface StoredItem {
  id: string;
  parentId: string | null;
  name: string;
  /** Null for a directory. */
  content: { bytes: Uint8Array; hash: string; sequence: number } | null;
  modifiedAt: number;
  /** The number of the drive's change that last affected this item. */
  sequence: number;
  isDeleted: boolean;
  /** Lets a directory's delta report the items that were moved out of it. */
  formerAncestorIds: string[];
}

/**
 * The items of one drive. Names are case-insensitive. The methods that take a path act as another
 * client of the drive, for tests and for seeding.
 */
export class FakeDrive {
  private sequence = 0;

  /** Values are replaced and never mutated, so a subclass of `Map` can persist them. */
  constructor(private readonly items: Map<string, StoredItem>) {
    for (const item of items.values()) this.sequence = Math.max(this.sequence, item.sequence);
    if (!items.has(ROOT_ID)) this.insertItem(null, 'root');
  }

  writeFile(path: string, bytes: Uint8Array, modifiedAt?: number): StoredItem {
    const parent = this.createDirectory(getParentPath(path));
    const file = this.findItem(path) ?? this.createItem(parent.id, getBaseName(path));
    return this.setContent(file, bytes, modifiedAt);
  }

  readFile(path: string): Uint8Array | null {
    return this.findItem(path)?.content?.bytes ?? null;
  }

  /** Creates the missing directories of `path`. */
  createDirectory(path: string, baseId = ROOT_ID): StoredItem {
    if (path === '') return this.requireItem('', baseId);
    const parent = this.createDirectory(getParentPath(path), baseId);
    return this.findItem(path, baseId) ?? this.createItem(parent.id, getBaseName(path));
  }

  moveEntry(sourcePath: string, destinationPath: string): void {
    const parent = this.createDirectory(getParentPath(destinationPath));
    this.moveItem(this.requireItem(sourcePath), parent.id, getBaseName(destinationPath));
  }

  deleteEntry(path: string): void {
    this.deleteItem(this.requireItem(path));
  }

  findItem(path: string, baseId = ROOT_ID): StoredItem | undefined {
    if (path === '') {
      const item = this.items.get(baseId);
      const isDeleted = item && [item, ...this.listAncestors(item)].some((each) => each.isDeleted);
      return isDeleted ? undefined : item;
    }
    const parent = this.findItem(getParentPath(path), baseId);
    const name = getBaseName(path).toLowerCase();
    return parent && this.listChildren(parent.id).find((item) => item.name.toLowerCase() === name);
  }

  requireItem(path: string, baseId = ROOT_ID): StoredItem {
    const item = this.findItem(path, baseId);
    if (!item) throw new GraphError(404, 'itemNotFound');
    return item;
  }

  listChildren(parentId: string): StoredItem[] {
    return [...this.items.values()].filter((item) => item.parentId === parentId && !item.isDeleted);
  }

  listAncestors({ parentId }: StoredItem): StoredItem[] {
    const parent = parentId === null ? undefined : this.items.get(parentId);
    return parent ? [parent, ...this.listAncestors(parent)] : [];
  }

  listChangesAfter(sequence: number): StoredItem[] {
    return [...this.items.values()]
      .filter((item) => item.sequence > sequence)
      .sort((left, right) => left.sequence - right.sequence);
  }

  getSequence(): number {
    return this.sequence;
  }

  /** Creates a directory, which `setContent` turns into a file. */
  createItem(parentId: string, name: string): StoredItem {
    this.assertNameAvailable(parentId, name);
    return this.insertItem(parentId, name);
  }

  setContent(item: StoredItem, bytes: Uint8Array, modifiedAt = Date.now()): StoredItem {
    const content = { bytes, hash: computeQuickXorHash(bytes), sequence: this.sequence };
    return this.recordChange({ ...item, content, modifiedAt });
  }

  moveItem(item: StoredItem, parentId: string, name: string): StoredItem {
    this.assertNameAvailable(parentId, name, item.id);
    const ancestorIds = this.listAncestors(item).map(({ id }) => id);
    const formerAncestorIds = [...new Set([...item.formerAncestorIds, ...ancestorIds])];
    return this.recordChange({ ...item, parentId, name, formerAncestorIds });
  }

  /** The descendants of a deleted directory get no change of their own. */
  deleteItem(item: StoredItem): void {
    this.recordChange({ ...item, isDeleted: true });
  }

  /** Gives `item` a new eTag and puts it in the next delta. */
  recordChange(item: Omit<StoredItem, 'sequence'>): StoredItem {
    this.sequence += 1;
    const changedItem = { ...item, sequence: this.sequence };
    this.items.set(item.id, changedItem);
    return changedItem;
  }

  assertNameAvailable(parentId: string, name: string, ownId?: string): void {
    if (FORBIDDEN_NAME_PATTERN.test(name)) throw new GraphError(400, 'invalidRequest');
    if (this.requireItem('', parentId).content) throw new GraphError(400, 'invalidRequest');
    const sibling = this.findItem(name, parentId);
    if (sibling && sibling.id !== ownId) throw new GraphError(409, 'nameAlreadyExists');
  }

  private insertItem(parentId: string | null, name: string): StoredItem {
    return this.recordChange({
      id: `${DRIVE_ID}!${this.sequence}`,
      parentId,
      name,
      content: null,
      modifiedAt: Date.now(),
      isDeleted: false,
      formerAncestorIds: [],
    });
  }
}
