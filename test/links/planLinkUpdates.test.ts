import { getBaseName } from '@/services/files/paths';
import { createTestVault, openTestVault } from '@/test/support/createTestVault';
import { createNoteTexts } from '@/test/support/noteTexts';

async function planReplacements(
  textsByPath: Record<string, string>,
  sourcePath: string,
  destinationPath: string,
) {
  const { links } = await createTestVault(textsByPath);
  const updates = await links.planLinkUpdates([{ sourcePath, destinationPath }]);
  return updates.flatMap((update) => update.replacements);
}

test.each([
  ['[[old]]', 'New'],
  ['[[Old.md]]', 'New.md'],
  ['[[a/b/Old]]', 'a/b/New'],
  ['[x](/a/b/Old.md)', '/a/b/New.md'],
  ['[x](b/Old.md)', 'b/New.md'],
  ['[x](./b/Old.md)', './b/New.md'],
])('a rename keeps the style of %s', async (text, expectedPath) => {
  const texts = { 'a/b/Old.md': '', 'a/1.md': text };

  expect(await planReplacements(texts, 'a/b/Old.md', 'a/b/New.md')).toMatchObject([
    { newPath: expectedPath },
  ]);
});

test('counts every occurrence of a link', async () => {
  const texts = { 'Old.md': '', '1.md': '[[Old]] ![[Old#A]] `[[Old]]` [[Older]]' };

  expect(await planReplacements(texts, 'Old.md', 'New.md')).toEqual([
    { oldPath: 'Old', newPath: 'New', linkCount: 2 },
  ]);
});

test.each([
  ['a title after a move', '[[Old]]', 'b/Old.md'],
  ['a title after a case-only rename', '[[Old]]', 'a/OLD.md'],
  ['an alias', '[[별명]]', 'a/New.md'],
  ['another note of the same title', '[[other/Old]]', 'a/New.md'],
  ['a note that moves to the trash', '[[a/Old]]', '.trash/Old.md'],
])('leaves a link to %s', async (_, text, destinationPath) => {
  const texts = { 'a/Old.md': '---\naliases: 별명\n---\n[[#A]]', 'other/Old.md': '', '1.md': text };

  expect(await planReplacements(texts, 'a/Old.md', destinationPath)).toEqual([]);
});

test('writes a path when the new title is not unique', async () => {
  const texts = { 'a/Old.md': '', 'b/New.md': '', '1.md': '[[Old]]' };

  expect(await planReplacements(texts, 'a/Old.md', 'a/New.md')).toMatchObject([
    { newPath: 'a/New' },
  ]);
});

test('keeps the target of a link that the renamed note would capture', async () => {
  const texts = { 'Old.md': '', 'a/todo.md': '', '1.md': '[[todo]]' };

  expect(await planReplacements(texts, 'Old.md', 'todo.md')).toMatchObject([
    { oldPath: 'todo', newPath: 'a/todo' },
  ]);
});

test('updates the relative links of a moved note', async () => {
  const texts = { 'a/1.md': '![](../images/a.png)', 'images/a.png': '' };

  expect(await planReplacements(texts, 'a/1.md', 'b/c/1.md')).toMatchObject([
    { newPath: '../../images/a.png' },
  ]);
});

test('updates links into a moved directory, but not those within it', async () => {
  const texts = { '📁/1.md': '[[./2]]', '📁/2.md': '', '3.md': '[[📁/2]]' };

  expect(await planReplacements(texts, '📁', 'b')).toMatchObject([
    { oldPath: '📁/2', newPath: 'b/2' },
  ]);
});

test('writes the title when a wiki link cannot express the new directory', async () => {
  const texts = { 'a/Note.md': '', '1.md': '[[a/Note]]' };

  expect(await planReplacements(texts, 'a/Note.md', 'C#/Note.md')).toMatchObject([
    { newPath: 'Note' },
  ]);
});

test('finds the links in unindexed notes without waiting for the rest of the vault', async () => {
  const vault = await createTestVault({
    '회의.md': '',
    'plain.md': '[[회의]]',
    'decomposed.md': '[[회의]]'.normalize('NFD'),
    'encoded.md': '[x](%ED%9A%8C%EC%9D%98.md)',
    ...createNoteTexts(800),
  });
  await vault.database.runScript('UPDATE index_state SET version = 0');
  const { links, index } = await openTestVault(vault);

  const updates = await links.planLinkUpdates([
    { sourcePath: '회의.md', destinationPath: '기획.md' },
  ]);

  expect(updates).toHaveLength(3);
  expect(await index.getPendingCount()).toBeGreaterThan(0);
});

test('updates a link to the old title although that is also an alias', async () => {
  const texts = { 'Old.md': '---\naliases: [Old]\n---', '1.md': '[[Old]]' };

  expect(await planReplacements(texts, 'Old.md', 'New.md')).toMatchObject([{ newPath: 'New' }]);
});

test('updates a title that would resolve to another note after a move', async () => {
  const texts = { 'a/Old.md': '', 'other/Old.md': '', '1.md': '[[Old]]' };

  expect(await planReplacements(texts, 'a', 'archive')).toMatchObject([{ newPath: 'archive/Old' }]);
});

test('updates an alias link in a moved note that would resolve to another note', async () => {
  const text = '---\naliases: [Plan]\n---';
  const texts = { 'a/A.md': text, 'other/B.md': text, 'a/1.md': '[[Plan]]' };

  expect(await planReplacements(texts, 'a', 'archive')).toMatchObject([{ newPath: 'A' }]);
});

test('replaces a captured alias by a path when the title of its note is not unique', async () => {
  const texts = {
    'a/A.md': '---\naliases: [Plan]\n---',
    'A.md': '',
    'Old.md': '',
    '1.md': '[[Plan]]',
  };

  expect(await planReplacements(texts, 'Old.md', 'Plan.md')).toMatchObject([{ newPath: 'a/A' }]);
});

test('plans one update for a note whose links fill several pages', async () => {
  const notes = createNoteTexts(600, 'a');
  const linkTexts = Object.keys(notes).map((path) => `[[${path}]]`);
  const { links } = await createTestVault({ ...notes, 'Index.md': linkTexts.join('\n') });

  const updates = await links.planLinkUpdates([{ sourcePath: 'a', destinationPath: 'b' }]);

  expect(updates.map(({ replacements }) => replacements.map(({ newPath }) => newPath))).toEqual([
    Object.keys(createNoteTexts(600, 'b')),
  ]);
});

test.each([
  ['d', 'd/n.md'],
  ['d/n.md', 'd'],
])('follows the move of the note itself when %s and %s move together', async (...paths) => {
  const { links } = await createTestVault({ 'd/n.md': '', '1.md': '[[d/n]]' });

  const updates = await links.planLinkUpdates(
    paths.map((path) => ({ sourcePath: path, destinationPath: `b/${getBaseName(path)}` })),
  );

  expect(updates).toMatchObject([{ replacements: [{ newPath: 'b/n' }] }]);
});

test('updates a link in a moved note to a moved note whose title ends in .md', async () => {
  const texts = { 'a/README.md.md': '', 'a/1.md': '[[a/README.md]]' };

  expect(await planReplacements(texts, 'a', 'b')).toMatchObject([{ newPath: 'b/README.md.md' }]);
});

test('updates a link to a renamed note whose title ends in .md', async () => {
  const texts = { 'README.md.md': '', '1.md': '[[README.md]]' };

  expect(await planReplacements(texts, 'README.md.md', 'New.md')).toMatchObject([
    { newPath: 'New.md' },
  ]);
});
