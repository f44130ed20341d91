import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  type QueryFunctionContext,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type { OpenVault } from '@/services/vaults/openVault';

import { useVault } from './useVault';
import type { DataEventName } from './vaultQueryRefresh';

const UNUSED_RESULT_LIFETIME_MS = 30_000;

interface VaultQueryOptions<Data, Selection> extends Pick<
  UseQueryOptions<Data, Error, Selection>,
  'gcTime' | 'placeholderData' | 'select'
> {
  enabled?: boolean;
  /**
   * Every event that can change the result, which then stays cached until one occurs. Without it
   * the query reads again after any event, on mount and when its screen regains focus.
   */
  refreshOn?: readonly DataEventName[];
}

/**
 * Reads from the active vault, and again when it changes. On a covered screen or a hidden tab the
 * result keeps its value until the screen is focused.
 */
export function useVaultQuery<Data, Selection = Data>(
  queryKey: QueryKey,
  readData: (vault: OpenVault, context: QueryFunctionContext) => Promise<Data>,
  { enabled = true, refreshOn, ...options }: VaultQueryOptions<Data, Selection> = {},
) {
  const vault = useVault();
  const isFocused = useIsFocused();
  return useQuery<Data, Error, Selection>({
    queryKey: [vault.id, ...queryKey],
    queryFn: (context) => readData(vault, context),
    enabled: enabled && isFocused,
    meta: { refreshOn },
    staleTime: refreshOn ? Infinity : 0,
    gcTime: UNUSED_RESULT_LIFETIME_MS,
    ...options,
  });
}
