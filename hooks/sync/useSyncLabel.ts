import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useVault } from '@/hooks/vaults/useVault';
import type { OpenVault } from '@/services/vaults/openVault';
import { getVaultCondition } from '@/services/vaults/vaultCondition';

import { useVisibleSyncValue } from './useSyncStatus';

const RELATIVE_TIME_REFRESH_MS = 30_000;

/** When `vault` last synced, such as "5 minutes ago". Null before its first sync completes. */
export function useLastSyncTime(vault: OpenVault): string | null {
  const { formatRelativeTime } = useFormatters();
  const lastSyncAt = useVisibleSyncValue(vault, (status) => status.lastSyncAt);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, RELATIVE_TIME_REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  return lastSyncAt === null ? null : formatRelativeTime(lastSyncAt);
}

/** The active vault's status in a few words, such as "Synced just now" or "Downloading 3 of 12". */
export function useSyncLabel(): string {
  const { t } = useTranslation();
  const vault = useVault();
  const time = useLastSyncTime(vault) ?? '';

  return useVisibleSyncValue(vault, (status) => {
    const condition = getVaultCondition(status);
    if (status.progress && status.progress.phase !== 'listing' && status.progress.totalCount > 0) {
      const { phase, completedCount, totalCount } = status.progress;
      return t(`sync.progress.${phase}`, {
        current: Math.min(completedCount + 1, totalCount),
        total: totalCount,
      });
    }
    if (condition === 'uploadPending')
      return t('sync.pendingCount', { count: status.pendingCount });
    return condition === 'ready' ? t('sync.syncedAt', { time }) : t(`sync.label.${condition}`);
  });
}
