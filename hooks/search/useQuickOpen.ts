import { keepPreviousData } from '@tanstack/react-query';

import { useOpenNote } from '@/hooks/navigation/useOpenNote';
import { useOpenSearch } from '@/hooks/navigation/useOpenSearch';
import { showFailureToast } from '@/hooks/toast';
import { useVault } from '@/hooks/vaults/useVault';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import { getPathKey } from '@/services/files/paths';
import { hideQuickOpen } from '@/store/useQuickOpenStore';

/** The suggestions for `query`, and the actions that close the quick open sheet. */
export function useQuickOpen(query: string) {
  const { links } = useVault();
  const openNote = useOpenNote();
  const openSearch = useOpenSearch();
  const suggestionQuery = useVaultQuery(['quickOpen', query], () => links.suggestNotes(query), {
    placeholderData: keepPreviousData,
  });
  const canCreateNote = !suggestionQuery.data?.some(
    ({ title }) => getPathKey(title) === getPathKey(query),
  );

  function openSuggestion(entryId: number): void {
    hideQuickOpen();
    openNote({ entryId });
  }

  /** Queries again, because the rows on screen can be one keystroke behind. */
  function openBestSuggestion(): void {
    links
      .suggestNotes(query)
      .then(([best]) => best && openSuggestion(best.entryId), showFailureToast);
  }

  function searchText(): void {
    hideQuickOpen();
    openSearch(query);
  }

  return {
    suggestionQuery,
    canCreateNote,
    openSuggestion,
    openBestSuggestion,
    searchText,
  };
}
