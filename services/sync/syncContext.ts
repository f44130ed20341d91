import type { Sandbox } from '@/platform/sandbox';
import type { Database } from '@/services/database/database';
import type { FileCache } from '@/services/downloads/fileCache';
import type { DatabaseFileStore } from '@/services/files/databaseFileStore';
import type { VaultSource } from '@/services/sources/vaultSource';

import type { FailureLog } from './failureLog';
import type { SyncStatusStore } from './syncStatusStore';

/** The storage on both sides of a transfer. */
export interface TransferDependencies {
  database: Database;
  files: DatabaseFileStore;
  source: VaultSource;
  sandbox: Sandbox;
  cache: FileCache;
}

/** What the steps of one sync cycle share. */
export interface SyncContext extends TransferDependencies {
  signal: AbortSignal;
  status: SyncStatusStore;
  failures: FailureLog;
  isNextCycleRequested(): boolean;
}
