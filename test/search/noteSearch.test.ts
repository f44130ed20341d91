import { encodeText } from '@/services/files/bytes';
import { MAX_QUERY_LENGTH } from '@/services/search/searchQuery';
import { createTestVault } from '@/test/support/createTestVault';
import { getEntryId } from '@/test/support/vaultEntries';

import { DEFAULT_SEARCH_OPTIONS, findPaths } from './findPaths';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('matching', () => {
  test.each([
    ['민국', '대한민국'],
    ['랜잭', '트랜잭션'],
    ['송', '새찬송가'],
    ['api', '새API를'],
    ['AP', '새api를'],
    ['새ap', '새API를'],
    ['회의', '회의'.normalize('NFD')],
    ['회의'.normalize('NFD'), '회의'],
    ['Σ', 'ΟΔΟΣ'],
    ['😀', 'a😀b'],
    ['c++', 'Modern C++ notes'],
    ['"인용"', '그 "인용"은'],
    ['a*b', '2a*b'],
    ["100%_');--", "x100%_');--"],
    ['NEAR OR (', 'near (or far)'],
    ['after', 'before\0after'],
    ['tag:', 'price tag: 3'],
  ])('finds %j in %j', async (query, text) => {
    const vault = await createTestVault({ '1.md': text, '2.md': '다른 글' });

    expect(await findPaths(vault, query)).toEqual(['1.md']);
  });

  test.each([
    ['예배당', '예배 배당'],
    ['예배당', '예배\n배당'],
    ['하', '한글'.normalize('NFD')],
    ['"인용"', '인용'],
    ['ab*', 'abc'],
    ['a_c', 'abc'],
    ['  ', 'a  b'],
  ])('does not find %j in %j', async (query, text) => {
    const vault = await createTestVault({ '1.md': text });

    expect(await findPaths(vault, query)).toEqual([]);
  });

  test('a two-character term narrows a longer one', async () => {
    const vault = await createTestVault({ '1.md': '예배 찬송가', '2.md': '찬송가' });

    expect(await findPaths(vault, '예배 찬송가')).toEqual(['1.md']);
  });

  test('one term can match the title and another the body', async () => {
    const vault = await createTestVault({ '예배.md': '찬송가' });

    expect(await findPaths(vault, '예배 찬송가')).toEqual(['예배.md']);
  });

  test.each([
    ['1.md', '2.md'],
    ['2.md', '1.md'],
  ])('omits deleted %s before the index is updated', async (deletedPath, expectedPath) => {
    const vault = await createTestVault({ '1.md': '예배', '2.md': '예배' });
    await vault.index.stop();
    await vault.files.deleteEntry(await getEntryId(vault, deletedPath));

    const { entryIds } = await vault.search.findNotes('예배', DEFAULT_SEARCH_OPTIONS);

    expect(entryIds).toEqual([await getEntryId(vault, expectedPath)]);
  });

  test('an exact phrase must be contiguous', async () => {
    const vault = await createTestVault({ '1.md': '주일 예배', '2.md': '주일 오후 예배' });

    expect(await findPaths(vault, '주일 예배', { exact: true })).toEqual(['1.md']);
  });

  test('title only matches titles and aliases, but not bodies', async () => {
    const vault = await createTestVault({
      ['회의.md'.normalize('NFD')]: '',
      'alias.md': '---\naliases: [회의록]\n---',
      'body.md': '회의',
    });

    expect(await findPaths(vault, '회의', { titleOnly: true })).toEqual(['회의.md', 'alias.md']);
  });

  test('accepts as many terms as the longest query can hold', async () => {
    const terms = Array.from({ length: MAX_QUERY_LENGTH / 2 }, (_, index) =>
      String.fromCharCode(0xac00 + index),
    );
    const vault = await createTestVault({ '1.md': terms.join('') });

    expect(await findPaths(vault, terms.join(' '))).toEqual(['1.md']);
  });

  test('rejects a query past the length limit', async () => {
    const vault = await createTestVault();

    await expect(findPaths(vault, 'a'.repeat(MAX_QUERY_LENGTH + 1))).rejects.toThrow(RangeError);
  });
});

describe('order', () => {
  test('relevance puts a title before an alias, and many body hits before one', async () => {
    const vault = await createTestVault({
      '예배.md': '',
      'once.md': '예배',
      'often.md': '예배 '.repeat(300),
      'alias.md': '---\naliases: 예배\n---',
    });

    expect(await findPaths(vault, '예배')).toEqual(['예배.md', 'alias.md', 'often.md', 'once.md']);
  });

  test('relevance puts a new note before an old one with one more hit', async () => {
    const vault = await createTestVault({ 'old.md': '예배 예배' });
    await vault.database.runScript('UPDATE entries SET modified_at = 0');
    await vault.files.createFile('new.md', encodeText('예배'));
    await vault.index.waitUntilIdle();

    expect(await findPaths(vault, '예배')).toEqual(['new.md', 'old.md']);
  });

  test('a date in the future counts no more than today', async () => {
    const vault = await createTestVault({ 'future.md': '예배', 'often.md': '예배 '.repeat(4) });
    await vault.database.runStatement(
      `UPDATE entries SET modified_at = ? WHERE path = 'future.md'`,
      [Date.now() + 29 * DAY_MS],
    );

    expect(await findPaths(vault, '예배')).toEqual(['often.md', 'future.md']);
  });

  test('a query of filters alone lists the newest note first', async () => {
    const vault = await createTestVault({ 'a.md': '#inbox', 'b.md': '', 'c.md': '#inbox' });

    expect(await findPaths(vault, 'tag:inbox')).toEqual(['c.md', 'a.md']);
  });

  test.each([
    ['modified', ['z.md', 'a/Note 10.md', 'a/b/apple.md', 'a b/note 2.md']],
    ['title', ['a/b/apple.md', 'a b/note 2.md', 'a/Note 10.md', 'z.md']],
    ['directory', ['z.md', 'a/Note 10.md', 'a/b/apple.md', 'a b/note 2.md']],
  ] as const)('sorts by %s', async (sort, expectedPaths) => {
    const vault = await createTestVault({
      'a b/note 2.md': '글',
      'a/b/apple.md': '글',
      'a/Note 10.md': '글',
      'z.md': '글',
    });

    expect(await findPaths(vault, '글', { sort })).toEqual(expectedPaths);
  });
});

describe('filters', () => {
  const texts = {
    'Work/1.md': '예산 #Inbox/later',
    'My notes/2.md': '---\ntags: [inbox]\n---\n주일 예배',
    '3.md': '예산 #job/inbox `#inbox`',
  };

  test.each([
    ['tag:inbox', ['Work/1.md', 'My notes/2.md']],
    ['tag:#INBOX/later', ['Work/1.md']],
    ['tag:in', []],
    ['예산 tag:inbox', ['Work/1.md']],
    ['path:work/', ['Work/1.md']],
    ['path:"my notes"', ['My notes/2.md']],
    ['path:“my notes”', ['My notes/2.md']],
    ['tag:job path:work', []],
  ])('applies %s', async (query, expectedPaths) => {
    const vault = await createTestVault(texts);

    expect(await findPaths(vault, query, { sort: 'title' })).toEqual(expectedPaths);
  });

  test('a filter is not part of an exact phrase', async () => {
    const vault = await createTestVault(texts);

    expect(await findPaths(vault, 'tag:inbox 주일 예배', { exact: true })).toEqual([
      'My notes/2.md',
    ]);
  });

  test('omits the files that the vault settings exclude', async () => {
    const vault = await createTestVault({
      ...texts,
      '.obsidian/app.json': '{"userIgnoreFilters":["Work/"]}',
    });

    expect(await findPaths(vault, '예산')).toEqual(['3.md']);
  });
});
