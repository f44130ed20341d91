import { SourceError } from '@/services/sources/sourceError';
import { createNoteTexts } from '@/test/support/noteTexts';

import {
  crashAfterCall,
  createSyncedDevice,
  rejectCalls,
  runBeforeResponse,
  transformListings,
} from './scenarios';

describe('a local deletion', () => {
  test('removes a directory tree at the source', async () => {
    const device = await createSyncedDevice({ 'd/a.md': 'A', 'd/e/b.png': 'B', 'c.md': 'C' });
    await device.deleteEntry('d');

    await device.sync.requestUpload();

    expect([...device.remote.storage.items.keys()]).toEqual(['c.md']);
  });

  test('of a note that was never uploaded sends nothing', async () => {
    const device = await createSyncedDevice();
    await device.createNote('a.md', 'A');
    await device.deleteEntry('a.md');

    await device.sync.requestUpload();

    expect(device.calls).toEqual([]);
  });

  test.each(['d/a.md', 'd/b.png', 'd/new.md'])(
    'keeps %s when it is written after the listing',
    async (path) => {
      const device = await createSyncedDevice({ 'd/a.md': 'A', 'd/b.png': 'B' });
      await device.deleteEntry('d');
      runBeforeResponse(device, 'listTree', () => device.remote.setText(path, 'X'));

      await device.sync.requestUpload();

      expect(device.remote.getTexts()).toEqual({ [path]: 'X' });
      expect(await device.listPaths()).toEqual(['d', path]);
    },
  );

  test('with a lost response does not remove a new note of the same name', async () => {
    const original = await createSyncedDevice({ 'a.md': 'old' });
    await original.deleteEntry('a.md');
    const device = await crashAfterCall(original, 'deleteFile');
    device.remote.setText('a.md', 'new');

    await device.sync.syncNow();

    expect(await device.getTexts()).toEqual({ 'a.md': 'new' });
  });

  test('follows a directory whose move reported an error but took effect', async () => {
    const device = await createSyncedDevice({ 'd/a.md': 'A' });
    await device.deleteEntry('d/a.md');
    await device.moveEntry('d', 'e');
    runBeforeResponse(device, 'moveEntry', () =>
      Promise.reject(new SourceError('serverError', 'Status 502')),
    );

    await device.sync.syncNow();

    expect(device.remote.getTexts()).toEqual({});
  });

  test('is sent before a new note takes its path', async () => {
    const device = await createSyncedDevice({ 'a.md': 'old' });
    await device.deleteEntry('a.md');
    await device.createNote('a.md', 'new');

    await device.sync.requestUpload();

    expect(device.remote.getTexts()).toEqual({ 'a.md': 'new' });
  });
});

describe('a note that the listing lacks', () => {
  test('is removed once the source confirms its absence', async () => {
    const device = await createSyncedDevice({ 'd/a.md': 'A', 'b.md': 'B' });
    await device.remote.deleteEntry('d');

    await device.sync.syncNow();

    expect(device.getCalledPaths('getEntry')).toEqual(['d']);
    expect(await device.listPaths()).toEqual(['b.md']);
  });

  test('is kept when the listing is truncated', async () => {
    const device = await createSyncedDevice({ ...createNoteTexts(999), 'd/e/a.md': 'A' });
    transformListings(device, (listing) => ({
      ...listing,
      entries: listing.entries.slice(0, 750),
    }));

    await device.sync.syncNow();

    expect(await device.getTexts()).toEqual(device.remote.getTexts());
    expect(device.sync.getStatus()).toMatchObject({ massDeletion: null, pendingCount: 0 });
  });

  test('is kept when the confirmation fails', async () => {
    const device = await createSyncedDevice({ 'a.md': 'A' });
    await device.remote.deleteEntry('a.md');
    rejectCalls(device, 'getEntry', 'serverError');

    await device.sync.syncNow();

    expect(await device.getTexts()).toEqual({ 'a.md': 'A' });
  });

  test('is kept when its directory is unreadable, which is reported', async () => {
    const device = await createSyncedDevice({ 'd/a.md': 'A' });
    await device.remote.deleteEntry('d/a.md');
    transformListings(device, (listing) => ({ ...listing, unreadablePaths: ['d'] }));

    await device.sync.syncNow();

    expect(await device.getTexts()).toEqual({ 'd/a.md': 'A' });
    expect(device.sync.getStatus().failures).toMatchObject([{ path: 'd', operation: 'list' }]);
  });
});

describe('a mass deletion', () => {
  async function createEmptiedSource() {
    const device = await createSyncedDevice(createNoteTexts(100));
    await device.editNote('0.md', 'edited');
    device.remote.storage.items.clear();
    await device.sync.syncNow();
    return device;
  }

  test('pauses sync and changes neither side', async () => {
    const device = await createEmptiedSource();

    await device.sync.requestUpload();

    expect(device.sync.getStatus().massDeletion?.paths).toHaveLength(100);
    expect(await device.getTexts()).toEqual({ ...createNoteTexts(100), '0.md': 'edited' });
    expect(device.remote.getTexts()).toEqual({});
  });

  test('that is confirmed keeps only the edited note', async () => {
    const device = await createEmptiedSource();

    await device.sync.resolveMassDeletion('delete');

    expect(await device.listPaths()).toEqual(['0.md']);
    expect(device.remote.getTexts()).toEqual({ '0.md': 'edited' });
  });

  test('that is declined uploads the notes again', async () => {
    const device = await createEmptiedSource();

    await device.sync.resolveMassDeletion('keep');

    expect(device.remote.getTexts()).toEqual({ ...createNoteTexts(100), '0.md': 'edited' });
  });

  test('ends by itself when the files return', async () => {
    const device = await createEmptiedSource();
    for (const [path, text] of Object.entries(createNoteTexts(100)))
      device.remote.setText(path, text);

    await device.sync.syncNow();

    expect(device.sync.getStatus()).toMatchObject({ massDeletion: null, pendingCount: 0 });
  });

  test('is not reported when a large directory is renamed', async () => {
    const device = await createSyncedDevice(createNoteTexts(100, 'old'));
    await device.remote.moveEntry('old', 'new');

    await device.sync.syncNow();

    expect(await device.getTexts()).toEqual(createNoteTexts(100, 'new'));
  });
});
