import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { useSyncLabel } from '@/hooks/sync/useSyncLabel';
import { useSyncValue } from '@/hooks/sync/useSyncStatus';
import { useVault, useVaultManagerState } from '@/hooks/vaults/useVault';
import { updateSettings, useSettingsStore } from '@/store/useSettingsStore';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { SwitchRow } from './SwitchRow';

export function SyncGroup() {
  const { t } = useTranslation();
  const vault = useVault();
  const openVaults = useVaultManagerState((state) => state.openVaults);
  const syncLabel = useSyncLabel();
  const isSyncing = useSyncValue(vault, ({ progress }) => progress !== null);
  const isWifiOnly = useSettingsStore((settings) => settings.isWifiOnly);

  function setWifiOnly(value: boolean) {
    updateSettings({ isWifiOnly: value });
    // The setting applies to every vault, and a sync reads it only when it starts.
    for (const openVault of Object.values(openVaults)) {
      openVault?.sync.cancel();
      void openVault?.sync.syncNow();
    }
  }

  return (
    <SettingsGroup title={t('settings.sync.title')}>
      <SettingsRow
        isFirst
        icon={RefreshCw}
        title={t('settings.sync.syncNow')}
        subtitle={syncLabel}
        isBusy={isSyncing}
        onPress={() => void vault.sync.syncNow()}
      />
      <SwitchRow
        isLast
        icon={Wifi}
        title={t('settings.sync.wifiOnly')}
        subtitle={t('settings.sync.wifiOnlyDescription')}
        value={isWifiOnly}
        onChange={setWifiOnly}
      />
    </SettingsGroup>
  );
}
