import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import type { OpenVault } from '@/services/vaults/openVault';

import { useVault } from './useVault';

const UNUSED_RESULT_LIFETIME_MS = 30_000;

/** Reads from the active vault, and again whenever it changes (see `useVaultQueryRefresh`). */
export function useVaultQuery<Data>(
  queryKey: QueryKey,
  readData: (vault: OpenVault) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
) {
  const vault = useVault();
  return useQuery({
    queryKey: [vault.id, ...queryKey],
    queryFn: () => readData(vault),
    gcTime: UNUSED_RESULT_LIFETIME_MS,
    ...options,
  });
}
