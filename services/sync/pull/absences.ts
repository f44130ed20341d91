import { getParentPath, getPathKey } from '@/services/files/paths';

import { runConcurrentTasks } from '../cycleTasks';
import { isFatalError } from '../failureLog';
import type { SyncContext } from '../syncContext';
import { isUnconfirmedCreation, isVisibleSyncedFile, type SyncRecord } from '../syncRecords';
import type { MassDeletion, MassDeletionChoice } from '../syncStatus';
import type { ListingComparison } from './compareListing';
import { matchListing } from './matchListing';
import { selectMergeScope } from './mergeScope';

const MASS_DELETION_FILE_COUNT = 50;
/** From this many files on, losing half of the vault is also a mass deletion. */
const MIN_MASS_DELETION_FILE_COUNT = 5;

export interface MassDeletionDecision extends MassDeletion {
  choice: MassDeletionChoice;
}

export class MassDeletionError extends Error {
  constructor(readonly paths: readonly string[]) {
    super(`${paths.length} files are absent at the source`);
    this.name = 'MassDeletionError';
  }
}

/**
 * Some servers cut long listings short, so each absence is confirmed with a request of its own.
 * An absent directory proves the absence of its descendants. Returns the completed comparison.
 */
export async function confirmAbsences(
  context: SyncContext,
  comparison: ListingComparison,
  checkedRecordIds = new Set<number>(),
): Promise<ListingComparison> {
  if (comparison.unlistedRecordIds.length === 0) return comparison;
  const { records, listing } = await context.database.runTransaction((transaction) =>
    selectMergeScope(transaction, comparison),
  );
  const { absentRecords } = await matchListing(records, listing);

  const unknownEntries = [...comparison.unknownEntries];
  const unreadablePaths = [...comparison.unreadablePaths];
  const listedKeys = new Set(['', ...listing.entries.map(({ path }) => getPathKey(path))]);
  await runConcurrentTasks(context, [...absentRecords], async (record) => {
    const path = record.sourcePath ?? '';
    const pathKey = getPathKey(path);
    const isTopmostAbsence = !listedKeys.has(pathKey) && listedKeys.has(getParentPath(pathKey));
    if (!isTopmostAbsence || checkedRecordIds.has(record.id)) return;
    checkedRecordIds.add(record.id);
    try {
      const entry = await context.source.getEntry(path);
      if (entry) unknownEntries.push(entry);
    } catch (error) {
      if (isFatalError(error)) throw error;
      // A source that refused to create a name can also refuse to look it up.
      if (!isUnconfirmedCreation(record)) unreadablePaths.push(path);
    }
  });

  const completedComparison = { ...comparison, unknownEntries, unreadablePaths };
  return unknownEntries.length === comparison.unknownEntries.length
    ? completedComparison
    : confirmAbsences(context, completedComparison, checkedRecordIds);
}

/** Throws `MassDeletionError` unless `decision` covers all but a few of the absent files. */
export function assertNoMassDeletion(
  absentRecords: ReadonlySet<SyncRecord>,
  syncedFileCount: number,
  decision: MassDeletionDecision | null,
) {
  const paths = [...absentRecords].filter(isVisibleSyncedFile).flatMap(({ path }) => path ?? []);
  const decidedPaths = new Set(decision?.paths);
  const absentCount = paths.filter((path) => !decidedPaths.has(path)).length;
  const isHalfOfVault =
    absentCount >= MIN_MASS_DELETION_FILE_COUNT && absentCount * 2 >= syncedFileCount;
  if (absentCount >= MASS_DELETION_FILE_COUNT || isHalfOfVault) throw new MassDeletionError(paths);
}
