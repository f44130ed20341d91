import type { SqlExecutor } from '@/platform/sqlite';
import { insertContents } from '@/services/files/entryTable';
import { MAX_NOTE_BYTES } from '@/services/files/fileStore';
import { isVisibleNotePath } from '@/services/files/paths';
import type { TransactionFileTree } from '@/services/files/transactionFileTree';
import { SourceError } from '@/services/sources/sourceError';

import { createAbsenceError } from '../failureLog';
import { isolateFailure, runTasks, type SyncContext } from '../syncContext';
import { selectRecords, type SyncRecord } from '../syncRecords';
import { type Download, DownloadBuffer } from './downloadBuffer';
import { reconcileContent } from './reconcileContent';

/** Reads the stale files that have local content. Sending any change depends on their state. */
export async function downloadChangedFiles(context: SyncContext) {
  await downloadRecords(context, await selectStaleRecords(context, 'hasContent'), () => false);
}

/**
 * Reads the files that have never been downloaded. A first sync can take many minutes, so this
 * stops early when another cycle is requested. That cycle uploads its edit and then continues.
 */
export async function downloadNewFiles(context: SyncContext) {
  const { status } = context;
  const records = await selectStaleRecords(context, 'NOT hasContent');
  const readNoteCount = Math.max(0, status.getStatus().foundNoteCount - countNotes(records));
  status.updateCounters({ readNoteCount });
  await downloadRecords(context, records, context.isNextCycleRequested);
}

function selectStaleRecords({ database }: SyncContext, condition: string) {
  return selectRecords(
    database,
    `is_stale AND path IS NOT NULL AND ${condition} ORDER BY source_modified_at DESC`,
  );
}

function countNotes(records: readonly SyncRecord[]): number {
  return records.filter(({ sourcePath }) => sourcePath && isVisibleNotePath(sourcePath)).length;
}

async function downloadRecords(
  context: SyncContext,
  staleRecords: readonly SyncRecord[],
  shouldStop: () => boolean,
) {
  const records = staleRecords.filter((record) => !context.failures.hasFailed(record));
  if (records.length === 0) return;
  context.status.startPhase('downloading', records.length);

  const buffer = new DownloadBuffer((downloads) => commitDownloads(context, downloads));
  try {
    await runTasks(context, records, async (record) => {
      if (shouldStop()) return;
      const bytes = await isolateFailure(context, record, 'download', () =>
        readSourceFile(context, record),
      );
      if (bytes) await buffer.addDownload({ record, bytes });
    });
  } finally {
    await buffer.flush();
  }
}

async function readSourceFile({ source, signal }: SyncContext, record: SyncRecord) {
  const { sourcePath, sourceSizeBytes, itemId } = record;
  if (sourceSizeBytes > MAX_NOTE_BYTES) {
    throw new SourceError(
      'tooLarge',
      `"${sourcePath}" has ${sourceSizeBytes} bytes, expected at most ${MAX_NOTE_BYTES}`,
    );
  }
  const bytes = sourcePath === null ? null : await source.readFile(sourcePath, signal, itemId);
  if (!bytes) throw createAbsenceError(sourcePath);
  return bytes;
}

async function commitDownloads({ files, status }: SyncContext, downloads: readonly Download[]) {
  const firstDownloads = downloads.filter(({ record }) => !record.hasContent);
  let changedCount = 0;
  await files.runSyncTransaction(async (tree, transaction) => {
    await storeFirstDownloads(tree, transaction, firstDownloads);
    for (const { record, bytes } of downloads) {
      if (record.hasContent && (await reconcileContent(tree, transaction, record.id, bytes))) {
        changedCount++;
      }
      // The file changed after it was listed, so the validator does not describe `bytes`.
      if (bytes.length !== record.sourceSizeBytes) {
        await transaction.runStatement('UPDATE sync_records SET validator = NULL WHERE id = ?', [
          record.id,
        ]);
      }
    }
  });
  status.advanceProgress(downloads.length);
  status.incrementCounter('downloadedCount', firstDownloads.length + changedCount);
  status.incrementCounter('readNoteCount', countNotes(firstDownloads.map(({ record }) => record)));
}

async function storeFirstDownloads(
  files: TransactionFileTree,
  transaction: SqlExecutor,
  downloads: readonly Download[],
) {
  if (downloads.length === 0) return;
  const entryIds = await insertContents(
    transaction,
    downloads.map(({ record, bytes }) => ({ entryId: record.entryId, bytes })),
  );
  await transaction.runStatement(
    'UPDATE sync_records SET is_stale = FALSE WHERE entry_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entryIds)],
  );
  files.reportChanges(entryIds);
}
