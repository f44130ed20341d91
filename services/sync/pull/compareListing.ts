import type { SqlExecutor } from '@/platform/sqlite';
import { visitInSlices } from '@/services/common/visitInSlices';
import type { SourceEntry, SourceListing } from '@/services/sources/vaultSource';

import { isVisibleSyncedFile, visitAllRecords } from '../syncRecords';
import { isRecordCurrent } from './sourceState';

export interface ListingComparison {
  /** The entries that are where their records say, by record id. */
  knownEntries: Map<number, SourceEntry>;
  /** The other entries: they are new or have moved. */
  unknownEntries: SourceEntry[];
  unreadablePaths: string[];
  /** Records whose known entry is another version. */
  changedRecordIds: number[];
  /** Records that have a source path, but no known entry. */
  unlistedRecordIds: number[];
  /** Records with a known entry whose local path is not their source path. */
  relocatedRecordIds: number[];
  syncedFileCount: number;
}

/** Compares by exact path, which is all that most entries need. */
export async function compareListing(
  executor: SqlExecutor,
  { entries, unreadablePaths }: SourceListing,
): Promise<ListingComparison> {
  const unclaimedEntries = new Map<string, SourceEntry>();
  await visitInSlices(entries, (entry) => unclaimedEntries.set(entry.path, entry));
  const comparison: Omit<ListingComparison, 'unknownEntries'> = {
    knownEntries: new Map(),
    unreadablePaths,
    changedRecordIds: [],
    unlistedRecordIds: [],
    relocatedRecordIds: [],
    syncedFileCount: 0,
  };

  await visitAllRecords(executor, (record) => {
    const { id, path, sourcePath } = record;
    if (isVisibleSyncedFile(record)) comparison.syncedFileCount++;
    if (sourcePath === null) return;
    const entry = unclaimedEntries.get(sourcePath);
    if (entry?.isDirectory === record.isDirectory && (entry.itemId ?? null) === record.itemId) {
      unclaimedEntries.delete(sourcePath);
      comparison.knownEntries.set(id, entry);
      if (!isRecordCurrent(record, entry)) comparison.changedRecordIds.push(id);
      if (path !== sourcePath && path !== sourcePath.normalize('NFC')) {
        comparison.relocatedRecordIds.push(id);
      }
    } else {
      comparison.unlistedRecordIds.push(id);
    }
  });

  return { ...comparison, unknownEntries: [...unclaimedEntries.values()] };
}
