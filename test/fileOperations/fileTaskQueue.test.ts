import { openTestVault } from '@/test/support/createTestVault';

import { createFilesVault, type FilesVault, syncAndReadSource } from './createFilesVault';

function createNotes(directoryPath: string, noteCount: number, text = '') {
  return Object.fromEntries(
    Array.from({ length: noteCount }, (_, index) => [
      `${directoryPath}/${index}.md`,
      `${text} ${index}`,
    ]),
  );
}

function stopAfterNextBatch(vault: FilesVault) {
  vault.events.on('entriesChanged', () => void vault.fileTasks.stop());
}

async function restartVault({ index, sync, platform, source }: FilesVault) {
  await sync.stop();
  await index.stop();
  const vault = await openTestVault({ platform, source });
  await vault.fileTasks.resumeTasks();
  return vault;
}

test('finishes an interrupted move of 500 notes after a restart', async () => {
  const notes = createNotes('a', 500);
  const vault = await createFilesVault(notes);
  stopAfterNextBatch(vault);
  await vault.movePaths(Object.keys(notes), 'b');
  expect(await vault.files.listDirectory('a')).not.toHaveLength(0);

  const restartedVault = await restartVault(vault);

  expect(await syncAndReadSource(restartedVault)).toEqual(createNotes('b', 500));
});

test('finishes an interrupted update of 1,000 backlinks after a restart', async () => {
  const vault = await createFilesVault({ 'Old.md': '', ...createNotes('a', 1000, '[[Old]]') });
  await vault.renamePath('Old.md', 'New');
  stopAfterNextBatch(vault);
  await vault.fileTasks.confirmLinkUpdates();

  const restartedVault = await restartVault(vault);

  expect(await syncAndReadSource(restartedVault)).toEqual({
    'New.md': '',
    ...createNotes('a', 1000, '[[New]]'),
  });
});

test('repeats an unanswered link offer after a restart', async () => {
  const vault = await createFilesVault({ 'Old.md': '', 'a.md': '[[Old]]' });
  await vault.renamePath('Old.md', 'New');

  const { fileTasks } = await restartVault(vault);

  expect(await fileTasks.getLinkUpdateOffer()).toEqual({ linkCount: 1, noteCount: 1 });
});

test('reports progress after each batch, and none at the end', async () => {
  const notes = createNotes('a', 50);
  const vault = await createFilesVault(notes);
  const completedCounts: (number | undefined)[] = [];
  const recordProgress = () => completedCounts.push(vault.fileTasks.getProgress()?.completedCount);
  vault.events.on('entriesChanged', recordProgress);

  await vault.trashPaths(Object.keys(notes));
  recordProgress();

  expect(completedCounts).toEqual([undefined, 20, 40, undefined]);
});

test('runs later tasks after one has failed', async () => {
  const vault = await createFilesVault({ 'a.md': 'A', 'file.png': '' });
  await expect(vault.movePaths(['a.md'], 'file.png')).rejects.toThrow();

  await vault.renamePath('a.md', 'b');

  expect(await vault.readSource()).toEqual({ 'b.md': 'A', 'file.png': '' });
});
