import type { SqlExecutor } from '@/platform/sqlite';
import { getParentPath } from '@/services/files/paths';
import type { SourceEntry, SourceListing } from '@/services/sources/vaultSource';
import { countNotes } from '@/services/sources/walkTree';

import { setSourcePath } from '../recordUpdates';
import type { SyncContext } from '../syncContext';
import { selectAllRecords, selectRecords } from '../syncRecords';
import { assertNoMassDeletion, confirmAbsences, type MassDeletionDecision } from './absences';
import { applyMerge } from './applyMerge';
import { compareListing } from './compareListing';
import { matchListing } from './matchListing';
import { mergeTrees } from './mergeTrees';
import { numberCollidingMoves } from './nameCollisions';

/** Brings the local tree up to date with the source, and marks the files to download as stale. */
export async function pullListing(context: SyncContext, decision: MassDeletionDecision | null) {
  const { database, failures } = context;
  const listing = await fetchListing(context);
  failures.setUnreadablePaths(listing.unreadablePaths);
  await database.runTransaction((transaction) => recoverMoves(transaction, listing.entries));

  const comparison = await compareListing(database, listing.entries);
  if (comparison.hasUnlistedRecords) {
    const completedListing = await confirmAbsences(context, comparison.records, listing);
    await mergeListing(context, normalizeListing(completedListing), decision);
  } else if (comparison.hasUnknownEntries) {
    await mergeListing(context, normalizeListing(listing), decision);
  } else if (comparison.changedEntries.size > 0) {
    await applyChangedEntries(context, comparison.changedEntries);
  }
}

// The user can change the local tree at any time, so both of the following functions read the
// records again inside their transaction.

function mergeListing(
  { files }: SyncContext,
  listing: SourceListing,
  decision: MassDeletionDecision | null,
) {
  return files.runSyncTransaction(async (tree, transaction) => {
    let records = await selectAllRecords(transaction);
    let match = matchListing(records, listing);
    assertNoMassDeletion(records, match.absentRecords, decision);
    if (await numberCollidingMoves(tree, records, listing.entries, match)) {
      records = await selectAllRecords(transaction);
      match = matchListing(records, listing);
    }
    const keepsAbsentFiles = decision?.choice === 'keep';
    const nodes = mergeTrees({ records, entries: listing.entries, match, keepsAbsentFiles });
    await applyMerge(tree, transaction, nodes, match.absentRecords);
  });
}

/** For a source whose tree is unchanged: every entry keeps its location. */
function applyChangedEntries({ files }: SyncContext, changedEntries: Map<number, SourceEntry>) {
  return files.runSyncTransaction(async (tree, transaction) => {
    const records = await selectRecords(
      transaction,
      'records.id IN (SELECT value FROM json_each(?))',
      [JSON.stringify([...changedEntries.keys()])],
    );
    const nodes = records.map((record) => ({
      record,
      sourceEntry: changedEntries.get(record.id) ?? null,
      path: record.path,
      hasPendingLocation: record.isMoved,
    }));
    await applyMerge(tree, transaction, nodes, new Set());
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
  status.updateCounters({ foundNoteCount: countNotes(listing.entries) });
  return listing;
}

/**
 * Puts each directory before its descendants. A listing is not atomic, so this also drops repeated
 * paths and entries whose directory is not listed.
 */
function normalizeListing({ entries, unreadablePaths }: SourceListing): SourceListing {
  const entriesByPath = new Map<string, SourceEntry>();
  const orphanPaths: string[] = [];
  for (const entry of [...entries].sort((left, right) => left.path.length - right.path.length)) {
    const parentPath = getParentPath(entry.path);
    const hasParent = parentPath === '' || entriesByPath.get(parentPath)?.isDirectory;
    if (hasParent) entriesByPath.set(entry.path, entry);
    else orphanPaths.push(entry.path);
  }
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
