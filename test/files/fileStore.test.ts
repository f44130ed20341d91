import { encodeText } from '@/services/files/bytes';
import { PathCollisionError } from '@/services/files/fileStore';
import { createSyncedDevice, getConflictName } from '@/test/sync/scenarios';
import type { TestDevice } from '@/test/sync/TestDevice';

describe('creating', () => {
  test('makes the missing parent directories', async () => {
    const device = await createSyncedDevice();

    await device.createNote('d/e/a.md', 'A');

    expect(await device.listPaths()).toEqual(['d', 'd/e', 'd/e/a.md']);
  });

  test('uses the letter case of an existing directory', async () => {
    const device = await createSyncedDevice({ 'Daily/a.md': 'A' });

    expect(await device.createNote('daily/b.md', 'B')).toMatchObject({ path: 'Daily/b.md' });
  });

  test.each([
    ['a.md', 'A.MD'],
    ['회의.md'.normalize('NFD'), '회의.md'],
    ['a.md', 'a.md/b.md'],
  ])('beside %s rejects %s as a collision', async (existingPath, path) => {
    const device = await createSyncedDevice({ [existingPath]: 'A' });

    await expect(device.createNote(path, 'B')).rejects.toThrow(PathCollisionError);
  });

  test.each(['', '/a.md', 'd//a.md', '../a.md', 'a\0.md', '.obsidian/app.json'])(
    'rejects the path %j',
    async (path) => {
      const device = await createSyncedDevice();

      await expect(device.createNote(path, 'A')).rejects.toThrow('Path');
    },
  );
});

describe('saving', () => {
  async function openNoteThenSync(changeSource: (device: TestDevice) => unknown) {
    const device = await createSyncedDevice({ 'a.md': 'v1' });
    const base = await device.openNote('a.md');
    await changeSource(device);
    await device.sync.syncNow();
    return { device, base };
  }

  test('unchanged bytes queues nothing', async () => {
    const device = await createSyncedDevice({ 'a.md': 'A' });

    expect(await device.editNote('a.md', 'A')).toMatchObject({ isUploadPending: false });
  });

  test('over a newer download makes a conflict copy', async () => {
    const { device, base } = await openNoteThenSync(({ remote }) => remote.setText('a.md', 'v2'));

    const entry = await device.files.saveFile(base, encodeText('typed'));

    expect(entry.isConflictCopy).toBe(true);
    expect(await device.getTexts()).toEqual({ 'a.md': 'v2', [getConflictName('a')]: 'typed' });
  });

  test('a note that was deleted creates it again', async () => {
    const { device, base } = await openNoteThenSync(({ remote }) => remote.deleteEntry('a.md'));

    await device.files.saveFile(base, encodeText('typed'));

    expect(await device.getTexts()).toEqual({ 'a.md': 'typed' });
  });
});

test('saves to the vault root when a file has replaced the directory of a deleted note', async () => {
  const device = await createSyncedDevice({ 'd/a.md': 'v1' });
  const base = await device.openNote('d/a.md');
  await device.deleteEntry('d');
  await device.importAttachment('d', 'file');

  await device.files.saveFile(base, encodeText('typed'));

  expect(await device.getTexts()).toEqual({ 'a.md': 'typed' });
});

test('saves a note that was deleted from the trash to the root, with its history', async () => {
  const device = await createSyncedDevice({ '.trash/a.md': 'v1' });
  const base = await device.openNote('.trash/a.md');
  await device.deleteEntry('.trash/a.md');

  await device.files.saveFile(base, encodeText('typed'));

  expect(await device.getVersionTexts('a.md')).toEqual(['v1']);
});

describe('moving a directory', () => {
  test('keeps the ids of its descendants', async () => {
    const device = await createSyncedDevice({ 'd/e/a.md': 'A' });
    const expectedId = await device.getEntryId('d/e/a.md');

    await device.moveEntry('d', 'f');

    expect(await device.getEntryId('f/e/a.md')).toBe(expectedId);
  });

  test('leaves siblings whose names start with its name', async () => {
    const device = await createSyncedDevice({ 'd%/a.md': 'A', 'd% 2/b.md': 'B', 'd%0.md': 'C' });

    await device.moveEntry('d%', '😀');

    expect(await device.getTexts()).toEqual({ '😀/a.md': 'A', 'd% 2/b.md': 'B', 'd%0.md': 'C' });
  });

  test('into itself is rejected in any letter case', async () => {
    const device = await createSyncedDevice({ 'd/a.md': 'A' });

    await expect(device.moveEntry('d', 'D/e/d')).rejects.toThrow('inside');
    expect(await device.listPaths()).toEqual(['d', 'd/a.md']);
  });
});

test('a copy of a directory is independent of the original', async () => {
  const device = await createSyncedDevice({ 'd/e/a.md': 'A' });

  await device.files.copyEntry(await device.getEntryId('d'), 'f');
  await device.editNote('f/e/a.md', 'AB');

  expect(await device.getTexts()).toEqual({ 'd/e/a.md': 'A', 'f/e/a.md': 'AB' });
});

describe('a transaction', () => {
  test('emits one event for all of its changes', async () => {
    const { events, files } = await createSyncedDevice();
    const changes: unknown[] = [];
    events.on('entriesChanged', (change) => changes.push(change));

    const entries = await files.runTransaction(async (tree) => [
      await tree.createDirectory('d'),
      await tree.createDirectory('e'),
    ]);

    expect(changes).toEqual([{ origin: 'local', entryIds: entries.map(({ id }) => id) }]);
  });

  test('that fails changes and queues nothing', async () => {
    const device = await createSyncedDevice();

    const transaction = device.files.runTransaction(async (tree) => {
      await tree.createDirectory('d');
      await tree.createDirectory('d');
    });

    await expect(transaction).rejects.toThrow(PathCollisionError);
    expect(await device.listPaths()).toEqual([]);
    expect(await device.sync.listPendingChanges()).toEqual([]);
  });
});
