import { expect, test } from '../e2e/support/fixtures';

test('pulling to sync downloads only the file that was edited remotely', async ({
  app,
  page,
  server,
}) => {
  const yesterday = Date.now() - 86_400_000;
  server.writeFiles(
    { 'Agenda.md': 'Draft', 'Budget.md': 'Draft', 'Sub/Plan.md': 'Draft' },
    yesterday,
  );
  await app.connectWebDav(server.url);
  server.writeFiles({ 'Budget.md': 'Approved on the desktop' });
  const previousRequestCount = server.requests.length;

  await page.mouse.move(200, 100);
  await page.mouse.down();
  await page.mouse.move(200, 400, { steps: 5 });
  await page.mouse.up();

  await expect(app.getRow('Budget')).toContainText('Approved on the desktop');
  const downloads = server.requests
    .slice(previousRequestCount)
    .filter(({ method }) => method === 'GET');
  expect(downloads.map(({ path }) => path)).toEqual(['Budget.md']);
  await app.openSyncSheet();
  await expect(app.getSheet()).toContainText('1 file downloaded');
});
