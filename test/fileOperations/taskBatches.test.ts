import { decodeText } from '@/services/files/bytes';
import { createTestPlatform } from '@/test/support/createTestPlatform';
import { openTestVault } from '@/test/support/createTestVault';
import { createVaultDriver } from '@/test/support/createVaultDriver';
import { createNoteTexts } from '@/test/support/noteTexts';
import { getEntryId, saveText } from '@/test/support/vaultEntries';

/** The SQLite calls that every type of task makes for `noteCount` notes with recordings. */
async function countSqliteCalls(noteCount: number): Promise<number> {
  const platform = createTestPlatform();
  const openDatabase = jest.spyOn(platform.sqlite, 'openDatabase');
  const vault = await openTestVault({ platform });
  const { source, index, files, operations, fileTasks, trash } = vault;
  source.setText('Old.md', '');
  for (let noteIndex = 0; noteIndex < noteCount; noteIndex++) {
    source.setText(`a/${noteIndex}.md`, `[[Old]] ![[a/${noteIndex}.assets/r.m4a]]`);
    source.setText(`a/${noteIndex}.assets/r.m4a`, 'audio');
  }
  await vault.sync.syncNow();
  await index.waitUntilIdle();
  await index.stop();
  const entryIds = (await files.listDirectory('a')).map(({ id }) => id);
  const connection = await openDatabase.mock.results[0].value;
  const spies = ['runScript', 'runStatement', 'selectRows'].map((name) =>
    jest.spyOn(connection, name),
  );

  await operations.renameEntry(await getEntryId(vault, 'Old.md'), 'New');
  await fileTasks.confirmLinkUpdates();
  await operations.moveEntries(entryIds, 'b');
  await trash.trashEntries(entryIds);
  await trash.restoreEntries(entryIds);
  await trash.trashEntries(entryIds);
  await trash.deleteEntries(entryIds);
  return spies.flatMap((spy) => spy.mock.calls).length;
}

test('makes as many SQLite calls for 20 notes as for one', async () => {
  expect(await countSqliteCalls(20)).toBe(await countSqliteCalls(1));
});

describe('moving', () => {
  test('numbers a colliding note without taking the name of another moved note', async () => {
    const vault = await createVaultDriver({ 'a/n.md': 'A', 'a/n 2.md': 'A2', 'b/n.md': 'B' });

    await vault.movePaths(['a/n.md', 'a/n 2.md'], 'b');

    expect(await vault.syncAndReadSource()).toEqual({
      'b/n.md': 'B',
      'b/n 2.md': 'A2',
      'b/n 3.md': 'A',
    });
  });

  test('keeps the free name of a note that is 250 entries after a colliding one', async () => {
    const texts = { 'a/n.md': 'A', ...createNoteTexts(250, 'a'), 'a/n 2.md': 'A2' };
    const vault = await createVaultDriver({ ...texts, 'b/n.md': 'B' });

    await vault.movePaths(Object.keys(texts), 'b');

    expect(await vault.syncAndReadSource()).toMatchObject({ 'b/n 2.md': 'A2', 'b/n 3.md': 'A' });
  });

  test('gives each of 250 notes with the same name its own path', async () => {
    const paths = Array.from({ length: 250 }, (_, index) => `${index}/n.md`);
    const vault = await createVaultDriver(Object.fromEntries(paths.map((path) => [path, path])));

    await vault.movePaths(paths, 'b');

    expect(await vault.syncAndReadSource()).toEqual(
      Object.fromEntries(
        paths.map((path, index) => [index === 0 ? 'b/n.md' : `b/n ${index + 1}.md`, path]),
      ),
    );
  });

  test.each([
    ['d', 'd/n.md'],
    ['d/n.md', 'd'],
  ])('moves %s and then %s to the same directory', async (...paths) => {
    const vault = await createVaultDriver({ 'd/n.md': 'N', 'd/other.md': 'O' });

    await vault.movePaths(paths, 'b');

    expect(await vault.syncAndReadSource()).toEqual({ 'b/n.md': 'N', 'b/d/other.md': 'O' });
  });

  test('changes no note of a batch when one of its writes fails', async () => {
    const notes = createNoteTexts(3, 'a');
    const vault = await createVaultDriver(notes);
    await vault.database.runScript(
      `CREATE TRIGGER fail_update BEFORE UPDATE ON sync_records BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    );

    await expect(vault.movePaths(Object.keys(notes), '')).rejects.toMatchObject({
      message: 'disk full',
    });

    expect(await vault.files.listDirectory('a')).toHaveLength(3);
  });
});

describe('queued tasks', () => {
  test('run in order when each depends on the previous one', async () => {
    const vault = await createVaultDriver({ 'd/a.md': 'A', 'b.md': 'B', 'c.md': 'C' });
    const noteId = await getEntryId(vault, 'b.md');

    await vault.fileTasks.runTasks(async () => [
      { type: 'move', entryId: noteId, destinationPath: 'd/b.md' },
      { type: 'move', entryId: await getEntryId(vault, 'd'), destinationPath: 'e' },
      { type: 'move', entryId: await getEntryId(vault, 'c.md'), destinationPath: 'b.md' },
      { type: 'trash', entryId: noteId },
      { type: 'restore', entryId: noteId },
    ]);

    expect(await vault.syncAndReadSource()).toEqual({ 'e/a.md': 'A', 'e/b.md': 'B', 'b.md': 'C' });
  });

  test('continue after a whole batch of deleted entries', async () => {
    const vault = await createVaultDriver({ ...createNoteTexts(20, 'd'), 'a.md': 'A' });
    const deletedNotes = await vault.files.listDirectory('d');
    await vault.files.deleteEntry(await getEntryId(vault, 'd'));

    await vault.fileTasks.runTasks(async () => [
      ...deletedNotes.map(({ id }) => ({ type: 'trash' as const, entryId: id })),
      { type: 'move', entryId: await getEntryId(vault, 'a.md'), destinationPath: 'b.md' },
    ]);

    expect(await vault.syncAndReadSource()).toEqual({ 'b.md': 'A' });
  });
});

describe('updating links', () => {
  const TEXTS = { 'Old.md': '', 'a.md': 'A [[Old]]', 'b.md': 'B [[Old]]', 'c.md': 'C [[Old]]' };

  test('applies the updates of two renames to the same note', async () => {
    const vault = await createVaultDriver({ 'x.md': '', 'y.md': '', 'a.md': '[[x]] [[y]]' });
    await vault.renamePath('x.md', 'x2');
    await vault.renamePath('y.md', 'y2');

    await vault.fileTasks.confirmLinkUpdates();

    expect(await vault.syncAndReadSource()).toMatchObject({ 'a.md': '[[x2]] [[y2]]' });
  });

  test('uploads without a conflict when only some notes have a pending edit', async () => {
    const vault = await createVaultDriver(TEXTS);
    await saveText(vault, 'b.md', 'Edited [[Old]]');
    await vault.renamePath('Old.md', 'New');

    await vault.fileTasks.confirmLinkUpdates();

    expect(await vault.syncAndReadSource()).toEqual({
      'New.md': '',
      'a.md': 'A [[New]]',
      'b.md': 'Edited [[New]]',
      'c.md': 'C [[New]]',
    });
  });

  test.each(['a.md', 'b.md', 'c.md'] as const)(
    'keeps the synced text of %s as its only version',
    async (path) => {
      const vault = await createVaultDriver(TEXTS);
      await saveText(vault, 'b.md', 'Edited [[Old]]');
      await vault.renamePath('Old.md', 'New');

      await vault.fileTasks.confirmLinkUpdates();

      const versions = await vault.history.listVersions(await getEntryId(vault, path));
      const contents = await Promise.all(versions.map(({ id }) => vault.history.readVersion(id)));
      expect(contents.map((bytes) => bytes && decodeText(bytes))).toEqual([TEXTS[path]]);
    },
  );

  test('commits large notes in smaller batches', async () => {
    const largeText = `[[Old]]\n\n${'x'.repeat(300 * 1024)}`;
    const vault = await createVaultDriver({ 'Old.md': '', ...createNoteTexts(3, 'a', largeText) });
    await vault.renamePath('Old.md', 'New');
    const batchSizes: number[] = [];
    vault.events.on('entriesChanged', ({ entryIds }) => batchSizes.push(entryIds.length));

    await vault.fileTasks.confirmLinkUpdates();

    expect(batchSizes).toEqual([2, 1]);
  });
});

describe('trash', () => {
  test('restores notes with the same name, each with its own recording', async () => {
    const texts = {
      'a/n.md': 'A ![[n.assets/r.m4a]]',
      'a/n.assets/r.m4a': 'A',
      'b/n.md': 'B ![[n.assets/r.m4a]]',
      'b/n.assets/r.m4a': 'B',
    };
    const vault = await createVaultDriver(texts);
    await vault.trashPaths(['a/n.md', 'b/n.md']);

    await vault.restorePaths(['.trash/n 2.md', '.trash/n.md']);

    expect(await vault.syncAndReadSource()).toEqual(texts);
  });

  test.each([
    ['.trash/d', '.trash/n.md'],
    ['.trash/n.md', '.trash/d'],
  ])('puts a note back in its directory when %s and %s are restored together', async (...paths) => {
    const vault = await createVaultDriver({ 'd/n.md': 'N' });
    await vault.trashPaths(['d/n.md', 'd']);

    await vault.restorePaths(paths);

    expect(await vault.syncAndReadSource()).toEqual({ 'd/n.md': 'N' });
  });

  test('trashes the assets of a note whose conflict copy is trashed just before it', async () => {
    const copyPath = 'n (conflict 2027-01-09).md';
    const vault = await createVaultDriver({ 'n.md': '', [copyPath]: '', 'n.assets/r.m4a': '' });

    await vault.trashPaths([copyPath, 'n.md']);

    expect(await vault.syncAndListSource()).toContain('.trash/n.assets/r.m4a');
  });

  test('trashes the assets of a note after a conflict copy that has its own assets', async () => {
    const copyTitle = 'n (conflict 2027-01-09)';
    const vault = await createVaultDriver({
      'n.md': '',
      'n.assets/r.m4a': '',
      [`${copyTitle}.md`]: '',
      [`${copyTitle}.assets/r.m4a`]: '',
    });

    await vault.trashPaths([`${copyTitle}.md`, 'n.md']);

    expect(await vault.syncAndListSource()).toContain('.trash/n.assets/r.m4a');
  });

  test('lists a note and a directory that is named like its assets as two items', async () => {
    const vault = await createVaultDriver({ 'a/n.md': '', 'b/n.assets/r.m4a': '' });

    await vault.trashPaths(['a/n.md', 'b/n.assets']);

    expect(await vault.trash.countItems()).toBe(2);
  });

  test('keeps a file that is named like the sidecar of another trashed file', async () => {
    const vault = await createVaultDriver({ 'n.md': '', 'n.md.trashinfo.json': 'mine' });

    await vault.trashPaths(['n.md', 'n.md.trashinfo.json']);

    expect(await vault.syncAndReadSource()).toMatchObject({
      '.trash/n.md.trashinfo 2.json': 'mine',
    });
  });

  test('keeps every note in history when a trash of several batches is emptied', async () => {
    const notes = createNoteTexts(150);
    const vault = await createVaultDriver(notes);
    await vault.trashPaths(Object.keys(notes));

    await vault.trash.emptyTrash();

    expect(await vault.history.listDeletedNotes()).toHaveLength(150);
  });
});
