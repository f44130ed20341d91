import { WEBDAV_TEST_LOGIN } from '@/dev/testLogins';

import { expect, test } from './fixtures';

test('adding a WebDAV vault', async ({ app, page, server, saveScreenshot }) => {
  const { t } = app;
  await expect(app.getText(t('vaults.welcome.emptyTitle'))).toBeVisible();
  await saveScreenshot('vaults-empty');

  await app.getButton(t('vaults.add.title')).click();
  await app.getRow(t('vaults.add.webdav')).hover();
  await saveScreenshot('vaults-add');

  await app.getRow(t('vaults.add.webdav')).click();
  await app.getButton(t('vaults.webdav.test')).click();
  await saveScreenshot('vaults-webdav-invalid-address');

  await page.getByLabel(t('vaults.webdav.address')).fill(server.url);
  await app.enterWebDavLogin({ ...WEBDAV_TEST_LOGIN, password: 'incorrect' });
  await app.getButton(t('vaults.webdav.httpConfirm')).hover();
  await saveScreenshot('vaults-webdav-http');

  await app.getButton(t('vaults.webdav.httpConfirm')).click();
  await expect(app.getText(t('vaults.webdav.failure.unauthorized'))).toBeVisible();
  await saveScreenshot('vaults-webdav-wrong-password');

  await app.enterWebDavLogin();
  await expect(app.getText(t('vaults.webdav.connected'))).toBeVisible();
  await saveScreenshot('vaults-webdav-connected');

  server.writeSampleVault();
  server.writeFiles({ 'Slow.md': 'Never answered' }, 0);
  await page.route('**/Slow.md', () => undefined);
  await app.getButton(t('common.save')).click();
  await expect(app.getText(/[1-9]\d%/)).toBeVisible();
  await saveScreenshot('vaults-indexing');
});

test('managing vaults', async ({ app, page, saveScreenshot }) => {
  const { t } = app;
  const longName = '2027년 찬양대 운영과 봄 음악회 준비 기록 모음';
  await app.openSampleVault();
  await app.getButton(t('vaults.header.menu')).click();
  await saveScreenshot('vaults-menu');
  await app.getText(t('vaults.header.manage')).click();

  await app.chooseSource('onedrive');
  await app.getRow('Documents').click();
  await expect(app.getRow('Receipts')).toBeVisible();
  await saveScreenshot('vaults-onedrive-picker');
  await app.getRow('Receipts').click();
  await expect(app.getText(t('vaults.drivePicker.emptyTitle'))).toBeVisible();
  await saveScreenshot('vaults-onedrive-picker-empty');
  await app.getButton(t('vaults.drivePicker.use')).click();

  await app.getButton(t('vaults.header.switcher', { name: 'Receipts' })).click();
  await saveScreenshot('vaults-switcher');
  await app.getButton(t('vaults.header.manage')).click();

  await app.swipeLeft(app.getRow('Receipts').first());
  await saveScreenshot('vaults-swipe');
  await app.getButton(t('common.rename')).click();
  await page.getByLabel(t('vaults.rename.label'), { exact: true }).fill(longName);
  await saveScreenshot('vaults-rename');
  await page.keyboard.press('Enter');
  await expect(app.getSheet()).toBeHidden();
  await saveScreenshot('vaults-list');

  await app.swipeLeft(app.getRow(longName));
  await app.getButton(t('vaults.disconnect.action')).click();
  await saveScreenshot('vaults-disconnect');
});
