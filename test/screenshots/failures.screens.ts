import type { Page } from '@playwright/test';

import { NoteDriver } from '@/test/e2e/support/NoteDriver';
import { SearchDriver } from '@/test/e2e/support/SearchDriver';

import { expect, test } from './fixtures';

function rejectStatements(page: Page, sqlPattern: RegExp) {
  return page.evaluate(`previewFakes.sqlite.failingSqlPattern = ${sqlPattern}`);
}

test('a database that cannot be read', async ({ app, page, saveScreenshot }) => {
  const { t } = app;
  await app.openSampleVault();
  await expect(app.getRow('Daily')).toBeVisible();
  await rejectStatements(page, /SELECT/);

  await app.getRow('Daily').click();
  await expect(app.getText(t('common.loadFailedTitle'))).toBeVisible();
  await saveScreenshot('files-load-error');

  await new SearchDriver(app).enterQuery('budget');
  await expect(app.getText(t('search.failedTitle'))).toBeVisible();
  await saveScreenshot('search-error');

  await app.getTab('Recent').click();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await saveScreenshot('recent-load-error');
});

test('a note that cannot be saved', async ({ app, page, saveScreenshot }) => {
  const note = new NoteDriver(app);
  await app.openSampleVault();
  await note.openPath('Weekly review');
  await rejectStatements(page, /INTO contents/);

  await note.typeAtEnd('Call the hall');
  await expect(app.getText(app.t('note.notices.saveFailed'))).toBeVisible();
  await saveScreenshot('note-save-failure');
});

test('a vault that has never synced', async ({ app, server, saveScreenshot }) => {
  const { t } = app;
  await app.testWebDavConnection(server.url);
  await expect(app.getText(t('vaults.webdav.connected'))).toBeVisible();
  await server.stop();

  await app.getButton(t('common.save')).click();
  await expect(app.getText(t('vaults.indexing.stoppedTitle'))).toBeVisible();
  await saveScreenshot('vaults-indexing-offline');

  await app.getButton(t('vaults.indexing.browse')).click();
  await expect(app.getText(t('files.empty.unsyncedTitle'))).toBeVisible();
  await saveScreenshot('files-never-synced');

  await app.showVaultList();
  await saveScreenshot('vaults-never-synced');
});

test('the OneDrive picker without a connection', async ({ app, context, saveScreenshot }) => {
  await app.chooseSource('onedrive');
  await expect(app.getRow('Documents')).toBeVisible();
  await context.setOffline(true);

  await app.getRow('Documents').click();
  await expect(app.getText(app.t('vaults.drivePicker.loadFailed'))).toBeVisible();
  await saveScreenshot('vaults-onedrive-picker-offline');
});

test('a screen that throws while rendering', async ({ app, page, saveScreenshot }) => {
  await app.openSampleVault();
  await expect(app.getRow('Daily')).toBeVisible();
  await page.evaluate(() => {
    // React logs the errors that a boundary catches, which would fail the test.
    console.error = () => undefined;
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: undefined });
  });

  await app.getTab('Recent').click();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await saveScreenshot('error-boundary');
});
