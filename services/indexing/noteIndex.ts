import { Mutex } from 'async-mutex';

import type { Database } from '@/services/database/database';
import { MAX_INDEXED_NOTE_BYTES } from '@/services/files/fileStore';
import type { VaultEvents } from '@/services/vaults/vaultEvents';

import { INDEX_VERSION, RESET_INDEX_SQL } from './derivedSchema';
import { countQueuedNotes, dequeueNotes, type QueuedNote, readQueuedNotes } from './indexQueue';
import { writeIndexChanges } from './indexWriter';
import { type IndexChange, prepareIndexChange } from './noteRecords';
import { TimeSlice } from './timeSlice';

// Indexing a larger note after every autosave would delay the next autosave, so that waits until
// the vault has been unchanged for `DEFERRED_INDEXING_DELAY_MS`.
const MAX_IMMEDIATE_EDIT_BYTES = 128 * 1024;
const DEFERRED_INDEXING_DELAY_MS = 8000;

interface NoteIndexDependencies {
  database: Database;
  events: VaultEvents;
}

/**
 * Maintains the tables behind search, previews, links and tags. Triggers queue a note in the
 * transaction that changes it, so indexing resumes after a crash with at most one batch repeated.
 */
export class NoteIndex {
  private readonly mutex = new Mutex();
  private deferredTimer: ReturnType<typeof setTimeout> | undefined;
  private isRunScheduled = false;
  private isStopped = false;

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
    await this.mutex.runExclusive(() => clearTimeout(this.deferredTimer));
  }

  /** Resolves when every change made before the call is indexed. */
  waitUntilIdle(): Promise<void> {
    return this.mutex.runExclusive(() => this.drainQueue(MAX_INDEXED_NOTE_BYTES));
  }

  /** Discards the index and resolves when it is complete again. Notes are not affected. */
  async rebuild(): Promise<void> {
    await this.mutex.runExclusive(() => this.resetTables());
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
    this.runInBackground(MAX_IMMEDIATE_EDIT_BYTES);
  };

  private runInBackground(maxEditedBytes: number): void {
    void this.mutex.runExclusive(async () => {
      this.isRunScheduled = false;
      clearTimeout(this.deferredTimer);
      // A failure, such as a full disk, leaves its notes queued for the deferred run.
      const isComplete = await this.drainQueue(maxEditedBytes)
        .then(async () => this.isStopped || (await this.getPendingCount()) === 0)
        .catch(() => false);
      if (isComplete) return;
      this.deferredTimer = setTimeout(
        () => this.runInBackground(MAX_INDEXED_NOTE_BYTES),
        DEFERRED_INDEXING_DELAY_MS,
      );
    });
  }

  private async drainQueue(maxEditedBytes: number): Promise<void> {
    const slice = new TimeSlice();
    while (!this.isStopped) {
      const notes = await readQueuedNotes(this.dependencies.database, maxEditedBytes);
      if (notes.length === 0) return;
      await this.indexBatch(notes, slice);
    }
  }

  private async indexBatch(notes: readonly QueuedNote[], slice: TimeSlice): Promise<void> {
    // Parsing happens outside the transaction, so that it does not block autosave or queries.
    const changes: IndexChange[] = [];
    for (const note of notes) {
      if (this.isStopped) return;
      changes.push(await prepareIndexChange(note, slice));
    }
    await this.dependencies.database.runTransaction(async (transaction) =>
      writeIndexChanges(transaction, await dequeueNotes(transaction, changes)),
    );
    this.dependencies.events.emit('indexChanged');
  }

  private resetTables(): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) =>
      transaction.runScript(RESET_INDEX_SQL),
    );
  }
}
