import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import type { SourceType } from '@/services/vaults/vaultRegistry';

import { useShowVault } from './useShowVault';

/** Returns a function that starts the connection flow of a source. */
export function useAddVault() {
  const { t } = useTranslation();
  const { connector } = useAppServices();
  const navigation = useAppNavigation();
  const showVault = useShowVault();

  const connectionFlows: Record<SourceType, () => Promise<void>> = {
    async onedrive() {
      const result = await connector.signInToOneDrive();
      if (result.status === 'signedIn') {
        navigation.navigate('OneDrivePicker', { credentialKey: result.credentialKey });
      } else if (result.status === 'notConfigured') {
        showToast({ message: t('vaults.connectError.notConfigured'), tone: 'error' });
      }
    },
    async webdav() {
      navigation.navigate('WebDavForm');
    },
    async local() {
      const vault = await connector.addLocalVault();
      if (vault) await showVault(vault.id, 'Indexing');
    },
  };

  return useMutation({
    mutationFn: (source: SourceType) => connectionFlows[source](),
    onError: (_error, source) =>
      showToast({ message: t(`vaults.connectError.${source}`), tone: 'error' }),
  }).mutate;
}
