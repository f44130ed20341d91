import dayjs from 'dayjs';

import { FilesDriver } from './support/FilesDriver';
import { expect, test } from './support/fixtures';
import { NoteDriver } from './support/NoteDriver';

test('a new note opens ready to type, in the directory on screen', async ({
  app,
  page,
  server,
}) => {
  server.writeFiles({ 'Work/Plan.md': '' });
  await app.connectWebDav(server.url);
  await app.getRow('Work').click();

  await new FilesDriver(app).chooseCreateAction('note');
  await expect(app.getEditor()).toBeFocused();
  await page.keyboard.type('First line');

  await expect.poll(() => server.readText('Work/Untitled.md')).toBe('First line');
});

test('Today creates the daily note from its template', async ({ app, server }) => {
  const date = dayjs().format('YYYY-MM-DD');
  server.writeFiles({
    '.obsidian/daily-notes.json': '{"folder":"Daily","template":"Templates/Day"}',
    'Templates/Day.md': '# {{title}}',
  });
  await app.connectWebDav(server.url);

  await new FilesDriver(app).chooseCreateAction('dailyNote');

  await expect.poll(() => server.readText(`Daily/${date}.md`)).toBe(`# ${date}`);
});

test('From template fills in the typed name', async ({ app, server }) => {
  server.writeFiles({ 'Templates/Meeting.md': '# {{title}}' });
  await app.connectWebDav(server.url);
  const files = new FilesDriver(app);

  await files.chooseCreateAction('fromTemplate');
  await app.getRow('Meeting').click();
  await files.submitName('Review');

  await expect(app.getEditor()).toContainText('# Review');
});

test('Rename reports a name that is in use while it is typed', async ({ app, server }) => {
  server.writeFiles({ 'Plan.md': '', 'Todo.md': '' });
  await app.connectWebDav(server.url);
  const files = new FilesDriver(app);

  await files.chooseSwipeAction('Plan', 'Rename');
  await files.getNameInput().fill('todo');

  await expect(app.getText('This name is already used in this folder.')).toBeVisible();
});

test('Rename updates links after confirmation', async ({ app, server }) => {
  server.writeFiles({ 'Old.md': '', 'Index.md': '[[Old]] and [[Old|label]]' });
  await app.connectWebDav(server.url);
  const files = new FilesDriver(app);

  await files.chooseSwipeAction('Old', 'Rename');
  await files.submitName('New');
  await files.getSheetButton('Update 2 links').click();

  await expect.poll(() => server.readText('Index.md')).toBe('[[New]] and [[New|label]]');
});

test('renaming an open note keeps its unsaved text and its embeds', async ({ app, server }) => {
  server.writeFiles({ 'Old.md': '[[Old.assets/a.pdf]]\n', 'Old.assets/a.pdf': '' });
  await app.connectWebDav(server.url);
  const note = new NoteDriver(app);
  await note.openPath('Old');

  await note.typeAtEnd('before');
  await note.chooseMenuItem('Rename');
  await new FilesDriver(app).submitName('New');
  await expect(app.getSheet()).toBeHidden();
  await note.typeAtEnd(' after');

  await expect.poll(() => server.readText('New.md')).toBe('[[New.assets/a.pdf]]\nbefore after');
});

test('the directory picker creates the destination', async ({ app, server }) => {
  server.writeFiles({ 'Plan.md': '' });
  await app.connectWebDav(server.url);
  const files = new FilesDriver(app);

  await files.chooseSwipeAction('Plan', 'Move');
  await files.getSheetButton('New folder').click();
  await files.submitName('Archive');
  await files.getSheetButton('Move here').click();

  await expect.poll(() => server.listFilePaths()).toEqual(['Archive/Plan.md']);
});

test('the directory picker disables the directory that is being moved', async ({ app, server }) => {
  server.writeFiles({ 'Work/Plan.md': '' });
  await app.connectWebDav(server.url);

  await new FilesDriver(app).chooseSwipeAction('Work', 'Move');

  await expect(app.getSheet().getByRole('button', { name: 'Work' })).toBeDisabled();
});

test('a copy that is made offline is listed at once', async ({ app, server }) => {
  server.writeFiles({ 'Plan.md': '' });
  await app.connectWebDav(server.url);
  await server.stop();

  await new FilesDriver(app).chooseSwipeAction('Plan', 'Copy');

  await expect(app.getRow('Plan 2')).toContainText('Waiting to upload');
});

test('a pinned note is listed under Pinned in Recent', async ({ app, server }) => {
  server.writeFiles({ 'Work/Plan.md': '' });
  await app.connectWebDav(server.url);
  await app.getTab('Recent').click();

  await new FilesDriver(app).chooseSwipeAction('Plan', 'Pin');

  await expect(app.getText('Pinned')).toBeVisible();
  await expect(app.getText('Today')).toBeHidden();
});

test('an open directory that is deleted at the source offers the way back', async ({
  app,
  server,
}) => {
  server.writeFiles({ 'Kept.md': '', 'Work/Plan.md': '' });
  await app.connectWebDav(server.url);
  await app.getRow('Work').click();
  server.deleteEntry('Work');

  await app.getTab('Recent').click();
  await app.startSync();
  await app.getTab('Files').click();
  await app.getButton('Back to Files').click();

  await expect(app.getRow('Trash')).toBeVisible();
});

test('a long directory renders only the rows near the screen after a note covered it', async ({
  app,
  server,
}) => {
  const paths = Array.from({ length: 200 }, (_, index) => `Note ${index}.md`);
  server.writeFiles(Object.fromEntries(paths.map((path) => [path, 'Text'])));
  await app.connectWebDav(server.url);

  await app.appendToNote('Note 0', ' edited');

  await expect(app.getText('Text edited')).toBeVisible();
  expect(await app.getText(/^Note \d+$/).count()).toBeLessThan(40);
});

test('a swiped row closes when the list reuses it for another note', async ({
  app,
  page,
  server,
}) => {
  const paths = Array.from({ length: 200 }, (_, index) => `Note ${index}.md`);
  server.writeFiles(Object.fromEntries(paths.map((path) => [path, ''])));
  await app.connectWebDav(server.url);
  await app.swipeLeft(app.getButton(/^Note \d+/).nth(2));
  await expect(app.getButton('Rename')).toBeVisible();

  await page.mouse.wheel(0, 6000);

  await expect(app.getButton('Rename')).toBeHidden();
});

test('an unreadable directory names the cause', async ({ app, page, server }) => {
  server.writeFiles({ 'Plan.md': '', 'Private/Diary.md': '' });
  await page.route('**/Private/', (route) => route.fulfill({ status: 403 }));
  await app.connectWebDav(server.url);

  await app.getRow('Private').click();

  await expect(app.getText('You don’t have permission to access it.')).toBeVisible();
});

test('a note that is not UTF-8 is listed with its size', async ({ app, server }) => {
  server.writeFiles({ 'Legacy.md': Uint8Array.of(0xc7, 0xd1, 0xb1, 0xdb) });

  await app.connectWebDav(server.url);

  await expect(app.getRow('Legacy')).toContainText('4 B · No preview');
});
