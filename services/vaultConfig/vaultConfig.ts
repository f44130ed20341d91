import type { SqlExecutor } from '@/platform/sqlite';
import { decodeJson } from '@/services/common/json';
import type { VaultEvents } from '@/services/vaults/vaultEvents';

import { OBSIDIAN_SETTINGS_FILES } from './obsidianSettings';
import { DEFAULT_VAULT_SETTINGS, type VaultSettings } from './vaultSettings';

interface VaultConfigDependencies {
  database: SqlExecutor;
  events: VaultEvents;
}

interface SettingLayers {
  device: Partial<VaultSettings>;
  obsidian: Partial<VaultSettings>;
}

/** A vault's settings: those in `.obsidian`, over those chosen on this device, over the defaults. */
export class VaultConfig {
  private cachedLayers: Promise<SettingLayers> | null = null;

  constructor(private readonly dependencies: VaultConfigDependencies) {
    dependencies.events.on('entriesChanged', () => {
      this.cachedLayers = null;
    });
  }

  async getSettings(): Promise<VaultSettings> {
    const { device, obsidian } = await this.getLayers();
    return { ...DEFAULT_VAULT_SETTINGS, ...device, ...obsidian };
  }

  /** The settings that `.obsidian` defines. `updateSettings` has no effect on them. */
  async listObsidianKeys(): Promise<(keyof VaultSettings)[]> {
    const { obsidian } = await this.getLayers();
    return Object.keys(obsidian) as (keyof VaultSettings)[];
  }

  /** Stores `changes` on this device only. */
  async updateSettings(changes: Partial<VaultSettings>): Promise<void> {
    await this.dependencies.database.runStatement(
      'UPDATE vault_settings SET json = json_patch(json, ?)',
      [JSON.stringify(changes)],
    );
    this.cachedLayers = null;
    this.dependencies.events.emit('metadataChanged');
  }

  private getLayers(): Promise<SettingLayers> {
    this.cachedLayers ??= this.readLayers().catch((error: unknown) => {
      this.cachedLayers = null;
      throw error;
    });
    return this.cachedLayers;
  }

  private async readLayers(): Promise<SettingLayers> {
    // Queued together, so that no sync or index transaction runs between the two reads.
    const [device, obsidian] = await Promise.all([
      this.readDeviceSettings(),
      this.readObsidianSettings(),
    ]);
    return { device, obsidian };
  }

  private async readDeviceSettings(): Promise<Partial<VaultSettings>> {
    const [row] = await this.dependencies.database.selectRows<{ json: string }>(
      'SELECT json FROM vault_settings',
    );
    return row ? (JSON.parse(row.json) as Partial<VaultSettings>) : {};
  }

  private async readObsidianSettings(): Promise<Partial<VaultSettings>> {
    const rows = await this.dependencies.database.selectRows<{
      pathKey: string;
      bytes: Uint8Array;
    }>(
      `SELECT path_key AS pathKey, bytes FROM entries JOIN contents ON entry_id = id
       WHERE path_key IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(OBSIDIAN_SETTINGS_FILES.map(({ path }) => path))],
    );
    const pairs = OBSIDIAN_SETTINGS_FILES.flatMap(({ path, schema }) => {
      const bytes = rows.find((row) => row.pathKey === path)?.bytes;
      return Object.entries((bytes && decodeJson(bytes, schema)) ?? {});
    });
    return Object.fromEntries(pairs.filter(([, value]) => value !== undefined));
  }
}
