import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisconnectVaultSheet } from '@/components/vaults/DisconnectVaultSheet';
import { SignOutSheet } from '@/components/vaults/SignOutSheet';
import { SOURCE_ICONS } from '@/components/vaults/sourceIcons';
import { useSyncValue } from '@/hooks/sync/useSyncStatus';
import { useReconnectVault } from '@/hooks/vaults/useReconnectVault';
import { useVault, useVaultRecord } from '@/hooks/vaults/useVault';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function VaultGroup() {
  const { t } = useTranslation();
  const record = useVaultRecord();
  const { source } = record;
  const { reconnectVault } = useReconnectVault(record);
  const hasAuthError = useSyncValue(useVault(), ({ state }) => state === 'authError');
  const [visibleSheet, setVisibleSheet] = useState<'signOut' | 'disconnect' | null>(null);
  const closeSheet = () => setVisibleSheet(null);

  return (
    <SettingsGroup title={t('settings.vault.title')}>
      <SettingsRow
        isFirst
        icon={SOURCE_ICONS[source]}
        title={record.name}
        subtitle={source === 'webdav' ? record.rootRef : t(`vaults.source.${source}`)}
        subtitleLineCount={2}
      />
      {hasAuthError && (
        <SettingsRow
          hasChevron
          icon={LogIn}
          title={t('settings.vault.reconnect')}
          onPress={() => reconnectVault()}
        />
      )}
      {!hasAuthError && source !== 'local' && (
        <SettingsRow
          icon={LogOut}
          title={t(`vaults.signOut.action.${source}`)}
          subtitle={t('settings.vault.signOutDescription')}
          onPress={() => setVisibleSheet('signOut')}
        />
      )}
      <SettingsRow
        isLast
        icon={Unplug}
        iconTone="error"
        titleColor="error"
        title={t('vaults.disconnect.action')}
        subtitle={t('settings.vault.disconnectDescription')}
        onPress={() => setVisibleSheet('disconnect')}
      />
      <SignOutSheet record={record} isVisible={visibleSheet === 'signOut'} onClose={closeSheet} />
      <DisconnectVaultSheet
        record={record}
        isVisible={visibleSheet === 'disconnect'}
        onClose={closeSheet}
      />
    </SettingsGroup>
  );
}
