import { decodeText } from '@/services/files/bytes';

import { createSyncedDevice, createUnsyncedDevice, rejectCalls } from './scenarios';

test('goes from new through indexing to ready, and then through syncing', async () => {
  const { events, sync } = await createUnsyncedDevice({ 'a.md': 'A' });
  const states = [sync.getStatus().state];
  events.on('syncStatusChanged', () => {
    if (states.at(-1) !== sync.getStatus().state) states.push(sync.getStatus().state);
  });

  await sync.syncNow();
  await sync.syncNow();

  expect(states).toEqual(['new', 'indexing', 'ready', 'syncing', 'ready']);
});

test.each([
  ['unauthorized', 'authError'],
  ['unreachable', 'offline'],
  ['rootMissing', 'ready'],
  ['certificate', 'ready'],
] as const)('reports %s in the state %s, and keeps the notes', async (errorCode, state) => {
  const device = await createSyncedDevice({ 'a.md': 'A' });
  rejectCalls(device, 'listTree', errorCode);

  await device.sync.syncNow();

  expect(device.sync.getStatus()).toMatchObject({ state, errorCode });
  expect(await device.getTexts()).toEqual({ 'a.md': 'A' });
});

test('sends no rejected credentials again after an edit', async () => {
  const device = await createSyncedDevice({ 'a.md': 'A' });
  rejectCalls(device, 'listTree', 'unauthorized');
  await device.sync.syncNow();
  await device.editNote('a.md', 'AB');

  await device.sync.requestUpload();

  expect(device.calls).toHaveLength(1);
});

test('sends nothing over cellular when only Wi-Fi is allowed', async () => {
  const device = await createSyncedDevice();
  device.isWifiOnly = true;
  device.network.setConnectionType('cellular');

  await device.sync.syncNow();

  expect(device.calls).toEqual([]);
  expect(device.sync.getStatus()).toMatchObject({ state: 'offline', isWaitingForWifi: true });
});

test('restores the last sync time and the queue after a relaunch, without a request', async () => {
  const original = await createSyncedDevice({ 'a.md': 'A' });
  await original.editNote('a.md', 'AB');
  const device = await original.relaunch();

  await device.sync.loadStatus();

  const { lastSyncAt } = original.sync.getStatus();
  expect(device.sync.getStatus()).toMatchObject({ state: 'ready', lastSyncAt, pendingCount: 1 });
  expect(device.calls).toEqual([]);
});

test('sends nothing after it is stopped', async () => {
  const device = await createSyncedDevice();

  await device.sync.stop();
  await device.sync.syncNow();

  expect(device.calls).toEqual([]);
});

test('lists each kind of pending change', async () => {
  const device = await createSyncedDevice({ 'b.md': 'B', 'old/x.md': 'X', 'd.md': 'D' });
  await device.createNote('a.md', 'A');
  await device.editNote('b.md', 'BB');
  await device.moveEntry('old', 'c');
  await device.deleteEntry('d.md');

  expect(await device.sync.listPendingChanges()).toEqual([
    { path: 'a.md', type: 'create', isExportable: true },
    { path: 'b.md', type: 'edit', isExportable: true },
    { path: 'c', type: 'move', isExportable: false },
    { path: 'd.md', type: 'delete', isExportable: false },
  ]);
});

test('exports the edits and attachments that are not uploaded', async () => {
  const device = await createSyncedDevice({ 'd/a.md': 'A', 'clean.md': 'C' });
  await device.editNote('d/a.md', 'AB');
  await device.importAttachment('d/a.assets/1.m4a', 'audio');

  const directoryPath = await device.sync.exportPendingFiles();

  const texts: Record<string, string | null> = {};
  for (const { path } of await device.sandbox.listFiles(directoryPath)) {
    texts[path.slice(directoryPath.length + 1)] = decodeText(await device.sandbox.readFile(path));
  }
  expect(texts).toEqual({ 'd/a.md': 'AB', 'd/a.assets/1.m4a': 'audio' });
});
