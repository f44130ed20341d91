import type { Locator } from '@playwright/test';

import { expect, test } from './fixtures';

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('settings', async ({ app, page, server, saveScreenshot }) => {
  const { t } = app;
  server.writeSampleVault();
  await app.connectWebDav(server.url);
  await app.getTab('Settings').click();
  await saveScreenshot('settings-1');
  await scrollToTop(app.getText(t('settings.editor.title')));
  await saveScreenshot('settings-2');
  await scrollToTop(app.getText(t('settings.vault.title')));
  await saveScreenshot('settings-3');

  for (const [name, title] of [
    ['privacy', t('settings.about.privacy')],
    ['recordings-location', t('settings.recording.location')],
    ['transcription-language', t('settings.recording.transcriptionLanguage')],
  ] as const) {
    await app.getRow(title).click();
    await app.getSheet().getByRole('heading').hover();
    await saveScreenshot(`settings-${name}`);
    await page.keyboard.press('Escape');
  }

  await app.getRow(t('settings.notes.title')).click();
  await expect(app.getText(t('settings.notes.obsidianNotice'))).toBeVisible();
  await saveScreenshot('settings-notes');
  await app.getRow(t('settings.notes.templateTimeFormat')).click();
  await saveScreenshot('settings-notes-format');
});
