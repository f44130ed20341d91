import { useMutation } from '@tanstack/react-query';

import { showFailureToast } from '@/hooks/toast';
import { useVault } from '@/hooks/vaults/useVault';

export function useRestoreVersion(onRestored: () => void) {
  const { history, notes } = useVault();
  return useMutation({
    async mutationFn(versionId: number) {
      // Unsaved text must be stored before the restore moves it into the history.
      await notes.flushAll();
      return history.restoreVersion(versionId);
    },
    onSuccess: onRestored,
    onError: showFailureToast,
  });
}
