import { isolateFailure, runConcurrentTasks } from '../cycleTasks';
import type { SyncContext } from '../syncContext';
import { getRecord, isStreamedUpload, selectRecords, type SyncRecord } from '../syncRecords';
import { pushContent } from './pushContent';
import { pushDeletion } from './pushDeletion';
import { moveToIntermediatePath, pushMove, pushNewDirectory } from './pushLocation';
import { pushStreamedFile } from './pushStreamedFile';
import { findBlockingRecord, type PushResult } from './targetPaths';

/** Each one can hold a chunk of several megabytes in memory. */
const MAX_STREAMED_UPLOADS = 2;

/**
 * Sends the pending changes that satisfy `isIncluded`. Their order is not stored: a change that
 * depends on another one reports `blocked`, and is tried again in the next round.
 */
export async function pushChanges(
  context: SyncContext,
  isIncluded: (record: SyncRecord) => boolean,
) {
  const { database, failures, status } = context;
  const pendingRecords = await selectRecords(database, 'is_pending ORDER BY length(path)');
  let records = pendingRecords.filter(
    (record) => isIncluded(record) && !failures.hasFailed(record),
  );
  if (records.length > 0) status.startPhase('uploading', records.length);

  while (records.length > 0) {
    const blockedRecords = await pushRound(context, records);
    const hasNoProgress = blockedRecords.length === records.length;
    if (hasNoProgress && !(await breakDeadlock(context, blockedRecords))) return;
    records = blockedRecords.filter((record) => !failures.hasFailed(record));
  }
}

/** Tries each record once, and returns those that are blocked. */
async function pushRound(context: SyncContext, records: readonly SyncRecord[]) {
  const blockedRecords: SyncRecord[] = [];
  async function tryRecord(record: SyncRecord) {
    const result = await isolateFailure(context, record, 'upload', () =>
      pushRecord(context, record.id),
    );
    if (result === 'blocked') blockedRecords.push(record);
    else context.status.advanceProgress(1);
  }

  const directories = records.filter((record) => record.isDirectory && record.path !== null);
  const streamedFiles = records.filter(isStreamedUpload);
  const otherFiles = records.filter((record) => !record.isDirectory && !isStreamedUpload(record));
  const deletedDirectories = records
    .filter((record) => record.isDirectory && record.path === null)
    .sort((left, right) => (right.sourcePath?.length ?? 0) - (left.sourcePath?.length ?? 0));

  // A directory operation changes the source paths of other records, so it runs alone.
  await runConcurrentTasks(context, directories, tryRecord, 1);
  await runConcurrentTasks(context, otherFiles, tryRecord);
  // These run apart from moves, because a copy reads its original at the source.
  await runConcurrentTasks(
    context,
    streamedFiles,
    tryRecord,
    Math.min(context.source.maxConcurrency, MAX_STREAMED_UPLOADS),
  );
  await runConcurrentTasks(context, deletedDirectories, tryRecord, 1);
  return blockedRecords;
}

async function pushRecord(context: SyncContext, recordId: number): Promise<PushResult> {
  const record = await getRecord(context.database, recordId);
  if (!record) return 'done';
  if (record.entryId === null) return pushDeletion(context, record);
  // The next cycle reads the file first.
  if (record.isStale && record.hasContent) return 'done';

  if (record.isDirty && (await pushDirtyEntry(context, record)) === 'blocked') return 'blocked';
  // A move that the user makes during the upload stays pending for the next `pushChanges`.
  return record.isMoved ? pushMove(context, recordId) : 'done';
}

function pushDirtyEntry(context: SyncContext, record: SyncRecord): Promise<PushResult> {
  if (record.isDirectory) return pushNewDirectory(context, record);
  return record.hasContent ? pushContent(context, record.id) : pushStreamedFile(context, record);
}

/** Returns false when the records only wait for changes that have failed. */
async function breakDeadlock(context: SyncContext, blockedRecords: readonly SyncRecord[]) {
  const blockedIds = new Set(blockedRecords.map(({ id }) => id));
  for (const record of blockedRecords) {
    const blockingRecord = await findBlockingRecord(context.database, record);
    if (!blockingRecord || !blockedIds.has(blockingRecord.id)) continue;
    await isolateFailure(context, blockingRecord, 'upload', () =>
      moveToIntermediatePath(context, blockingRecord),
    );
    return true;
  }
  return false;
}
