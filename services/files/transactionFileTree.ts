import type { Sandbox, SandboxPath } from '@/platform/sandbox';
import type { SqlExecutor } from '@/platform/sqlite';
import { getOnlyItem } from '@/services/common/getOnlyItem';
import { recordConflict, swapConflictOriginals } from '@/services/conflicts/conflictTable';
import {
  recordVersions,
  recordVersionsBeforeEdits,
  transferVersions,
  type VersionReason,
} from '@/services/history/versionTable';
import {
  queueCopies,
  queueCreations,
  queueDeletions,
  queueEdits,
  queueMoves,
  swapRecords,
} from '@/services/sync/uploadQueue';

import { areBytesEqual } from './bytes';
import {
  copyContents,
  deleteEntryRows,
  getNextEntryId,
  insertEntries,
  readContent,
  selectDescendantIds,
  updateDescendantPaths,
  updateEntryPaths,
  writeContents,
} from './entryTable';
import { FileReader } from './fileReader';
import type {
  EntryMove,
  FileEdit,
  FileSnapshot,
  LockedFileTree,
  NewFile,
  VaultEntry,
} from './fileStore';
import { getBaseName, isNotePath, isTrashedPath, rebasePath } from './paths';
import { requireSandboxFile } from './sandboxFiles';
import { isStoredInDatabase } from './storagePolicy';
import { findAvailablePath, findRecoveryPath, getConflictPath } from './uniquePaths';
import { assertPathsOutside, assertWritablePath, prepareDestinations } from './writablePaths';

/** The file tree as one open transaction sees it. `LockedFileTree` documents the methods. */
export class TransactionFileTree extends FileReader implements LockedFileTree {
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
      await this.editFiles([{ current: { entry, bytes: base.bytes }, bytes }]);
      return this.requireEntry(entry.id);
    }

    const copy = await this.createFile(await this.findConflictPath(entry.path), bytes);
    await recordConflict(this.executor, copy, entry.id, base.bytes);
    return this.requireEntry(copy.id);
  }

  async editFiles(edits: readonly FileEdit[]): Promise<void> {
    if (edits.length === 0) return;
    await recordVersionsBeforeEdits(
      this.executor,
      edits.map(({ current, bytes }) => ({
        entryId: current.entry.id,
        removedByteCount: current.bytes.length - bytes.length,
      })),
    );
    await this.storeEdits(edits);
  }

  async replaceFile(current: FileSnapshot, bytes: Uint8Array, reason: VersionReason) {
    if (areBytesEqual(current.bytes, bytes)) return current.entry;
    await recordVersions(this.executor, [current.entry.id], reason);
    await this.storeEdits([{ current, bytes }]);
    return this.requireEntry(current.entry.id);
  }

  /** Creates a deleted file again with its history. A note from the trash goes to the root. */
  async recreateFile(deletedEntryId: number, oldPath: string, bytes: Uint8Array) {
    const path = isTrashedPath(oldPath) && isNotePath(oldPath) ? getBaseName(oldPath) : oldPath;
    const entry = await this.createFile(await findRecoveryPath(this, path), bytes);
    await transferVersions(this.executor, deletedEntryId, entry.id);
    return entry;
  }

  async createFile(path: string, bytes: Uint8Array): Promise<VaultEntry> {
    return this.requireEntry(await this.createFiles([{ path, bytes }]));
  }

  async createFiles(newFiles: readonly NewFile[]): Promise<number> {
    const firstId = await this.createEntries(
      newFiles.map(({ path, bytes }) => ({ path, isDirectory: false, sizeBytes: bytes.length })),
    );
    const contents = newFiles.map(({ bytes }, index) => ({ entryId: firstId + index, bytes }));
    await writeContents(this.executor, contents, Date.now());
    await queueCreations(this.executor, contents);
    return firstId;
  }

  async importFile(path: string, sourcePath: SandboxPath): Promise<VaultEntry> {
    const { sizeBytes } = await requireSandboxFile(this.sandbox, sourcePath);
    if (isStoredInDatabase(path, sizeBytes)) {
      return this.createFile(path, await this.sandbox.readFile(sourcePath));
    }

    const entryId = await this.createEntries([{ path, isDirectory: false, sizeBytes }]);
    const stagedPath: SandboxPath = `${this.stagingPath}/${entryId}`;
    await this.sandbox.copyFile(sourcePath, stagedPath);
    await queueCreations(this.executor, [{ entryId, stagedPath }]);
    return this.requireEntry(entryId);
  }

  async createDirectory(path: string): Promise<VaultEntry> {
    const entryId = await this.createEntries([{ path, isDirectory: true, sizeBytes: 0 }]);
    await queueCreations(this.executor, [{ entryId }]);
    return this.requireEntry(entryId);
  }

  async moveEntry(entryId: number, destinationPath: string): Promise<VaultEntry> {
    await this.moveEntries([{ entry: await this.requireEntry(entryId), destinationPath }]);
    return this.requireEntry(entryId);
  }

  async moveEntries(moves: readonly EntryMove[]): Promise<void> {
    const requests = moves
      .filter(({ entry, destinationPath }) => entry.path !== destinationPath.normalize('NFC'))
      .map(({ entry, destinationPath }) => ({
        id: entry.id,
        sourcePath: entry.path,
        path: destinationPath,
        isDirectory: entry.kind === 'directory',
      }));
    if (requests.length === 0) return;
    const sourcePaths = requests.map(({ sourcePath }) => sourcePath);
    sourcePaths.forEach(assertWritablePath);
    const roots = await prepareDestinations(this, requests);
    assertPathsOutside([...sourcePaths, ...roots.map(({ path }) => path)], sourcePaths);

    const rootIds = roots.map(({ id }) => id);
    const directoryMoves = roots
      .filter(({ isDirectory }) => isDirectory)
      .map(({ sourcePath, path }) => ({ sourcePath, destinationPath: path }));
    await updateEntryPaths(this.executor, roots);
    const descendantIds = await updateDescendantPaths(this.executor, directoryMoves);
    await queueMoves(this.executor, rootIds);
    this.reportChanges([...rootIds, ...descendantIds]);
  }

  async copyEntry(entryId: number, destinationPath: string): Promise<VaultEntry> {
    const root = await this.requireEntry(entryId);
    const rootPath = getOnlyItem(await prepareDestinations(this, [{ path: destinationPath }])).path;
    assertPathsOutside([rootPath], [root.path]);

    const descendants = root.kind === 'directory' ? await this.listDescendants(root.path) : [];
    const firstId = await getNextEntryId(this.executor);
    const modifiedAt = Date.now();
    const copies = [root, ...descendants].map(({ id, path, kind, sizeBytes }, index) => ({
      id: firstId + index,
      originalId: id,
      path: rebasePath(path, root.path, rootPath),
      isDirectory: kind === 'directory',
      sizeBytes,
      modifiedAt,
    }));

    await insertEntries(this.executor, copies);
    await copyContents(this.executor, copies);
    await queueCopies(this.executor, copies);
    this.reportChanges(copies.map(({ id }) => id));
    return this.requireEntry(firstId);
  }

  async deleteEntry(entryId: number): Promise<void> {
    await this.deleteEntries(await this.getEntries([entryId]));
  }

  async deleteEntries(entries: readonly VaultEntry[]): Promise<void> {
    if (entries.length === 0) return;
    for (const { path } of entries) assertWritablePath(path);

    const directoryPaths = entries
      .filter(({ kind }) => kind === 'directory')
      .map(({ path }) => path);
    const descendantIds = await selectDescendantIds(this.executor, directoryPaths);
    const entryIds = [...entries.map(({ id }) => id), ...descendantIds];
    await queueDeletions(this.executor, entryIds);
    await this.removeEntries(entryIds);
  }

  /** Removes the rows, and keeps the text of notes in version history. */
  async removeEntries(entryIds: readonly number[]) {
    await recordVersions(this.executor, entryIds, 'deleted');
    await deleteEntryRows(this.executor, entryIds);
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

  private async storeEdits(edits: readonly FileEdit[]): Promise<void> {
    const changes = edits.map(({ current, bytes }) => ({
      entryId: current.entry.id,
      previousBytes: current.bytes,
      bytes,
    }));
    await queueEdits(this.executor, changes);
    await writeContents(this.executor, changes, Date.now());
    this.reportChanges(changes.map(({ entryId }) => entryId));
  }

  /** Gives the entries consecutive ids, and returns the first. */
  private async createEntries(
    requests: readonly { path: string; isDirectory: boolean; sizeBytes: number }[],
  ): Promise<number> {
    const destinations = await prepareDestinations(this, requests);
    const firstId = await getNextEntryId(this.executor);
    const modifiedAt = Date.now();
    const entries = destinations.map((entry, index) => ({
      ...entry,
      id: firstId + index,
      modifiedAt,
    }));
    await insertEntries(this.executor, entries);
    this.reportChanges(entries.map(({ id }) => id));
    return firstId;
  }
}
