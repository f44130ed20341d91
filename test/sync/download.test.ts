import { MAX_INDEXED_NOTE_BYTES, MAX_NOTE_BYTES } from '@/services/files/fileStore';
import { createNoteTexts } from '@/test/support/noteTexts';

import {
  createSyncedDevice,
  createUnsyncedDevice,
  rejectCalls,
  runBeforeResponse,
  transformListings,
  waitForStatus,
} from './scenarios';
import type { TestDevice } from './TestDevice';

describe('the first sync', () => {
  test.each([
    ['a.md', true],
    ['A.MD', true],
    ['.trash/a.md', true],
    ['.trash/a.md.json', true],
    ['.obsidian/app.json', true],
    ['a.assets/1.json', true],
    ['a.assets/1.m4a', false],
    ['data.json', false],
    ['.obsidian/readme.md', false],
  ])('lists %s, and downloads it: %s', async (path, isDownloaded) => {
    const device = await createSyncedDevice({ [path]: 'text' });

    expect(await device.listPaths()).toContain(path);
    expect(await device.getTexts()).toEqual(isDownloaded ? { [path]: 'text' } : {});
  });

  test('lists a note over 5 MB without downloading it', async () => {
    const device = await createSyncedDevice({ 'a.md': 'x'.repeat(MAX_INDEXED_NOTE_BYTES + 1) });

    expect(await device.listPaths()).toEqual(['a.md']);
    expect(await device.getTexts()).toEqual({});
  });

  test('reads the most recently modified notes first', async () => {
    const device = await createUnsyncedDevice(createNoteTexts(3));

    await device.sync.syncNow();

    expect(device.getCalledPaths('readFile')).toEqual(['2.md', '1.md', '0.md']);
  });

  test('counts the visible notes that it finds and reads', async () => {
    const device = await createSyncedDevice({
      'a.md': '',
      'b.md': 'B',
      'c.png': '',
      '.trash/d.md': '',
    });

    expect(device.sync.getStatus()).toMatchObject({ foundNoteCount: 2, readNoteCount: 2 });
  });

  test('repeats at most one batch after the app is killed', async () => {
    const device = await createUnsyncedDevice(createNoteTexts(1000));
    let relaunched: TestDevice = device;
    device.interceptor = async (call, send) => {
      if (call.path === '550.md') relaunched = await device.relaunch();
      return send();
    };
    await device.sync.syncNow();

    await relaunched.sync.syncNow();

    expect(relaunched.getCalledPaths('readFile').length).toBeLessThanOrEqual(651);
    expect(await relaunched.getTexts()).toEqual(createNoteTexts(1000));
  });

  test('stores the other notes while one read never completes', async () => {
    const device = await createUnsyncedDevice(createNoteTexts(100));
    device.interceptor = (call, send) => (call.path === '99.md' ? new Promise(() => {}) : send());

    void device.sync.syncNow();
    await waitForStatus(device, ({ readNoteCount }) => readNoteCount === 99);

    expect(await device.getTexts()).toEqual(createNoteTexts(99));
  });

  test('uploads an edit before the remaining downloads', async () => {
    const device = await createUnsyncedDevice(createNoteTexts(500));
    runBeforeResponse(device, 'readFile', async () => {
      await device.createNote('new.md', 'typed');
      void device.sync.requestUpload();
    });

    await device.sync.syncNow();

    const paths = device.calls.map(({ path }) => path);
    expect(paths.indexOf('new.md')).toBeLessThan(paths.indexOf('0.md'));
    expect(await device.getTexts()).toEqual({ ...createNoteTexts(500), 'new.md': 'typed' });
  });

  test('continues after a cancellation without reading any note twice', async () => {
    const device = await createUnsyncedDevice(createNoteTexts(50));
    runBeforeResponse(device, 'readFile', () => device.sync.cancel());
    await device.sync.syncNow();
    expect(device.sync.getStatus()).toMatchObject({ state: 'new', errorCode: null });

    await device.sync.syncNow();

    expect(device.getCalledPaths('readFile')).toHaveLength(50);
  });
});

describe('a later sync', () => {
  test('only lists an unchanged vault', async () => {
    const device = await createSyncedDevice(createNoteTexts(5, 'd'));

    await device.sync.syncNow();

    expect(device.calls).toEqual([{ method: 'listTree', path: '' }]);
  });

  test('downloads only the note that changed', async () => {
    const device = await createSyncedDevice(createNoteTexts(5));
    device.remote.setText('3.md', 'changed');

    await device.sync.syncNow();

    expect(device.getCalledPaths('readFile')).toEqual(['3.md']);
    expect(device.sync.getStatus().downloadedCount).toBe(1);
    expect(await device.getTexts()).toMatchObject({ '3.md': 'changed' });
  });

  test('downloads a replacement that has an older modification time', async () => {
    const device = await createSyncedDevice({ 'a.md': 'v1' });
    device.remote.setText('a.md', 'v2');
    transformListings(device, (listing) => ({
      ...listing,
      entries: listing.entries.map((entry) => ({ ...entry, modifiedAt: 1 })),
    }));

    await device.sync.syncNow();

    expect(await device.getTexts()).toEqual({ 'a.md': 'v2' });
  });

  test('reports a note that has grown beyond the size limit, without downloading it', async () => {
    const device = await createSyncedDevice({ 'a.md': 'A' });
    device.remote.setText('a.md', 'x'.repeat(MAX_NOTE_BYTES + 1));

    await device.sync.syncNow();

    expect(device.sync.getStatus().failures).toMatchObject([
      { path: 'a.md', code: 'noteTooLarge' },
    ]);
    expect(device.getCalledPaths('readFile')).toEqual([]);
  });

  test('keeps the revision of a note that it reads again for lack of a validator', async () => {
    const device = await createSyncedDevice({ 'a.md': 'A' }, { omitsValidators: true });
    const expectedEntry = await device.getEntry('a.md');

    await device.sync.syncNow();

    expect(device.getCalledPaths('readFile')).toEqual(['a.md']);
    expect(await device.getEntry('a.md')).toEqual(expectedEntry);
  });

  test('keeps the text of a note that iCloud has evicted', async () => {
    const device = await createSyncedDevice({ '회의.md': 'A' }, { omitsValidators: true });
    rejectCalls(device, 'readFile', 'notDownloaded');

    await device.sync.syncNow();

    expect(await device.getTexts()).toEqual({ '회의.md': 'A' });
    expect(device.sync.getStatus().failures).toMatchObject([
      { path: '회의.md', code: 'notDownloaded' },
    ]);
  });

  test('gives the NFC and NFD spellings of one name separate entries', async () => {
    const device = await createSyncedDevice({
      '회의.md': 'NFC',
      ['회의.md'.normalize('NFD')]: 'NFD',
    });

    expect(await device.getTexts()).toEqual({ '회의.md': 'NFC', '회의 2.md': 'NFD' });
  });

  test('keeps two names that differ only in letter case', async () => {
    const device = await createSyncedDevice({ 'a.md': 'lower', 'A.md': 'upper' });

    expect(await device.getTexts()).toEqual({ 'a.md': 'lower', 'A.md': 'upper' });
  });
});

test('revalidates an opened note without a listing', async () => {
  const device = await createSyncedDevice({ 'a.md': 'v1' });
  device.remote.setText('a.md', 'v2');

  await device.sync.revalidateNote(await device.getEntryId('a.md'));

  expect(device.calls).toEqual([{ method: 'readFile', path: 'a.md' }]);
  expect(await device.getTexts()).toEqual({ 'a.md': 'v2' });
});
