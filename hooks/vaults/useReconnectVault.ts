import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import type { VaultRecord } from '@/services/vaults/vaultRegistry';

/** Asks for the password, the Microsoft account or the directory again. */
export function useReconnectVault({ id, source }: VaultRecord) {
  const { t } = useTranslation();
  const { connector } = useAppServices();
  const navigation = useAppNavigation();

  const reconnection = useExclusiveMutation({
    mutationFn: () =>
      source === 'onedrive'
        ? connector.reconnectOneDriveVault(id)
        : connector.reconnectLocalVault(id),
    onSuccess(result) {
      if (result === 'reconnected' || result === 'cancelled') return;
      showToast({ message: t(`vaults.connectError.${result}`), tone: 'error' });
    },
    onError: () => showToast({ message: t(`vaults.connectError.${source}`), tone: 'error' }),
  });

  function reconnectVault() {
    if (source === 'webdav') navigation.navigate('WebDavForm', { vaultId: id });
    else reconnection.mutate();
  }

  return { reconnectVault };
}
