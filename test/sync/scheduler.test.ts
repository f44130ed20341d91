import { startSyncScheduler } from '@/services/sync/syncScheduler';
import { createNoteTexts } from '@/test/support/noteTexts';

import { createSyncedDevice, rejectCalls, runBeforeResponse } from './scenarios';

async function createScheduledDevice(isNetworkSource = true) {
  const device = await createSyncedDevice({ 'a.md': 'A' });
  jest.useFakeTimers();
  const stopScheduler = startSyncScheduler({ ...device, isNetworkSource });
  await jest.advanceTimersByTimeAsync(0);
  return { device, stopScheduler };
}

afterEach(() => jest.useRealTimers());

test('syncs once at launch', async () => {
  const { device } = await createScheduledDevice();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.getCalledPaths('listTree')).toHaveLength(1);
});

test('syncs when the app returns to the foreground', async () => {
  const { device } = await createScheduledDevice();
  device.remote.setText('a.md', 'B');

  device.lifecycle.setState('foreground');
  await jest.advanceTimersByTimeAsync(0);

  expect(await device.getTexts()).toEqual({ 'a.md': 'B' });
});

test.each([
  [10, 1],
  [40, 2],
])('uploads %i seconds of autosaves in %i writes', async (saveCount, expectedWriteCount) => {
  const { device } = await createScheduledDevice();

  for (let index = 1; index <= saveCount; index++) {
    await device.editNote('a.md', `text ${index}`);
    await jest.advanceTimersByTimeAsync(1000);
  }
  await jest.advanceTimersByTimeAsync(3000);

  expect(device.getCalledPaths('writeFile')).toHaveLength(expectedWriteCount);
  expect(device.remote.getTexts()).toEqual({ 'a.md': `text ${saveCount}` });
});

test('uploads at once when the app goes to the background', async () => {
  const { device } = await createScheduledDevice();
  await device.editNote('a.md', 'B');

  device.lifecycle.setState('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.remote.getTexts()).toEqual({ 'a.md': 'B' });
});

test('uploads at once a save that completes in the background', async () => {
  const { device } = await createScheduledDevice();
  device.lifecycle.setState('background');

  await device.editNote('a.md', 'B');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.remote.getTexts()).toEqual({ 'a.md': 'B' });
});

test('writes to a local directory at once', async () => {
  const { device } = await createScheduledDevice(false);

  await device.editNote('a.md', 'B');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.remote.getTexts()).toEqual({ 'a.md': 'B' });
});

test('uploads an offline edit when the network returns', async () => {
  const { device } = await createScheduledDevice();
  device.network.setConnectionType('none');
  await device.editNote('a.md', 'B');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(device.remote.getTexts()).toEqual({ 'a.md': 'A' });

  device.network.setConnectionType('cellular');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.remote.getTexts()).toEqual({ 'a.md': 'B' });
});

test('stops a running sync on leaving Wi-Fi when only Wi-Fi is allowed', async () => {
  const { device } = await createScheduledDevice();
  device.isWifiOnly = true;
  for (const path of Object.keys(createNoteTexts(100))) device.remote.setText(path, 'text');
  runBeforeResponse(device, 'readFile', () => device.network.setConnectionType('cellular'));

  await device.sync.syncNow();

  expect(device.getCalledPaths('readFile').length).toBeLessThan(10);
  expect(device.sync.getStatus().isWaitingForWifi).toBe(true);
});

test.each(['unreachable', 'locked'] as const)('retries by itself after %s', async (code) => {
  const { device } = await createScheduledDevice();
  rejectCalls(device, 'writeFile', code);
  await device.editNote('a.md', 'B');
  await jest.advanceTimersByTimeAsync(20_000);

  device.interceptor = null;
  await jest.advanceTimersByTimeAsync(30_000);

  expect(device.remote.getTexts()).toEqual({ 'a.md': 'B' });
});

test.each(['unauthorized', 'quotaExceeded'] as const)('does not retry after %s', async (code) => {
  const { device } = await createScheduledDevice();
  rejectCalls(device, 'writeFile', code);

  await device.editNote('a.md', 'B');
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(device.getCalledPaths('writeFile')).toHaveLength(1);
});

test('uploads nothing after the scheduler is stopped', async () => {
  const { device, stopScheduler } = await createScheduledDevice();
  await device.editNote('a.md', 'B');

  stopScheduler();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.remote.getTexts()).toEqual({ 'a.md': 'A' });
});
