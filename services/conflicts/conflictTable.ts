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
