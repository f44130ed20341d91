import { NoteTooLargeError } from '@/services/downloads/downloads';
import { isPathError, SourceError } from '@/services/sources/sourceError';

import type { SyncRecord } from './syncRecords';
import type { SyncErrorCode, SyncFailure } from './syncStatus';

const OUTDATED_LISTING_CODES: readonly SyncErrorCode[] = ['notFound', 'alreadyExists'];

export function createAbsenceError(sourcePath: string): SourceError {
  return new SourceError('notFound', `"${sourcePath}" does not exist at the source`);
}

export function getErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof NoteTooLargeError) return 'noteTooLarge';
  return error instanceof SourceError ? error.code : 'deviceError';
}

/** Whether `error` concerns the whole source rather than one path. */
export function isFatalError(error: unknown): boolean {
  return error instanceof SourceError && !isPathError(error);
}

/** The paths that failed. A record that is logged here is skipped until it is cleared. */
export class FailureLog {
  private readonly failures = new Map<number, { entryId: number | null; failure: SyncFailure }>();
  private unreadablePaths: readonly string[] = [];

  addFailure(record: SyncRecord, operation: SyncFailure['operation'], error: unknown) {
    const path = record.path ?? record.sourcePath ?? '';
    const failure = { path, operation, code: getErrorCode(error), detail: String(error) };
    this.failures.set(record.id, { entryId: record.entryId, failure });
  }

  setUnreadablePaths(paths: readonly string[]) {
    this.unreadablePaths = paths;
  }

  hasFailed(record: SyncRecord): boolean {
    return this.failures.has(record.id);
  }

  listFailures(): SyncFailure[] {
    const listingFailures = this.unreadablePaths.map((path): SyncFailure => ({
      path,
      operation: 'list',
      code: 'forbidden',
    }));
    const fileFailures = [...this.failures.values()].map(({ failure }) => failure);
    return [...fileFailures, ...listingFailures];
  }

  clearAll() {
    this.failures.clear();
  }

  clearEntries(entryIds: readonly number[]) {
    const entryIdSet = new Set<number | null>(entryIds);
    for (const [recordId, { entryId }] of this.failures) {
      if (entryIdSet.has(entryId)) this.failures.delete(recordId);
    }
  }

  /** Clears the failures that a new listing can resolve, and returns how many there were. */
  clearOutdatedListingFailures(): number {
    const previousCount = this.failures.size;
    for (const [recordId, { failure }] of this.failures) {
      if (OUTDATED_LISTING_CODES.includes(failure.code)) this.failures.delete(recordId);
    }
    return previousCount - this.failures.size;
  }
}
