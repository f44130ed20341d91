import { createVaultDriver } from '@/test/support/createVaultDriver';

test('moves notes and directories together', async () => {
  const vault = await createVaultDriver({ 'a.md': 'A', 'b/c.md': 'C', 'target/d.md': 'D' });

  await vault.movePaths(['a.md', 'b'], 'target');

  expect(await vault.syncAndReadSource()).toEqual({
    'target/a.md': 'A',
    'target/b/c.md': 'C',
    'target/d.md': 'D',
  });
});

test('numbers moved notes whose names are in use', async () => {
  const vault = await createVaultDriver({ 'a.md': '1', 'a 2.md': '2', 'target/A.md': '3' });

  await vault.movePaths(['a.md', 'a 2.md'], 'target');

  const texts = await vault.syncAndReadSource();
  expect(Object.keys(texts)).toEqual(Array(3).fill(expect.stringMatching(/^target\//)));
  expect(Object.values(texts).sort()).toEqual(['1', '2', '3']);
});

test.each([
  ['a directory into itself', 'a', 'a'],
  ['a directory into its subdirectory', 'a', 'a/b'],
  ['a note into its own assets', 'n.md', 'n.assets'],
])('refuses to move %s', async (_, path, directoryPath) => {
  const vault = await createVaultDriver({ 'a/b/c.md': '', 'n.md': '', 'n.assets/r.m4a': '' });

  await expect(vault.movePaths([path], directoryPath)).rejects.toThrow('would move with entry');
});

test('offers no link update when a move breaks none', async () => {
  const vault = await createVaultDriver({ 'a.md': '', 'target/index.md': '[[a]]' });

  await vault.movePaths(['a.md'], 'target');

  expect(await vault.fileTasks.getLinkUpdateOffer()).toBeNull();
});

test('updates the path links that a move breaks', async () => {
  const vault = await createVaultDriver({
    'x/a.md': '',
    'y/b.md': '',
    'index.md': '[[x/a]] [[a]]',
  });

  await vault.movePaths(['x/a.md'], 'y');
  await vault.fileTasks.confirmLinkUpdates();

  expect(await vault.syncAndReadSource()).toMatchObject({ 'index.md': '[[y/a]] [[a]]' });
});

test('copies a note to the first unused numbered name', async () => {
  const vault = await createVaultDriver({ 'a.md': 'A', 'a 2.md': 'other' });

  await vault.copyPath('a.md');

  expect(await vault.syncAndReadSource()).toEqual({
    'a.md': 'A',
    'a 2.md': 'other',
    'a 3.md': 'A',
  });
});

test('copies a directory with an attachment that is not on the device', async () => {
  const vault = await createVaultDriver({ 'v1.0/a.md': 'A', 'v1.0/b.png': 'B' });

  await vault.copyPath('v1.0');

  expect(await vault.syncAndReadSource()).toMatchObject({
    'v1.0 2/a.md': 'A',
    'v1.0 2/b.png': 'B',
  });
});
