import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectionType, NetworkMonitor } from '../network';

function classifyConnection({ isConnected, type }: NetInfoState): ConnectionType {
  if (isConnected === false) return 'none';
  return type === NetInfoStateType.cellular ? 'cellular' : 'unmetered';
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address on iOS; the app may contact only a vault's source.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getConnectionType: async () => classifyConnection(await NetInfo.fetch()),
    addListener: (listener) =>
      NetInfo.addEventListener((state) => listener(classifyConnection(state))),
  };
}
