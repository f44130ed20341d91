import { expect, test } from './support/fixtures';

test.describe('the WebDAV connection test', () => {
  test('reports a stopped server as unreachable', async ({ app, server }) => {
    await server.stop();
    await app.testWebDavConnection(server.url);

    await expect(app.getText(/server is unreachable/)).toBeVisible();
  });

  test('reports a missing directory', async ({ app, server }) => {
    await app.testWebDavConnection(`${server.url}missing`);

    await expect(app.getText(/folder was not found/)).toBeVisible();
  });

  test('reports a web page as not WebDAV', async ({ app, page, server }) => {
    await page.route(server.url, (route) => route.fulfill({ body: '<html></html>' }));
    await app.testWebDavConnection(server.url);

    await expect(app.getText(/not WebDAV/)).toBeVisible();
  });

  test('sends nothing to an http address that the user declines', async ({ app, page, server }) => {
    await app.chooseSource('webdav');
    await page.getByLabel('Server address').fill(server.url);
    await app.enterWebDavLogin();

    await app.getButton('Cancel').click();

    await expect(app.getSheet()).toBeHidden();
    expect(server.requests).toEqual([]);
  });

  test('disables Save again when a field changes', async ({ app, page, server }) => {
    await app.testWebDavConnection(server.url);
    await expect(app.getButton('Save')).toBeEnabled();

    await page.getByLabel('Username').fill('other');

    await expect(app.getButton('Save')).toBeDisabled();
  });
});

test.describe('while indexing', () => {
  test.beforeEach(async ({ app, page, server }) => {
    server.writeFiles({ 'Recent.md': '새찬송가' });
    server.writeFiles({ 'Slow.md': '통일찬송가' }, 0);
    await page.route('**/Slow.md', () => undefined);
    await app.testWebDavConnection(server.url);
    await app.getButton('Save').click();
    await expect(page.getByLabel('Read: 1')).toBeVisible();
  });

  test('Cancel returns to the vault list with the vault paused', async ({ app }) => {
    await app.getButton('Cancel').click();

    await expect(app.getRow('My Notes')).toContainText('Paused');
  });

  test('the notes read so far can be searched', async ({ app, page }) => {
    await app.getButton('Start browsing').click();
    await app.getTab('Search').click();
    await page.getByRole('searchbox').fill('찬송가');

    await expect(app.getText('1 result')).toBeVisible();
  });

  test('a relaunch reads the remaining notes', async ({ app, page }) => {
    await page.goto('about:blank');
    await page.unroute('**/Slow.md');
    await page.goto('/');

    await expect(app.getRow('Slow')).toContainText('통일찬송가');
  });
});

test('the switcher shows the other vault', async ({ app, server }) => {
  server.writeFiles({ 'Only on the server.md': 'text' });
  await app.connectWebDav(server.url);
  await app.getButton('Switch vault, My Notes').click();
  await app.openSampleVault();

  await app.getButton('Switch vault, Sample Vault').click();
  await app.getRow('My Notes').click();

  await expect(app.getRow('Only on the server')).toBeVisible();
});

test('disconnecting the last vault shows the empty state', async ({ app }) => {
  await app.openSampleVault();
  await app.showVaultList();

  await app.swipeLeft(app.getRow('Sample Vault'));
  await app.getButton('Disconnect').click();
  await app.getSheet().getByRole('button', { name: 'Disconnect' }).click();

  await expect(app.getText('No vaults yet')).toBeVisible();
});
