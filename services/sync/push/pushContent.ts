import type { SqlExecutor } from '@/platform/sqlite';
import { areBytesEqual } from '@/services/files/bytes';
import { BLOB_PARAMETER } from '@/services/files/entryTable';
import { SourceError } from '@/services/sources/sourceError';

import { advanceBase, markClean, setSourceVersion } from '../recordUpdates';
import type { SyncContext } from '../syncContext';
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
    const [unchangedFile] = await transaction.selectRows<{ entryId: number }>(
      `SELECT entry_id AS entryId FROM sync_records JOIN contents USING (entry_id)
       WHERE id = ? AND bytes = ${BLOB_PARAMETER}`,
      [recordId, write.bytes],
    );
    if (unchangedFile) {
      await markClean(transaction, recordId);
      tree.reportChanges([unchangedFile.entryId]);
    } else {
      await advanceBase(transaction, recordId, write.bytes);
    }
  });
  return 'done';
}

/** The record stays stale unless a response arrives, so the next cycle reads the outcome. */
async function journalWrite(transaction: SqlExecutor, recordId: number): Promise<Write | null> {
  const sourcePath = await reserveSourcePath(transaction, recordId);
  if (sourcePath === null) return null;

  const [contents] = await transaction.selectRows<Pick<Write, 'bytes' | 'baseBytes'>>(
    `INSERT INTO sync_snapshots (record_id, sent_bytes)
     SELECT id, bytes FROM sync_records JOIN contents USING (entry_id) WHERE id = ?
     ON CONFLICT (record_id) DO UPDATE SET sent_bytes = excluded.sent_bytes
     RETURNING sent_bytes AS bytes, base_bytes AS baseBytes`,
    [recordId],
  );
  // The user has deleted the file.
  if (!contents) return null;
  await transaction.runStatement('UPDATE sync_records SET is_stale = TRUE WHERE id = ?', [
    recordId,
  ]);
  return { recordId, sourcePath, ...contents };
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
