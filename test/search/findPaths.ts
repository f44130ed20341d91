import type { SearchOptions } from '@/services/search/searchQuery';
import type { VaultServices } from '@/services/vaults/createVaultServices';

export const DEFAULT_SEARCH_OPTIONS: SearchOptions = {
  titleOnly: false,
  exact: false,
  sort: 'relevance',
};

export async function findResults(
  { search }: VaultServices,
  queryText: string,
  options: Partial<SearchOptions> = {},
) {
  const { entryIds, terms } = await search.findNotes(queryText, {
    ...DEFAULT_SEARCH_OPTIONS,
    ...options,
  });
  return search.getResults(entryIds, terms);
}

export async function findPaths(...parameters: Parameters<typeof findResults>) {
  return (await findResults(...parameters)).map((result) => result.path);
}
