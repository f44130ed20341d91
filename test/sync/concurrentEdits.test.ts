import { encodeText } from '@/services/files/bytes';

import { createSyncedDevice, getConflictName, runBeforeResponse } from './scenarios';

async function createDivergedNote() {
  const device = await createSyncedDevice({ 'a.md': 'A' });
  device.remote.setText('a.md', 'A\nB');
  await device.editNote('a.md', 'A\nC');
  return device;
}

test('keeps both texts when a note changed on both sides', async () => {
  const device = await createDivergedNote();

  await device.sync.syncNow();

  const expectedTexts = { 'a.md': 'A\nB', [getConflictName('a')]: 'A\nC' };
  expect(device.remote.getTexts()).toEqual(expectedTexts);
  expect(await device.getTexts()).toEqual(expectedTexts);
});

test('leaves the first conflict copy intact after a second conflict on one day', async () => {
  const device = await createDivergedNote();
  await device.sync.syncNow();
  device.remote.setText('a.md', 'D');
  await device.editNote('a.md', 'E');

  await device.sync.syncNow();

  expect(device.remote.getTexts()).toEqual({
    'a.md': 'D',
    [getConflictName('a')]: 'A\nC',
    [getConflictName('a', ' 2')]: 'E',
  });
});

test('shortens a long name so that its conflict copy fits in 255 bytes', async () => {
  const path = `${'x'.repeat(252)}.md`;
  const device = await createSyncedDevice({ [path]: 'A' });
  device.remote.setText(path, 'theirs');
  await device.editNote(path, 'mine');

  await device.sync.syncNow();

  expect(device.remote.getTexts()).toEqual({
    [path]: 'theirs',
    [getConflictName('x'.repeat(226))]: 'mine',
  });
});

test('lets an open editor continue in the flagged conflict copy', async () => {
  const device = await createDivergedNote();
  const openNote = await device.openNote('a.md');
  await device.sync.syncNow();

  const entry = await device.files.saveFile(openNote, encodeText('A\nCD'));

  expect(entry).toMatchObject({
    id: openNote.entry.id,
    path: getConflictName('a'),
    isConflictCopy: true,
  });
});

test('detects a change that is made between the listing and the write', async () => {
  const device = await createSyncedDevice({ 'a.md': 'A' });
  await device.editNote('a.md', 'mine');
  runBeforeResponse(device, 'listTree', () => device.remote.setText('a.md', 'theirs'));

  await device.sync.syncNow();

  expect(device.remote.getTexts()).toEqual({ 'a.md': 'theirs', [getConflictName('a')]: 'mine' });
});

test('does not treat a shortened note as its own truncated upload', async () => {
  const device = await createSyncedDevice({ 'a.md': 'AB' });
  device.remote.setText('a.md', 'A');
  await device.editNote('a.md', 'ABC');

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({ 'a.md': 'A', [getConflictName('a')]: 'ABC' });
});

test('makes no conflict copy when both sides made the same edit', async () => {
  const device = await createSyncedDevice({ 'a.md': 'A' });
  device.remote.setText('a.md', 'AB');
  await device.editNote('a.md', 'AB');

  await device.sync.requestUpload();

  expect(await device.getTexts()).toEqual({ 'a.md': 'AB' });
  expect(device.sync.getStatus().pendingCount).toBe(0);
});

test('does not replace an unseen note with a new one of the same name', async () => {
  const device = await createSyncedDevice();
  device.remote.setText('2027-01-09.md', '회의');
  await device.createNote('2027-01-09.md', 'template');

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({
    '2027-01-09.md': '회의',
    [getConflictName('2027-01-09')]: 'template',
  });
});

test('takes the source version of a recording sidecar that changed on both sides', async () => {
  const device = await createSyncedDevice({ 'a.assets/1.json': '{}' });
  device.remote.setText('a.assets/1.json', '{"theirs":1}');
  await device.editNote('a.assets/1.json', '{"mine":1}');

  await device.sync.syncNow();

  expect(await device.getTexts()).toEqual({ 'a.assets/1.json': '{"theirs":1}' });
});

test('creates an edited note again, with its directory, after a remote deletion', async () => {
  const device = await createSyncedDevice({ 'd/a.md': 'A', 'd/b.md': 'B' });
  await device.editNote('d/a.md', 'AB');
  await device.remote.deleteEntry('d');

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({ 'd/a.md': 'AB' });
});

test('does not follow an edited note into the trash', async () => {
  const device = await createSyncedDevice({ 'a.md': 'A' }, { hasItemIds: true });
  await device.editNote('a.md', 'AB');
  await device.remote.createDirectory('.trash');
  await device.remote.moveEntry('a.md', '.trash/a.md');

  await device.sync.syncNow();

  expect(device.remote.getTexts()).toEqual({ 'a.md': 'AB', '.trash/a.md': 'A' });
});

test.each([
  ['a trashed note', 'd/a.md', '.trash/a.md', '.trash/a.md'],
  ['a note in a trashed directory', 'd', '.trash/d', '.trash/d/a.md'],
])('leaves a remote edit of %s at its path', async (_, path, trashPath, trashedNotePath) => {
  const device = await createSyncedDevice({ 'd/a.md': 'A' });
  await device.moveEntry(path, trashPath);
  device.remote.setText('d/a.md', 'AB');

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({ 'd/a.md': 'AB', [trashedNotePath]: 'A' });
});

test('keeps a new remote note out of the trash when its directory is trashed', async () => {
  const device = await createSyncedDevice({ 'd/a.md': 'A' });
  await device.moveEntry('d', '.trash/d');
  device.remote.setText('d/new.md', 'N');

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({ 'd/new.md': 'N', '.trash/d/a.md': 'A' });
});

test('keeps a remote edit in a trashed directory whose notes differ only in letter case', async () => {
  const device = await createSyncedDevice({ 'd/a.md': 'lower', 'd/A.md': 'upper' });
  await device.moveEntry('d', '.trash/d');
  device.remote.setText('d/a.md', 'edited');

  await device.sync.requestUpload();

  expect(device.remote.getTexts()).toEqual({
    'd/a.md': 'edited',
    '.trash/d/A.md': 'upper',
    '.trash/d/a 2.md': 'lower',
  });
});
