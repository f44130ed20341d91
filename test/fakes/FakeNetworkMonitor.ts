import mitt from 'mitt';

import type { ConnectionType, NetworkMonitor } from '@/platform/network';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly events = mitt<{ change: ConnectionType }>();
  private connectionType: ConnectionType = 'unmetered';

  async getConnectionType() {
    return this.connectionType;
  }

  addListener(listener: (connectionType: ConnectionType) => void) {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  }

  setConnectionType(connectionType: ConnectionType) {
    this.connectionType = connectionType;
    this.events.emit('change', connectionType);
  }
}
