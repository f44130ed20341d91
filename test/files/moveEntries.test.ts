import { PathCollisionError } from '@/services/files/fileStore';
import { createTestVault, type TestVault } from '@/test/support/createTestVault';
import { getEntry } from '@/test/support/vaultEntries';

async function moveTogether(vault: TestVault, destinationsByPath: Record<string, string>) {
  const moves = await Promise.all(
    Object.entries(destinationsByPath).map(async ([path, destinationPath]) => ({
      entry: await getEntry(vault, path),
      destinationPath,
    })),
  );
  await vault.files.runTransaction((files) => files.moveEntries(moves));
}

test('rejects two destinations that differ only in letter case', async () => {
  const vault = await createTestVault({ 'a.md': '', 'b.md': '' });

  await expect(moveTogether(vault, { 'a.md': 'c.md', 'b.md': 'C.md' })).rejects.toThrow(
    PathCollisionError,
  );
});

test.each([
  ['an entry', { d: 'e', 'd/a.md': 'a.md' }],
  ['a destination', { d: 'e', 'b.md': 'd/b.md' }],
])('rejects %s inside a moved directory', async (_, destinationsByPath) => {
  const vault = await createTestVault({ 'd/a.md': '', 'b.md': '' });

  await expect(moveTogether(vault, destinationsByPath)).rejects.toThrow('is inside "d"');
});

// The key of İ is longer than the letter, and an emoji is longer in UTF-16 than in SQLite.
test.each(['İstanbul', '📁 회의', '100%_'])(
  'finds a descendant of the moved directory %s in any letter case',
  async (name) => {
    const vault = await createTestVault({ [`${name}/Sub/Ä.md`]: '' });

    await moveTogether(vault, { [name]: 'Ö' });

    expect(await vault.files.findEntry('ö/sub/ä.md')).toMatchObject({ path: 'Ö/Sub/Ä.md' });
  },
);

test('leaves a directory whose name starts with that of a moved one', async () => {
  const vault = await createTestVault({ 'd/a.md': '', 'd 2/b.md': '', 'd0/c.md': '' });

  await moveTogether(vault, { d: 'e' });

  const paths = (await vault.files.listDescendants('')).map(({ path }) => path);
  expect(paths.sort()).toEqual(['d 2', 'd 2/b.md', 'd0', 'd0/c.md', 'e', 'e/a.md']);
});
