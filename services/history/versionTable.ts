import type { SqlExecutor } from '@/platform/sqlite';

/** What replaced the text of a version. `interrupted` is the remainder of a cut-off upload. */
export type VersionReason =
  'edited' | 'synced' | 'deleted' | 'restored' | 'resolved' | 'interrupted';

const EDIT_VERSION_INTERVAL_MS = 5 * 60 * 1000;
const LARGE_REMOVAL_BYTES = 200;
export const MAX_VERSION_AGE_DAYS = 30;
const MAX_VERSION_AGE_MS = MAX_VERSION_AGE_DAYS * 24 * 60 * 60 * 1000;
const MAX_VERSIONS_PER_NOTE = 50;
const MAX_HISTORY_BYTES = 100 * 1024 * 1024;

/** Records the current text of those `entryIds` that are notes and are not empty. */
export async function recordVersions(
  transaction: SqlExecutor,
  entryIds: readonly number[],
  reason: VersionReason,
) {
  await transaction.runStatement(
    `INSERT INTO versions (entry_id, path, reason, created_at, bytes)
     SELECT id, path, ?, ?, bytes FROM entries JOIN contents ON entry_id = id
     WHERE id IN (SELECT value FROM json_each(?)) AND kind = 'note' AND length(bytes) > 0`,
    [reason, Date.now(), JSON.stringify(entryIds)],
  );
}

/**
 * Autosave runs every second, so a run of edits shares one version. An edit that removes much text,
 * or that follows any other kind of change, starts a new run.
 */
export async function recordVersionsBeforeEdits(
  transaction: SqlExecutor,
  edits: readonly { entryId: number; removedByteCount: number }[],
) {
  const rows = await transaction.selectRows<{ entryId: number }>(
    `SELECT entry_id AS entryId FROM versions
     WHERE id IN (SELECT (SELECT max(id) FROM versions WHERE entry_id = value) FROM json_each(?))
       AND reason = 'edited' AND abs(? - created_at) < ?`,
    [JSON.stringify(edits.map(({ entryId }) => entryId)), Date.now(), EDIT_VERSION_INTERVAL_MS],
  );
  const recentlyEditedIds = new Set(rows.map(({ entryId }) => entryId));
  const entryIds = edits
    .filter(
      ({ entryId, removedByteCount }) =>
        !recentlyEditedIds.has(entryId) || removedByteCount >= LARGE_REMOVAL_BYTES,
    )
    .map(({ entryId }) => entryId);
  if (entryIds.length > 0) await recordVersions(transaction, entryIds, 'edited');
}

export async function recordInterruptedUpload(
  transaction: SqlExecutor,
  entryId: number,
  bytes: Uint8Array,
) {
  if (bytes.length === 0) return;
  await transaction.runStatement(
    `INSERT INTO versions (entry_id, path, reason, created_at, bytes)
     SELECT id, path, 'interrupted', ?, ? FROM entries WHERE id = ? AND kind = 'note'`,
    [Date.now(), bytes, entryId],
  );
}

export async function transferVersions(
  transaction: SqlExecutor,
  oldEntryId: number,
  newEntryId: number,
) {
  await transaction.runStatement('UPDATE versions SET entry_id = ? WHERE entry_id = ?', [
    newEntryId,
    oldEntryId,
  ]);
}

/** Over `MAX_HISTORY_BYTES`, the last text of a deleted note is the last to be pruned. */
export async function pruneVersions(executor: SqlExecutor) {
  await executor.runStatement(
    `DELETE FROM versions WHERE id IN (
       SELECT id FROM (
         SELECT id, created_at,
           row_number() OVER (PARTITION BY entry_id ORDER BY id DESC) AS ordinal,
           sum(size_bytes) OVER (ORDER BY reason = 'deleted' DESC, id DESC) AS total_bytes
         FROM (SELECT id, entry_id, reason, created_at, length(bytes) AS size_bytes FROM versions)
       ) WHERE created_at < ? OR ordinal > ? OR total_bytes > ?)`,
    [Date.now() - MAX_VERSION_AGE_MS, MAX_VERSIONS_PER_NOTE, MAX_HISTORY_BYTES],
  );
}
