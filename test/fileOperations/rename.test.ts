import { createVaultDriver } from '@/test/support/createVaultDriver';

test.each([
  ['a note', 'a/Old.md', 'a/Old.md', 'New', 'a/New.md'],
  ['only the letter case', 'todo.md', 'todo.md', 'Todo', 'Todo.md'],
  ['a directory', 'v1.0/a.md', 'v1.0', 'v2', 'v2/a.md'],
  ['an attachment, keeping its extension', 'a.png', 'a.png', 'b', 'b.png'],
])('renames %s', async (_, filePath, renamedPath, typedName, expectedPath) => {
  const vault = await createVaultDriver({ [filePath]: 'text' });

  await vault.renamePath(renamedPath, typedName);

  expect(await vault.syncAndReadSource()).toEqual({ [expectedPath]: 'text' });
});

test('rejects the name of a sibling', async () => {
  const vault = await createVaultDriver({ 'a.md': 'A', 'b.md': 'B' });

  await expect(vault.renamePath('a.md', 'B')).rejects.toMatchObject({ code: 'collision' });
});

test('accepts an unchanged name that is invalid for a new note', async () => {
  const vault = await createVaultDriver({ 'Why?.md': 'text' });

  await vault.renamePath('Why?.md', 'Why?');

  expect(await vault.syncAndReadSource()).toEqual({ 'Why?.md': 'text' });
});

test('offers to update the links that a rename breaks', async () => {
  const vault = await createVaultDriver({
    'Old.md': '',
    'a.md': '[[Old]] [[Old]]',
    'b.md': '![[old]]',
  });

  await vault.renamePath('Old.md', 'New');

  expect(await vault.fileTasks.getLinkUpdateOffer()).toEqual({ linkCount: 3, noteCount: 2 });
});

test('changes no other note before the offer is confirmed', async () => {
  const vault = await createVaultDriver({ 'Old.md': '', 'a.md': '[[Old]]' });

  await vault.renamePath('Old.md', 'New');

  expect(await vault.syncAndReadSource()).toEqual({ 'New.md': '', 'a.md': '[[Old]]' });
});

test('does not apply a declined offer together with a later one', async () => {
  const vault = await createVaultDriver({ 'a.md': '', 'b.md': '', 'index.md': '[[a]] [[b]]' });
  await vault.renamePath('a.md', 'a2');
  await vault.fileTasks.discardLinkUpdates();

  await vault.renamePath('b.md', 'b2');
  await vault.fileTasks.confirmLinkUpdates();

  expect(await vault.syncAndReadSource()).toMatchObject({ 'index.md': '[[a]] [[b2]]' });
});

test('changes only the link targets when the offer is confirmed', async () => {
  const formatText = (name: string) =>
    `\uFEFF---\r\nup: "[[${name}]]"\r\n---\r\n[[${name}#H|see Old]] \`[[Old]]\` [[Older]]\r\n| [[${name}\\|T]] |`;
  const vault = await createVaultDriver({ 'Old.md': '', 'a.md': formatText('Old') });

  await vault.renamePath('Old.md', 'New (2027)');
  await vault.fileTasks.confirmLinkUpdates();

  expect(await vault.syncAndReadSource()).toMatchObject({ 'a.md': formatText('New (2027)') });
});

test('keeps an edit that arrives between the rename and the confirmation', async () => {
  const vault = await createVaultDriver({ 'Old.md': '', 'a.md': '[[Old]]' });
  await vault.renamePath('Old.md', 'New');
  vault.source.setText('a.md', 'Added on the desktop\n[[Old]]');
  await vault.sync.syncNow();

  await vault.fileTasks.confirmLinkUpdates();

  expect(await vault.syncAndReadSource()).toMatchObject({
    'a.md': 'Added on the desktop\n[[New]]',
  });
});
