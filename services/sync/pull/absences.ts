import { getParentPath, getPathKey, isHiddenPath } from '@/services/files/paths';
import type { SourceListing } from '@/services/sources/vaultSource';

import { runConcurrentTasks } from '../cycleTasks';
import { isFatalError } from '../failureLog';
import type { SyncContext } from '../syncContext';
import { isUnconfirmedCreation, type SyncRecord } from '../syncRecords';
import type { MassDeletion, MassDeletionChoice } from '../syncStatus';
import { matchListing } from './matchListing';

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
 * An absent directory proves the absence of its descendants. Returns the completed listing.
 */
export async function confirmAbsences(
  context: SyncContext,
  records: readonly SyncRecord[],
  listing: SourceListing,
  checkedRecords = new Set<SyncRecord>(),
): Promise<SourceListing> {
  const { absentRecords } = matchListing(records, listing);
  if (absentRecords.size === 0) return listing;

  const entries = [...listing.entries];
  const unreadablePaths = [...listing.unreadablePaths];
  const listedKeys = new Set(['', ...entries.map(({ path }) => getPathKey(path))]);
  await runConcurrentTasks(context, [...absentRecords], async (record) => {
    const path = record.sourcePath ?? '';
    const pathKey = getPathKey(path);
    const isTopmostAbsence = !listedKeys.has(pathKey) && listedKeys.has(getParentPath(pathKey));
    if (!isTopmostAbsence || checkedRecords.has(record)) return;
    checkedRecords.add(record);
    try {
      const entry = await context.source.getEntry(path);
      if (entry) entries.push(entry);
    } catch (error) {
      if (isFatalError(error)) throw error;
      // A source that refused to create a name can also refuse to look it up.
      if (!isUnconfirmedCreation(record)) unreadablePaths.push(path);
    }
  });

  const completedListing = { entries, unreadablePaths };
  return entries.length === listing.entries.length
    ? completedListing
    : confirmAbsences(context, records, completedListing, checkedRecords);
}

/** Throws `MassDeletionError` unless `decision` covers all but a few of the absent files. */
export function assertNoMassDeletion(
  records: readonly SyncRecord[],
  absentRecords: ReadonlySet<SyncRecord>,
  decision: MassDeletionDecision | null,
) {
  const syncedFiles = records.filter(
    (record) =>
      record.path !== null &&
      !isHiddenPath(record.path) &&
      !record.isDirectory &&
      !isUnconfirmedCreation(record),
  );
  const paths = syncedFiles
    .filter((record) => absentRecords.has(record))
    .flatMap(({ path }) => path ?? []);
  const decidedPaths = new Set(decision?.paths);
  const absentCount = paths.filter((path) => !decidedPaths.has(path)).length;
  const isHalfOfVault =
    absentCount >= MIN_MASS_DELETION_FILE_COUNT && absentCount * 2 >= syncedFiles.length;
  if (absentCount >= MASS_DELETION_FILE_COUNT || isHalfOfVault) throw new MassDeletionError(paths);
}
