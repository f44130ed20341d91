import type { AppLifecycle, LifecycleState } from '@/platform/lifecycle';
import type { ConnectionType, NetworkMonitor } from '@/platform/network';
import type { VaultEvents } from '@/services/vaults/vaultEvents';

import type { SyncEngine } from './syncEngine';
import { isSyncRunning, type SyncErrorCode, type SyncStatus } from './syncStatus';

/** Services throttle requests, and OneDrive stores a version for every write. */
const NETWORK_UPLOAD_DELAY_MS = 3_000;
const MAX_UPLOAD_DELAY_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 4_000;
const MAX_OFFLINE_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

const TRANSIENT_CODES: readonly (SyncErrorCode | null)[] = [
  'unreachable',
  'throttled',
  'locked',
  'notDownloaded',
  'notFound',
  'alreadyExists',
  'serverError',
  'invalidResponse',
];

interface SchedulerDependencies {
  sync: SyncEngine;
  events: VaultEvents;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  isNetworkSource: boolean;
}

type Timer = ReturnType<typeof setTimeout> | undefined;

function hasTransientError({ errorCode, failures }: SyncStatus): boolean {
  if (errorCode !== null) return TRANSIENT_CODES.includes(errorCode);
  return failures.some(({ code }) => TRANSIENT_CODES.includes(code));
}

/** Uploads once the user pauses, and at once when the app is about to be suspended. */
function scheduleUploads({ sync, events, lifecycle, isNetworkSource }: SchedulerDependencies) {
  let idleTimer: Timer;
  let deadlineTimer: Timer;
  let lifecycleState: LifecycleState = 'foreground';

  function clearTimers() {
    clearTimeout(idleTimer);
    clearTimeout(deadlineTimer);
    deadlineTimer = undefined;
  }

  function startUpload() {
    clearTimers();
    void sync.requestUpload();
  }

  function handleEntriesChanged({ origin }: { origin: string }) {
    if (origin !== 'local') return;
    if (!isNetworkSource || lifecycleState === 'background') return startUpload();
    clearTimeout(idleTimer);
    idleTimer = setTimeout(startUpload, NETWORK_UPLOAD_DELAY_MS);
    deadlineTimer ??= setTimeout(startUpload, MAX_UPLOAD_DELAY_MS);
  }

  events.on('entriesChanged', handleEntriesChanged);
  const removeLifecycleListener = lifecycle.addListener((state) => {
    lifecycleState = state;
    if (state === 'background') startUpload();
  });
  return () => {
    clearTimers();
    events.off('entriesChanged', handleEntriesChanged);
    removeLifecycleListener();
  };
}

/** A server can come back without any change in the device's network. */
function scheduleRetries({ sync, events }: SchedulerDependencies) {
  let timer: Timer;
  let retryCount = 0;

  function cancelRetry() {
    clearTimeout(timer);
    timer = undefined;
  }

  function startRetry() {
    timer = undefined;
    retryCount++;
    void sync.syncNow();
  }

  function handleStatusChanged() {
    const status = sync.getStatus();
    if (isSyncRunning(status)) return;
    if (!hasTransientError(status)) {
      retryCount = 0;
      return cancelRetry();
    }
    const maxDelayMs = status.state === 'offline' ? MAX_OFFLINE_RETRY_DELAY_MS : MAX_RETRY_DELAY_MS;
    timer ??= setTimeout(startRetry, Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, maxDelayMs));
  }

  events.on('syncStatusChanged', handleStatusChanged);
  return () => {
    cancelRetry();
    events.off('syncStatusChanged', handleStatusChanged);
  };
}

/** Restarts a running cycle too, so that leaving Wi-Fi stops it when only Wi-Fi is allowed. */
function syncOnNetworkChange({ sync, network }: SchedulerDependencies) {
  let previousType: ConnectionType | undefined;
  return network.addListener((connectionType) => {
    if (connectionType === previousType) return;
    previousType = connectionType;
    sync.cancel();
    void sync.syncNow();
  });
}

/** Syncs now and at every later occasion. Returns a function that ends the scheduling. */
export function startSyncScheduler(dependencies: SchedulerDependencies): () => void {
  const { sync, lifecycle, isNetworkSource } = dependencies;
  const stopFunctions = [
    scheduleUploads(dependencies),
    scheduleRetries(dependencies),
    lifecycle.addListener((state) => {
      if (state === 'foreground') void sync.syncNow();
    }),
  ];
  if (isNetworkSource) stopFunctions.push(syncOnNetworkChange(dependencies));
  void sync.syncNow();
  return () => stopFunctions.forEach((stop) => stop());
}
