import { FilesDriver } from './support/FilesDriver';
import { expect, test } from './support/fixtures';

test('Undo restores everything that was deleted after Select all', async ({ app, server }) => {
  server.writeFiles({ 'Plan.md': '', 'Work/Todo.md': '' });
  await app.connectWebDav(server.url);
  await new FilesDriver(app).startSelection('Plan');
  await app.getButton('Select all').click();
  await app.getButton('Delete').click();
  await expect(app.getText('No notes yet')).toBeVisible();

  await app.getButton('Undo').click();

  await expect(app.getRow('Plan')).toBeVisible();
  await expect(app.getRow('Work')).toContainText('1 note');
});

test('Delete permanently removes only the chosen item', async ({ app, server }) => {
  server.writeFiles({ '.trash/First.md': '', '.trash/Second.md': '' });
  await app.connectWebDav(server.url);
  const files = new FilesDriver(app);
  await files.openTrash();

  await app.getRow('First').click();
  await files.getSheetButton('Delete permanently').click();
  await files.getSheetButton('Delete').click();

  await expect.poll(() => server.listFilePaths()).toEqual(['.trash/Second.md']);
});

test('Empty trash removes every item after confirmation', async ({ app, server }) => {
  server.writeFiles({ 'Kept.md': '', '.trash/First.md': '', '.trash/Work/Second.md': '' });
  await app.connectWebDav(server.url);
  const files = new FilesDriver(app);
  await files.openTrash();

  await app.getButton('Empty trash').click();
  await files.getSheetButton('Empty trash').click();

  await expect.poll(() => server.listFilePaths()).toEqual(['Kept.md']);
});
