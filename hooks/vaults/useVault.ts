import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useAppServices';
import type { OpenVault } from '@/services/vaults/openVault';
import type { VaultManagerState } from '@/services/vaults/vaultManager';
import type { VaultRecord } from '@/services/vaults/vaultRegistry';

export function useVaultManagerState<Selection>(
  selectState: (state: VaultManagerState) => Selection,
): Selection {
  return useStore(useAppServices().vaults.store, selectState);
}

/** The vault on screen, if there is one. */
export function useActiveVault(): OpenVault | undefined {
  return useVaultManagerState(({ openVaults, activeVaultId }) =>
    activeVaultId === null ? undefined : openVaults[activeVaultId],
  );
}

/** For components that are mounted only while a vault is active. */
export function useVault(): OpenVault {
  const vault = useActiveVault();
  if (!vault) throw new Error('useVault was called while no vault is active');
  return vault;
}

export function useVaultRecord(): VaultRecord {
  const record = useVaultManagerState(({ records, activeVaultId }) =>
    records.find(({ id }) => id === activeVaultId),
  );
  if (!record) throw new Error('useVaultRecord was called while no vault is active');
  return record;
}
