import { useTranslation } from 'react-i18next';

import { showFailureToast, showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import { useVault } from '@/hooks/vaults/useVault';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';

/** The oldest recording that could not be saved in the vault, with the ways to resolve it. */
export function useUnsavedCapture() {
  const { t } = useTranslation();
  const { systemUi } = useAppServices().platform;
  const { captures } = useVault().recordings;
  const { data: [capture] = [] } = useVaultQuery(['failedCaptures'], (vault) =>
    vault.recordings.captures.listFailedCaptures(),
  );
  if (!capture) return null;

  return {
    capture,
    async retrySave() {
      const result = await captures.saveCapture(capture.id);
      if (result === 'saveFailed') showFailureToast();
      else showToast({ message: t(`recording.${result}`) });
    },
    exportAudio: () => systemUi.shareEntry(capture.capturePath).catch(showFailureToast),
    discardAudio: () => captures.discardCapture(capture),
  };
}
