import { useMutation, useQuery } from '@tanstack/react-query';

import { showFailureToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';

/** Disconnecting a vault, and the two ways to keep its pending changes first. */
export function useDisconnectVault(vaultId: string) {
  const { platform, vaults } = useAppServices();
  const sync = vaults.getOpenVault(vaultId)?.sync;

  const pendingChanges = useQuery({
    queryKey: ['changesBeforeDisconnect', vaultId],
    queryFn: () => vaults.listDeviceOnlyChanges(vaultId),
    // A cached result could omit a change, which a disconnect would then discard unannounced.
    gcTime: 0,
  });
  const upload = useMutation({
    async mutationFn() {
      await sync?.syncNow();
      await pendingChanges.refetch();
    },
  });
  const fileExport = useMutation({
    async mutationFn() {
      if (sync) await platform.systemUi.shareEntry(await sync.exportPendingFiles());
    },
    onError: showFailureToast,
  });
  const disconnection = useMutation({
    mutationFn: () => vaults.disconnectVault(vaultId),
    onError: showFailureToast,
  });

  return { pendingChanges, upload, fileExport, disconnection };
}
