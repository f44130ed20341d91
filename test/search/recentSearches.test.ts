import { createTestVault } from '@/test/support/createTestVault';

async function createRecentSearches(queries: string[]) {
  const { recentSearches } = await createTestVault();
  for (const query of queries) await recentSearches.addSearch(query);
  return recentSearches;
}

test('a repeated search moves to the front', async () => {
  const recentSearches = await createRecentSearches(['api', '예배', ' API ']);

  expect(await recentSearches.listSearches()).toEqual(['API', '예배']);
});

test('keeps the 20 newest searches', async () => {
  const queries = Array.from({ length: 25 }, (_, index) => `query ${index}`);
  const recentSearches = await createRecentSearches(queries);

  expect(await recentSearches.listSearches()).toEqual(queries.slice(5).reverse());
});

test('ignores a blank search', async () => {
  const recentSearches = await createRecentSearches(['  ']);

  expect(await recentSearches.listSearches()).toEqual([]);
});

test('clears every search', async () => {
  const recentSearches = await createRecentSearches(['a', 'b']);

  await recentSearches.clearSearches();

  expect(await recentSearches.listSearches()).toEqual([]);
});
