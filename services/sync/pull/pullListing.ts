import type { SqlExecutor } from '@/platform/sqlite';
import { getParentPath, isVisibleNotePath } from '@/services/files/paths';
import type { SourceEntry, SourceListing } from '@/services/sources/vaultSource';

import { setSourcePath } from '../recordUpdates';
import type { SyncContext } from '../syncContext';
import { selectRecords, type SyncRecord } from '../syncRecords';
import { assertNoMassDeletion, confirmAbsences, type MassDeletionDecision } from './absences';
import { applyMerge } from './applyMerge';
import { matchListing } from './matchListing';
import { mergeTrees } from './mergeTrees';
import { isRecordCurrent } from './sourceState';

/** Brings the local tree up to date with the source, and marks the files to download as stale. */
export async function pullListing(context: SyncContext, decision: MassDeletionDecision | null) {
  const { database, files, failures } = context;
  const initialListing = await fetchListing(context);
  failures.setUnreadablePaths(initialListing.unreadablePaths);
  await database.runTransaction((transaction) => recoverMoves(transaction, initialListing.entries));

  const initialRecords = await selectRecords(database, 'source_path IS NOT NULL');
  if (isUnchanged(initialRecords, initialListing)) return;
  const listing = removeOrphans(await confirmAbsences(context, initialRecords, initialListing));

  await files.runSyncTransaction(async (tree, transaction) => {
    // The user may have changed the local tree during the requests above.
    const records = await selectRecords(transaction, 'TRUE');
    const match = matchListing(records, listing);
    assertNoMassDeletion(records, match.absentRecords, decision);
    const keepsAbsentFiles = decision?.choice === 'keep';
    const nodes = mergeTrees({ records, entries: listing.entries, match, keepsAbsentFiles });
    await applyMerge(tree, transaction, nodes, match.absentRecords);
  });
}

async function fetchListing({ source, signal, status }: SyncContext): Promise<SourceListing> {
  status.startPhase('listing', 0);
  const previousCount = status.getStatus().foundNoteCount;
  const listing = await source.listTree({
    signal,
    onProgress: (count) =>
      status.updateCounters({ foundNoteCount: Math.max(count, previousCount) }),
  });
  const notes = listing.entries.filter((item) => !item.isDirectory && isVisibleNotePath(item.path));
  status.updateCounters({ foundNoteCount: notes.length });
  return listing;
}

/** A listing is not atomic, so it can repeat a path or have an entry without its directory. */
function removeOrphans({ entries, unreadablePaths }: SourceListing): SourceListing {
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  function isReachable(path: string): boolean {
    const parentPath = getParentPath(path);
    if (parentPath === '') return true;
    return entriesByPath.get(parentPath)?.isDirectory === true && isReachable(parentPath);
  }

  const orphanPaths = [...entriesByPath.keys()].filter((path) => !isReachable(path));
  for (const path of orphanPaths) entriesByPath.delete(path);
  return {
    entries: [...entriesByPath.values()],
    unreadablePaths: [...unreadablePaths, ...orphanPaths],
  };
}

/** A move with a lost response took effect if only its destination exists. */
async function recoverMoves(transaction: SqlExecutor, entries: readonly SourceEntry[]) {
  const records = await selectRecords(
    transaction,
    'is_pending AND sent_path IS NOT NULL ORDER BY length(source_path) DESC',
  );
  if (records.length === 0) return;

  const listedPaths = new Set(entries.map(({ path }) => path));
  for (const record of records) {
    const { sourcePath, sentPath } = record;
    if (sourcePath === null || sentPath === null) continue;
    const hasMoved = listedPaths.has(sentPath) && !listedPaths.has(sourcePath);
    await setSourcePath(transaction, record, hasMoved ? sentPath : sourcePath);
  }
}

function isUnchanged(records: readonly SyncRecord[], { entries }: SourceListing): boolean {
  if (records.length !== entries.length) return false;
  const recordsBySourcePath = new Map(records.map((record) => [record.sourcePath, record]));
  return entries.every((entry) => {
    const record = recordsBySourcePath.get(entry.path);
    return record?.isDirectory === entry.isDirectory && isRecordCurrent(record, entry);
  });
}
