import { SourceError } from '@/services/sources/sourceError';

import { crashAfterCall, createSyncedDevice, runBeforeResponse } from './scenarios';
import type { TestDevice } from './TestDevice';

async function swapNames(device: TestDevice, firstPath: string, secondPath: string) {
  await device.moveEntry(firstPath, 'temporary.md');
  await device.moveEntry(secondPath, firstPath);
  await device.moveEntry('temporary.md', secondPath);
}

describe('a local move', () => {
  test('of a directory is one request', async () => {
    const device = await createSyncedDevice({ 'd/a.md': 'A', 'd/e/b.md': 'B' });
    await device.moveEntry('d', 'f');

    await device.sync.requestUpload();

    expect(device.calls.map(({ method }) => method)).toEqual(['listTree', 'moveEntry']);
    expect(device.remote.getTexts()).toEqual({ 'f/a.md': 'A', 'f/e/b.md': 'B' });
  });

  test('that changes only letter case deletes nothing on a case-insensitive source', async () => {
    const device = await createSyncedDevice({ 'todo.md': 'A' }, { isCaseInsensitive: true });
    await device.moveEntry('todo.md', 'Todo.md');

    await device.sync.syncNow();
    await device.sync.syncNow();

    expect(device.remote.getTexts()).toEqual({ 'Todo.md': 'A' });
    expect([
      ...device.getCalledPaths('deleteFile'),
      ...device.getCalledPaths('deleteEntry'),
    ]).toEqual([]);
  });

  test('keeps the NFD spelling of an unchanged name', async () => {
    const name = '회의.md'.normalize('NFD');
    const device = await createSyncedDevice({ [name]: 'A' });
    await device.moveEntry('회의.md', 'd/회의.md');

    await device.sync.requestUpload();

    expect(device.remote.getTexts()).toEqual({ [`d/${name}`]: 'A' });
  });

  test('can swap two names', async () => {
    const device = await createSyncedDevice({ 'a.md': 'A', 'b.md': 'B' });
    await swapNames(device, 'a.md', 'b.md');

    await device.sync.requestUpload();

    expect(device.remote.getTexts()).toEqual({ 'a.md': 'B', 'b.md': 'A' });
  });

  test('can swap two names when the intermediate names exist at the source', async () => {
    const device = await createSyncedDevice({ 'a.md': 'A', 'b.md': 'B' });
    const otherTexts = { 'a (moving 1).md': 'C', 'b (moving 2).md': 'D' };
    for (const [path, text] of Object.entries(otherTexts)) device.remote.setText(path, text);
    await swapNames(device, 'a.md', 'b.md');

    await device.sync.requestUpload();

    expect(device.remote.getTexts()).toEqual({ 'a.md': 'B', 'b.md': 'A', ...otherTexts });
  });

  test('can invert two nested directories', async () => {
    const device = await createSyncedDevice({ 'd/a.md': 'A', 'd/e/b.md': 'B' });
    await device.moveEntry('d/e', 'e');
    await device.moveEntry('d', 'e/d');

    await device.sync.requestUpload();

    expect(device.remote.getTexts()).toEqual({ 'e/d/a.md': 'A', 'e/b.md': 'B' });
  });

  test('keeps a remote edit of the moved note', async () => {
    const device = await createSyncedDevice({ 'a.md': 'A' });
    await device.moveEntry('a.md', 'b.md');
    device.remote.setText('a.md', 'AB');

    await device.sync.requestUpload();

    expect(device.remote.getTexts()).toEqual({ 'b.md': 'AB' });
  });

  test('gets a numbered name when the source has taken its destination', async () => {
    const device = await createSyncedDevice({ 'a.md': 'A' });
    await device.moveEntry('a.md', 'b.md');
    runBeforeResponse(device, 'listTree', () => device.remote.setText('b.md', 'B'));

    await device.sync.requestUpload();

    expect(device.remote.getTexts()).toEqual({ 'b.md': 'B', 'b 2.md': 'A' });
  });

  test('that is made during the upload of an edit is sent after it', async () => {
    const device = await createSyncedDevice({ 'a.md': 'A' });
    await device.editNote('a.md', 'edited');
    runBeforeResponse(device, 'writeFile', () => device.moveEntry('a.md', 'b.md'));

    await device.sync.requestUpload();

    expect(device.remote.getTexts()).toEqual({ 'b.md': 'edited' });
  });

  test('that is repeated during its request ends at the last destination', async () => {
    const device = await createSyncedDevice({ 'a.md': 'A' });
    await device.moveEntry('a.md', 'b.md');
    runBeforeResponse(device, 'moveEntry', () => device.moveEntry('b.md', 'c.md'));

    await device.sync.requestUpload();

    expect(device.remote.getTexts()).toEqual({ 'c.md': 'A' });
  });

  test('that is repeated while its outcome is unknown ends at the last destination', async () => {
    const device = await createSyncedDevice({ 'a.md': 'A' });
    const { id } = await device.moveEntry('a.md', '.trash/a.md');
    device.remote.setText('new.md', 'N');
    runBeforeResponse(device, 'moveEntry', () => {
      runBeforeResponse(device, 'readFile', () => device.files.moveEntry(id, 'b.md'));
      throw new SourceError('serverError', 'Status 502');
    });

    await device.sync.syncNow();

    expect(device.remote.getTexts()).toEqual({ 'b.md': 'A', 'new.md': 'N' });
  });

  test('with a lost response keeps a pending edit inside the directory', async () => {
    const original = await createSyncedDevice({ 'd/a.md': 'A' }, { omitsValidators: true });
    await original.moveEntry('d', 'e');
    await original.editNote('e/a.md', 'AB');
    const device = await crashAfterCall(original, 'moveEntry');

    await device.sync.syncNow();

    expect(device.remote.getTexts()).toEqual({ 'e/a.md': 'AB' });
  });
});

describe('a remote move', () => {
  test('of a directory needs no download on a source with item ids', async () => {
    const device = await createSyncedDevice({ 'A/x.md': 'X' }, { hasItemIds: true });
    await device.remote.moveEntry('A', 'B');

    await device.sync.syncNow();

    expect(await device.getTexts()).toEqual({ 'B/x.md': 'X' });
    expect(device.getCalledPaths('readFile')).toEqual([]);
  });

  test.each([true, false])(
    'keeps the entry and its pending edit (item ids: %s)',
    async (hasItemIds) => {
      const device = await createSyncedDevice({ 'a.md': 'A' }, { hasItemIds });
      const { id } = await device.editNote('a.md', 'AB');
      await device.remote.moveEntry('a.md', 'b.md');

      await device.sync.requestUpload();

      expect(device.remote.getTexts()).toEqual({ 'b.md': 'AB' });
      expect(await device.getEntryId('b.md')).toBe(id);
    },
  );

  test('between a listing and its download does not mix up two notes', async () => {
    const device = await createSyncedDevice({ 'a.md': 'A1', 'b.md': 'B1' }, { hasItemIds: true });
    device.remote.setText('a.md', 'A2');
    runBeforeResponse(device, 'listTree', async () => {
      await device.remote.moveEntry('a.md', 'c.md');
      await device.remote.moveEntry('b.md', 'a.md');
    });

    await device.sync.syncNow();
    await device.sync.syncNow();

    expect(await device.getTexts()).toEqual({ 'c.md': 'A2', 'a.md': 'B1' });
  });

  test('wins over a local move that would form a cycle with it', async () => {
    const device = await createSyncedDevice({ 'd/a.md': 'A', 'e/b.md': 'B' }, { hasItemIds: true });
    await device.moveEntry('d', 'e/d');
    await device.remote.moveEntry('e', 'd/e');

    await device.sync.syncNow();

    expect(await device.getTexts()).toEqual({ 'd/a.md': 'A', 'd/e/b.md': 'B' });
  });
});

test('leaves no orphaned directory when one is renamed after a creation with a lost response', async () => {
  const original = await createSyncedDevice();
  await original.files.createDirectory('d');
  const device = await crashAfterCall(original, 'createDirectory');
  await device.moveEntry('d', 'e');

  await device.sync.syncNow();

  expect([...device.remote.storage.items.keys()]).toEqual(['e']);
});

test('merges directories that both sides created with one name', async () => {
  const device = await createSyncedDevice();
  await device.createNote('d/a.md', 'A');
  device.remote.setText('d/b.md', 'B');

  await device.sync.syncNow();

  expect(await device.listPaths()).toEqual(['d', 'd/a.md', 'd/b.md']);
});
