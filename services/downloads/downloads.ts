import type { SandboxPath } from '@/platform/sandbox';
import { selectNumber } from '@/services/database/queries';
import { insertContents } from '@/services/files/entryTable';
import {
  type FileSnapshot,
  MAX_INDEXED_NOTE_BYTES,
  MAX_NOTE_BYTES,
  type VaultEntry,
} from '@/services/files/fileStore';
import { requireSandboxFile } from '@/services/files/sandboxFiles';
import { SourceError } from '@/services/sources/sourceError';
import type { TransferDependencies } from '@/services/sync/syncContext';
import { getRecord, selectRecords } from '@/services/sync/syncRecords';

/** Opened notes that are too large to index and have no pending edit or conflict. */
const EVICTABLE_CONTENT_CONDITION = `entry_id IN (
  SELECT entry_id FROM entries JOIN sync_records ON entry_id = entries.id
  WHERE size_bytes > ${MAX_INDEXED_NOTE_BYTES} AND NOT is_dirty
    AND NOT EXISTS (SELECT 1 FROM conflicts WHERE entries.id IN (copy_entry_id, original_entry_id)))`;

export class NoteTooLargeError extends Error {
  constructor({ path, sizeBytes }: Pick<VaultEntry, 'path' | 'sizeBytes'>) {
    super(`Note "${path}" has ${sizeBytes} bytes, expected at most ${MAX_NOTE_BYTES}`);
    this.name = 'NoteTooLargeError';
  }
}

/** Fetches files on demand. A method that needs the source rejects with `SourceError`. */
export class Downloads {
  private readonly runningFetches = new Map<number, Promise<SandboxPath>>();

  constructor(private readonly dependencies: TransferDependencies) {}

  /** Returns a cached copy of any file, under its own name. */
  fetchFile(entryId: number): Promise<SandboxPath> {
    const runningFetch =
      this.runningFetches.get(entryId) ??
      this.ensureCached(entryId).finally(() => this.runningFetches.delete(entryId));
    this.runningFetches.set(entryId, runningFetch);
    return runningFetch;
  }

  /** Returns a note's content, first storing it in the database if sync has not. */
  async fetchNote(entryId: number): Promise<FileSnapshot> {
    const { files, sandbox } = this.dependencies;
    const snapshot = await files.readFile(entryId);
    if (snapshot) return snapshot;
    const entry = await files.requireEntry(entryId);
    if (entry.sizeBytes > MAX_NOTE_BYTES) throw new NoteTooLargeError(entry);

    // The listed size can be outdated, or that of an iCloud placeholder.
    const { path, sizeBytes } = await requireSandboxFile(sandbox, await this.fetchFile(entryId));
    if (sizeBytes > MAX_NOTE_BYTES) throw new NoteTooLargeError({ ...entry, sizeBytes });

    const bytes = await sandbox.readFile(path);
    await files.runSyncTransaction(async (tree, transaction) => {
      const insertedIds = await insertContents(transaction, [{ entryId, bytes }]);
      if (insertedIds.length === 0) return;
      // A concurrent listing can store a newer validator, so the next sync reads the file again.
      await transaction.runStatement(
        `UPDATE sync_records SET validator = NULL, is_stale = FALSE, staged_path = NULL,
           copied_record_id = NULL
         WHERE entry_id = ?`,
        [entryId],
      );
      tree.reportChanges(insertedIds);
    });
    return this.fetchNote(entryId);
  }

  /** The bytes that `clearCache` would free. */
  async getCacheSize(): Promise<number> {
    const { cache, database } = this.dependencies;
    const noteBytes = await selectNumber(
      database,
      `SELECT total(length(bytes)) FROM contents WHERE ${EVICTABLE_CONTENT_CONDITION}`,
    );
    return noteBytes + (await cache.getSize());
  }

  /** Deletes only what can be downloaded again. */
  async clearCache() {
    const { cache, database } = this.dependencies;
    await database.runStatement(`DELETE FROM contents WHERE ${EVICTABLE_CONTENT_CONDITION}`);
    await cache.deleteFiles();
  }

  private async ensureCached(entryId: number): Promise<SandboxPath> {
    const { cache, files } = this.dependencies;
    const entry = await files.requireEntry(entryId);
    const cachedPath = await cache.findFile(entry);
    return cachedPath ?? cache.storeFile(entry, (path) => this.writeFile(entry, path));
  }

  private async writeFile(entry: VaultEntry, destinationPath: SandboxPath) {
    const { database, files, sandbox, source } = this.dependencies;
    const [record] = await selectRecords(database, 'entry_id = ?', [entry.id]);
    const snapshot = record?.hasContent ? await files.readFile(entry.id) : null;
    if (snapshot) return sandbox.writeFile(destinationPath, snapshot.bytes);
    if (record?.stagedPath) return sandbox.copyFile(record.stagedPath, destinationPath);

    const original = record?.copiedRecordId
      ? await getRecord(database, record.copiedRecordId)
      : record;
    if (!original?.sourcePath) {
      throw new SourceError('notFound', `"${entry.path}" has no file at the source`);
    }
    return source.downloadFile(original.sourcePath, destinationPath);
  }
}
