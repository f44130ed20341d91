import { Mutex } from 'async-mutex';

import type { SqlExecutor } from '@/platform/sqlite';
import { visitInSlices } from '@/services/common/visitInSlices';
import { waitForTimeout } from '@/services/common/waitForTimeout';
import { selectNumber } from '@/services/database/queries';
import type { FileStore } from '@/services/files/fileStore';
import type { VaultEvents } from '@/services/vaults/vaultEvents';

import { executeTaskBatch, type FileTask } from './fileTasks';

/** An operation is divided into this many batches, within the limits on their size. */
const PROGRESS_STEP_COUNT = 5;
const MIN_BATCH_SIZE = 20;
/** Bounds the time for which one transaction keeps reads and autosave waiting. */
const MAX_BATCH_SIZE = 100;

interface FileTaskQueueDependencies {
  database: SqlExecutor;
  files: FileStore;
  events: VaultEvents;
  /** Commits unsaved editor text, so that tasks act on the latest content. */
  flushOpenNotes(): Promise<void>;
}

interface LinkUpdateOffer {
  linkCount: number;
  noteCount: number;
}

interface FileTaskProgress {
  type: FileTask['type'];
  completedCount: number;
  totalCount: number;
}

/** The link updates for a large directory are megabytes of JSON. */
async function serializeTasks(tasks: readonly FileTask[]): Promise<string> {
  const taskJsons: string[] = [];
  await visitInSlices(tasks, (task) => taskJsons.push(JSON.stringify(task)));
  return `[${taskJsons.join()}]`;
}

/**
 * Runs file tasks in batches. A task leaves the queue in the transaction that applies it, so after
 * a restart `resumeTasks` runs each remaining task exactly once. `updateLinks` tasks change notes
 * that the user did not select, so they stay queued until they are confirmed or discarded.
 */
export class FileTaskQueue {
  private readonly mutex = new Mutex();
  private progress: FileTaskProgress | null = null;
  private isStopped = false;

  constructor(private readonly dependencies: FileTaskQueueDependencies) {}

  /** Calls `planTasks` after all earlier tasks have run, then runs the tasks that it returns. */
  runTasks(planTasks: () => Promise<FileTask[]>): Promise<void> {
    return this.updateQueue(async () => {
      await this.dependencies.flushOpenNotes();
      await this.dependencies.database.runStatement(
        `INSERT INTO file_tasks (json, is_confirmed)
         SELECT value, value ->> 'type' != 'updateLinks' FROM json_each(?)`,
        [await serializeTasks(await planTasks())],
      );
    });
  }

  resumeTasks(): Promise<void> {
    return this.mutex.runExclusive(() => this.drainQueue());
  }

  /** Null when no link update is waiting, or the moves that it belongs to have not finished. */
  async getLinkUpdateOffer(): Promise<LinkUpdateOffer | null> {
    const [offer] = await this.dependencies.database.selectRows<LinkUpdateOffer>(
      `SELECT sum(value ->> 'linkCount') AS linkCount, count(DISTINCT file_tasks.id) AS noteCount
       FROM file_tasks CROSS JOIN json_each(file_tasks.json, '$.replacements')
       WHERE NOT EXISTS (SELECT 1 FROM file_tasks WHERE is_confirmed)`,
    );
    return offer?.noteCount ? offer : null;
  }

  confirmLinkUpdates(): Promise<void> {
    const { database } = this.dependencies;
    return this.updateQueue(() => database.runScript('UPDATE file_tasks SET is_confirmed = 1'));
  }

  discardLinkUpdates(): Promise<void> {
    const { database } = this.dependencies;
    return this.updateQueue(() =>
      database.runScript('DELETE FROM file_tasks WHERE NOT is_confirmed'),
    );
  }

  /** Null unless the running tasks need more than one batch. */
  getProgress(): FileTaskProgress | null {
    return this.progress;
  }

  /** Resolves after the current batch. The remaining tasks stay queued. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.mutex.waitForUnlock();
  }

  private updateQueue(changeRows: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { database, events } = this.dependencies;
      const lastEarlierId = await selectNumber(
        database,
        'SELECT ifnull(max(id), 0) FROM file_tasks',
      );
      await changeRows();
      events.emit('metadataChanged');
      try {
        await this.drainQueue();
      } catch (error) {
        // The caller reports the failure. A task that stayed queued would block all later ones.
        // Only the unanswered link updates of earlier operations remain.
        await database.runStatement('DELETE FROM file_tasks WHERE is_confirmed OR id > ?', [
          lastEarlierId,
        ]);
        throw error;
      }
    });
  }

  private async drainQueue(): Promise<void> {
    const totalCount = await this.countConfirmedTasks();
    if (totalCount === 0) return;

    try {
      await this.runBatches(totalCount);
    } finally {
      this.progress = null;
      this.dependencies.events.emit('metadataChanged');
    }
  }

  private async runBatches(totalCount: number): Promise<void> {
    const stepSize = Math.ceil(totalCount / PROGRESS_STEP_COUNT);
    const batchSize = Math.min(Math.max(stepSize, MIN_BATCH_SIZE), MAX_BATCH_SIZE);
    let completedCount = 0;
    while (!this.isStopped) {
      const tasks = await this.runBatch(batchSize);
      completedCount += tasks.length;
      if (!tasks[0] || completedCount === totalCount) return;

      this.progress = { type: tasks[0].type, completedCount, totalCount };
      await waitForTimeout(0);
    }
  }

  private async runBatch(maxTaskCount: number): Promise<FileTask[]> {
    await this.dependencies.flushOpenNotes();
    return this.dependencies.files.runTransaction(async (files, transaction) => {
      const nextTasksSql = 'FROM file_tasks WHERE is_confirmed ORDER BY id LIMIT ?';
      const rows = await transaction.selectRows<{ json: string }>(`SELECT json ${nextTasksSql}`, [
        maxTaskCount,
      ]);
      const tasks = rows.map((row) => JSON.parse(row.json) as FileTask);
      const executedCount = await executeTaskBatch(files, tasks);
      await transaction.runStatement(
        `DELETE FROM file_tasks WHERE id IN (SELECT id ${nextTasksSql})`,
        [executedCount],
      );
      return tasks.slice(0, executedCount);
    });
  }

  private countConfirmedTasks(): Promise<number> {
    const { database } = this.dependencies;
    return selectNumber(database, 'SELECT count(*) FROM file_tasks WHERE is_confirmed');
  }
}
