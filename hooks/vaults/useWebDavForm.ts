import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { testWebDavConnection } from '@/services/sources/webdav/testConnection';
import { normalizeWebDavUrl } from '@/services/sources/webdav/webDavUrl';

import { useShowVault } from './useShowVault';

/** With a `vaultId`, the form replaces that vault's credentials and keeps its address. */
export function useWebDavForm(vaultId: string | undefined) {
  const { t } = useTranslation();
  const { platform, vaults, connector } = useAppServices();
  const navigation = useAppNavigation();
  const showVault = useShowVault();

  const [values, setValues] = useState(() => ({
    address: vaultId ? vaults.getRecord(vaultId).rootRef : '',
    username: '',
    password: '',
  }));
  const [confirmedHttpUrl, setConfirmedHttpUrl] = useState(values.address);
  const [isHttpPromptVisible, setIsHttpPromptVisible] = useState(false);
  const [isAddressInvalid, setIsAddressInvalid] = useState(false);

  const typedUrl = normalizeWebDavUrl(values.address);
  const credentials = { username: values.username.trim(), password: values.password };

  const connectionTest = useMutation({
    mutationFn: (url: string) => testWebDavConnection(platform.http, url, credentials),
  });
  const saving = useExclusiveMutation({
    async mutationFn() {
      if (connectionTest.data?.status !== 'connected') return;
      if (vaultId) {
        const result = await connector.reconnectWebDavVault(vaultId, credentials);
        if (result === 'reconnected') navigation.goBack();
        else showToast({ message: t('vaults.connectError.wrongAccount'), tone: 'error' });
      } else {
        const vault = await connector.addWebDavVault(
          { rootUrl: connectionTest.data.rootUrl, ...credentials },
          t('vaults.defaultName'),
        );
        await showVault(vault.id, 'Indexing');
      }
    },
  });

  function updateValues(changes: Partial<typeof values>) {
    setValues((previousValues) => ({ ...previousValues, ...changes }));
    setIsAddressInvalid(false);
    connectionTest.reset();
  }

  function testConnection() {
    if (!typedUrl) setIsAddressInvalid(true);
    else if (typedUrl.startsWith('http:') && typedUrl !== confirmedHttpUrl)
      setIsHttpPromptVisible(true);
    else connectionTest.mutate(typedUrl);
  }

  function confirmHttp() {
    if (!typedUrl) return;
    setConfirmedHttpUrl(typedUrl);
    connectionTest.mutate(typedUrl);
  }

  return {
    values,
    isAddressInvalid,
    isHttpPromptVisible,
    testStatus: connectionTest.isError ? ('unreachable' as const) : connectionTest.data?.status,
    isTesting: connectionTest.isPending,
    isSaving: saving.isPending,
    hasSaveFailed: saving.isError,
    updateValues,
    testConnection,
    confirmHttp,
    closeHttpPrompt: () => setIsHttpPromptVisible(false),
    saveVault: saving.mutate,
  };
}
