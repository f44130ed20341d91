import type { AppLifecycle } from '@/platform/lifecycle';
import type { ConnectionType, NetworkMonitor } from '@/platform/network';

function getConnectionType(): ConnectionType {
  return navigator.onLine ? 'unmetered' : 'none';
}

function addListeners(target: EventTarget, eventNames: string[], listener: () => void) {
  for (const eventName of eventNames) target.addEventListener(eventName, listener);
  return () => {
    for (const eventName of eventNames) target.removeEventListener(eventName, listener);
  };
}

/** The browser's offline mode acts as airplane mode. */
export const networkMonitor: NetworkMonitor = {
  getConnectionType: async () => getConnectionType(),
  addListener: (listener) =>
    addListeners(window, ['online', 'offline'], () => listener(getConnectionType())),
};

/** A hidden tab acts as a backgrounded app. */
export const lifecycle: AppLifecycle = {
  addListener: (listener) =>
    addListeners(document, ['visibilitychange'], () =>
      listener(document.hidden ? 'background' : 'foreground'),
    ),
  runBackgroundTask: (_taskName, task) => task(),
};
