import type { VaultEvents } from '@/services/vaults/vaultEvents';

import type { SyncProgress, SyncStatus } from './syncStatus';

const PROGRESS_EVENT_INTERVAL_MS = 100;

const INITIAL_STATUS: SyncStatus = {
  state: 'new',
  progress: null,
  foundNoteCount: 0,
  readNoteCount: 0,
  downloadedCount: 0,
  pendingCount: 0,
  lastSyncAt: null,
  errorCode: null,
  failures: [],
  massDeletion: null,
  isWaitingForWifi: false,
};

/** Holds the current status, and limits how often counters cause a render. */
export class SyncStatusStore {
  private status = INITIAL_STATUS;
  private eventTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly events: VaultEvents) {}

  getStatus(): SyncStatus {
    return this.status;
  }

  updateStatus(changes: Partial<SyncStatus>) {
    this.status = { ...this.status, ...changes };
    this.emitChange();
  }

  updateCounters(changes: Partial<SyncStatus>) {
    this.status = { ...this.status, ...changes };
    this.eventTimer ??= setTimeout(() => this.emitChange(), PROGRESS_EVENT_INTERVAL_MS);
  }

  startPhase(phase: SyncProgress['phase'], totalCount: number) {
    this.updateStatus({ progress: { phase, completedCount: 0, totalCount } });
  }

  advanceProgress(count: number) {
    const { progress } = this.status;
    if (!progress) return;
    const completedCount = progress.completedCount + count;
    this.updateCounters({ progress: { ...progress, completedCount } });
  }

  incrementCounter(name: 'readNoteCount' | 'downloadedCount', count: number) {
    this.updateCounters({ [name]: this.status[name] + count });
  }

  private emitChange() {
    clearTimeout(this.eventTimer);
    this.eventTimer = undefined;
    this.events.emit('syncStatusChanged');
  }
}
