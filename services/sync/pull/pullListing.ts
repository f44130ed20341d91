import type { SqlExecutor } from '@/platform/sqlite';
import { visitInSlices } from '@/services/common/visitInSlices';
import type { Database } from '@/services/database/database';
import { getParentPath } from '@/services/files/paths';
import type { SourceEntry, SourceListing } from '@/services/sources/vaultSource';
import { countNotes } from '@/services/sources/walkTree';

import { setSourcePath } from '../recordUpdates';
import type { SyncContext } from '../syncContext';
import { getRecords, selectRecords } from '../syncRecords';
import { assertNoMassDeletion, confirmAbsences, type MassDeletionDecision } from './absences';
import { applyMerge } from './applyMerge';
import { compareListing, type ListingComparison } from './compareListing';
import { matchListing } from './matchListing';
import { selectMergeScope } from './mergeScope';
import { mergeTrees } from './mergeTrees';
import { numberCollidingMoves } from './nameCollisions';

/** Brings the local tree up to date with the source, and marks the files to download as stale. */
export async function pullListing(context: SyncContext, decision: MassDeletionDecision | null) {
  const { database, failures } = context;
  const listing = await fetchListing(context);
  failures.setUnreadablePaths(listing.unreadablePaths);
  await recoverMoves(database, listing.entries);

  const comparison = await compareListing(database, listing);
  if (comparison.unlistedRecordIds.length > 0 || comparison.unknownEntries.length > 0) {
    await mergeListing(context, await confirmAbsences(context, comparison), decision);
  } else if (comparison.changedRecordIds.length > 0) {
    await applyChangedEntries(context, comparison);
  }
}

// The user can change the local tree at any time, so both of the following functions read the
// records again inside their transaction.

function mergeListing(
  { files }: SyncContext,
  comparison: ListingComparison,
  decision: MassDeletionDecision | null,
) {
  return files.runSyncTransaction(async (tree, transaction) => {
    let { records, entries, match } = await matchScope(transaction, comparison);
    assertNoMassDeletion(match.absentRecords, comparison.syncedFileCount, decision);
    if (await numberCollidingMoves(tree, records, entries, match)) {
      ({ records, entries, match } = await matchScope(transaction, comparison));
    }
    const keepsAbsentFiles = decision?.choice === 'keep';
    const nodes = await mergeTrees({ records, entries, match, keepsAbsentFiles });
    await applyMerge(tree, transaction, nodes, match.absentRecords);
  });
}

/** For a source whose tree is unchanged: every entry keeps its location. */
function applyChangedEntries({ files }: SyncContext, comparison: ListingComparison) {
  return files.runSyncTransaction(async (tree, transaction) => {
    const records = await getRecords(transaction, comparison.changedRecordIds);
    const nodes = records.map((record) => ({
      record,
      sourceEntry: comparison.knownEntries.get(record.id) ?? null,
      path: record.path,
      hasPendingLocation: record.isMoved,
    }));
    await applyMerge(tree, transaction, nodes, new Set());
  });
}

async function matchScope(transaction: SqlExecutor, comparison: ListingComparison) {
  const { records, listing: rawListing } = await selectMergeScope(transaction, comparison);
  const listing = await normalizeListing(rawListing);
  return { records, entries: listing.entries, match: await matchListing(records, listing) };
}

async function fetchListing({ source, signal, status }: SyncContext): Promise<SourceListing> {
  status.startPhase('listing', 0);
  const previousCount = status.getStatus().foundNoteCount;
  const listing = await source.listTree({
    signal,
    onProgress: (count) =>
      status.updateCounters({ foundNoteCount: Math.max(count, previousCount) }),
  });
  status.updateCounters({ foundNoteCount: await countNotes(listing.entries) });
  return listing;
}

/**
 * Puts each directory before its descendants. A listing is not atomic, so this also drops repeated
 * paths and entries whose directory is not listed.
 */
async function normalizeListing({ entries, unreadablePaths }: SourceListing) {
  const entriesByPath = new Map<string, SourceEntry>();
  const orphanPaths: string[] = [];
  const sortedEntries = [...entries].sort((left, right) => left.path.length - right.path.length);
  await visitInSlices(sortedEntries, (entry) => {
    const parentPath = getParentPath(entry.path);
    const hasParent = parentPath === '' || entriesByPath.get(parentPath)?.isDirectory;
    if (hasParent) entriesByPath.set(entry.path, entry);
    else orphanPaths.push(entry.path);
  });
  return {
    entries: [...entriesByPath.values()],
    unreadablePaths: [...unreadablePaths, ...orphanPaths],
  };
}

/** A move with a lost response took effect if only its destination exists. */
async function recoverMoves(database: Database, entries: readonly SourceEntry[]) {
  // Only the running cycle writes `source_path` and `sent_path`, so both stay as they are read.
  const records = await selectRecords(
    database,
    'is_pending AND sent_path IS NOT NULL ORDER BY length(source_path) DESC',
  );
  if (records.length === 0) return;

  const listedPaths = new Set(entries.map(({ path }) => path));
  await database.runTransaction(async (transaction) => {
    for (const record of records) {
      const { sourcePath, sentPath } = record;
      if (sourcePath === null || sentPath === null) continue;
      const hasMoved = listedPaths.has(sentPath) && !listedPaths.has(sourcePath);
      await setSourcePath(transaction, record, hasMoved ? sentPath : sourcePath);
    }
  });
}
