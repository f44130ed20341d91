import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showFailureToast, showToast } from '@/hooks/toast';
import { useVault } from '@/hooks/vaults/useVault';
import type { Conflict, ConflictResolution } from '@/services/conflicts/conflicts';

interface ResolutionRequest {
  conflict: Conflict;
  resolution: ConflictResolution;
}

export function useResolveConflict(onResolved: () => void) {
  const { t } = useTranslation();
  const { conflicts, notes } = useVault();
  return useMutation({
    async mutationFn({ conflict: { copy, original }, resolution }: ResolutionRequest) {
      await notes.flushAll();
      await conflicts.resolveConflict(copy.id, resolution);
      if (resolution !== 'both') await notes.redirectSession(original.id, copy.id);
    },
    onSuccess(_result, { resolution }) {
      onResolved();
      showToast({ message: t(`note.conflict.outcomes.${resolution}`) });
    },
    onError: showFailureToast,
  });
}
