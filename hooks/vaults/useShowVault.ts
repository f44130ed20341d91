import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';

/** Returns a function that makes a vault active and replaces the stack with one of its screens. */
export function useShowVault() {
  const { t } = useTranslation();
  const { vaults } = useAppServices();
  const navigation = useAppNavigation();

  return async function showVault(vaultId: string, routeName: 'Tabs' | 'Indexing' = 'Tabs') {
    try {
      await vaults.activateVault(vaultId);
      const routes = [{ name: 'VaultList' }, { name: routeName }];
      navigation.dispatch(CommonActions.reset({ index: 1, routes }));
    } catch {
      showToast({ message: t('vaults.openFailed'), tone: 'error' });
    }
  };
}
