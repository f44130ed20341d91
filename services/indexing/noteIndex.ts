import { Mutex } from 'async-mutex';

import { TimeSlice } from '@/services/common/timeSlice';
import type { Database } from '@/services/database/database';
import type { VaultEvents } from '@/services/vaults/vaultEvents';

import { INDEX_VERSION, RESET_INDEX_SQL } from './derivedSchema';
import {
  countQueuedNotes,
  dequeueNotes,
  prioritizeNotes,
  type QueueScope,
  readQueuedNotes,
} from './indexQueue';
import { mergeSegments, writeIndexChanges } from './indexWriter';
import { type IndexChange, prepareIndexChange } from './noteRecords';

/** How long the vault must be unchanged before large edits are indexed and failures retried. */
const DEFERRED_INDEXING_DELAY_MS = 8000;
/** Each batch adds an FTS segment that repeats the common tokens. Merging removes the repetition. */
const BATCHES_PER_MERGE = 50;

interface NoteIndexDependencies {
  database: Database;
  events: VaultEvents;
}

/**
 * Maintains the tables behind search, previews, links and tags. Triggers queue a note in the
 * transaction that changes it, so indexing resumes after a crash with at most one batch repeated.
 */
export class NoteIndex {
  private readonly batchMutex = new Mutex();
  private readonly backgroundMutex = new Mutex();
  private deferredTimer: ReturnType<typeof setTimeout> | undefined;
  private isRunScheduled = false;
  private isStopped = false;
  private unmergedBatchCount = 0;

  constructor(private readonly dependencies: NoteIndexDependencies) {}

  /** Resolves when the derived tables exist. Queued notes are then indexed in the background. */
  async start(): Promise<void> {
    const { database, events } = this.dependencies;
    const [row] = await database.selectRows<{ version: number }>('SELECT version FROM index_state');
    if (row?.version !== INDEX_VERSION) await this.resetTables();
    events.on('entriesChanged', this.scheduleIndexing);
    this.scheduleIndexing();
  }

  /** Resolves when the index no longer uses the database. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.dependencies.events.off('entriesChanged', this.scheduleIndexing);
    await this.backgroundMutex.runExclusive(() => clearTimeout(this.deferredTimer));
    await this.batchMutex.waitForUnlock();
  }

  /** Resolves when every change made before the call is indexed. */
  waitUntilIdle(): Promise<void> {
    return this.drainQueue('all');
  }

  /** Like `waitUntilIdle`, but skips new notes that are not in `entryIds` and have no `fragments`. */
  async waitForNotes(entryIds: readonly number[], fragments: readonly string[]): Promise<void> {
    await prioritizeNotes(this.dependencies.database, entryIds, fragments);
    await this.drainQueue('highestPriority');
  }

  /** Discards the index and resolves when it is complete again. Notes are not affected. */
  async rebuild(): Promise<void> {
    await this.batchMutex.runExclusive(() => this.resetTables());
    this.dependencies.events.emit('indexChanged');
    await this.waitUntilIdle();
  }

  getPendingCount(): Promise<number> {
    return countQueuedNotes(this.dependencies.database);
  }

  /** One line of plain text for each of `entryIds` that is an indexed note. */
  async getPreviews(entryIds: readonly number[]): Promise<Map<number, string>> {
    const rows = await this.dependencies.database.selectRows<{ entryId: number; preview: string }>(
      `SELECT entry_id AS entryId, preview FROM indexed_notes
       WHERE entry_id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(entryIds)],
    );
    return new Map(rows.map(({ entryId, preview }) => [entryId, preview]));
  }

  private readonly scheduleIndexing = () => {
    if (this.isRunScheduled) return;
    this.isRunScheduled = true;
    this.runInBackground('exceptLargeEdits');
  };

  private runInBackground(scope: QueueScope): void {
    void this.backgroundMutex.runExclusive(async () => {
      this.isRunScheduled = false;
      clearTimeout(this.deferredTimer);
      // A failure, such as a full disk, leaves its notes queued for the deferred run.
      const isComplete = await this.drainQueue(scope)
        .then(async () => this.isStopped || (await this.getPendingCount()) === 0)
        .catch(() => false);
      if (isComplete) return;
      this.deferredTimer = setTimeout(
        () => this.runInBackground('all'),
        DEFERRED_INDEXING_DELAY_MS,
      );
    });
  }

  private async drainQueue(scope: QueueScope): Promise<void> {
    const slice = new TimeSlice();
    let hasMore = true;
    while (hasMore) {
      hasMore = await this.batchMutex.runExclusive(
        async () =>
          (await this.indexNextBatch(scope, slice)) || this.mergeNextSegments(scope, slice),
      );
    }
  }

  /** Returns false when no merge is due. A caller that waits for particular notes skips it. */
  private async mergeNextSegments(scope: QueueScope, slice: TimeSlice): Promise<boolean> {
    const isDue = this.unmergedBatchCount >= BATCHES_PER_MERGE;
    if (!isDue || scope === 'highestPriority' || this.isStopped) return false;
    await slice.yieldIfExpired();
    const hasMore = await this.dependencies.database.runTransaction(mergeSegments);
    if (!hasMore) this.unmergedBatchCount = 0;
    return hasMore;
  }

  /** Returns false when no note in `scope` is queued, or the index has stopped. */
  private async indexNextBatch(scope: QueueScope, slice: TimeSlice): Promise<boolean> {
    const notes = this.isStopped ? [] : await readQueuedNotes(this.dependencies.database, scope);
    if (notes.length === 0) return false;

    // Parsing happens outside the transaction, so that it does not block autosave or queries.
    const changes: IndexChange[] = [];
    for (const note of notes) {
      if (this.isStopped) return false;
      changes.push(await prepareIndexChange(note, slice));
    }
    await this.dependencies.database.runTransaction(async (transaction) =>
      writeIndexChanges(transaction, await dequeueNotes(transaction, changes)),
    );
    this.unmergedBatchCount++;
    this.dependencies.events.emit('indexChanged');
    return true;
  }

  private resetTables(): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) =>
      transaction.runScript(RESET_INDEX_SQL),
    );
  }
}
