import type { SqlExecutor } from '@/platform/sqlite';
import type { SourceEntry } from '@/services/sources/vaultSource';

import { selectAllRecords, type SyncRecord } from '../syncRecords';
import { isRecordCurrent } from './sourceState';

interface ListingComparison {
  records: SyncRecord[];
  /** The entries that are where their records say, but in another version, by record id. */
  changedEntries: Map<number, SourceEntry>;
  hasUnlistedRecords: boolean;
  hasUnknownEntries: boolean;
}

/** Compares by exact path, which is all that most syncs need. */
export async function compareListing(
  executor: SqlExecutor,
  entries: readonly SourceEntry[],
): Promise<ListingComparison> {
  const unclaimedEntries = new Map(entries.map((entry) => [entry.path, entry]));
  const changedEntries = new Map<number, SourceEntry>();
  let hasUnlistedRecords = false;

  const records = await selectAllRecords(executor, (record) => {
    if (record.sourcePath === null) return;
    const entry = unclaimedEntries.get(record.sourcePath);
    if (entry?.isDirectory === record.isDirectory && (entry.itemId ?? null) === record.itemId) {
      unclaimedEntries.delete(entry.path);
      if (!isRecordCurrent(record, entry)) changedEntries.set(record.id, entry);
    } else {
      hasUnlistedRecords = true;
    }
  });

  return {
    records,
    changedEntries,
    hasUnlistedRecords,
    hasUnknownEntries: unclaimedEntries.size > 0,
  };
}
