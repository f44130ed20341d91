export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** Returns a function that removes the listener. */
  addListener(listener: (state: LifecycleState) => void): () => void;
  /** Asks the system to delay suspension until `task` settles. */
  runBackgroundTask<Result>(taskName: string, task: () => Promise<Result>): Promise<Result>;
}
