import { createStore } from 'zustand/vanilla';

import type { DevicePlatform } from '@/platform/devicePlatform';
import { getAudioPath } from '@/services/recording/recordingPaths';

import { deleteUnusedCredentials } from './credentialKeys';
import { openVault, type OpenVault } from './openVault';
import { VaultRegistry, type VaultRecord } from './vaultRegistry';
import { deleteVaultStorage } from './vaultStorage';

const ACTIVE_VAULT_PREFERENCE_KEY = 'activeVaultId';

export interface VaultManagerState {
  records: readonly VaultRecord[];
  /** By vault id. A vault whose database could not be opened has a record but no entry here. */
  openVaults: Readonly<Record<string, OpenVault | undefined>>;
  activeVaultId: string | null;
}

interface VaultManagerDependencies {
  platform: DevicePlatform;
  getIsWifiOnly(): boolean;
  /** Saves a recording that is running in the vault. */
  stopRecording(vaultId: string): Promise<void>;
}

/** Keeps every connected vault open, so that each uploads its edits whichever one is on screen. */
export class VaultManager {
  readonly store = createStore<VaultManagerState>(() => ({
    records: [],
    openVaults: {},
    activeVaultId: null,
  }));

  static async start(dependencies: VaultManagerDependencies) {
    const manager = new VaultManager(
      dependencies,
      await VaultRegistry.open(dependencies.platform.sqlite),
    );
    await manager.restoreVaults();
    return manager;
  }

  private constructor(
    private readonly dependencies: VaultManagerDependencies,
    private readonly registry: VaultRegistry,
  ) {}

  getRecord(vaultId: string): VaultRecord {
    const record = this.store.getState().records.find(({ id }) => id === vaultId);
    if (!record) throw new Error(`No vault has id "${vaultId}"`);
    return record;
  }

  getOpenVault(vaultId: string): OpenVault | undefined {
    return this.store.getState().openVaults[vaultId];
  }

  /** Opens the vault, which starts its first sync, and makes it the active one. */
  async addVault(fields: Omit<VaultRecord, 'id' | 'createdAt'>): Promise<OpenVault> {
    const record = {
      ...fields,
      id: this.dependencies.platform.createUuid(),
      createdAt: Date.now(),
    };
    await this.registry.saveRecord(record);
    await this.reloadRecords();
    return this.activateVault(record.id);
  }

  async activateVault(vaultId: string): Promise<OpenVault> {
    const vault = this.getOpenVault(vaultId) ?? (await this.openVault(vaultId));
    await this.dependencies.platform.preferences.setItem(ACTIVE_VAULT_PREFERENCE_KEY, vaultId);
    this.store.setState({ activeVaultId: vaultId });
    return vault;
  }

  async updateRecord(vaultId: string, changes: Partial<Pick<VaultRecord, 'name' | 'rootRef'>>) {
    await this.registry.saveRecord({ ...this.getRecord(vaultId), ...changes });
    await this.reloadRecords();
  }

  /** What a disconnect would discard. Saves a running recording and open notes first. */
  async listDeviceOnlyChanges(vaultId: string): Promise<{ path: string; isExportable: boolean }[]> {
    const vault = this.getOpenVault(vaultId);
    if (!vault) return [];
    await this.dependencies.stopRecording(vaultId);
    await vault.notes.flushAll();
    const failedCaptures = await vault.recordings.captures.listFailedCaptures();
    return [
      ...failedCaptures.map(({ notePath, startedAt }) => ({
        path: getAudioPath(notePath, startedAt),
        isExportable: false,
      })),
      ...(await vault.sync.listPendingChanges()),
    ];
  }

  /** Removes the vault's data and credentials from the device, pending changes included. */
  async disconnectVault(vaultId: string) {
    const { platform } = this.dependencies;
    await this.discardFailedCaptures(vaultId);
    await this.closeVault(vaultId);
    await platform.keychain.removeItem(this.getRecord(vaultId).credentialKey);
    await deleteVaultStorage(platform, vaultId);
    // Last, so that an interrupted disconnect leaves a listed vault instead of orphaned data.
    await this.registry.deleteRecord(vaultId);
    await this.reloadRecords();
  }

  async closeVault(vaultId: string) {
    const vault = this.getOpenVault(vaultId);
    await this.dependencies.stopRecording(vaultId);
    this.store.setState(({ openVaults, activeVaultId }) => ({
      openVaults: { ...openVaults, [vaultId]: undefined },
      activeVaultId: activeVaultId === vaultId ? null : activeVaultId,
    }));
    await vault?.close();
  }

  /** The recorder writes captures outside the vault's own directories. */
  private async discardFailedCaptures(vaultId: string) {
    const captures = this.getOpenVault(vaultId)?.recordings.captures;
    if (!captures) return;
    for (const capture of await captures.listFailedCaptures())
      await captures.discardCapture(capture);
  }

  private async restoreVaults() {
    const { preferences, keychain } = this.dependencies.platform;
    const records = await this.reloadRecords();
    // One damaged database or a locked keychain must not keep the other vaults closed.
    await Promise.allSettled([
      ...records.map(({ id }) => this.openVault(id)),
      deleteUnusedCredentials(
        keychain,
        records.map(({ credentialKey }) => credentialKey),
      ),
    ]);
    const activeVaultId = await preferences.getItem(ACTIVE_VAULT_PREFERENCE_KEY);
    if (activeVaultId && this.getOpenVault(activeVaultId)) this.store.setState({ activeVaultId });
  }

  private async reloadRecords() {
    const records = await this.registry.listRecords();
    this.store.setState({ records });
    return records;
  }

  private async openVault(vaultId: string) {
    const vault = await openVault({
      platform: this.dependencies.platform,
      getIsWifiOnly: this.dependencies.getIsWifiOnly,
      getRecord: () => this.getRecord(vaultId),
      onBookmarkRenewed: (rootRef) => this.updateRecord(vaultId, { rootRef }),
    });
    this.store.setState(({ openVaults }) => ({ openVaults: { ...openVaults, [vaultId]: vault } }));
    return vault;
  }
}
