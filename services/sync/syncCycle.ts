import type { MassDeletionDecision } from './pull/absences';
import { downloadChangedFiles, downloadNewFiles } from './pull/downloadFiles';
import { pullListing } from './pull/pullListing';
import { pushChanges } from './push/pushChanges';
import { deleteUnusedStagedFiles } from './push/stagedFiles';
import type { SyncContext } from './syncContext';
import { isStreamedUpload, selectRecords } from './syncRecords';

const MAX_PASS_COUNT = 3;

export interface CycleOptions {
  /** False for a cycle that only sends edits, which are conditional and need no listing. */
  needsListing: boolean;
  massDeletionDecision: MassDeletionDecision | null;
}

/**
 * Each step takes its work from the database and commits as it goes, so a cycle can be interrupted
 * anywhere. When the source turns out to differ from the last listing, the pass is repeated.
 */
export async function runSyncCycle(context: SyncContext, options: CycleOptions) {
  await runPass(context, options);
  for (let passCount = 1; passCount < MAX_PASS_COUNT; passCount++) {
    if (context.failures.clearOutdatedListingFailures() === 0) break;
    await runPass(context, { needsListing: true, massDeletionDecision: null });
  }
  await deleteUnusedStagedFiles(context);
}

async function runPass(context: SyncContext, options: CycleOptions) {
  if (options.needsListing || (await hasPendingMoveOrDeletion(context))) {
    await pullListing(context, options.massDeletionDecision);
  }
  await downloadChangedFiles(context);
  await pushChanges(context, (record) => !isStreamedUpload(record));
  await downloadNewFiles(context);
  // Attachments can be large, so they go last, with any change that waited for one.
  await pushChanges(context, () => true);
}

async function hasPendingMoveOrDeletion({ database }: SyncContext): Promise<boolean> {
  const records = await selectRecords(
    database,
    'is_pending AND (is_moved OR path IS NULL) LIMIT 1',
  );
  return records.length > 0;
}
