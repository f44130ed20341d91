import { createTestVault } from '@/test/support/createTestVault';
import { saveText } from '@/test/support/vaultEntries';

test('counts each note once, across front matter, case and nested tags', async () => {
  const { tags } = await createTestVault({
    '1.md': '#Inbox #inbox #Inbox/later',
    '2.md': '---\ntags: [INBOX]\n---',
  });

  expect(await tags.listTags()).toEqual([
    { name: 'Inbox', noteCount: 2 },
    { name: 'Inbox/later', noteCount: 1 },
  ]);
});

test('omits the tags of excluded files', async () => {
  const { tags } = await createTestVault({
    'Archive/1.md': '#old',
    '.obsidian/app.json': '{"userIgnoreFilters":["Archive/"]}',
  });

  expect(await tags.listTags()).toEqual([]);
});

test('drops a tag when its last use is deleted', async () => {
  const vault = await createTestVault({ '1.md': '#draft' });

  await saveText(vault, '1.md', 'done');
  await vault.index.waitUntilIdle();

  expect(await vault.tags.listTags()).toEqual([]);
});

test.each([
  ['회의', ['회의록', '주간회의']],
  ['ㅎㅇㄹ', ['회의록']],
  ['', ['예산', '주간회의', '회의록']],
])('suggests tags for %j', async (text, expectedNames) => {
  const { tags } = await createTestVault({ '1.md': '#주간회의 #회의록 #예산' });

  expect((await tags.suggestTags(text)).map((tag) => tag.name)).toEqual(expectedNames);
});
