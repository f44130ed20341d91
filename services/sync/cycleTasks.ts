import { getErrorCode, isFatalError } from './failureLog';
import type { SyncContext } from './syncContext';
import type { SyncRecord } from './syncRecords';
import type { SyncFailure } from './syncStatus';

/**
 * Runs `task` for each item, `concurrency` at a time. After an error or an abort it starts no more
 * tasks, but waits for those that are running, so that no request outlives its cycle.
 */
export async function runConcurrentTasks<Item>(
  { signal, source }: SyncContext,
  items: readonly Item[],
  task: (item: Item) => Promise<void>,
  concurrency = source.maxConcurrency,
) {
  const sharedIterator = items.values();
  const errors: unknown[] = [];

  async function runWorker() {
    for (const item of sharedIterator) {
      if (errors.length > 0 || signal.aborted) return;
      await task(item).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
  if (signal.aborted) throw new Error('The sync cycle was aborted');
}

/** A server can drop the connection over one file, as nginx does for a body that is too large. */
async function isSourceUsable({ source }: SyncContext, error: unknown): Promise<boolean> {
  if (getErrorCode(error) !== 'unreachable') return !isFatalError(error);
  return source.getEntry('').then(
    () => true,
    () => false,
  );
}

/** Logs an error that concerns only `record` and returns null, so that other files continue. */
export async function isolateFailure<Result>(
  context: SyncContext,
  record: SyncRecord,
  operation: SyncFailure['operation'],
  task: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await task();
  } catch (error) {
    if (context.signal.aborted || !(await isSourceUsable(context, error))) throw error;
    context.failures.addFailure(record, operation, error);
    return null;
  }
}
