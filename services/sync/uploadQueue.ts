import type { SandboxPath } from '@/platform/sandbox';
import type { SqlExecutor } from '@/platform/sqlite';
import { createBlobValuesSql } from '@/services/files/entryTable';

// The file store calls these in the transaction of the change itself, so no change goes unqueued.

export interface EntryCopy {
  id: number;
  originalId: number;
}

export async function queueCreations(
  transaction: SqlExecutor,
  entries: readonly { entryId: number; stagedPath?: SandboxPath }[],
) {
  await transaction.runStatement(
    `INSERT INTO sync_records (entry_id, is_directory, is_dirty, staged_path)
     SELECT entries.id, kind = 'directory', TRUE, value ->> 1
     FROM json_each(?) CROSS JOIN entries ON entries.id = value ->> 0`,
    [JSON.stringify(entries.map(({ entryId, stagedPath = null }) => [entryId, stagedPath]))],
  );
}

/** `previousBytes` become the base unless the file already has a pending edit. */
export async function queueEdits(
  transaction: SqlExecutor,
  edits: readonly { entryId: number; previousBytes: Uint8Array }[],
) {
  const records = await transaction.selectRows<{ id: number; entryId: number }>(
    `UPDATE sync_records SET is_dirty = TRUE
     WHERE entry_id IN (SELECT value FROM json_each(?)) AND NOT is_dirty
     RETURNING id, entry_id AS entryId`,
    [JSON.stringify(edits.map(({ entryId }) => entryId))],
  );
  if (records.length === 0) return;

  const recordIdsByEntryId = new Map(records.map(({ id, entryId }) => [entryId, id]));
  await transaction.runStatement(
    `INSERT INTO sync_snapshots (record_id, base_bytes) ${createBlobValuesSql(records.length)}`,
    edits.flatMap(({ entryId, previousBytes }) => {
      const recordId = recordIdsByEntryId.get(entryId);
      return recordId ? [recordId, previousBytes] : [];
    }),
  );
}

export async function queueMoves(transaction: SqlExecutor, entryIds: readonly number[]) {
  await transaction.runStatement(
    `UPDATE sync_records SET is_moved = source_path IS NOT NULL
     WHERE entry_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entryIds)],
  );
}

/** A copy shares its original's staged file, or else refers to the original at the source. */
export async function queueCopies(transaction: SqlExecutor, copies: readonly EntryCopy[]) {
  await transaction.runStatement(
    `INSERT INTO sync_records (entry_id, is_directory, is_dirty, staged_path, copied_record_id)
     SELECT value ->> 'id', is_directory, TRUE, staged_path,
       CASE WHEN NOT is_directory AND staged_path IS NULL
         AND NOT EXISTS (SELECT 1 FROM contents WHERE entry_id = original.entry_id)
       THEN coalesce(copied_record_id, original.id) END
     FROM json_each(?) JOIN sync_records AS original ON entry_id = value ->> 'originalId'`,
    [JSON.stringify(copies)],
  );
}

/** Call before deleting the entries, which turns the remaining records into tombstones. */
export async function queueDeletions(transaction: SqlExecutor, entryIds: readonly number[]) {
  const parameters = [JSON.stringify(entryIds)];
  // The unary plus keeps SQLite from scanning every unsent record through the source path index.
  await transaction.runStatement(
    `DELETE FROM sync_records
     WHERE entry_id IN (SELECT value FROM json_each(?)) AND +source_path IS NULL`,
    parameters,
  );
  await transaction.runStatement(
    `INSERT INTO sync_snapshots (record_id, base_bytes)
     SELECT id, bytes FROM sync_records JOIN contents USING (entry_id)
     WHERE entry_id IN (SELECT value FROM json_each(?)) AND NOT is_dirty`,
    parameters,
  );
}

/** Each entry takes over the other's file at the source, with its pending changes. */
export async function swapRecords(
  transaction: SqlExecutor,
  firstEntryId: number,
  secondEntryId: number,
) {
  // `entry_id` is unique, so the first record releases its value before the second one takes it.
  const [firstRecord] = await transaction.selectRows<{ id: number }>(
    'UPDATE sync_records SET entry_id = NULL WHERE entry_id = ? RETURNING id',
    [firstEntryId],
  );
  if (!firstRecord) throw new Error(`Entry ${firstEntryId} has no sync record`);
  await transaction.runStatement('UPDATE sync_records SET entry_id = ? WHERE entry_id = ?', [
    firstEntryId,
    secondEntryId,
  ]);
  await transaction.runStatement('UPDATE sync_records SET entry_id = ? WHERE id = ?', [
    secondEntryId,
    firstRecord.id,
  ]);
}
