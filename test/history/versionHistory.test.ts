import type { NoteVersion } from '@/services/history/versionHistory';
import { createSyncedDevice } from '@/test/sync/scenarios';
import type { TestDevice } from '@/test/sync/TestDevice';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function advanceClock(durationMs: number) {
  const time = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

function restoreNewestVersion(device: TestDevice, [version]: NoteVersion[]) {
  if (!version) throw new Error('There is no version to restore');
  return device.history.restoreVersion(version.id);
}

async function createRemotelyDeletedNote(path: string) {
  const device = await createSyncedDevice({ [path]: 'deleted text' });
  await device.remote.deleteEntry(path);
  await device.sync.syncNow();
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('keeps one version for a run of autosaves', async () => {
  const device = await createSyncedDevice({ 'a.md': 'v1' });

  await device.editNote('a.md', 'v2');
  await device.editNote('a.md', 'v3');

  expect(await device.getVersionTexts('a.md')).toEqual(['v1']);
});

test('keeps another version after five minutes of editing', async () => {
  const device = await createSyncedDevice({ 'a.md': 'v1' });
  await device.editNote('a.md', 'v2');

  advanceClock(5 * MINUTE_MS);
  await device.editNote('a.md', 'v3');

  expect(await device.getVersionTexts('a.md')).toEqual(['v2', 'v1']);
});

test('keeps the text from just before a large removal', async () => {
  const device = await createSyncedDevice({ 'a.md': 'v1' });
  const longText = '회의록 '.repeat(50);
  await device.editNote('a.md', longText);

  await device.editNote('a.md', '');

  expect(await device.getVersionTexts('a.md')).toEqual([longText, 'v1']);
});

test('keeps every text that a download replaces', async () => {
  const device = await createSyncedDevice({ 'a.md': 'v1' });

  for (const text of ['v2', 'v3']) {
    device.remote.setText('a.md', text);
    await device.sync.syncNow();
  }

  expect(await device.getVersionTexts('a.md')).toEqual(['v2', 'v1']);
});

test('uploads a restored version', async () => {
  const device = await createSyncedDevice({ 'a.md': 'v1' });
  const { id } = await device.editNote('a.md', 'v2');
  await device.sync.requestUpload();

  await restoreNewestVersion(device, await device.history.listVersions(id));
  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({ 'a.md': 'v1' });
});

test('keeps the text that a restore replaces', async () => {
  const device = await createSyncedDevice({ 'a.md': 'v1' });
  const { id } = await device.editNote('a.md', 'v2');

  await restoreNewestVersion(device, await device.history.listVersions(id));

  expect(await device.getVersionTexts('a.md')).toEqual(['v2', 'v1']);
});

test('recovers a note that was deleted at the source', async () => {
  const device = await createRemotelyDeletedNote('d/a.md');

  await restoreNewestVersion(device, await device.history.listDeletedNotes());

  expect(await device.getTexts()).toEqual({ 'd/a.md': 'deleted text' });
  expect(await device.history.listDeletedNotes()).toEqual([]);
});

test('recovers a deleted note beside a new one of the same name', async () => {
  const device = await createRemotelyDeletedNote('a.md');
  await device.createNote('a.md', 'new text');

  await restoreNewestVersion(device, await device.history.listDeletedNotes());

  expect(await device.getTexts()).toEqual({ 'a.md': 'new text', 'a 2.md': 'deleted text' });
});

test('recovers a note that was deleted from the trash to the vault root', async () => {
  const device = await createRemotelyDeletedNote('.trash/a.md');

  await restoreNewestVersion(device, await device.history.listDeletedNotes());

  expect(await device.getTexts()).toEqual({ 'a.md': 'deleted text' });
});

test('drops versions after 30 days', async () => {
  const device = await createRemotelyDeletedNote('a.md');

  advanceClock(31 * DAY_MS);
  await device.sync.syncNow();

  expect(await device.history.listDeletedNotes()).toEqual([]);
});

test('keeps the newest 50 versions of a note', async () => {
  const device = await createSyncedDevice({ 'a.md': 'v0' });
  for (let index = 1; index <= 60; index++) {
    advanceClock(5 * MINUTE_MS);
    await device.editNote('a.md', `v${index}`);
  }

  await device.sync.syncNow();

  const expectedTexts = Array.from({ length: 50 }, (_, index) => `v${59 - index}`);
  expect(await device.getVersionTexts('a.md')).toEqual(expectedTexts);
});
