import { NoteTooLargeError } from '@/services/downloads/downloads';
import { insertContents } from '@/services/files/entryTable';
import { MAX_NOTE_BYTES } from '@/services/files/fileStore';
import { isVisibleNotePath } from '@/services/files/paths';

import { isolateFailure, runConcurrentTasks } from '../cycleTasks';
import { createAbsenceError } from '../failureLog';
import type { SyncContext } from '../syncContext';
import { getRecords, requireSourcePath, selectRecordIds, type SyncRecord } from '../syncRecords';
import { type Download, DownloadBuffer } from './downloadBuffer';
import { reconcileContent } from './reconcileContent';

/** Reads the stale files that have local content. Sending any change depends on their state. */
export async function downloadChangedFiles(context: SyncContext) {
  const { files, status } = context;
  const records = startDownloads(context, await selectStaleRecords(context, 'hasContent'));

  async function downloadFile(record: SyncRecord) {
    const bytes = await readSourceFile(context, record);
    const hasChanged = await files.runSyncTransaction((tree, transaction) =>
      reconcileContent(tree, transaction, record.id, bytes),
    );
    if (hasChanged) status.incrementCounter('downloadedCount', 1);
  }

  await runConcurrentTasks(context, records, async (record) => {
    await isolateFailure(context, record, 'download', () => downloadFile(record));
    status.advanceProgress(1);
  });
}

/**
 * Reads the files that have never been downloaded. A first sync can take many minutes, so this
 * stops early when another cycle is requested. That cycle uploads its edit and then continues.
 */
export async function downloadNewFiles(context: SyncContext) {
  const { status } = context;
  const staleRecords = await selectStaleRecords(context, 'NOT hasContent');
  const readNoteCount = status.getStatus().foundNoteCount - countVisibleNotes(staleRecords);
  status.updateCounters({ readNoteCount: Math.max(0, readNoteCount) });

  const buffer = new DownloadBuffer((downloads) => commitNewFiles(context, downloads));
  try {
    await runConcurrentTasks(context, startDownloads(context, staleRecords), async (record) => {
      if (context.isNextCycleRequested()) return;
      const bytes = await isolateFailure(context, record, 'download', () =>
        readSourceFile(context, record),
      );
      if (bytes) await buffer.addDownload({ record, bytes });
    });
  } finally {
    await buffer.flush();
  }
}

async function selectStaleRecords({ database }: SyncContext, condition: string) {
  const recordIds = await selectRecordIds(
    database,
    `is_stale AND path IS NOT NULL AND ${condition} ORDER BY source_modified_at DESC`,
  );
  return getRecords(database, recordIds);
}

/** Reports the phase, and returns the records that have not already failed. */
function startDownloads({ failures, status }: SyncContext, staleRecords: readonly SyncRecord[]) {
  const records = staleRecords.filter((record) => !failures.hasFailed(record));
  if (records.length > 0) status.startPhase('downloading', records.length);
  return records;
}

function countVisibleNotes(records: readonly SyncRecord[]): number {
  return records.filter(({ sourcePath }) => sourcePath && isVisibleNotePath(sourcePath)).length;
}

async function readSourceFile({ database, source, signal }: SyncContext, record: SyncRecord) {
  const { id, sourceSizeBytes, itemId } = record;
  const sourcePath = requireSourcePath(record);
  if (sourceSizeBytes > MAX_NOTE_BYTES) {
    throw new NoteTooLargeError({ path: sourcePath, sizeBytes: sourceSizeBytes });
  }
  const bytes = await source.readFile(sourcePath, signal, itemId);
  if (!bytes) throw createAbsenceError(sourcePath);
  // The file changed after it was listed, so the validator does not describe `bytes`.
  if (bytes.length !== sourceSizeBytes) {
    await database.runStatement('UPDATE sync_records SET validator = NULL WHERE id = ?', [id]);
  }
  return bytes;
}

async function commitNewFiles({ files, status }: SyncContext, downloads: readonly Download[]) {
  const contents = downloads.map(({ record, bytes }) => ({ entryId: record.entryId, bytes }));
  await files.runSyncTransaction(async (tree, transaction) => {
    const entryIds = await insertContents(transaction, contents);
    await transaction.runStatement(
      'UPDATE sync_records SET is_stale = FALSE WHERE entry_id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(entryIds)],
    );
    tree.reportChanges(entryIds);
  });
  status.advanceProgress(downloads.length);
  status.incrementCounter('downloadedCount', downloads.length);
  status.incrementCounter(
    'readNoteCount',
    countVisibleNotes(downloads.map(({ record }) => record)),
  );
}
