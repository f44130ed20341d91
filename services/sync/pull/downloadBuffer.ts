import type { SyncRecord } from '../syncRecords';

const MAX_BATCH_FILES = 100;
const MAX_BATCH_BYTES = 2 * 1024 * 1024;
const MAX_BATCH_DELAY_MS = 500;

export interface Download {
  record: SyncRecord;
  bytes: Uint8Array;
}

/** Groups downloads into transactions. The timer keeps a slow read from holding back the rest. */
export class DownloadBuffer {
  private downloads: Download[] = [];
  private byteCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastCommit = Promise.resolve();

  constructor(private readonly commitBatch: (downloads: Download[]) => Promise<void>) {}

  /** Waits for a commit when the batch is full, which bounds the memory in use. */
  async addDownload(download: Download) {
    this.downloads.push(download);
    this.byteCount += download.bytes.length;
    if (this.downloads.length >= MAX_BATCH_FILES || this.byteCount >= MAX_BATCH_BYTES) {
      await this.flush();
    } else {
      // A failed commit stays in `lastCommit`, so the next awaited flush rejects with it.
      this.timer ??= setTimeout(() => this.flush().catch(() => undefined), MAX_BATCH_DELAY_MS);
    }
  }

  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const { downloads } = this;
    this.downloads = [];
    this.byteCount = 0;
    if (downloads.length > 0) {
      this.lastCommit = this.lastCommit.then(() => this.commitBatch(downloads));
    }
    return this.lastCommit;
  }
}
