import { useCallback, useSyncExternalStore } from 'react';

import { useVault } from '@/hooks/vaults/useVault';
import type { SyncStatus } from '@/services/sync/syncStatus';
import type { OpenVault } from '@/services/vaults/openVault';

/** Renders only when the selected value changes. `selectValue` must not create an object. */
export function useSyncValue<Value>(
  { events, sync }: OpenVault,
  selectValue: (status: SyncStatus) => Value,
): Value {
  const subscribeToStatus = useCallback(
    (listener: () => void) => {
      events.on('syncStatusChanged', listener);
      return () => events.off('syncStatusChanged', listener);
    },
    [events],
  );
  return useSyncExternalStore(subscribeToStatus, () => selectValue(sync.getStatus()));
}

/** The active vault's whole status, which changes many times a second during a sync. */
export function useSyncStatus(): SyncStatus {
  return useSyncValue(useVault(), (status) => status);
}
