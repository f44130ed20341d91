import { createRecentItems } from '@/components/files/recentItems';
import { createFilesVault } from '@/test/fileOperations/createFilesVault';

/** Later than every modification time of the in-memory source. */
const NOW = new Date(2028, 0, 9, 12).getTime();

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

/** `c.md` is the most recently modified note. */
async function createVault(otherTexts = {}) {
  const vault = await createFilesVault({ 'a.md': '', 'b.md': '', 'c.md': '', ...otherTexts });
  return {
    ...vault,
    listRecentPaths: async (limit = 10) =>
      (await vault.recents.listRecentNotes(limit)).map(({ entry }) => entry.path),
    listPinnedPaths: async () => (await vault.recents.listPinnedNotes()).map(({ path }) => path),
  };
}

test('lists an opened note once, before notes that were modified earlier', async () => {
  const vault = await createVault();

  await vault.recents.recordOpen(await vault.findId('a.md'));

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
  await vault.recents.recordOpen(await vault.findId('a.md'));

  await vault.trashPaths(['a.md']);

  expect(await vault.listRecentPaths()).toEqual(['c.md', 'b.md']);
});

test('keeps a pin through a rename', async () => {
  const vault = await createVault();
  await vault.recents.setPinned(await vault.findId('a.md'), true);

  await vault.renamePath('a.md', 'z');

  expect(await vault.listPinnedPaths()).toEqual(['z.md']);
});

test('hides a pin only while its note is in the trash', async () => {
  const vault = await createVault();
  await vault.recents.setPinned(await vault.findId('a.md'), true);

  await vault.trashPaths(['a.md']);
  expect(await vault.listPinnedPaths()).toEqual([]);
  await vault.restorePaths(['.trash/a.md']);
  expect(await vault.listPinnedPaths()).toEqual(['a.md']);
});

test('unpins a note', async () => {
  const { recents, findId } = await createVault();
  const entryId = await findId('a.md');
  await recents.setPinned(entryId, true);

  await recents.setPinned(entryId, false);

  expect(await recents.isPinned(entryId)).toBe(false);
});

test('starts a new group at local midnight', async () => {
  const { files } = await createVault();
  const times = [new Date(2028, 0, 9, 8), new Date(2028, 0, 9, 0), new Date(2028, 0, 8, 23, 59)];
  const entries = await files.listDirectory('');
  const notes = entries.map((entry, index) => ({ entry, usedAt: times[index].getTime() }));

  const items = createRecentItems([], notes);

  expect(items.map((item) => item.isFirst)).toEqual([true, false, true]);
});
