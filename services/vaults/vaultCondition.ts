import type { SyncStatus } from '@/services/sync/syncStatus';

/** A sync status reduced to the one condition that the user should see first. */
export type VaultCondition =
  | 'authError'
  | 'needsConfirmation'
  | 'waitingForWifi'
  | 'offline'
  | 'indexing'
  | 'syncing'
  | 'failed'
  | 'paused'
  | 'uploadPending'
  | 'ready';

export function getVaultCondition(status: SyncStatus): VaultCondition {
  if (status.state === 'authError') return 'authError';
  if (status.massDeletion) return 'needsConfirmation';
  if (status.state === 'offline') return status.isWaitingForWifi ? 'waitingForWifi' : 'offline';
  if (status.state === 'indexing' || status.state === 'syncing') return status.state;
  if (status.errorCode || status.failures.length > 0) return 'failed';
  if (status.state === 'new') return 'paused';
  return status.pendingCount > 0 ? 'uploadPending' : 'ready';
}
