import { SourceError } from '@/services/sources/sourceError';

import { markClean } from '../recordUpdates';
import type { SyncContext } from '../syncContext';
import { getRecord, requireSourcePath, type SyncRecord } from '../syncRecords';
import {
  findIntermediatePath,
  findReadyTargetPath,
  type PushResult,
  recordLocation,
  reserveSourcePath,
} from './targetPaths';

/** Creating a directory can be repeated, so a lost response needs no recovery. */
export async function pushNewDirectory(
  { database, files, source }: SyncContext,
  { id, entryId }: SyncRecord,
): Promise<PushResult> {
  const path = await database.runTransaction((transaction) => reserveSourcePath(transaction, id));
  if (path === null) return 'blocked';
  await source.createDirectory(path);
  await files.runSyncTransaction(async (tree, transaction) => {
    await markClean(transaction, id);
    if (entryId) tree.reportChanges([entryId]);
  });
  return 'done';
}

/** Sends the pending move of an entry, if it has one. */
export async function pushMove(context: SyncContext, recordId: number): Promise<PushResult> {
  const move = await context.database.runTransaction(async (transaction) => {
    const record = await getRecord(transaction, recordId);
    if (!record?.path || !record.isMoved) return null;
    return { record, targetPath: await findReadyTargetPath(transaction, record) };
  });
  if (!move) return 'done';
  if (move.targetPath === null) return 'blocked';
  await sendMove(context, move.record, move.targetPath);
  return 'done';
}

/** Frees the source path of `record`, which breaks a cycle such as two swapped names. */
export async function moveToIntermediatePath(context: SyncContext, record: SyncRecord) {
  await sendMove(context, record, await findIntermediatePath(context.database, record));
}

async function sendMove(context: SyncContext, record: SyncRecord, destinationPath: string) {
  const { database, files, source } = context;
  const sourcePath = requireSourcePath(record);
  if (record.sentPath !== null) {
    // This code makes the cycle list again, which shows the outcome of the earlier move.
    throw new SourceError('notFound', `"${sourcePath}" may have moved to "${record.sentPath}"`);
  }
  if (sourcePath !== destinationPath) {
    await database.runStatement('UPDATE sync_records SET sent_path = ? WHERE id = ?', [
      destinationPath,
      record.id,
    ]);
    await source.moveEntry(sourcePath, destinationPath, record.isDirectory);
  }
  await files.runSyncTransaction(async (tree, transaction) => {
    await recordLocation(transaction, record.id, destinationPath);
    if (record.entryId) tree.reportChanges([record.entryId]);
  });
}
