import mitt from 'mitt';

import type { AppLifecycle, LifecycleState } from '@/platform/lifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  runningTaskCount = 0;
  private readonly events = mitt<{ change: LifecycleState }>();

  addListener(listener: (state: LifecycleState) => void) {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  }

  async runBackgroundTask<Result>(_taskName: string, task: () => Promise<Result>) {
    this.runningTaskCount++;
    try {
      return await task();
    } finally {
      this.runningTaskCount--;
    }
  }

  setState(state: LifecycleState) {
    this.events.emit('change', state);
  }
}
