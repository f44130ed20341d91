import type { SqlExecutor } from '@/platform/sqlite';
import { VISIBLE_NOTE_CONDITION } from '@/services/files/pathConditions';
import { isPathError } from '@/services/sources/sourceError';
import type { VaultSource } from '@/services/sources/vaultSource';
import { requireSourcePath, selectRecords } from '@/services/sync/syncRecords';

const SAMPLE_NOTE_COUNT = 40;
/** Low, because other apps can move many notes while this one has no access. */
const MIN_FOUND_FRACTION = 0.25;

/** Whether `source` holds the notes that the vault last synced. True for a vault without notes. */
export async function hasSyncedNotes(source: VaultSource, database: SqlExecutor): Promise<boolean> {
  const records = await selectRecords(
    database,
    `${VISIBLE_NOTE_CONDITION} AND source_path IS NOT NULL AND NOT is_dirty
     ORDER BY source_modified_at DESC LIMIT ${SAMPLE_NOTE_COUNT}`,
  );
  let foundCount = 0;
  for (const record of records) {
    try {
      if (await source.getEntry(requireSourcePath(record))) foundCount += 1;
    } catch (error) {
      if (!isPathError(error)) throw error;
    }
  }
  return foundCount >= records.length * MIN_FOUND_FRACTION;
}
