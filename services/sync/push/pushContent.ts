import type { SqlExecutor } from '@/platform/sqlite';
import { areBytesEqual } from '@/services/files/bytes';
import { BLOB_PARAMETER, readContent } from '@/services/files/entryTable';
import { SourceError } from '@/services/sources/sourceError';

import { advanceBase, markClean, setSourceVersion } from '../recordUpdates';
import type { SyncContext } from '../syncContext';
import { getRecord, readSnapshots } from '../syncRecords';
import { type PushResult, reserveSourcePath } from './targetPaths';

interface Write {
  recordId: number;
  sourcePath: string;
  bytes: Uint8Array;
  baseBytes: Uint8Array | null;
}

/** Sends a dirty file from the database, on the condition that the source still holds its base. */
export async function pushContent(context: SyncContext, recordId: number): Promise<PushResult> {
  const { database, files } = context;
  const write = await database.runTransaction((transaction) => journalWrite(transaction, recordId));
  if (!write) return 'blocked';

  const isEditUndone = areBytesEqual(write.bytes, write.baseBytes);
  const sourceEntry = isEditUndone ? null : await sendWrite(context, write);

  await files.runSyncTransaction(async (tree, transaction) => {
    if (sourceEntry) await setSourceVersion(transaction, recordId, sourceEntry);
    // The user may have edited or deleted the file during the request.
    const entryId = (await getRecord(transaction, recordId))?.entryId;
    if (entryId && areBytesEqual(await readContent(transaction, entryId), write.bytes)) {
      await markClean(transaction, recordId);
      tree.reportChanges([entryId]);
    } else {
      await advanceBase(transaction, recordId, write.bytes);
    }
  });
  return 'done';
}

/** The record stays stale unless a response arrives, so the next cycle reads the outcome. */
async function journalWrite(transaction: SqlExecutor, recordId: number): Promise<Write | null> {
  const record = await getRecord(transaction, recordId);
  const bytes = record?.entryId && (await readContent(transaction, record.entryId));
  if (!bytes) return null;
  const sourcePath = record.sourcePath ?? (await reserveSourcePath(transaction, recordId));
  if (sourcePath === null) return null;

  const { baseBytes } = await readSnapshots(transaction, recordId);
  await transaction.runStatement(
    `INSERT INTO sync_snapshots (record_id, sent_bytes) VALUES (?, ${BLOB_PARAMETER})
     ON CONFLICT (record_id) DO UPDATE SET sent_bytes = excluded.sent_bytes`,
    [recordId, bytes],
  );
  await transaction.runStatement('UPDATE sync_records SET is_stale = TRUE WHERE id = ?', [
    recordId,
  ]);
  return { recordId, sourcePath, bytes, baseBytes };
}

/** A mismatch throws one of the codes that make the cycle list, download and reconcile again. */
async function sendWrite({ database, source }: SyncContext, write: Write) {
  const result = await source.writeFile(write.sourcePath, write.bytes, write.baseBytes);
  if (result.status === 'written') return result.entry;
  if (areBytesEqual(result.actualBytes, write.bytes)) return null;

  await database.runStatement('UPDATE sync_snapshots SET sent_bytes = NULL WHERE record_id = ?', [
    write.recordId,
  ]);
  throw new SourceError(
    result.actualBytes ? 'alreadyExists' : 'notFound',
    `"${write.sourcePath}" at the source differs from the base`,
  );
}
