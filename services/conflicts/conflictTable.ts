import type { SqlExecutor } from '@/platform/sqlite';
import type { VaultEntry } from '@/services/files/fileStore';

/** Flags `copy` for the user to resolve. Only notes can be compared, so other files get no flag. */
export async function recordConflict(
  transaction: SqlExecutor,
  copy: VaultEntry,
  originalEntryId: number,
  baseBytes: Uint8Array | null,
) {
  if (copy.kind !== 'note') return;
  await transaction.runStatement(
    `INSERT OR REPLACE INTO conflicts (copy_entry_id, original_entry_id, created_at, base_bytes)
     VALUES (?, ?, ?, ?)`,
    [copy.id, originalEntryId, Date.now(), baseBytes],
  );
}

/** After two entries swap paths, points each conflict at the entry now at its original path. */
export async function swapConflictOriginals(
  transaction: SqlExecutor,
  firstEntryId: number,
  secondEntryId: number,
) {
  await transaction.runStatement(
    `UPDATE conflicts SET original_entry_id = CASE original_entry_id WHEN ?1 THEN ?2 ELSE ?1 END
     WHERE original_entry_id IN (?1, ?2)`,
    [firstEntryId, secondEntryId],
  );
}
