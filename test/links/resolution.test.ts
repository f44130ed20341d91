import { encodeText } from '@/services/files/bytes';
import type { VaultServices } from '@/services/vaults/createVaultServices';
import { createTestVault } from '@/test/support/createTestVault';
import { createEmptyTexts } from '@/test/support/noteTexts';
import { movePath, saveText } from '@/test/support/vaultEntries';

const SOURCE_PATH = 'b/c/source.md';

async function resolvePath({ links }: VaultServices, linkPath: string): Promise<string | null> {
  return (await links.resolveLinks(SOURCE_PATH, [linkPath])).get(linkPath)?.path ?? null;
}

function createVaultWithPaths(paths: string[]) {
  return createTestVault(createEmptyTexts([SOURCE_PATH, ...paths]));
}

test.each([
  ['a title in another case', 'TODO', 'a/todo.md', []],
  ['a name with its extension', 'todo.md', 'a/todo.MD', []],
  ['an NFD link', '회의'.normalize('NFD'), '회의.md', []],
  ['a title with a period', 'v1.2', 'a/v1.2.md', []],
  ['a title that ends in .md', 'README.md', 'a/README.md.md', []],
  ['a name with a no-break space', '9.41 AM.png', '9.41\u202fAM.png', []],
  ['a path suffix', 'y//todo', 'x/y/todo.md', ['xy/todo.md']],
  ['a relative path', '../todo', 'b/todo.md', ['todo.md']],
  ['an explicit sibling', './todo', 'b/c/todo.md', ['todo.md']],
  ['an attachment before a note', 'a.png', 'x/a.png', ['a.png.md']],
  ['a note before a file with no extension', 'LICENSE', 'LICENSE.md', ['LICENSE']],
  ['the root before the source directory', 'todo', 'todo.md', ['b/c/todo.md']],
  ['the source directory before another', 'todo', 'b/c/todo.md', ['a/todo.md']],
  ['the shortest path in characters', 'todo', 'x/y/todo.md', ['archive/todo.md']],
  ['the first of equally long paths', 'todo', 'a/todo.md', ['b/todo.md']],
  ['the same spelling among case variants', 'todo', 'todo.md', ['Todo.md']],
  ['an empty path to its own note', '', SOURCE_PATH, ['source.md']],
])('resolves %s', async (_, linkPath, expectedPath, otherPaths) => {
  const vault = await createVaultWithPaths([...otherPaths, expectedPath]);

  expect(await resolvePath(vault, linkPath)).toBe(expectedPath);
});

test.each([
  ['an attachment without its extension', 'a', 'a.png'],
  ['a directory', 'x', 'x/todo.md'],
  ['a path above the root', '../../../todo', 'todo.md'],
  ['a rooted path as a suffix', '/todo', 'a/todo.md'],
  ['a note in the trash', 'todo', '.trash/todo.md'],
])('does not resolve %s', async (_, linkPath, path) => {
  const vault = await createVaultWithPaths([path]);

  expect(await resolvePath(vault, linkPath)).toBeNull();
});

test('resolves an NFC link to a file with an NFD name', async () => {
  const vault = await createVaultWithPaths(['회의.md'.normalize('NFD')]);

  expect(await resolvePath(vault, '회의')).toBe('회의.md');
});

test('prefers a title to an alias', async () => {
  const vault = await createTestVault({ '1.md': '---\naliases: 회의록\n---', 'a/회의록.md': '' });

  expect(await resolvePath(vault, '회의록')).toBe('a/회의록.md');
});

test('resolves an alias once a note gains it', async () => {
  const vault = await createTestVault({ '1.md': '' });

  await saveText(vault, '1.md', '---\naliases: [TCP/IP]\n---');
  await vault.index.waitUntilIdle();

  expect(await resolvePath(vault, 'tcp/ip')).toBe('1.md');
});

test('resolves a new note without waiting for the index', async () => {
  const vault = await createTestVault();
  await vault.index.stop();

  await vault.files.createFile('new.md', encodeText(''));

  expect(await resolvePath(vault, 'new')).toBe('new.md');
});

test('stops resolving the alias of a trashed note without waiting for the index', async () => {
  const vault = await createTestVault({ '1.md': '---\naliases: 회의록\n---' });
  await vault.index.stop();

  await movePath(vault, '1.md', '.trash/1.md');

  expect(await resolvePath(vault, '회의록')).toBeNull();
});
