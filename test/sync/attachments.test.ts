import { crashAfterCall, createSyncedDevice, rejectCalls } from './scenarios';

async function createPendingAttachment() {
  const device = await createSyncedDevice();
  await device.importAttachment('a.m4a', 'recorded audio');
  return device;
}

test('deletes the staged copy of an attachment after its upload', async () => {
  const device = await createPendingAttachment();

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({ 'a.m4a': 'recorded audio' });
  expect(await device.sandbox.listFiles(device.files.stagingPath)).toEqual([]);
});

test('uploads notes although the connection breaks on every attachment', async () => {
  const device = await createPendingAttachment();
  await device.createNote('note.md', 'A');
  rejectCalls(device, 'uploadFile', 'unreachable');

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({ 'note.md': 'A' });
});

test('stays online when the server drops the connection for one attachment', async () => {
  const device = await createPendingAttachment();
  await device.importAttachment('small.png', 'image');
  rejectCalls(device, 'uploadFile', 'unreachable', 'a.m4a');

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({ 'small.png': 'image' });
  expect(device.sync.getStatus()).toMatchObject({ state: 'ready', failures: [{ path: 'a.m4a' }] });
});

test('does not repeat an upload whose response was lost', async () => {
  const device = await crashAfterCall(await createPendingAttachment(), 'uploadFile');

  await device.sync.syncNow();

  expect(device.getCalledPaths('uploadFile')).toEqual([]);
  expect(device.sync.getStatus().pendingCount).toBe(0);
});

test('replaces the truncated remainder of an interrupted upload', async () => {
  const device = await crashAfterCall(await createPendingAttachment(), 'uploadFile');
  device.remote.truncateFile('a.m4a', 0.5);

  await device.sync.syncNow();

  expect(device.remote.getTexts()).toEqual({ 'a.m4a': 'recorded audio' });
});

test('keeps a different attachment of the same name', async () => {
  const device = await createPendingAttachment();
  device.remote.setText('a.m4a', 'other');

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({ 'a.m4a': 'other', 'a 2.m4a': 'recorded audio' });
});

test('uploads a copy of an attachment that is itself not uploaded yet', async () => {
  const device = await createPendingAttachment();
  await device.files.copyEntry(await device.getEntryId('a.m4a'), 'b.m4a');
  await device.deleteEntry('a.m4a');

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({ 'b.m4a': 'recorded audio' });
});

test('copies an attachment that is not on the device before it deletes the original', async () => {
  const device = await createSyncedDevice({ 'a.png': 'image' });
  await device.files.copyEntry(await device.getEntryId('a.png'), 'b.png');
  await device.deleteEntry('a.png');

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({ 'b.png': 'image' });
});
