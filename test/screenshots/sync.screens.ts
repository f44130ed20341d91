import { FilesDriver } from '@/test/e2e/support/FilesDriver';

import { expect, test } from './fixtures';

test.beforeEach(async ({ app, server }) => {
  server.writeSampleVault();
  server.writeFiles({ 'Plan.md': '봄 일정은 3월 첫째 주' });
  await app.connectWebDav(server.url);
});

test('offline, then a conflict', async ({ app, page, server, saveScreenshot }) => {
  const { t } = app;
  await server.stop();
  await app.appendToNote('Plan', '로 확정');
  await expect(app.getText(t('sync.notice.offline'))).toBeVisible();
  await saveScreenshot('sync-offline');
  await app.openSyncSheet();
  await saveScreenshot('sync-sheet-offline');

  server.writeFiles({ 'Plan.md': '봄 일정은 4월로 연기' });
  await server.restart();
  await app.getButton(t('sync.syncNow')).click();
  await expect(app.getText(t('sync.upToDate'))).toBeVisible();
  await saveScreenshot('sync-sheet-conflict');

  await page.keyboard.press('Escape');
  await expect(app.getSheet()).toBeHidden();
  await new FilesDriver(app).scrollToRow(t('files.status.conflict'));
  await saveScreenshot('files-conflict');
});

test('a refused upload, then disconnecting', async ({ app, page, saveScreenshot }) => {
  const { t } = app;
  await page.route('**/Plan.md', (route) =>
    route.request().method() === 'PUT' ? route.fulfill({ status: 507 }) : route.continue(),
  );
  await app.appendToNote('Plan', '로 확정');
  await expect(app.getText(t('files.status.syncFailed'))).toBeVisible();
  await saveScreenshot('files-sync-failure');
  await app.getButton(t('sync.notice.review')).click();
  await saveScreenshot('sync-sheet-failure');
  await page.keyboard.press('Escape');

  await app.showVaultList();
  await app.swipeLeft(app.getRow(t('vaults.defaultName')));
  await app.getButton(t('vaults.disconnect.action')).click();
  await app.getButton(t('vaults.disconnect.export')).hover();
  await saveScreenshot('sync-disconnect-with-pending-changes');
});

test('a mass deletion', async ({ app, server, saveScreenshot }) => {
  for (const path of server.listFilePaths()) server.deleteEntry(path);
  await app.startSync();
  await app.getButton(app.t('sync.notice.review')).click();
  await saveScreenshot('sync-mass-deletion');
});

test('a rejected password', async ({ app, page, server, saveScreenshot }) => {
  await page.route(`${server.url}**`, (route) => route.fulfill({ status: 401 }));
  await app.startSync();
  await expect(app.getText(app.t('sync.notice.authError.webdav'))).toBeVisible();
  await saveScreenshot('sync-sign-in-needed');
});
