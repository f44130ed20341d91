import type { SourceErrorCode } from '@/services/sources/sourceError';

/** A vault is `new` or `indexing` until its first sync completes, then `ready` or `syncing`. */
type SyncState = 'new' | 'indexing' | 'ready' | 'syncing' | 'offline' | 'authError';

/**
 * `deviceError` is a failure on this device, such as full storage. `noteTooLarge` is the app's own
 * size limit, while `tooLarge` is the server's.
 */
export type SyncErrorCode = SourceErrorCode | 'deviceError' | 'noteTooLarge';

export interface SyncProgress {
  phase: 'listing' | 'downloading' | 'uploading';
  completedCount: number;
  /** Zero while listing. */
  totalCount: number;
}

/** One path that could not be synced. The rest of the vault is unaffected. */
export interface SyncFailure {
  path: string;
  operation: 'list' | 'download' | 'upload';
  code: SyncErrorCode;
  /** The technical message, for diagnosis. */
  detail?: string;
}

export interface MassDeletion {
  /** The files that are missing at the source. */
  paths: readonly string[];
}

/** `keep` uploads the missing notes again. */
export type MassDeletionChoice = 'delete' | 'keep';

export interface SyncStatus {
  state: SyncState;
  /** Null between syncs. */
  progress: SyncProgress | null;
  /** The notes that the latest listing has found. */
  foundNoteCount: number;
  /** How many of the found notes need no first download any more. */
  readNoteCount: number;
  /** Files that brought new content since the latest full sync began. */
  downloadedCount: number;
  /** Local changes that the source does not have yet. */
  pendingCount: number;
  lastSyncAt: number | null;
  /** Why the latest sync stopped as a whole. */
  errorCode: SyncErrorCode | null;
  /** The technical message of that error, for diagnosis. */
  errorDetail?: string;
  failures: readonly SyncFailure[];
  /** While set, sync is paused until `resolveMassDeletion` is called or the files return. */
  massDeletion: MassDeletion | null;
  /** The state is `offline` only because of the Wi-Fi only setting. */
  isWaitingForWifi: boolean;
}

export function isSyncRunning({ state }: Pick<SyncStatus, 'state'>): boolean {
  return state === 'syncing' || state === 'indexing';
}
