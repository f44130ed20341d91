import { getIntermediatePath } from '@/services/files/uniquePaths';

import type { SyncContext } from '../syncContext';
import { getRecord, type SyncRecord } from '../syncRecords';
import { findReadyTargetPath, type PushResult, recordLocation } from './targetPaths';

/** Sends the pending creation of a directory, or the pending move of any entry. */
export async function pushLocation(context: SyncContext, recordId: number): Promise<PushResult> {
  const change = await context.database.runTransaction(async (transaction) => {
    const record = await getRecord(transaction, recordId);
    if (!record?.path || (record.sourcePath !== null && !record.isMoved)) return null;
    return { record, targetPath: await findReadyTargetPath(transaction, record) };
  });
  if (!change) return 'done';
  if (change.targetPath === null) return 'blocked';
  await sendLocation(context, change.record, change.targetPath);
  return 'done';
}

/** Frees the source path of `record`, which breaks a cycle such as two swapped names. */
export async function moveToIntermediatePath(context: SyncContext, record: SyncRecord) {
  if (record.sourcePath === null) return;
  await sendLocation(context, record, getIntermediatePath(record.sourcePath, record.id));
}

async function sendLocation(context: SyncContext, record: SyncRecord, destinationPath: string) {
  const { database, files, source } = context;
  if (record.sourcePath === null) {
    await source.createDirectory(destinationPath);
  } else if (record.sourcePath !== destinationPath) {
    await database.runStatement('UPDATE sync_records SET sent_path = ? WHERE id = ?', [
      destinationPath,
      record.id,
    ]);
    await source.moveEntry(record.sourcePath, destinationPath, record.isDirectory);
  }
  await files.runSyncTransaction(async (tree, transaction) => {
    await recordLocation(transaction, record.id, destinationPath);
    if (record.entryId) tree.reportChanges([record.entryId]);
  });
}
