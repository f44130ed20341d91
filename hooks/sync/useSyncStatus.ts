import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useVault } from '@/hooks/vaults/useVault';
import type { SyncStatus } from '@/services/sync/syncStatus';
import type { OpenVault } from '@/services/vaults/openVault';

/** Renders only when the selected value changes. `selectValue` must not create an object. */
export function useSyncValue<Value>(
  { events, sync }: OpenVault,
  selectValue: (status: SyncStatus) => Value,
  { isSubscribed = true } = {},
): Value {
  const subscribeToStatus = useCallback(
    (listener: () => void) => {
      if (isSubscribed) events.on('syncStatusChanged', listener);
      return () => events.off('syncStatusChanged', listener);
    },
    [events, isSubscribed],
  );
  return useSyncExternalStore(subscribeToStatus, () => selectValue(sync.getStatus()));
}

/** For a value that is only displayed. A covered screen keeps the last one until it is focused. */
export function useVisibleSyncValue<Value>(
  vault: OpenVault,
  selectValue: (status: SyncStatus) => Value,
): Value {
  return useSyncValue(vault, selectValue, { isSubscribed: useIsFocused() });
}

/** The active vault's whole status, which changes many times a second during a sync. */
export function useSyncStatus(): SyncStatus {
  return useVisibleSyncValue(useVault(), (status) => status);
}
