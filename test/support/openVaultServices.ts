import type { DevicePlatform } from '@/platform/devicePlatform';
import { openDatabase } from '@/services/database/database';
import type { VaultSource } from '@/services/sources/vaultSource';
import { createVaultServices } from '@/services/vaults/createVaultServices';
import { VAULT_MIGRATIONS } from '@/services/vaults/vaultSchema';
import { FakeAppLifecycle } from '@/test/fakes/FakeAppLifecycle';
import { FakeAudioEngine } from '@/test/fakes/FakeAudioEngine';
import { FakeNetworkMonitor } from '@/test/fakes/FakeNetworkMonitor';
import { FakeSpeechRecognizer } from '@/test/fakes/FakeSpeechRecognizer';

/** Every service of a vault, none of them started. Fakes supply what `platform` omits. */
export async function openVaultServices(
  platform: Pick<DevicePlatform, 'sqlite' | 'sandbox'> & Partial<DevicePlatform>,
  source: VaultSource,
) {
  const services = createVaultServices({
    id: 'test',
    platform: {
      network: new FakeNetworkMonitor(),
      lifecycle: new FakeAppLifecycle(),
      audio: new FakeAudioEngine(platform.sandbox),
      speech: new FakeSpeechRecognizer(),
      ...platform,
    },
    database: await openDatabase(platform.sqlite, 'vault.db', VAULT_MIGRATIONS),
    source,
    isNetworkSource: true,
    getIsWifiOnly: () => false,
  });
  await services.sync.loadStatus();
  return services;
}
