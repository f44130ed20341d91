import { createVaultDriver } from '@/test/support/createVaultDriver';

test('uploads a new note together with its missing directories', async () => {
  const vault = await createVaultDriver();

  await vault.operations.createNote('a/b', 'Plan', 'text');

  expect(await vault.syncAndReadSource()).toEqual({ 'a/b/Plan.md': 'text' });
});

test.each([
  ['letter case', 'Todo.md', 'todo'],
  ['Unicode form', '회의.md'.normalize('NFD'), '회의'],
])('rejects a name that differs from an existing one only in %s', async (_, path, typedName) => {
  const vault = await createVaultDriver({ [path]: 'text' });

  await expect(vault.operations.createNote('', typedName)).rejects.toMatchObject({
    code: 'collision',
  });
});

test('creates a note in an existing directory whose name is invalid for a new one', async () => {
  const vault = await createVaultDriver({ 'Why?/a.md': '' });

  const note = await vault.operations.createNote('why?', 'b');

  expect(note.path).toBe('Why?/b.md');
});

test('numbers untitled notes that are created at the same time', async () => {
  const { operations } = await createVaultDriver({ 'untitled.md': 'text' });

  const notes = await Promise.all([1, 2].map(() => operations.createUntitledNote('', 'Untitled')));

  expect(notes.map((note) => note.path)).toEqual(['Untitled 2.md', 'Untitled 3.md']);
});

test('uploads an empty directory', async () => {
  const vault = await createVaultDriver();

  await vault.operations.createDirectory('', 'Drafts');
  await vault.sync.syncNow();

  expect(await vault.source.getEntry('Drafts')).toMatchObject({ isDirectory: true });
});

test.each([
  ['Plan', 'Inbox/Plan.md'],
  ['Projects/Plan.md', 'Projects/Plan.md'],
  ['/Plan', 'Plan.md'],
  ['./Plan', 'a/b/Plan.md'],
  ['../Plan', 'a/Plan.md'],
])('creates the note for link %s at %s', async (linkPath, expectedPath) => {
  const vault = await createVaultDriver();

  const note = await vault.operations.createLinkedNote(linkPath, 'a/b', 'Inbox');

  expect(note.path).toBe(expectedPath);
});

test.each(['../Plan', '.obsidian/Plan', '.trash/Plan'])(
  'refuses to create a note for link %s',
  async (linkPath) => {
    const vault = await createVaultDriver({ '.obsidian/app.json': '{}', '.trash/a.md': '' });

    await expect(vault.operations.createLinkedNote(linkPath, '', '')).rejects.toMatchObject({
      code: 'leadingPeriod',
    });
  },
);
