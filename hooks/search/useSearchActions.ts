import { useOpenNote } from '@/hooks/navigation/useOpenNote';
import { showFailureToast } from '@/hooks/toast';
import { useVault } from '@/hooks/vaults/useVault';
import { isTranscriptPath } from '@/services/recording/recordingPaths';
import type { SearchResult } from '@/services/search/noteSearch';
import { useSearchStore } from '@/store/useSearchStore';

export function useSearchActions() {
  const { recentSearches, recordings } = useVault();
  const openNote = useOpenNote();

  function saveRecentSearch(): void {
    recentSearches.addSearch(useSearchStore.getState().query).catch(showFailureToast);
  }

  function clearRecentSearches(): void {
    recentSearches.clearSearches().catch(showFailureToast);
  }

  /** A match in a transcript opens the recorded note at the moment that it was spoken. */
  function openResult({ entryId, path }: SearchResult, terms: readonly string[]): void {
    saveRecentSearch();
    if (!isTranscriptPath(path)) {
      openNote({ entryId, terms });
      return;
    }
    recordings
      .findTranscriptTarget(entryId, terms)
      .then((target) => openNote(target ?? { entryId, terms }), showFailureToast);
  }

  return { saveRecentSearch, clearRecentSearches, openResult };
}
