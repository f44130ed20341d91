import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import type { VaultEntry } from '@/services/files/fileStore';

/** The local copy of each unresolved conflict in the active vault. */
export function useConflictList(): VaultEntry[] {
  const { data = [] } = useVaultQuery(
    ['conflictList'],
    ({ conflicts }) => conflicts.listConflicts(),
    { refreshOn: ['entriesChanged'] },
  );
  return data.map(({ copy }) => copy);
}
