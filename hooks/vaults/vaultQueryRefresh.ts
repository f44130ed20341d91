import type { Query, QueryClient } from '@tanstack/react-query';

import type { SyncStatus } from '@/services/sync/syncStatus';
import type { OpenVault } from '@/services/vaults/openVault';

export type DataEventName = 'entriesChanged' | 'indexChanged' | 'metadataChanged';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { refreshOn?: readonly DataEventName[] };
  }
}

const REFRESH_INTERVAL_MS = 200;
/** The index commits many batches a second while it has a backlog. */
const INDEX_REFRESH_INTERVAL_MS = 750;
/** While a sync has `BULK_SYNC_FILE_COUNT` or more files left to download or upload. */
const BULK_SYNC_REFRESH_INTERVAL_MS = 5000;
const BULK_SYNC_FILE_COUNT = 20;

function refreshQueries(queryClient: QueryClient, vaultId: string, eventName: DataEventName) {
  const filters = {
    queryKey: [vaultId],
    predicate: ({ meta }: Query) => meta?.refreshOn?.includes(eventName) ?? true,
  };
  const runningQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' });
  void queryClient.invalidateQueries(filters, { cancelRefetch: false });

  // A running query may have read the old data. Cancelling it instead could starve a slow one.
  for (const { queryKey, promise } of runningQueries) {
    const refreshQuery = () =>
      queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    void promise?.then(refreshQuery, refreshQuery);
  }
}

function isBulkSync({ progress }: SyncStatus): boolean {
  if (!progress || progress.phase === 'listing') return false;
  return progress.totalCount - progress.completedCount >= BULK_SYNC_FILE_COUNT;
}

/** Runs `task` at once for a request, then at most once per `intervalMs` while requests continue. */
function createThrottle(task: () => void, intervalMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunPending = false;

  function requestRun() {
    isRunPending = timer !== undefined;
    if (isRunPending) return;
    task();
    timer = setTimeout(handleIntervalEnd, intervalMs);
  }

  function handleIntervalEnd() {
    timer = undefined;
    if (isRunPending) requestRun();
  }

  return { requestRun, cancelRun: () => clearTimeout(timer) };
}

/** Invalidates the queries of a vault as it changes. Returns a function that stops doing so. */
export function startQueryRefresh(queryClient: QueryClient, { id, events, sync }: OpenVault) {
  const createRefresh = (eventName: DataEventName, intervalMs: number) =>
    createThrottle(() => refreshQueries(queryClient, id, eventName), intervalMs);
  const refreshes = {
    entries: createRefresh('entriesChanged', REFRESH_INTERVAL_MS),
    bulkSync: createRefresh('entriesChanged', BULK_SYNC_REFRESH_INTERVAL_MS),
    index: createRefresh('indexChanged', INDEX_REFRESH_INTERVAL_MS),
    metadata: createRefresh('metadataChanged', REFRESH_INTERVAL_MS),
  };

  function handleEntriesChanged({ origin }: { origin: string }) {
    const isFromBulkSync = origin === 'sync' && isBulkSync(sync.getStatus());
    (isFromBulkSync ? refreshes.bulkSync : refreshes.entries).requestRun();
  }

  events.on('entriesChanged', handleEntriesChanged);
  events.on('indexChanged', refreshes.index.requestRun);
  events.on('metadataChanged', refreshes.metadata.requestRun);
  return () => {
    events.off('entriesChanged', handleEntriesChanged);
    events.off('indexChanged', refreshes.index.requestRun);
    events.off('metadataChanged', refreshes.metadata.requestRun);
    for (const { cancelRun } of Object.values(refreshes)) cancelRun();
    // The vault keeps syncing while another one is on screen.
    void queryClient.invalidateQueries({ queryKey: [id], refetchType: 'none' });
  };
}
