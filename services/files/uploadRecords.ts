import type { SandboxPath } from '@/platform/sandbox';
import type { SqlExecutor } from '@/platform/sqlite';

import { createBlobValuesSql } from './entryTable';

// The file store calls these in the transaction of the change itself, so no change goes unqueued.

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
