import { useQuery } from '@tanstack/react-query';

import { showFailureToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import { useVault } from '@/hooks/vaults/useVault';

/** Fetches an image into the cache. Unlike a vault query, it does not run again on every change. */
export function useImageFile(entryId: number) {
  const { sandbox, systemUi } = useAppServices().platform;
  const { id: vaultId, downloads } = useVault();
  const uriQuery = useQuery({
    queryKey: ['imageUri', vaultId, entryId],
    queryFn: async () => sandbox.getFileUri(await downloads.fetchFile(entryId)),
    // The cache may evict the file once the viewer has closed.
    gcTime: 0,
  });

  function shareImage(): void {
    downloads
      .fetchFile(entryId)
      .then((path) => systemUi.shareEntry(path))
      .catch(showFailureToast);
  }

  return { uriQuery, shareImage };
}
