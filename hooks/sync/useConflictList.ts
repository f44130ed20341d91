import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import type { Conflict } from '@/services/conflicts/conflicts';

/** The unresolved conflicts of the active vault. */
export function useConflictList(): Conflict[] {
  const { data = [] } = useVaultQuery(
    ['conflictList'],
    ({ conflicts }) => conflicts.listConflicts(),
    { refreshOn: ['entriesChanged'] },
  );
  return data;
}
