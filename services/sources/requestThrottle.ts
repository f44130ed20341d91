import pLimit, { type LimitFunction } from 'p-limit';

import { HttpTransportError, type HttpResponse } from '@/platform/http';
import { waitForTimeout } from '@/services/common/waitForTimeout';

import { SourceError } from './sourceError';

const THROTTLE_STATUSES = [429, 503, 509];
const MAX_ATTEMPT_COUNT = 4;
const INITIAL_BACKOFF_MS = 1000;
/** A longer pause ends the sync cycle, so that the user sees why nothing is happening. */
const MAX_WAIT_MS = 120_000;
const SUCCESSES_PER_CONCURRENCY_STEP = 50;

/**
 * Limits the requests to one service. A throttling response pauses every request for its
 * `Retry-After` and halves the concurrency, which then recovers step by step.
 */
export class RequestThrottle {
  private readonly limit: LimitFunction;
  private resumeAt = 0;
  private successCount = 0;

  constructor(private readonly maxConcurrency: number) {
    this.limit = pLimit(maxConcurrency);
  }

  runRequest(sendRequest: () => Promise<HttpResponse>, signal?: AbortSignal) {
    return this.limit(async () => {
      for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
        await this.waitUntilResumed(signal);
        const response = await sendRequest();
        if (!THROTTLE_STATUSES.includes(response.status)) {
          this.recordSuccess();
          return response;
        }
        this.pauseRequests(getRetryAfterMs(response) ?? INITIAL_BACKOFF_MS * 2 ** attemptIndex);
      }
      throw new SourceError('throttled', `Request was throttled ${MAX_ATTEMPT_COUNT} times`);
    });
  }

  private async waitUntilResumed(signal?: AbortSignal) {
    // Another response can extend the pause during the wait.
    while (this.resumeAt > Date.now()) {
      const waitMs = this.resumeAt - Date.now();
      if (waitMs > MAX_WAIT_MS) {
        throw new SourceError('throttled', `Retry-After forbids requests for ${waitMs} ms`);
      }
      if (signal?.aborted) throw new HttpTransportError('aborted', 'Request was aborted');
      await waitForTimeout(waitMs, signal);
    }
  }

  private pauseRequests(durationMs: number) {
    const isAlreadyPaused = this.resumeAt > Date.now();
    if (!isAlreadyPaused) this.limit.concurrency = Math.ceil(this.limit.concurrency / 2);
    this.resumeAt = Math.max(this.resumeAt, Date.now() + durationMs);
    this.successCount = 0;
  }

  private recordSuccess() {
    this.successCount += 1;
    if (this.successCount % SUCCESSES_PER_CONCURRENCY_STEP === 0) {
      this.limit.concurrency = Math.min(this.limit.concurrency + 1, this.maxConcurrency);
    }
  }
}

/** `Retry-After` is a number of seconds, or a date by the server's clock. */
function getRetryAfterMs({ headers }: HttpResponse): number | null {
  const value = headers['retry-after'] ?? '';
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.parse(headers.date ?? '');
  return Number.isNaN(delayMs) ? null : delayMs;
}
