import type { SqlExecutor } from '@/platform/sqlite';

// The file store calls these in the transaction of the change itself, so no change goes unqueued.

export interface EntryCopy {
  id: number;
  originalId: number;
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
