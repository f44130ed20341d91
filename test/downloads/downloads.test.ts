import { NoteTooLargeError } from '@/services/downloads/downloads';
import { FileCache } from '@/services/downloads/fileCache';
import { decodeText } from '@/services/files/bytes';
import { MAX_INDEXED_NOTE_BYTES, MAX_NOTE_BYTES } from '@/services/files/fileStore';
import { createSyncedDevice, rejectCalls } from '@/test/sync/scenarios';
import type { TestDevice } from '@/test/sync/TestDevice';

const LARGE_TEXT = 'x'.repeat(MAX_INDEXED_NOTE_BYTES + 1);

async function fetchText(device: TestDevice, path: string) {
  const cachedPath = await device.downloads.fetchFile(await device.getEntryId(path));
  return decodeText(await device.sandbox.readFile(cachedPath));
}

describe('an attachment', () => {
  test('is downloaded once for simultaneous and later requests', async () => {
    const device = await createSyncedDevice({ 'a.pdf': 'PDF' });

    await Promise.all([fetchText(device, 'a.pdf'), fetchText(device, 'a.pdf')]);

    expect(await fetchText(device, 'a.pdf')).toBe('PDF');
    expect(device.getCalledPaths('downloadFile')).toHaveLength(1);
  });

  test('is downloaded again after it changes at the source', async () => {
    const device = await createSyncedDevice({ 'a.pdf': 'v1' });
    await fetchText(device, 'a.pdf');
    device.remote.setText('a.pdf', 'v2');

    await device.sync.syncNow();

    expect(await fetchText(device, 'a.pdf')).toBe('v2');
  });

  test('has its new name after a rename, without another download', async () => {
    const device = await createSyncedDevice({ 'a.pdf': 'PDF' });
    await fetchText(device, 'a.pdf');

    const { id } = await device.moveEntry('a.pdf', '자료.pdf');

    expect(await device.downloads.fetchFile(id)).toMatch(/\/자료\.pdf$/);
    expect(device.getCalledPaths('downloadFile')).toHaveLength(1);
  });

  test('opens while its copy or move is still pending', async () => {
    const device = await createSyncedDevice({ 'a.pdf': 'PDF' });
    const { id } = await device.moveEntry('a.pdf', 'b.pdf');

    await device.files.copyEntry(id, 'c.pdf');

    expect(await fetchText(device, 'c.pdf')).toBe('PDF');
  });

  test('that this device uploaded opens offline', async () => {
    const device = await createSyncedDevice();
    await device.importAttachment('a.m4a', 'audio');
    await device.sync.syncNow();
    await device.sync.syncNow();

    rejectCalls(device, 'downloadFile', 'unreachable');

    expect(await fetchText(device, 'a.m4a')).toBe('audio');
  });

  test('can be requested again after a failed download', async () => {
    const device = await createSyncedDevice({ 'a.pdf': 'PDF' });
    rejectCalls(device, 'downloadFile', 'unreachable');
    await expect(fetchText(device, 'a.pdf')).rejects.toMatchObject({ code: 'unreachable' });

    device.interceptor = null;

    expect(await fetchText(device, 'a.pdf')).toBe('PDF');
  });
});

describe('a note over 5 MB', () => {
  test('is fetched on open, and its edit is uploaded', async () => {
    const device = await createSyncedDevice({ 'a.md': LARGE_TEXT });

    await device.editNote('a.md', 'shortened');
    await device.sync.syncNow();

    expect(device.remote.getTexts()).toEqual({ 'a.md': 'shortened' });
  });

  test('is refused without a download above the limit', async () => {
    const device = await createSyncedDevice({ 'a.md': 'x'.repeat(MAX_NOTE_BYTES + 1) });

    await expect(device.openNote('a.md')).rejects.toThrow(NoteTooLargeError);
    expect(device.calls).toEqual([]);
  });

  test('is refused when it has grown beyond the limit since the last sync', async () => {
    const device = await createSyncedDevice({ 'a.md': LARGE_TEXT });
    device.remote.setText('a.md', 'x'.repeat(MAX_NOTE_BYTES + 1));

    await expect(device.openNote('a.md')).rejects.toThrow(NoteTooLargeError);
  });
});

describe('clearing the cache', () => {
  test('frees downloaded attachments and large notes', async () => {
    const device = await createSyncedDevice({ 'a.pdf': 'PDF', 'a.md': LARGE_TEXT });
    await fetchText(device, 'a.pdf');
    await device.openNote('a.md');
    expect(await device.downloads.getCacheSize()).toBeGreaterThan(LARGE_TEXT.length);

    await device.downloads.clearCache();

    expect(await device.downloads.getCacheSize()).toBe(0);
  });

  test('keeps everything that is not uploaded yet', async () => {
    const device = await createSyncedDevice({ 'a.md': LARGE_TEXT });
    await device.editNote('a.md', `${LARGE_TEXT}!`);
    await device.importAttachment('a.m4a', 'audio');

    await device.downloads.clearCache();
    await device.sync.syncNow();

    const texts = device.remote.getTexts();
    expect([texts['a.md']?.at(-1), texts['a.m4a']]).toEqual(['!', 'audio']);
  });
});

test('the cache evicts its oldest file when it is full', async () => {
  const device = await createSyncedDevice({ 'a.png': '', 'b.png': '', 'c.png': '' });
  const { sandbox } = device;
  const cache = new FileCache({ sandbox, cachePath: 'cache/bounded', maxBytes: 25 });

  for (const path of ['a.png', 'b.png', 'c.png']) {
    await cache.storeFile(await device.getEntry(path), (cachedPath) =>
      sandbox.writeFile(cachedPath, new Uint8Array(10)),
    );
  }

  expect(await cache.findFile(await device.getEntry('a.png'))).toBeNull();
  expect(await cache.getSize()).toBe(20);
});
