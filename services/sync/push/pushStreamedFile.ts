import type { SandboxPath } from '@/platform/sandbox';
import { insertContents } from '@/services/files/entryTable';
import { requireSandboxFile } from '@/services/files/sandboxFiles';
import { isStoredInDatabase } from '@/services/files/storagePolicy';
import { findNumberedPath } from '@/services/files/uniquePaths';
import { SourceError } from '@/services/sources/sourceError';
import type { SourceEntry } from '@/services/sources/vaultSource';

import { detachRecords, markClean, setSourceVersion } from '../recordUpdates';
import type { SyncContext } from '../syncContext';
import { getRecord, isStreamedUpload, type SyncRecord } from '../syncRecords';
import { compareStagedFile } from './stagedFiles';
import { type PushResult, reserveSourcePath } from './targetPaths';

interface Upload {
  recordId: number;
  sourcePath: string;
  stagedPath: SandboxPath;
}

/** Sends a new attachment from disk. An attachment is never edited, so nothing is replaced. */
export async function pushStreamedFile(
  context: SyncContext,
  record: SyncRecord,
): Promise<PushResult> {
  const stagedPath = record.stagedPath ?? (await stageCopy(context, record));
  if (stagedPath === null) return 'done';
  const sourcePath = await context.database.runTransaction((transaction) =>
    reserveSourcePath(transaction, record.id),
  );
  if (sourcePath === null) return 'blocked';

  const upload = { recordId: record.id, sourcePath, stagedPath };
  const recoveredEntry = record.sourcePath === null ? null : await recoverUpload(context, upload);
  await completeUpload(context, upload, recoveredEntry ?? (await sendUpload(context, upload)));
  return 'done';
}

/** Downloads the original of a copy. The copy of a file that no longer exists is deleted. */
async function stageCopy(context: SyncContext, record: SyncRecord): Promise<SandboxPath | null> {
  const { database, files, signal, source } = context;
  const original = await getRecord(database, record.copiedRecordId);
  if (!original?.sourcePath) {
    const { entryId } = record;
    if (entryId) await files.runSyncTransaction((tree) => tree.deleteEntry(entryId));
    return null;
  }

  const stagedPath: SandboxPath = `${files.stagingPath}/copy-${record.id}`;
  await source.downloadFile(original.sourcePath, stagedPath, signal);
  await database.runStatement(
    'UPDATE sync_records SET staged_path = ?, copied_record_id = NULL WHERE id = ?',
    [stagedPath, record.id],
  );
  return stagedPath;
}

/** Returns the entry if an earlier attempt succeeded, and null if the path is free to upload to. */
async function recoverUpload(context: SyncContext, upload: Upload): Promise<SourceEntry | null> {
  const { recordId, sourcePath, stagedPath } = upload;
  const entry = await context.source.getEntry(sourcePath);
  if (!entry) return null;
  switch (await compareStagedFile(context, recordId, entry, stagedPath)) {
    case 'equal':
      return entry;
    case 'truncated':
      await context.source.deleteEntry(sourcePath, false);
      return null;
    case 'different':
      await renameLocalFile(context, recordId);
      throw new SourceError('alreadyExists', `"${sourcePath}" at the source is another file`);
  }
}

async function renameLocalFile({ files }: SyncContext, recordId: number) {
  await files.runSyncTransaction(async (tree, transaction) => {
    const { entryId, path } = (await getRecord(transaction, recordId)) ?? {};
    if (!entryId || !path) return;
    await detachRecords(transaction, [recordId]);
    const newPath = await findNumberedPath(tree, path);
    await tree.moveEntry(entryId, newPath);
  });
}

async function sendUpload({ sandbox, signal, source }: SyncContext, upload: Upload) {
  const { sizeBytes } = await requireSandboxFile(sandbox, upload.stagedPath);
  const entry = await source.uploadFile(upload.sourcePath, upload.stagedPath, signal);
  if (entry.sizeBytes !== sizeBytes) {
    throw new SourceError(
      'serverError',
      `"${upload.sourcePath}" has ${entry.sizeBytes} bytes after its upload, expected ${sizeBytes}`,
    );
  }
  return entry;
}

/** Keeps the content available offline, in the database or in the cache. */
async function completeUpload(context: SyncContext, upload: Upload, sourceEntry: SourceEntry) {
  const { cache, files, sandbox } = context;
  const { recordId, sourcePath, stagedPath } = upload;
  await files.runSyncTransaction(async (tree, transaction) => {
    const record = await getRecord(transaction, recordId);
    if (!record?.entryId || !isStreamedUpload(record)) return;
    const { entryId } = record;
    if (isStoredInDatabase(sourcePath, sourceEntry.sizeBytes)) {
      await insertContents(transaction, [{ entryId, bytes: await sandbox.readFile(stagedPath) }]);
    } else {
      const entry = await tree.requireEntry(entryId);
      await cache.storeFile(entry, (path) => sandbox.copyFile(stagedPath, path));
    }
    await setSourceVersion(transaction, recordId, sourceEntry);
    await markClean(transaction, recordId);
    tree.reportChanges([entryId]);
  });
}
