import { create } from 'zustand';

interface SearchState {
  query: string;
  isTitleOnly: boolean;
  isExactPhrase: boolean;
  /** Set until the Search screen has focused its field. */
  isFocusRequested: boolean;
}

export const useSearchStore = create<SearchState>(() => ({
  query: '',
  isTitleOnly: false,
  isExactPhrase: false,
  isFocusRequested: false,
}));

export function updateSearch(changes: Partial<SearchState>): void {
  useSearchStore.setState(changes);
}

/** Replaces the query and turns the search options off. */
export function resetSearch(query = ''): void {
  updateSearch({ ...useSearchStore.getInitialState(), query });
}
