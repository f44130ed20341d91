import { waitForTimeout } from './waitForTimeout';

const SLICE_DURATION_MS = 12;

/** Lets a long computation share the JS thread with the interface. */
export class TimeSlice {
  private startTime = performance.now();

  async yieldIfExpired(): Promise<void> {
    if (performance.now() - this.startTime < SLICE_DURATION_MS) return;
    await waitForTimeout(0);
    this.startTime = performance.now();
  }
}
