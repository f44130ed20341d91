import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useActiveVault } from './useVault';
import { startQueryRefresh } from './vaultQueryRefresh';

/** Keeps every `useVaultQuery` current. Mount it once, inside the query client's provider. */
export function useVaultQueryRefresh() {
  const queryClient = useQueryClient();
  const vault = useActiveVault();
  useEffect(() => vault && startQueryRefresh(queryClient, vault), [queryClient, vault]);
}
