import type { SqlExecutor } from '@/platform/sqlite';
import { BLOB_PARAMETER } from '@/services/files/entryTable';
import { getDescendantCondition } from '@/services/files/pathConditions';
import { getPathKey } from '@/services/files/paths';
import type { SourceEntry } from '@/services/sources/vaultSource';

import type { SyncRecord } from './syncRecords';

/** The source holds the local content. */
export async function markClean(transaction: SqlExecutor, recordId: number) {
  await transaction.runStatement(
    `UPDATE sync_records
     SET is_dirty = FALSE, is_stale = FALSE, staged_path = NULL, copied_record_id = NULL
     WHERE id = ?`,
    [recordId],
  );
  await transaction.runStatement('DELETE FROM sync_snapshots WHERE record_id = ?', [recordId]);
}

/** The source holds `bytes`, and the local content may replace them. */
export async function advanceBase(transaction: SqlExecutor, recordId: number, bytes: Uint8Array) {
  await transaction.runStatement('UPDATE sync_records SET is_stale = FALSE WHERE id = ?', [
    recordId,
  ]);
  await transaction.runStatement(
    `INSERT OR REPLACE INTO sync_snapshots (record_id, base_bytes) VALUES (?, ${BLOB_PARAMETER})`,
    [recordId, bytes],
  );
}

export async function setSourceVersion(
  transaction: SqlExecutor,
  recordId: number,
  entry: SourceEntry,
) {
  await transaction.runStatement(
    `UPDATE sync_records
     SET source_size_bytes = ?, source_modified_at = ?, validator = ?, item_id = ? WHERE id = ?`,
    [entry.sizeBytes, entry.modifiedAt, entry.validator, entry.itemId ?? null, recordId],
  );
}

/** The source has the entry at `sourcePath`. The descendants of a directory follow it. */
export async function setSourcePath(
  transaction: SqlExecutor,
  record: SyncRecord,
  sourcePath: string,
) {
  const pathKey = getPathKey(sourcePath);
  await transaction.runStatement(
    'UPDATE sync_records SET source_path = ?, source_path_key = ?, sent_path = NULL WHERE id = ?',
    [sourcePath, pathKey, record.id],
  );
  if (!record.isDirectory || record.sourcePath === null) return;
  await transaction.runStatement(
    `UPDATE sync_records SET source_path = ?2 || substr(source_path, length(?1) + 1),
       source_path_key = ?4 || substr(source_path_key, length(?3) + 1)
     WHERE ${getDescendantCondition('source_path', '?1')}`,
    [record.sourcePath, sourcePath, getPathKey(record.sourcePath), pathKey],
  );
}

/** The source no longer has these entries, and they are to be created again. */
export async function detachRecords(transaction: SqlExecutor, recordIds: readonly number[]) {
  const parameters = [JSON.stringify(recordIds)];
  await transaction.runStatement(
    `UPDATE sync_records
     SET source_path = NULL, source_path_key = NULL, validator = NULL, item_id = NULL,
       is_stale = FALSE, is_moved = FALSE, is_dirty = TRUE
     WHERE id IN (SELECT value FROM json_each(?))`,
    parameters,
  );
  await transaction.runStatement(
    'DELETE FROM sync_snapshots WHERE record_id IN (SELECT value FROM json_each(?))',
    parameters,
  );
}

export async function deleteRecords(executor: SqlExecutor, recordIds: readonly number[]) {
  await executor.runStatement(
    'DELETE FROM sync_records WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(recordIds)],
  );
}
