/** Resolves after `timeoutMs`, or earlier when `signal` aborts. */
export function waitForTimeout(timeoutMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const endWait = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', endWait);
      resolve();
    };
    const timer = setTimeout(endWait, timeoutMs);
    signal?.addEventListener('abort', endWait);
  });
}
