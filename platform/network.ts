/** `unmetered` is Wi-Fi or Ethernet. */
export type ConnectionType = 'none' | 'cellular' | 'unmetered';

/** Reports the device's link state. It sends no request. */
export interface NetworkMonitor {
  getConnectionType(): Promise<ConnectionType>;
  /** Returns a function that removes the listener. */
  addListener(listener: (connectionType: ConnectionType) => void): () => void;
}
