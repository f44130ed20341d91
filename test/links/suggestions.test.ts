import type { VaultServices } from '@/services/vaults/createVaultServices';
import { markRanges } from '@/test/search/markRanges';
import { createTestVault } from '@/test/support/createTestVault';
import { createEmptyTexts } from '@/test/support/noteTexts';
import { movePath } from '@/test/support/vaultEntries';

async function suggestNames({ links }: VaultServices, queryText: string): Promise<string[]> {
  const suggestions = await links.suggestNotes(queryText);
  return suggestions.map(({ title, alias, ranges }) => markRanges(alias ?? title, ranges));
}

test.each([
  ['의록', '주간 회«의록» API'],
  ['호', '주간 «회»의록 API'],
  ['횡', '주간 «회의»록 API'],
  ['회읠', '주간 «회의록» API'],
  ['ㅎ', '주간 «회»의록 API'],
  ['ㅎㅇㄹ', '주간 «회의록» API'],
  ['pi', '주간 회의록 A«PI»'],
  ['api ㅈㄱ', '«주간» 회의록 «API»'],
  ['회의'.normalize('NFD'), '주간 «회의»록 API'],
])('%s suggests %s', async (queryText, expectedName) => {
  const vault = await createTestVault({ '주간 회의록 API.md': '', '예산.md': '' });

  expect(await suggestNames(vault, queryText)).toEqual([expectedName]);
});

test('initial consonants do not match a final consonant', async () => {
  const vault = await createTestVault({ '예배.md': '', '공부.md': '' });

  expect(await suggestNames(vault, 'ㅇㅂ')).toEqual(['«예배»']);
});

test('matches two initial consonants that the keyboard has combined', async () => {
  const vault = await createTestVault({ '감사.md': '' });

  expect(await suggestNames(vault, 'ㄳ')).toEqual(['«감사»']);
});

test('suggests an alias together with the title of its note', async () => {
  const { links } = await createTestVault({ 'Plan.md': '---\naliases: [회의록, 예산]\n---' });

  expect(await links.suggestNotes('회의')).toMatchObject([{ title: 'Plan', alias: '회의록' }]);
});

test('orders by whole name, prefix, word start, inner match, then excluded files', async () => {
  const vault = await createTestVault({
    '예산.md': '',
    '예산안.md': '',
    '봄 예산.md': '',
    '총예산.md': '',
    'Archive/예산표.md': '',
    '.obsidian/app.json': '{"userIgnoreFilters":["Archive/"]}',
  });

  expect(await suggestNames(vault, '예산')).toEqual([
    '«예산»',
    '«예산»안',
    '봄 «예산»',
    '총«예산»',
    '«예산»표',
  ]);
});

test('ranks a whole name, then the newest note, first among hundreds of matches', async () => {
  const titles = Array.from({ length: 300 }, (_, index) =>
    index === 150 ? '회의' : `회의 ${index}`,
  );
  const vault = await createTestVault(createEmptyTexts(titles.map((title) => `${title}.md`)));

  expect((await suggestNames(vault, '회의')).slice(0, 2)).toEqual(['«회의»', '«회의» 299']);
});

test('suggests recently modified notes for an empty query', async () => {
  const vault = await createTestVault({ 'older.md': '', 'newer.md': '', '.trash/deleted.md': '' });

  expect(await suggestNames(vault, '')).toEqual(['newer', 'older']);
});

test('does not suggest a trashed note', async () => {
  const vault = await createTestVault({ '회의.md': '' });

  await movePath(vault, '회의.md', '.trash/회의.md');
  await vault.index.waitUntilIdle();

  expect(await suggestNames(vault, '회의')).toEqual([]);
});

test('ranks the only prefix match first among hundreds of inner matches', async () => {
  const paths = Array.from({ length: 300 }, (_, index) =>
    index === 150 ? '회의록.md' : `${index}회의.md`,
  );
  const vault = await createTestVault(createEmptyTexts(paths));

  expect((await suggestNames(vault, '회의'))[0]).toBe('«회의»록');
});
