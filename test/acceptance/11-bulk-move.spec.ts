import { FilesDriver } from '../e2e/support/FilesDriver';
import { expect, test } from '../e2e/support/fixtures';

test('two long-pressed notes move to the chosen directory', async ({ app, server }) => {
  server.writeFiles({ 'First.md': '', 'Second.md': '', 'Third.md': '', 'Archive/Old.md': '' });
  await app.connectWebDav(server.url);
  const files = new FilesDriver(app);

  await files.startSelection('First');
  await files.getCheckbox('Second').click();
  await app.getButton('Move').click();
  await files.chooseDestination('Archive');

  await expect(app.getRow('Archive')).toContainText('3 notes');
  await expect
    .poll(() => server.listFilePaths().sort())
    .toEqual(['Archive/First.md', 'Archive/Old.md', 'Archive/Second.md', 'Third.md']);
});
