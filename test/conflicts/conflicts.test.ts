import { createSyncedDevice, getConflictName } from '@/test/sync/scenarios';

const BASE_TEXT = 'one\ntwo\nthree';
const MINE_TEXT = 'ONE\ntwo\nthree';
const THEIRS_TEXT = 'one\ntwo\nTHREE';

async function createConflict(theirsText = THEIRS_TEXT) {
  const device = await createSyncedDevice({ 'a.md': BASE_TEXT });
  device.remote.setText('a.md', theirsText);
  const { id: copyId } = await device.editNote('a.md', MINE_TEXT);
  await device.sync.syncNow();
  return { device, copyId };
}

test('lists a conflict with both of its notes', async () => {
  const { device } = await createConflict();

  expect(await device.conflicts.listConflicts()).toMatchObject([
    { copy: { path: getConflictName('a') }, original: { path: 'a.md' } },
  ]);
});

test('does not list a conflict whose copy is in the trash', async () => {
  const { device, copyId } = await createConflict();

  await device.files.moveEntry(copyId, '.trash/copy.md');

  expect(await device.conflicts.listConflicts()).toEqual([]);
});

test('does not flag a copy whose original is in the trash', async () => {
  const { device, copyId } = await createConflict();

  await device.moveEntry('a.md', '.trash/a.md');

  expect(await device.files.getEntry(copyId)).toMatchObject({ isConflictCopy: false });
});

test('rejects a resolution when the original is in the trash', async () => {
  const { device, copyId } = await createConflict();

  await device.moveEntry('a.md', '.trash/a.md');

  await expect(device.conflicts.resolveConflict(copyId, 'mine')).rejects.toThrow('not a conflict');
});

test('compares the two texts line by line', async () => {
  const { device, copyId } = await createConflict();

  const comparison = await device.conflicts.compareConflict(copyId);

  expect(comparison?.blocks).toEqual([
    { type: 'different', mineLines: ['ONE'], theirsLines: ['one'] },
    { type: 'common', lines: ['two'] },
    { type: 'different', mineLines: ['three'], theirsLines: ['THREE'] },
  ]);
});

test('offers no merge when the edits overlap', async () => {
  const { device, copyId } = await createConflict('uno\ntwo\nthree');

  expect(await device.conflicts.compareConflict(copyId)).toMatchObject({ mergedText: null });
});

test('rejects a merge when the edits overlap', async () => {
  const { device, copyId } = await createConflict('uno\ntwo\nthree');

  await expect(device.conflicts.resolveConflict(copyId, 'merge')).rejects.toThrow('overlap');
});

test('merges with a text that another editor saved with a BOM and CRLF', async () => {
  const { device, copyId } = await createConflict('\uFEFFone\r\ntwo\r\nTHREE');

  const comparison = await device.conflicts.compareConflict(copyId);

  expect(comparison?.mergedText).toBe('\uFEFFONE\r\ntwo\r\nTHREE');
});

test.each([
  ['mine', { 'a.md': MINE_TEXT }],
  ['theirs', { 'a.md': THEIRS_TEXT }],
  ['merge', { 'a.md': 'ONE\ntwo\nTHREE' }],
  ['both', { 'a.md': THEIRS_TEXT, [getConflictName('a')]: MINE_TEXT }],
] as const)(
  'resolving with %s leaves the same notes on both sides',
  async (resolution, expectedTexts) => {
    const { device, copyId } = await createConflict();

    const entry = await device.conflicts.resolveConflict(copyId, resolution);
    await device.sync.syncNow();

    expect(entry).toMatchObject({ id: copyId, isConflictCopy: false });
    expect(device.remote.getTexts()).toEqual(expectedTexts);
    expect(await device.getTexts()).toEqual(expectedTexts);
  },
);

test('keeps the discarded text in the history of the remaining note', async () => {
  const { device, copyId } = await createConflict();

  await device.conflicts.resolveConflict(copyId, 'mine');

  expect(await device.getVersionTexts('a.md')).toContain(THEIRS_TEXT);
});

test('does not list the discarded side as a deleted note', async () => {
  const { device, copyId } = await createConflict();

  await device.conflicts.resolveConflict(copyId, 'mine');

  expect(await device.history.listDeletedNotes()).toEqual([]);
});

test('keeping mine does not overwrite a remote edit that was not compared', async () => {
  const { device, copyId } = await createConflict();
  device.remote.setText('a.md', 'newer text');

  await device.conflicts.resolveConflict(copyId, 'mine');
  await device.sync.syncNow();

  expect(device.remote.getTexts()).toEqual({
    'a.md': 'newer text',
    [getConflictName('a')]: MINE_TEXT,
  });
});
