import { compareListing } from '@/services/sync/pull/compareListing';
import { selectMergeScope } from '@/services/sync/pull/mergeScope';
import { ROWS_PER_STATEMENT } from '@/services/sync/syncRecords';
import { createNoteTexts } from '@/test/support/noteTexts';

import { createSyncedDevice, runBeforeResponse } from './scenarios';

const NFD_NAME = '회의'.normalize('NFD');

test('the scope of a merge omits the contents of unchanged directories', async () => {
  const device = await createSyncedDevice({ 'd/a.md': 'A', 'd/e/b.md': 'B', 'f/c.md': 'C' });
  device.remote.setText('d/new.md', 'New');
  const comparison = await compareListing(device.database, await device.remote.listTree());

  const { records } = await selectMergeScope(device.database, comparison);

  expect(records.map(({ path }) => path).sort()).toEqual(['d', 'd/a.md', 'd/e', 'f']);
});

describe('a merge of part of the vault', () => {
  test('numbers a new name whose other normalization exists in a nested directory', async () => {
    const device = await createSyncedDevice({ 'D/E/회의.md': 'NFC' });
    device.remote.setText(`D/E/${NFD_NAME}.md`, 'NFD');

    await device.sync.syncNow();

    expect(await device.getTexts()).toEqual({ 'D/E/회의.md': 'NFC', 'D/E/회의 2.md': 'NFD' });
  });

  test('adds a note below a directory that has a numbered local name', async () => {
    const device = await createSyncedDevice({ '회의/a.md': 'A', [`${NFD_NAME}/d/b.md`]: 'B' });
    device.remote.setText(`${NFD_NAME}/d/new.md`, 'New');

    await device.sync.syncNow();

    expect(await device.getTexts()).toMatchObject({ '회의 2/d/new.md': 'New' });
  });

  test('includes a directory that the user moves while an absence is confirmed', async () => {
    const texts = { 'd/e/f/a.md': 'A', 'g/b.md': 'B', 'deleted.md': 'C' };
    const device = await createSyncedDevice(texts, { hasItemIds: true });
    await device.remote.deleteEntry('deleted.md');
    await device.remote.moveEntry('g', 'h');
    runBeforeResponse(device, 'getEntry', () => device.moveEntry('d/e', 'g/e'));

    await device.sync.syncNow();

    expect(await device.getTexts()).toEqual({ 'h/b.md': 'B', 'h/e/f/a.md': 'A' });
  });

  test('compares a deletion with the size of the whole vault', async () => {
    const expectedTexts = createNoteTexts(20, 'kept');
    const device = await createSyncedDevice({ ...expectedTexts, ...createNoteTexts(6, 'deleted') });
    await device.remote.deleteEntry('deleted');

    await device.sync.syncNow();

    expect(await device.getTexts()).toEqual(expectedTexts);
  });
});

test('a merge follows the move of more entries than one statement holds', async () => {
  const device = await createSyncedDevice(createNoteTexts(ROWS_PER_STATEMENT + 1, 'd'));
  await device.remote.moveEntry('d', 'e');

  await device.sync.syncNow();

  expect(await device.getTexts()).toEqual(device.remote.getTexts());
});
