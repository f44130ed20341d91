import { createVaultDriver } from '@/test/support/createVaultDriver';
import { getEntryId } from '@/test/support/vaultEntries';

/** Later than every modification time of the in-memory source. */
const NOW = new Date(2028, 0, 9, 12).getTime();

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

/** `c.md` is the most recently modified note. */
async function createVault(otherTexts = {}) {
  const vault = await createVaultDriver({ 'a.md': '', 'b.md': '', 'c.md': '', ...otherTexts });
  return {
    ...vault,
    listRecentPaths: async (limit = 10) =>
      (await vault.recents.listRecentNotes(limit)).map(({ entry }) => entry.path),
    listPinnedPaths: async () => (await vault.recents.listPinnedNotes()).map(({ path }) => path),
  };
}

test('lists an opened note once, before notes that were modified earlier', async () => {
  const vault = await createVault();

  await vault.recents.recordOpen(await getEntryId(vault, 'a.md'));

  expect(await vault.listRecentPaths()).toEqual(['a.md', 'c.md', 'b.md']);
});

test('lists at most the requested number of notes', async () => {
  const vault = await createVault();

  expect(await vault.listRecentPaths(2)).toEqual(['c.md', 'b.md']);
});

test('omits attachments and transcripts', async () => {
  const vault = await createVault({ 'd.png': '', 'a.assets/r.transcript.md': '' });

  expect(await vault.listRecentPaths()).toEqual(['c.md', 'b.md', 'a.md']);
});

test('omits an opened note that is in the trash', async () => {
  const vault = await createVault();
  await vault.recents.recordOpen(await getEntryId(vault, 'a.md'));

  await vault.trashPaths(['a.md']);

  expect(await vault.listRecentPaths()).toEqual(['c.md', 'b.md']);
});

test('keeps a pin through a rename', async () => {
  const vault = await createVault();
  await vault.recents.setPinned(await getEntryId(vault, 'a.md'), true);

  await vault.renamePath('a.md', 'z');

  expect(await vault.listPinnedPaths()).toEqual(['z.md']);
});

test('hides a pin only while its note is in the trash', async () => {
  const vault = await createVault();
  await vault.recents.setPinned(await getEntryId(vault, 'a.md'), true);

  await vault.trashPaths(['a.md']);
  expect(await vault.listPinnedPaths()).toEqual([]);
  await vault.restorePaths(['.trash/a.md']);
  expect(await vault.listPinnedPaths()).toEqual(['a.md']);
});

test('unpins a note', async () => {
  const vault = await createVault();
  const { recents } = vault;
  const entryId = await getEntryId(vault, 'a.md');
  await recents.setPinned(entryId, true);

  await recents.setPinned(entryId, false);

  expect(await recents.isPinned(entryId)).toBe(false);
});
