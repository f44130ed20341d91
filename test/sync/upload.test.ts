import { SourceError } from '@/services/sources/sourceError';

import {
  crashAfterCall,
  createSyncedDevice,
  getConflictName,
  rejectCalls,
  runBeforeResponse,
} from './scenarios';

test('uploads an edit with one write and no listing', async () => {
  const device = await createSyncedDevice({ 'a.md': 'A' });
  await device.editNote('a.md', 'AB');

  await device.sync.requestUpload();

  expect(device.calls).toEqual([{ method: 'writeFile', path: 'a.md' }]);
  expect(device.remote.getTexts()).toEqual({ 'a.md': 'AB' });
  expect(await device.getEntry('a.md')).toMatchObject({ isUploadPending: false });
});

test('does not download its own upload', async () => {
  const device = await createSyncedDevice();
  await device.createNote('a.md', 'A');
  await device.sync.requestUpload();

  await device.sync.syncNow();

  expect(device.getCalledPaths('readFile')).toEqual([]);
});

test('writes nothing for an edit that was undone', async () => {
  const device = await createSyncedDevice({ 'a.md': 'A' });
  await device.editNote('a.md', 'AB');
  await device.editNote('a.md', 'A');

  await device.sync.requestUpload();

  expect(device.calls).toEqual([]);
  expect(device.sync.getStatus().pendingCount).toBe(0);
});

test.each([
  ['', 'text'],
  ['text', ''],
  ['\uFEFFa\r\n', '\uFEFFa\0b\r\n'],
])('uploads the edit from %j to %j exactly', async (baseText, text) => {
  const device = await createSyncedDevice({ 'a.md': baseText });
  await device.editNote('a.md', text);

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({ 'a.md': text });
});

test('writes to NFD paths in the spelling of the source', async () => {
  const directoryName = '자료'.normalize('NFD');
  const notePath = `${directoryName}/${'회의.md'.normalize('NFD')}`;
  const device = await createSyncedDevice({ [notePath]: 'A' });
  await device.editNote('자료/회의.md', 'AB');
  await device.createNote('자료/새 노트.md', 'C');

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({
    [notePath]: 'AB',
    [`${directoryName}/새 노트.md`]: 'C',
  });
});

test('uploads text that is typed during an upload, one write at a time', async () => {
  const device = await createSyncedDevice({ 'n.md': '' });
  await device.editNote('n.md', 'a');
  let concurrentWriteCount = 0;
  runBeforeResponse(device, 'writeFile', async () => {
    void device.sync.syncNow();
    await device.editNote('n.md', 'ab');
    concurrentWriteCount = device.getCalledPaths('writeFile').length;
  });

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({ 'n.md': 'ab' });
  expect(concurrentWriteCount).toBe(1);
});

test('holds a background task during an upload', async () => {
  const device = await createSyncedDevice();
  await device.createNote('a.md', 'A');
  let taskCount = 0;
  runBeforeResponse(device, 'writeFile', () => (taskCount = device.lifecycle.runningTaskCount));

  await device.sync.requestUpload();

  expect(taskCount).toBe(1);
});

describe('after a write with no response', () => {
  async function createInterruptedEdit() {
    const device = await createSyncedDevice({ 'a.md': 'base' });
    await device.editNote('a.md', 'sent text');
    return crashAfterCall(device, 'writeFile');
  }

  test('does not repeat a write that took effect', async () => {
    const device = await createInterruptedEdit();

    await device.sync.syncNow();

    expect(device.getCalledPaths('writeFile')).toEqual([]);
    expect(device.sync.getStatus().pendingCount).toBe(0);
  });

  test('uploads a later edit without a conflict', async () => {
    const device = await createInterruptedEdit();
    await device.editNote('a.md', 'later text');

    await device.sync.syncNow();

    expect(device.remote.getTexts()).toEqual({ 'a.md': 'later text' });
  });

  test('repairs a truncated file', async () => {
    const device = await createInterruptedEdit();
    device.remote.setText('a.md', 'sent');

    await device.sync.syncNow();

    expect(device.remote.getTexts()).toEqual({ 'a.md': 'sent text' });
  });

  test('keeps the content of a truncated file as a version', async () => {
    const device = await createInterruptedEdit();
    device.remote.setText('a.md', 'sent');

    await device.sync.syncNow();

    const [version] = await device.history.listVersions(await device.getEntryId('a.md'));
    expect(version).toMatchObject({ reason: 'interrupted', sizeBytes: 4 });
  });

  test('keeps both texts when another writer followed', async () => {
    const device = await createInterruptedEdit();
    device.remote.setText('a.md', 'other text');

    await device.sync.syncNow();

    expect(device.remote.getTexts()).toEqual({
      'a.md': 'other text',
      [getConflictName('a')]: 'sent text',
    });
  });

  test('leaves no duplicate of a new note that is then renamed', async () => {
    const original = await createSyncedDevice();
    await original.createNote('Untitled.md', 'A');
    const device = await crashAfterCall(original, 'writeFile');
    await device.moveEntry('Untitled.md', 'Plan.md');

    await device.sync.syncNow();

    expect(device.remote.getTexts()).toEqual({ 'Plan.md': 'A' });
  });
});

describe('a file that the source refuses', () => {
  test.each(['quotaExceeded', 'tooLarge', 'locked', 'invalidName', 'forbidden'] as const)(
    'is reported as %s and does not block other files',
    async (code) => {
      const device = await createSyncedDevice();
      await device.createNote('a.md', 'A');
      await device.createNote('b.md', 'B');
      rejectCalls(device, 'writeFile', code, 'a.md');

      await device.sync.requestUpload();

      expect(device.remote.getTexts()).toEqual({ 'b.md': 'B' });
      expect(device.sync.getStatus()).toMatchObject({
        state: 'ready',
        pendingCount: 1,
        failures: [{ path: 'a.md', operation: 'upload', code }],
      });
    },
  );

  test('is not sent again when another note is edited', async () => {
    const device = await createSyncedDevice({ 'a.md': 'A' });
    await device.importAttachment('large.m4a', 'audio');
    rejectCalls(device, 'uploadFile', 'tooLarge');
    await device.sync.requestUpload();

    await device.editNote('a.md', 'AB');
    await device.sync.requestUpload();

    expect(device.getCalledPaths('uploadFile')).toHaveLength(1);
  });

  test('is sent again by a full sync', async () => {
    const device = await createSyncedDevice();
    await device.createNote('a.md', 'A');
    rejectCalls(device, 'writeFile', 'quotaExceeded');
    await device.sync.requestUpload();
    device.interceptor = null;

    await device.sync.syncNow();

    expect(device.remote.getTexts()).toEqual({ 'a.md': 'A' });
    expect(device.sync.getStatus().failures).toEqual([]);
  });

  test('is uploaded once its forbidden name is changed', async () => {
    const device = await createSyncedDevice();
    device.interceptor = async (call, send) => {
      if (call.path.includes('?')) throw new SourceError('invalidName', 'Status 400');
      return send();
    };
    await device.createNote('왜?.md', 'A');
    await device.sync.requestUpload();

    await device.moveEntry('왜?.md', '왜.md');
    await device.sync.requestUpload();

    expect(device.remote.getTexts()).toEqual({ '왜.md': 'A' });
  });
});
