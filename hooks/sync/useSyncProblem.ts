import { useTranslation } from 'react-i18next';

import { useReconnectVault } from '@/hooks/vaults/useReconnectVault';
import { useVault, useVaultRecord } from '@/hooks/vaults/useVault';
import { getVaultCondition, type VaultCondition } from '@/services/vaults/vaultCondition';

import { useSyncValue } from './useSyncStatus';

interface SyncProblem {
  condition: VaultCondition;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Why the active vault is not syncing, and what the user can do. Null when nothing is wrong. */
export function useSyncProblem(showDetails: () => void): SyncProblem | null {
  const { t } = useTranslation();
  const vault = useVault();
  const record = useVaultRecord();
  const { reconnectVault } = useReconnectVault(record);
  const condition = useSyncValue(vault, getVaultCondition);
  const errorCode = useSyncValue(vault, (status) => status.errorCode);
  const failureCount = useSyncValue(vault, (status) => status.failures.length);

  const reviewAction = { label: t('sync.notice.review'), onPress: showDetails };
  const startSync = () => void vault.sync.syncNow();

  switch (condition) {
    case 'offline':
    case 'waitingForWifi':
      return { condition, message: t(`sync.notice.${condition}`) };
    case 'authError':
      return {
        condition,
        message: t(`sync.notice.authError.${record.source}`),
        action: { label: t(`sync.notice.reconnect.${record.source}`), onPress: reconnectVault },
      };
    case 'needsConfirmation':
      return { condition, message: t('sync.notice.needsConfirmation'), action: reviewAction };
    case 'paused':
      return {
        condition,
        message: t('sync.notice.paused'),
        action: { label: t('vaults.indexing.resume'), onPress: startSync },
      };
    case 'failed':
      return errorCode
        ? {
            condition,
            message: t(`sync.error.${errorCode}`),
            action: { label: t('common.retry'), onPress: startSync },
          }
        : {
            condition,
            message: t('sync.notice.failures', { count: failureCount }),
            action: reviewAction,
          };
    default:
      return null;
  }
}
