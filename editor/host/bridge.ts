import type { HostMessage, PageMessage } from '@/editor/messages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(data: string): void };
  }
}

export function postToHost(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Returns a `postToHost` that drops a message equal to the one it posted last. */
export function createDistinctPoster(): (message: PageMessage) => void {
  let lastJson = '';
  return (message) => {
    const json = JSON.stringify(message);
    if (json !== lastJson) postToHost(message);
    lastJson = json;
  };
}

export function listenToHost(handleMessage: (message: HostMessage) => void): void {
  window.addEventListener('message', ({ data }: MessageEvent<unknown>) => {
    if (typeof data === 'string') handleMessage(JSON.parse(data) as HostMessage);
  });
}
