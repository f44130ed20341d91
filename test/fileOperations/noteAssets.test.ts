import { createVaultDriver } from '@/test/support/createVaultDriver';

/** A note at `<stemPath>.md` that embeds its recording as `<linkStem>.assets/r.m4a`. */
function createRecordedNote(stemPath: string, linkStem = stemPath) {
  return {
    [`${stemPath}.md`]: `![[${linkStem}.assets/r.m4a]]`,
    [`${stemPath}.assets/r.m4a`]: 'audio',
    [`${stemPath}.assets/r.json`]: '{"stamps":[]}',
  };
}

test.each(['Review', 'MEETING'])('assets and their embeds follow a rename to %s', async (name) => {
  const vault = await createVaultDriver(createRecordedNote('Meeting'));

  await vault.renamePath('Meeting.md', name);

  expect(await vault.syncAndReadSource()).toEqual(createRecordedNote(name));
});

test('does not ask before updating the embeds of a renamed note', async () => {
  const vault = await createVaultDriver(createRecordedNote('Meeting'));

  await vault.renamePath('Meeting.md', 'Review');

  expect(await vault.fileTasks.getLinkUpdateOffer()).toBeNull();
});

test.each([
  ['![](./Old%20name.assets/a.png)', '![](./새%20이름.assets/a.png)'],
  ['![[old NAME.assets/a.png|300]]', '![[새 이름.assets/a.png|300]]'],
  ['![[a.png]]', '![[a.png]]'],
])('a rename turns the embed %s into %s', async (text, expectedText) => {
  const vault = await createVaultDriver({ 'Old name.md': text, 'Old name.assets/a.png': '' });

  await vault.renamePath('Old name.md', '새 이름');

  expect(await vault.syncAndReadSource()).toMatchObject({ '새 이름.md': expectedText });
});

test.each([
  ['absolute', 'a/Meeting', 'b/Meeting'],
  ['relative', 'Meeting', 'Meeting'],
])('assets and their %s embeds follow a move', async (_, linkStem, expectedLinkStem) => {
  const vault = await createVaultDriver(createRecordedNote('a/Meeting', linkStem));

  await vault.movePaths(['a/Meeting.md'], 'b');

  expect(await vault.syncAndReadSource()).toEqual(
    createRecordedNote('b/Meeting', expectedLinkStem),
  );
});

test('moves assets once when they are selected together with their note', async () => {
  const vault = await createVaultDriver(createRecordedNote('a/Meeting'));

  await vault.movePaths(['a/Meeting.assets', 'a/Meeting.md'], 'b');

  expect(await vault.syncAndReadSource()).toEqual(createRecordedNote('b/Meeting'));
});

test('a copy embeds its own copy of the assets', async () => {
  const vault = await createVaultDriver(createRecordedNote('Meeting'));

  await vault.copyPath('Meeting.md');

  expect(await vault.syncAndReadSource()).toEqual({
    ...createRecordedNote('Meeting'),
    ...createRecordedNote('Meeting 2'),
  });
});

test('rejects a rename when another directory has the new name of the assets', async () => {
  const vault = await createVaultDriver({ ...createRecordedNote('a'), 'b.assets/x.png': '' });

  await expect(vault.renamePath('a.md', 'b')).rejects.toMatchObject({ code: 'collision' });
});

test('assets follow a note to the trash and back', async () => {
  const vault = await createVaultDriver(createRecordedNote('a/Meeting'));

  await vault.trashPaths(['a/Meeting.md']);
  expect(await vault.syncAndListSource()).toContain('.trash/Meeting.assets/r.m4a');
  await vault.restorePaths(['.trash/Meeting.md']);

  expect(await vault.syncAndReadSource()).toEqual(createRecordedNote('a/Meeting'));
});

test('embeds follow a note that is restored under a numbered name', async () => {
  const vault = await createVaultDriver(createRecordedNote('Meeting'));
  await vault.trashPaths(['Meeting.md']);
  await vault.operations.createNote('', 'Meeting', 'new');

  await vault.restorePaths(['.trash/Meeting.md']);

  expect(await vault.syncAndReadSource()).toEqual({
    'Meeting.md': 'new',
    ...createRecordedNote('Meeting 2'),
  });
});

test('assets follow a renamed note that is numbered because the source took its name', async () => {
  const vault = await createVaultDriver(createRecordedNote('Meeting'));
  await vault.renamePath('Meeting.md', 'Review');

  vault.source.setText('Review.md', 'another note');

  expect(await vault.syncAndReadSource()).toEqual({
    ...createRecordedNote('Review 2'),
    'Review.md': 'another note',
  });
});
