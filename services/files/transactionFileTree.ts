import type { Sandbox, SandboxPath } from '@/platform/sandbox';
import type { SqlExecutor } from '@/platform/sqlite';
import { recordConflict, swapConflictOriginals } from '@/services/conflicts/conflictTable';
import {
  recordVersionBeforeEdit,
  recordVersions,
  transferVersions,
  type VersionReason,
} from '@/services/history/versionTable';
import {
  queueCopies,
  queueCreation,
  queueDeletions,
  queueEdit,
  queueMove,
  swapRecords,
} from '@/services/sync/uploadQueue';

import { areBytesEqual } from './bytes';
import {
  getNextEntryId,
  insertEntries,
  readContent,
  updateEntryPaths,
  writeContent,
} from './entryTable';
import { FileReader } from './fileReader';
import { type FileSnapshot, type FileTree, PathCollisionError, type VaultEntry } from './fileStore';
import {
  getBaseName,
  getParentPath,
  getPathKey,
  isDescendantPath,
  isNotePath,
  isTrashedPath,
  joinPath,
  OBSIDIAN_DIRECTORY_PATH,
  rebasePath,
} from './paths';
import { requireSandboxFile } from './sandboxFiles';
import { isStoredInDatabase } from './storagePolicy';
import { findAvailablePath, findRecoveryPath, getConflictPath } from './uniquePaths';

function assertWritablePath(path: string) {
  const segments = getPathKey(path).split('/');
  if (path.includes('\0') || segments.some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`Path "${path}" has a NUL, or an empty or relative segment`);
  }
  if (segments[0] === OBSIDIAN_DIRECTORY_PATH) {
    throw new Error(`Path "${path}" is in the read-only directory ${OBSIDIAN_DIRECTORY_PATH}`);
  }
}

/** The file tree as one open transaction sees it. `FileTree` documents the methods. */
export class TransactionFileTree extends FileReader implements FileTree {
  readonly changedEntryIds = new Set<number>();

  constructor(
    transaction: SqlExecutor,
    private readonly sandbox: Sandbox,
    private readonly stagingPath: SandboxPath,
  ) {
    super(transaction);
  }

  /** Adds `entryIds` to the event that follows the commit. */
  reportChanges(entryIds: readonly number[]) {
    for (const entryId of entryIds) this.changedEntryIds.add(entryId);
  }

  async saveFile(base: FileSnapshot, bytes: Uint8Array): Promise<VaultEntry> {
    const entry = await this.getEntry(base.entry.id);
    if (!entry) return this.recreateFile(base.entry.id, base.entry.path, bytes);

    const storedBytes =
      entry.revision === base.entry.revision
        ? base.bytes
        : await readContent(this.executor, entry.id);
    if (areBytesEqual(storedBytes, bytes)) return entry;
    if (storedBytes === base.bytes || areBytesEqual(storedBytes, base.bytes)) {
      await recordVersionBeforeEdit(this.executor, entry.id, base.bytes.length - bytes.length);
      return this.storeEdit(base, bytes);
    }

    const copy = await this.createFile(await this.findConflictPath(entry.path), bytes);
    await recordConflict(this.executor, copy, entry.id, base.bytes);
    return this.requireEntry(copy.id);
  }

  async replaceFile(current: FileSnapshot, bytes: Uint8Array, reason: VersionReason) {
    if (areBytesEqual(current.bytes, bytes)) return current.entry;
    await recordVersions(this.executor, [current.entry.id], reason);
    return this.storeEdit(current, bytes);
  }

  /** Creates a deleted file again with its history. A note from the trash goes to the root. */
  async recreateFile(deletedEntryId: number, oldPath: string, bytes: Uint8Array) {
    const path = isTrashedPath(oldPath) && isNotePath(oldPath) ? getBaseName(oldPath) : oldPath;
    const entry = await this.createFile(await findRecoveryPath(this, path), bytes);
    await transferVersions(this.executor, deletedEntryId, entry.id);
    return entry;
  }

  async createFile(path: string, bytes: Uint8Array): Promise<VaultEntry> {
    const entryId = await this.insertEntry(path, false, bytes.length);
    await writeContent(this.executor, entryId, bytes, Date.now());
    await queueCreation(this.executor, entryId);
    return this.requireEntry(entryId);
  }

  async importFile(path: string, sourcePath: SandboxPath): Promise<VaultEntry> {
    const file = await requireSandboxFile(this.sandbox, sourcePath);
    if (isStoredInDatabase(path, file.sizeBytes)) {
      return this.createFile(path, await this.sandbox.readFile(sourcePath));
    }

    const entryId = await this.insertEntry(path, false, file.sizeBytes);
    const stagedPath: SandboxPath = `${this.stagingPath}/${entryId}`;
    await this.sandbox.copyFile(sourcePath, stagedPath);
    await queueCreation(this.executor, entryId, stagedPath);
    return this.requireEntry(entryId);
  }

  async createDirectory(path: string): Promise<VaultEntry> {
    const entryId = await this.insertEntry(path, true, 0);
    await queueCreation(this.executor, entryId);
    return this.requireEntry(entryId);
  }

  async moveEntry(entryId: number, destinationPath: string): Promise<VaultEntry> {
    const root = await this.requireEntry(entryId);
    if (root.path === destinationPath.normalize('NFC')) return root;
    assertWritablePath(root.path);

    const path = await this.prepareDestination(destinationPath, entryId);
    const locations = await this.rebaseTree(root, path);
    await updateEntryPaths(this.executor, locations);
    await queueMove(this.executor, entryId);
    this.reportChanges(locations.map(({ id }) => id));
    return this.requireEntry(entryId);
  }

  async copyEntry(entryId: number, destinationPath: string): Promise<VaultEntry> {
    const root = await this.requireEntry(entryId);
    const locations = await this.rebaseTree(root, await this.prepareDestination(destinationPath));
    const firstId = await getNextEntryId(this.executor);
    const modifiedAt = Date.now();
    const copies = locations.map((location, index) => ({
      ...location,
      id: firstId + index,
      originalId: location.id,
      modifiedAt,
    }));

    await insertEntries(this.executor, copies);
    await this.executor.runStatement(
      `INSERT INTO contents (entry_id, bytes) SELECT value ->> 'id', bytes
       FROM json_each(?) JOIN contents ON entry_id = value ->> 'originalId'`,
      [JSON.stringify(copies)],
    );
    await queueCopies(this.executor, copies);
    this.reportChanges(copies.map(({ id }) => id));
    return this.requireEntry(firstId);
  }

  async deleteEntry(entryId: number): Promise<void> {
    const root = await this.getEntry(entryId);
    if (!root) return;
    assertWritablePath(root.path);

    const entryIds = (await this.listTree(root)).map(({ id }) => id);
    await queueDeletions(this.executor, entryIds);
    await this.removeEntries(entryIds);
  }

  /** Removes the rows, and keeps the text of notes in version history. */
  async removeEntries(entryIds: readonly number[]) {
    await recordVersions(this.executor, entryIds, 'deleted');
    await this.executor.runStatement(
      'DELETE FROM entries WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(entryIds)],
    );
    this.reportChanges(entryIds);
  }

  /**
   * Exchanges the paths and sync records of two files. Ids and contents stay together, so an open
   * editor keeps its text. The caller makes each content agree with its new record.
   */
  async swapLocations(first: VaultEntry, second: VaultEntry) {
    await updateEntryPaths(this.executor, [
      { id: first.id, path: second.path, isDirectory: false },
      { id: second.id, path: first.path, isDirectory: false },
    ]);
    await swapRecords(this.executor, first.id, second.id);
    await swapConflictOriginals(this.executor, first.id, second.id);
    this.reportChanges([first.id, second.id]);
  }

  findConflictPath(path: string): Promise<string> {
    return findAvailablePath(this, (ordinal) => getConflictPath(path, ordinal));
  }

  private async storeEdit(previous: FileSnapshot, bytes: Uint8Array): Promise<VaultEntry> {
    const entryId = previous.entry.id;
    await queueEdit(this.executor, entryId, previous.bytes);
    await writeContent(this.executor, entryId, bytes, Date.now());
    this.reportChanges([entryId]);
    return this.requireEntry(entryId);
  }

  private async insertEntry(requestedPath: string, isDirectory: boolean, sizeBytes: number) {
    const path = await this.prepareDestination(requestedPath);
    const id = await getNextEntryId(this.executor);
    await insertEntries(this.executor, [
      { id, path, isDirectory, sizeBytes, modifiedAt: Date.now() },
    ]);
    this.reportChanges([id]);
    return id;
  }

  /** Returns `requestedPath` in NFC, with the letter case of the directories that exist. */
  private async prepareDestination(requestedPath: string, movedEntryId?: number): Promise<string> {
    assertWritablePath(requestedPath);
    const parentPath = await this.ensureDirectory(getParentPath(requestedPath));
    const path = joinPath(parentPath, getBaseName(requestedPath).normalize('NFC'));
    const existing = await this.findEntry(path);
    if (existing && existing.id !== movedEntryId) throw new PathCollisionError(path);
    return path;
  }

  private async ensureDirectory(path: string): Promise<string> {
    if (path === '') return path;
    const directory = (await this.findEntry(path)) ?? (await this.createDirectory(path));
    if (directory.kind !== 'directory') throw new PathCollisionError(directory.path);
    return directory.path;
  }

  private async listTree(root: VaultEntry): Promise<VaultEntry[]> {
    return root.kind === 'directory' ? [root, ...(await this.listDescendants(root.path))] : [root];
  }

  /** `root` and then its descendants, each with its path below `destinationPath`. */
  private async rebaseTree(root: VaultEntry, destinationPath: string) {
    if (isDescendantPath(destinationPath, root.path)) {
      throw new Error(`destinationPath "${destinationPath}" is inside "${root.path}"`);
    }
    return (await this.listTree(root)).map(({ id, path, kind, sizeBytes }) => ({
      id,
      path: rebasePath(path, root.path, destinationPath),
      isDirectory: kind === 'directory',
      sizeBytes,
    }));
  }
}
