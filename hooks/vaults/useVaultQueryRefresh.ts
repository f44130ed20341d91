import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { OpenVault } from '@/services/vaults/openVault';

import { useActiveVault } from './useVault';

const DATA_EVENT_NAMES = ['entriesChanged', 'indexChanged', 'metadataChanged'] as const;
const REFRESH_INTERVAL_MS = 120;
const REFRESH_INTERVAL_WHILE_DOWNLOADING_MS = 750;

function refreshQueries(queryClient: QueryClient, vaultId: string) {
  const runningQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: [vaultId], fetchStatus: 'fetching' });
  void queryClient.invalidateQueries({ queryKey: [vaultId] }, { cancelRefetch: false });

  // A running query may have read the old data. Cancelling it instead could starve a slow one.
  for (const { queryKey, promise } of runningQueries) {
    const refreshQuery = () =>
      queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    void promise?.then(refreshQuery, refreshQuery);
  }
}

/** Calls `listener` at once for a change, then at most once per interval while changes continue. */
function subscribeToChanges({ events, sync }: OpenVault, listener: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasUnreportedChange = false;

  function handleChange() {
    hasUnreportedChange = timer !== undefined;
    if (hasUnreportedChange) return;
    listener();
    const isDownloading = sync.getStatus().progress?.phase === 'downloading';
    timer = setTimeout(
      handleIntervalEnd,
      isDownloading ? REFRESH_INTERVAL_WHILE_DOWNLOADING_MS : REFRESH_INTERVAL_MS,
    );
  }

  function handleIntervalEnd() {
    timer = undefined;
    if (hasUnreportedChange) handleChange();
  }

  for (const eventName of DATA_EVENT_NAMES) events.on(eventName, handleChange);
  return () => {
    clearTimeout(timer);
    for (const eventName of DATA_EVENT_NAMES) events.off(eventName, handleChange);
  };
}

/** Keeps every `useVaultQuery` current. Mount it once, inside the query client's provider. */
export function useVaultQueryRefresh() {
  const queryClient = useQueryClient();
  const vault = useActiveVault();
  useEffect(
    () => vault && subscribeToChanges(vault, () => refreshQueries(queryClient, vault.id)),
    [queryClient, vault],
  );
}
