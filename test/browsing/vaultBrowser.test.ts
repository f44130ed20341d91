import type { VaultEntry } from '@/services/files/fileStore';
import { createTestVault } from '@/test/support/createTestVault';
import { createEmptyTexts } from '@/test/support/noteTexts';

function createVault(paths: string[]) {
  return createTestVault(createEmptyTexts(paths));
}

function getPaths(entries: VaultEntry[] | undefined) {
  return entries?.map((entry) => entry.path);
}

test('sorts names by number value, ignoring case and accents', async () => {
  const expectedPaths = [
    '2.md',
    '010.md',
    'a.md',
    'a 2.md',
    'A 10.md',
    'éb.md',
    'ec.md',
    '가나.md',
    '각.md',
    '나.md',
  ];
  const { browser } = await createVault([...expectedPaths].reverse());

  const listing = await browser.listDirectory('', 'name');

  expect(getPaths(listing?.notes)).toEqual(expectedPaths);
});

test('sorts a directory of more notes than one batch of sort keys', async () => {
  const expectedPaths = Array.from({ length: 1001 }, (_, index) => `Note ${index}.md`);
  const { browser } = await createVault([...expectedPaths].reverse());

  const listing = await browser.listDirectory('', 'name');

  expect(getPaths(listing?.notes)).toEqual(expectedPaths);
});

test('sorts notes newest first while directories stay in name order', async () => {
  const { browser } = await createVault(['a/x.md', 'b/x.md', 'first.md', 'second.md']);

  const listing = await browser.listDirectory('', 'modified');

  expect(getPaths(listing?.directories)).toEqual(['a', 'b']);
  expect(getPaths(listing?.notes)).toEqual(['second.md', 'first.md']);
});

test('omits dot files and dot directories', async () => {
  const { browser } = await createVault(['.obsidian/app.json', '.trash/a.md', '.hidden.md']);

  expect(await browser.listDirectory('', 'name')).toEqual({
    directories: [],
    notes: [],
    attachments: [],
    noteCount: 0,
  });
});

test('lists the assets directory of a note among the attachments', async () => {
  const { browser } = await createVault(['a.md', 'a.assets/r.m4a', 'b.assets/r.m4a', 'c.pdf']);

  const listing = await browser.listDirectory('', 'name');

  expect(getPaths(listing?.directories)).toEqual(['b.assets']);
  expect(getPaths(listing?.attachments)).toEqual(['a.assets', 'c.pdf']);
});

test('counts visible notes at any depth', async () => {
  const { browser } = await createVault(['1.md', 'a/2.md', 'a/b/3.MD', 'a/.x/4.md', 'a b/5.md']);

  expect(await browser.listDirectory('', 'name')).toMatchObject({
    noteCount: 4,
    directories: [{ counts: { noteCount: 2 } }, { counts: { noteCount: 1 } }],
  });
});

test('counts the items of a directory that has no notes', async () => {
  const { browser } = await createVault(['a/1.png', 'a/2.pdf', 'a/.DS_Store']);

  const listing = await browser.listDirectory('', 'name');

  expect(listing?.directories[0].counts).toEqual({ noteCount: 0, otherCount: 2 });
});

test('returns null for a directory that does not exist', async () => {
  const { browser } = await createVault([]);

  expect(await browser.listDirectory('missing', 'name')).toBeNull();
});
