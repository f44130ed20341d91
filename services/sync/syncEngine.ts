import type { AppLifecycle } from '@/platform/lifecycle';
import type { NetworkMonitor } from '@/platform/network';
import { MAX_INDEXED_NOTE_BYTES } from '@/services/files/fileStore';
import { pruneVersions } from '@/services/history/versionTable';
import type { VaultEvents } from '@/services/vaults/vaultEvents';

import { FailureLog, getErrorCode } from './failureLog';
import { countPendingChanges, exportPendingFiles, listPendingChanges } from './pendingChanges';
import { type MassDeletionDecision, MassDeletionError } from './pull/absences';
import type { TransferDependencies } from './syncContext';
import { runSyncCycle } from './syncCycle';
import type { MassDeletionChoice, SyncStatus } from './syncStatus';
import { SyncStatusStore } from './syncStatusStore';

interface SyncEngineDependencies extends TransferDependencies {
  events: VaultEvents;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  /** False for a directory on the device, which syncs whatever the network's state. */
  isNetworkSource: boolean;
  getIsWifiOnly(): boolean;
}

function describeError(error: unknown): Partial<SyncStatus> {
  if (error instanceof MassDeletionError) return { massDeletion: { paths: error.paths } };
  const cause = { errorCode: getErrorCode(error), errorDetail: String(error) };
  if (cause.errorCode === 'unauthorized') return { ...cause, state: 'authError' };
  if (cause.errorCode === 'unreachable') return { ...cause, state: 'offline' };
  return cause;
}

/** Runs one sync cycle at a time, and reports its outcome through `getStatus`. */
export class SyncEngine {
  private readonly status: SyncStatusStore;
  private readonly failures = new FailureLog();
  private isCycleRequested = false;
  private isListingRequested = true;
  private isStopped = false;
  private massDeletionDecision: MassDeletionDecision | null = null;
  private abortController = new AbortController();
  private runningCycles: Promise<void> | null = null;

  constructor(private readonly dependencies: SyncEngineDependencies) {
    this.status = new SyncStatusStore(dependencies.events);
    dependencies.events.on('entriesChanged', ({ origin, entryIds }) => {
      if (origin !== 'local' || this.isStopped) return;
      this.failures.clearEntries(entryIds);
      void this.publishStatus({});
    });
  }

  /** Restores the status of the previous launch. Sends no request. */
  async loadStatus() {
    const [row] = await this.dependencies.database.selectRows<{ lastSyncAt: number }>(
      'SELECT last_sync_at AS lastSyncAt FROM sync_state',
    );
    await this.publishStatus(row ? { state: 'ready', lastSyncAt: row.lastSyncAt } : {});
  }

  /** Returns the same object until the status changes. */
  getStatus(): SyncStatus {
    return this.status.getStatus();
  }

  /** Lists, downloads and uploads, and retries failed files. Never rejects: see `getStatus`. */
  syncNow(): Promise<void> {
    this.isListingRequested = true;
    return this.requestCycle();
  }

  /** Sends pending changes, without a listing where none is needed. Never rejects. */
  async requestUpload(): Promise<void> {
    const { state, massDeletion } = this.getStatus();
    // Servers lock an account after repeated failed logins.
    if (state === 'authError' || massDeletion || this.isStopped) return;
    if ((await this.getPendingCount()) > 0) await this.requestCycle();
  }

  /** Reads an opened note again, because some servers' validators miss changes. Never rejects. */
  async revalidateNote(entryId: number): Promise<void> {
    const { state, massDeletion, errorCode } = this.getStatus();
    if (state !== 'ready' || massDeletion || errorCode || this.isStopped) return;
    try {
      await this.dependencies.database.runStatement(
        `UPDATE sync_records SET is_stale = TRUE
         WHERE entry_id = ? AND NOT is_pending AND source_size_bytes <= ?`,
        [entryId, MAX_INDEXED_NOTE_BYTES],
      );
      await this.requestCycle();
    } catch (error) {
      this.status.updateStatus(describeError(error));
    }
  }

  resolveMassDeletion(choice: MassDeletionChoice): Promise<void> {
    const { massDeletion } = this.getStatus();
    this.massDeletionDecision = massDeletion && { ...massDeletion, choice };
    this.status.updateStatus({ massDeletion: null });
    return this.syncNow();
  }

  listPendingChanges() {
    return listPendingChanges(this.dependencies.database);
  }

  exportPendingFiles() {
    return exportPendingFiles(this.dependencies);
  }

  /** Ends the running cycle. Its completed work is kept, and the next cycle continues from there. */
  cancel() {
    this.isCycleRequested = false;
    this.abortController.abort();
  }

  /** Disables further cycles, and resolves once the database and the source are not in use. */
  async stop() {
    this.isStopped = true;
    this.cancel();
    await this.runningCycles;
  }

  private async requestCycle(): Promise<void> {
    if (this.isStopped) return;
    this.isCycleRequested = true;
    this.runningCycles ??= this.runRequestedCycles();
    return this.runningCycles;
  }

  private async runRequestedCycles() {
    while (this.isCycleRequested) {
      this.isCycleRequested = false;
      this.abortController = new AbortController();
      const { signal } = this.abortController;
      const outcome = await this.runCycle(signal).catch((error: unknown) => {
        this.isListingRequested = true;
        return signal.aborted ? {} : describeError(error);
      });
      await this.publishOutcome(outcome);
    }
    this.runningCycles = null;
  }

  private async runCycle(signal: AbortSignal): Promise<Partial<SyncStatus>> {
    const { database, lifecycle } = this.dependencies;
    const offlineStatus = await this.checkNetwork();
    if (offlineStatus) return offlineStatus;

    const needsListing = this.isListingRequested;
    const options = { needsListing, massDeletionDecision: this.massDeletionDecision };
    this.isListingRequested = false;
    this.massDeletionDecision = null;
    if (needsListing) {
      this.failures.clearAll();
      this.status.updateCounters({ downloadedCount: 0 });
    }
    this.status.updateStatus({ state: this.getBusyState(), isWaitingForWifi: false });

    const { status, failures } = this;
    const isNextCycleRequested = () => this.isCycleRequested;
    const context = { ...this.dependencies, signal, status, failures, isNextCycleRequested };
    await lifecycle.runBackgroundTask('sync', () => runSyncCycle(context, options));
    if (needsListing) await pruneVersions(database);
    // The cycle may have left downloads to the next one.
    if (this.isCycleRequested || signal.aborted) return {};

    const lastSyncAt = Date.now();
    await database.runStatement('INSERT OR REPLACE INTO sync_state VALUES (1, ?)', [lastSyncAt]);
    return { state: 'ready', lastSyncAt };
  }

  private async checkNetwork(): Promise<Partial<SyncStatus> | null> {
    const { isNetworkSource, network, getIsWifiOnly } = this.dependencies;
    if (!isNetworkSource) return null;
    const connectionType = await network.getConnectionType();
    const isWaitingForWifi = connectionType === 'cellular' && getIsWifiOnly();
    if (connectionType !== 'none' && !isWaitingForWifi) return null;
    return { state: 'offline', isWaitingForWifi };
  }

  private getBusyState() {
    return this.getStatus().lastSyncAt === null ? 'indexing' : 'syncing';
  }

  private async publishOutcome(outcome: Partial<SyncStatus>) {
    const pendingCount = await this.getPendingCount();
    const idleState = this.getStatus().lastSyncAt === null ? 'new' : 'ready';
    this.status.updateStatus({
      state: this.isCycleRequested ? this.getBusyState() : idleState,
      progress: null,
      pendingCount,
      errorCode: null,
      errorDetail: undefined,
      failures: this.failures.listFailures(),
      massDeletion: null,
      ...outcome,
    });
  }

  private async publishStatus(changes: Partial<SyncStatus>) {
    this.status.updateStatus({ ...changes, pendingCount: await this.getPendingCount() });
  }

  /** A database error is reported by the operation that it fails, not by this counter. */
  private getPendingCount(): Promise<number> {
    return countPendingChanges(this.dependencies.database).catch(
      () => this.getStatus().pendingCount,
    );
  }
}
