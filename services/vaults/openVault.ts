import { openDatabase } from '@/services/database/database';
import { startSyncScheduler } from '@/services/sync/syncScheduler';

import { createSource, type SourceDependencies } from './createSource';
import { createVaultServices, type VaultServices } from './createVaultServices';
import { VAULT_MIGRATIONS } from './vaultSchema';
import { getVaultStorage } from './vaultStorage';

export interface OpenVault extends VaultServices {
  /** Saves open notes and stops all background work. */
  close(): Promise<void>;
}

interface OpenVaultDependencies extends SourceDependencies {
  getIsWifiOnly(): boolean;
}

/** Opens the vault's database and starts its background work. Does not wait for the source. */
export async function openVault(dependencies: OpenVaultDependencies): Promise<OpenVault> {
  const { platform, getRecord, getIsWifiOnly } = dependencies;
  const { sqlite, network, lifecycle } = platform;
  const { id, source: sourceType } = getRecord();
  const isNetworkSource = sourceType !== 'local';

  const database = await openDatabase(sqlite, getVaultStorage(id).databaseName, VAULT_MIGRATIONS);
  const source = createSource(dependencies, database);
  const services = createVaultServices({
    id,
    platform,
    database,
    source,
    isNetworkSource,
    getIsWifiOnly,
  });
  const { events, sync, index, notes, fileTasks, recordings } = services;

  await sync.loadStatus();
  await index.start();
  const stopScheduler = startSyncScheduler({ sync, events, network, lifecycle, isNetworkSource });
  void recordings.start();
  // A task that fails stays queued for the next launch.
  fileTasks.resumeTasks().catch(() => undefined);

  return {
    ...services,
    async close() {
      stopScheduler();
      await fileTasks.stop();
      await recordings.stop();
      await notes.stop();
      await sync.stop();
      await index.stop();
      await source.close();
      await database.close();
    },
  };
}
