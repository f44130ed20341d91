import { showFailureToast } from '@/hooks/toast';
import type { VaultSettings } from '@/services/vaultConfig/vaultSettings';

import { useVault } from './useVault';
import { useVaultQuery } from './useVaultQuery';

/** Returns the props that connect a settings row to the vault setting `key`. */
export type BindSetting = <Key extends keyof VaultSettings>(
  key: Key,
) => { value: VaultSettings[Key]; isLocked: boolean; onChange(value: VaultSettings[Key]): void };

export function useVaultSettings() {
  const { config } = useVault();
  const { data, isError, refetch } = useVaultQuery(['vaultSettingsForm'], async () => ({
    settings: await config.getSettings(),
    obsidianKeys: await config.listObsidianKeys(),
  }));

  const bindSetting: BindSetting | undefined =
    data &&
    ((key) => ({
      value: data.settings[key],
      isLocked: data.obsidianKeys.includes(key),
      onChange: (value) => void config.updateSettings({ [key]: value }).catch(showFailureToast),
    }));

  return { bindSetting, hasLockedSettings: Boolean(data?.obsidianKeys.length), isError, refetch };
}
