import { openTestVault } from '@/test/support/createTestVault';
import {
  createVaultDriver,
  type VaultDriver,
  syncAndReadSource,
} from '@/test/support/createVaultDriver';
import { createNoteTexts } from '@/test/support/noteTexts';

function stopAfterNextBatch(vault: VaultDriver) {
  vault.events.on('entriesChanged', () => void vault.fileTasks.stop());
}

async function restartVault({ index, sync, platform, source }: VaultDriver) {
  await sync.stop();
  await index.stop();
  const vault = await openTestVault({ platform, source });
  await vault.fileTasks.resumeTasks();
  return vault;
}

test('finishes an interrupted move of 500 notes after a restart', async () => {
  const notes = createNoteTexts(500, 'a');
  const vault = await createVaultDriver(notes);
  stopAfterNextBatch(vault);
  await vault.movePaths(Object.keys(notes), 'b');
  expect(await vault.files.listDirectory('a')).not.toHaveLength(0);

  const restartedVault = await restartVault(vault);

  expect(await syncAndReadSource(restartedVault)).toEqual(createNoteTexts(500, 'b'));
});

test('finishes an interrupted update of 1,000 backlinks after a restart', async () => {
  const vault = await createVaultDriver({ 'Old.md': '', ...createNoteTexts(1000, 'a', '[[Old]]') });
  await vault.renamePath('Old.md', 'New');
  stopAfterNextBatch(vault);
  await vault.fileTasks.confirmLinkUpdates();
  expect((await vault.sync.listPendingChanges()).length).toBeLessThan(1000);

  const restartedVault = await restartVault(vault);

  expect(await syncAndReadSource(restartedVault)).toEqual({
    'New.md': '',
    ...createNoteTexts(1000, 'a', '[[New]]'),
  });
});

test('repeats an unanswered link offer after a restart', async () => {
  const vault = await createVaultDriver({ 'Old.md': '', 'a.md': '[[Old]]' });
  await vault.renamePath('Old.md', 'New');

  const { fileTasks } = await restartVault(vault);

  expect(await fileTasks.getLinkUpdateOffer()).toEqual({ linkCount: 1, noteCount: 1 });
});

test('reports progress after each batch, and none at the end', async () => {
  const notes = createNoteTexts(50, 'a');
  const vault = await createVaultDriver(notes);
  const completedCounts: (number | undefined)[] = [];
  const recordProgress = () => completedCounts.push(vault.fileTasks.getProgress()?.completedCount);
  vault.events.on('entriesChanged', recordProgress);

  await vault.trashPaths(Object.keys(notes));
  recordProgress();

  expect(completedCounts).toEqual([undefined, 20, 40, undefined]);
});

test('runs later tasks after one has failed', async () => {
  const vault = await createVaultDriver({ 'a.md': 'A', 'file.png': '' });
  await expect(vault.movePaths(['a.md'], 'file.png')).rejects.toThrow();

  await vault.renamePath('a.md', 'b');

  expect(await vault.syncAndReadSource()).toEqual({ 'b.md': 'A', 'file.png': '' });
});

test('keeps an unanswered link offer when a later task fails', async () => {
  const vault = await createVaultDriver({ 'Old.md': '', 'a.md': '[[Old]]', 'file.png': '' });
  await vault.renamePath('Old.md', 'New');

  await expect(vault.movePaths(['a.md'], 'file.png')).rejects.toThrow();

  expect(await vault.fileTasks.getLinkUpdateOffer()).toEqual({ linkCount: 1, noteCount: 1 });
});
