import { createVaultDriver } from '@/test/support/createVaultDriver';
import { getEntryId } from '@/test/support/vaultEntries';

const RECORDED_NOTE = { 'a/Plan.md': '![[Plan.assets/r.m4a]]', 'a/Plan.assets/r.m4a': 'audio' };

test('restores a note with its recording after another device took its name in the trash', async () => {
  const vault = await createVaultDriver(RECORDED_NOTE);
  const entryId = await getEntryId(vault, 'a/Plan.md');
  await vault.trash.trashEntries([entryId]);
  vault.source.setText('.trash/Plan.md', 'another note');
  await vault.sync.syncNow();

  await vault.trash.restoreEntries([entryId]);

  expect(await vault.syncAndReadSource()).toEqual({
    ...RECORDED_NOTE,
    '.trash/Plan.md': 'another note',
  });
});

test('emptying the trash keeps the recording of a note that a remote edit kept', async () => {
  const vault = await createVaultDriver(RECORDED_NOTE);
  await vault.trashPaths(['a/Plan.md']);
  vault.source.setText('a/Plan.md', 'edited');
  await vault.sync.syncNow();

  await vault.trash.emptyTrash();

  expect(await vault.syncAndReadSource()).toEqual({ ...RECORDED_NOTE, 'a/Plan.md': 'edited' });
});

test('deleting the original of a conflict keeps the recording that the copy embeds', async () => {
  const vault = await createVaultDriver({
    ...RECORDED_NOTE,
    'a/Plan (conflict 2027-01-09).md': '![[Plan.assets/r.m4a]]',
  });

  await vault.trashPaths(['a/Plan.md']);
  await vault.trash.emptyTrash();

  expect(await vault.syncAndListSource()).toContain('a/Plan.assets/r.m4a');
});
