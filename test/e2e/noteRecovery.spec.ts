import { expect, test } from './support/noteFixtures';

test('an open note picks up a change made at the source', async ({ app, note, server }) => {
  server.writeFiles({ 'Note.md': 'old' });
  await app.connectWebDav(server.url);
  server.writeFiles({ 'Note.md': 'written on a PC' });

  await note.openPath('Note');

  await expect(app.getEditor()).toHaveText('written on a PC');
});

test('restoring a version changes the open note and its file', async ({
  app,
  note,
  openNote,
  server,
}) => {
  await openNote({ 'Note.md': 'first' });
  await note.typeAtEnd(' second');
  await expect.poll(() => server.readText('Note.md')).toBe('first second');

  await note.chooseMenuItem('Version history');
  await app.getRow('Before you edited it').click();
  await app.getButton('Restore this version').click();

  await expect(app.getEditor()).toHaveText('first');
  await expect.poll(() => server.readText('Note.md')).toBe('first');
});

test('a note that was deleted at the source can be recovered', async ({ app, server }) => {
  server.writeFiles({ 'Note.md': '소중한 글', 'Other.md': '' });
  await app.connectWebDav(server.url);
  server.deleteEntry('Note.md');
  await app.startSync();

  await app.getTab('Settings').click();
  await app.getRow('Recover deleted notes').click();
  await app.getRow('Note').click();
  await app.getButton('Recover this note').click();

  await expect.poll(() => server.readText('Note.md')).toBe('소중한 글');
});

test('an open note that was deleted at the source can be kept', async ({ app, note, server }) => {
  server.writeFiles({ 'Note.md': '소중한 글', 'Other.md': '' });
  await app.page.setViewportSize({ width: 1180, height: 820 });
  await app.connectWebDav(server.url);
  await note.openPath('Note');
  server.deleteEntry('Note.md');
  await app.startSync();

  await app.getButton('Keep it').click();

  await expect.poll(() => server.readText('Note.md')).toBe('소중한 글');
});

const MINE_TEXT = 'top\n\nbottom mine';
const THEIRS_TEXT = 'top theirs\n\nbottom';

for (const { choice, expectedTexts } of [
  { choice: 'Merge both edits', expectedTexts: ['top theirs\n\nbottom mine'] },
  { choice: 'Keep mine', expectedTexts: [MINE_TEXT] },
  { choice: 'Keep theirs', expectedTexts: [THEIRS_TEXT] },
  { choice: 'Keep both', expectedTexts: [MINE_TEXT, THEIRS_TEXT] },
]) {
  test(`"${choice}" resolves a conflict at the source`, async ({ app, note, server }) => {
    server.writeFiles({ 'Note.md': 'top\n\nbottom' });
    await app.connectWebDav(server.url);
    await server.stop();
    await note.openPath('Note');
    server.writeFiles({ 'Note.md': THEIRS_TEXT });
    await note.typeAtEnd(' mine');
    await server.restart();

    await app.getButton('Compare').click();
    await app.getButton(choice).click();

    await expect
      .poll(() =>
        server
          .listFilePaths()
          .map((path) => server.readText(path))
          .sort(),
      )
      .toEqual(expectedTexts);
    await expect(app.getButton('Compare')).toBeHidden();
  });
}
