import type { DevicePlatform } from '@/platform/devicePlatform';

import { Playback } from './recording/playback';
import { Recorder } from './recording/recorder';
import { VaultConnector } from './vaults/vaultConnector';
import { VaultManager } from './vaults/vaultManager';

interface AppDependencies {
  platform: DevicePlatform;
  getSettings(): { isWifiOnly: boolean };
}

export type AppServices = Awaited<ReturnType<typeof createAppServices>>;

/** Creates the services that outlive any one vault, and opens the connected vaults. */
export async function createAppServices({ platform, getSettings }: AppDependencies) {
  const { audio, sandbox, lifecycle } = platform;
  const playback = new Playback({ audio });
  const recorder = new Recorder({ audio, sandbox, lifecycle, playback });
  const vaults = await VaultManager.start({
    platform,
    getIsWifiOnly: () => getSettings().isWifiOnly,
    stopRecording: (vaultId) => recorder.stopInVault(vaultId),
  });
  return { platform, vaults, connector: new VaultConnector(platform, vaults), recorder, playback };
}
