import { keepPreviousData } from '@tanstack/react-query';

import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import type { VaultEntry } from '@/services/files/fileStore';

/**
 * The one-line preview of `entry`. Rows that pass the same `pageEntryIds` share one query, so a
 * long list reads only the pages that are on screen.
 */
export function useNotePreview(entry: VaultEntry, pageEntryIds: readonly number[]) {
  return useVaultQuery(
    ['previews', pageEntryIds.join()],
    (vault) => vault.index.getPreviews(pageEntryIds),
    {
      refreshOn: ['indexChanged'],
      placeholderData: keepPreviousData,
      select: (previews) => previews.get(entry.id),
    },
  ).data;
}
