import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';

test.describe('an edit made while the server is down', () => {
  test.beforeEach(async ({ app, server }) => {
    server.writeFiles({ 'Plan.md': 'Draft' });
    await app.connectWebDav(server.url);
    await server.stop();
    await app.appendToNote('Plan', ' 수정');
    await expect(app.getRow('Plan')).toContainText('Waiting to upload');
    await expect(app.getText(/You’re offline/)).toBeVisible();
  });

  test('uploads by itself when the server returns', async ({ server }) => {
    await server.restart();

    await expect.poll(() => server.readText('Plan.md'), { timeout: 60_000 }).toBe('Draft 수정');
  });

  test('keeps the offline notice in view during a retry', async ({ app, page, server }) => {
    await page.route(`${server.url}**`, () => undefined);

    await expect(app.getButton('Sync status: Syncing')).toBeVisible();

    expect(await app.getText(/You’re offline/).isVisible()).toBe(true);
  });

  test('uploads after a relaunch', async ({ page, server }) => {
    await page.goto('about:blank');
    await server.restart();
    await page.goto('/');

    await expect.poll(() => server.readText('Plan.md')).toBe('Draft 수정');
  });

  test('uploads after forgetting the password and signing in again', async ({ app, server }) => {
    await app.getTab('Settings').click();
    await app.getRow('Forget password').click();
    await app.getSheet().getByRole('button', { name: 'Forget password' }).click();
    await app.getTab('Files').click();
    await server.restart();

    await app.getButton('Sign in').click();
    await app.enterWebDavLogin();
    await app.getButton('Save').click();

    await expect.poll(() => server.readText('Plan.md')).toBe('Draft 수정');
  });

  test('can be exported before disconnecting', async ({ app, page }) => {
    await app.showVaultList();
    await app.swipeLeft(app.getRow('My Notes'));
    await app.getButton('Disconnect').click();

    const download = page.waitForEvent('download');
    await app.getButton('Export changed files').click();

    expect(readFileSync(await (await download).path(), 'utf8')).toBe('Draft 수정');
  });
});

test('the sync sheet explains a file that the server refuses', async ({ app, page, server }) => {
  server.writeFiles({ 'Plan.md': 'Draft' });
  await app.connectWebDav(server.url);
  await page.route('**/Plan.md', (route) =>
    route.request().method() === 'PUT' ? route.fulfill({ status: 507 }) : route.continue(),
  );
  await app.appendToNote('Plan', ' 수정');

  await app.getButton('Review').click();

  await expect(app.getSheet()).toContainText('The vault’s storage is full');
});
