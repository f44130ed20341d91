import { CancelledError, keepPreviousData } from '@tanstack/react-query';

import { useSyncValue } from '@/hooks/sync/useSyncStatus';
import { useVault } from '@/hooks/vaults/useVault';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import type { SearchResult } from '@/services/search/noteSearch';
import type { SearchOptions } from '@/services/search/searchQuery';

const PAGE_SIZE = 20;

export interface SearchMatches {
  /** Identifies the query and options that produced these matches. */
  searchKey: string;
  /** Every matching note, in order. */
  entryIds: readonly number[];
  terms: readonly string[];
  /** Loaded with the ids, so that the first rows never appear empty. */
  firstPage: readonly SearchResult[];
}

/** Keeps the previous matches on screen while the next query runs. */
export function useSearchMatches(query: string, options: SearchOptions) {
  const searchKey = JSON.stringify([query, options]);
  return useVaultQuery(
    ['searchMatches', searchKey],
    async ({ search }, { signal }): Promise<SearchMatches> => {
      const { entryIds, terms } = await search.findNotes(query, options);
      // A later keystroke has superseded this search, so its snippets would never be shown.
      if (signal.aborted) throw new CancelledError();
      const firstPage = await search.getResults(entryIds.slice(0, PAGE_SIZE), terms);
      return { searchKey, entryIds, terms, firstPage };
    },
    { placeholderData: keepPreviousData },
  );
}

/** Loads the page that holds row `index`. The rows of one page share a query. */
export function useSearchResult(
  { entryIds, terms, firstPage }: SearchMatches,
  index: number,
): SearchResult | undefined {
  const pageStart = index - (index % PAGE_SIZE);
  const isFirstPage = pageStart === 0;
  const pageIds = entryIds.slice(pageStart, pageStart + PAGE_SIZE);
  const { data: laterPage } = useVaultQuery(
    ['searchPage', pageIds, terms],
    ({ search }) => search.getResults(pageIds, terms),
    { enabled: !isFirstPage, refreshOn: ['entriesChanged', 'indexChanged'] },
  );
  return (isFirstPage ? firstPage : laterPage)?.find(({ entryId }) => entryId === entryIds[index]);
}

/** True until the first sync has finished, and while the index has a backlog. */
export function useIsSearchIncomplete(): boolean {
  const hasSynced = useSyncValue(useVault(), ({ lastSyncAt }) => lastSyncAt !== null);
  const pendingCount = useIndexPendingCount();
  // One pending note is an autosave, which is indexed before a notice could be read.
  return !hasSynced || pendingCount > 1;
}

export function useIndexPendingCount(): number {
  return useVaultQuery(['indexPendingCount'], ({ index }) => index.getPendingCount()).data ?? 0;
}
