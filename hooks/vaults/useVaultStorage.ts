import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showFailureToast, showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import { measureStorageUsage } from '@/services/vaults/storageUsage';

import { useVault } from './useVault';
import { useVaultQuery } from './useVaultQuery';

export function useVaultStorage() {
  const { t } = useTranslation();
  const { platform } = useAppServices();
  const { downloads, index } = useVault();
  const { data: usage, refetch: refetchUsage } = useVaultQuery(['storageUsage'], (vault) =>
    measureStorageUsage(vault, platform.sandbox),
  );

  const cacheClearing = useMutation({
    mutationFn: () => downloads.clearCache(),
    onSuccess: () => showToast({ message: t('settings.storage.cacheCleared') }),
    onError: showFailureToast,
    onSettled: () => refetchUsage(),
  });

  const indexRebuild = useMutation({
    mutationFn: () => index.rebuild(),
    onSuccess: () => showToast({ message: t('settings.storage.indexRebuilt') }),
    onError: showFailureToast,
  });

  return { usage, cacheClearing, indexRebuild };
}
