import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useSearchMatches } from '@/hooks/search/useSearchResults';
import { resetSearch, updateSearch, useSearchStore } from '@/store/useSearchStore';

import { renderVaultTab, runAndSettle } from './renderVaultTab';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function SearchTab() {
  const query = useSearchStore((search) => search.query);
  const { data } = useSearchMatches(query, { titleOnly: false, exact: false, sort: 'relevance' });
  return <Text>Results for {data?.terms}</Text>;
}

/** Enters each of `queries` while the database is busy. Returns those that read snippets. */
async function typeWhileBusy([firstQuery, ...laterQueries]: string[]) {
  const snippetQueries: string[] = [];
  let releaseDatabase: () => void;
  const databaseRelease = new Promise<void>((resolve) => (releaseDatabase = resolve));
  const search = {
    async findNotes(query: string) {
      await databaseRelease;
      return { entryIds: [], terms: [query] };
    },
    async getResults(_entryIds: number[], [query]: string[]) {
      snippetQueries.push(query);
      return [];
    },
  };

  resetSearch(firstQuery);
  await renderVaultTab(SearchTab, { search });
  for (const query of laterQueries) await runAndSettle(() => updateSearch({ query }));
  await runAndSettle(releaseDatabase);
  return snippetQueries;
}

test('a search that a later keystroke has superseded reads no snippets', async () => {
  const snippetQueries = await typeWhileBusy(['p', 'pl', 'pla', 'plan']);

  expect(snippetQueries).toEqual(['plan']);
});

test('deleting back to a superseded query shows its results', async () => {
  await typeWhileBusy(['plan', 'plant', 'plan']);

  expect(screen.getByText('Results for plan')).toBeOnTheScreen();
});
