import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import type { VaultEntry } from '@/services/files/fileStore';

/** Undefined while loading, and null when the entry does not exist. */
export function useVaultEntry(entryId: number): VaultEntry | null | undefined {
  return useVaultQuery(['vaultEntry', entryId], ({ files }) => files.getEntry(entryId), {
    refreshOn: ['entriesChanged'],
  }).data;
}
