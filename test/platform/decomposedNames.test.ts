// Foundation stores a new name in NFD, so a Files vault lists it differently than it was written.
import { encodeText } from '@/services/files/bytes';
import { createLocalFixture } from '@/test/sources/support/localFixture';
import { openTestVault } from '@/test/support/createTestVault';

class DecomposingEntryMap extends Map {
  set(pathKey, entry) {
    return super.set(pathKey, { ...entry, path: entry.path.normalize('NFD') });
  }
}

async function createVaultWithNote(notePath) {
  const { source } = await createLocalFixture(new DecomposingEntryMap());
  const { files, sync } = await openTestVault({ source });
  const note = await files.createFile(notePath, encodeText('v1'));

  /** The first cycle uploads, and the second lists the stored names. */
  async function syncTwice() {
    await sync.syncNow();
    await sync.syncNow();
  }

  await syncTwice();
  return { files, sync, note, syncTwice };
}

test('a new Korean note keeps its path', async () => {
  const { files } = await createVaultWithNote('자료/회의.md');

  const paths = (await files.listDescendants('')).map(({ path }) => path);

  expect(paths.sort()).toEqual(['자료', '자료/회의.md']);
});

test('a renamed Korean note keeps its id and has no pending change', async () => {
  const { files, sync, note, syncTwice } = await createVaultWithNote('자료/회의.md');

  await files.moveEntry(note.id, '자료/예배.md');
  await syncTwice();

  expect(await files.findEntry('자료/예배.md')).toMatchObject({
    id: note.id,
    path: '자료/예배.md',
  });
  expect(sync.getStatus()).toMatchObject({ failures: [], pendingCount: 0 });
});
