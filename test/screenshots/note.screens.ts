import { NoteDriver } from '@/test/e2e/support/NoteDriver';

import { expect, test } from './fixtures';

test('reading a note', async ({ app, page, saveScreenshot }) => {
  const { t } = app;
  const note = new NoteDriver(app);
  await app.openSampleVault();
  await note.openPath('회의/1월 기획 회의');
  await saveScreenshot('note-reading');

  await app.getButton(t('note.menu.title')).click();
  await saveScreenshot('note-menu');
  await page.keyboard.press('Escape');

  await note.getLink('Launch plan').click();
  await saveScreenshot('note-unresolved-link');
  await app.getButton(t('common.cancel')).click();

  await app.getButton(t('note.find.title')).click();
  await page.getByRole('searchbox', { name: t('note.find.title') }).fill('Jan');
  await app.getButton(t('note.find.showReplace')).click();
  await saveScreenshot('note-find');
  await app.getButton(t('common.close')).click();

  await note.expandBacklinks(4);
  await saveScreenshot('note-backlinks');

  await app.getButton(t('note.outline.title')).click();
  await saveScreenshot('note-outline');
});

test('writing a note', async ({ app, page, saveScreenshot }) => {
  const note = new NoteDriver(app);
  await app.openSampleVault();
  await note.openPath('Inbox');
  await note.typeAtEnd('- Budget follows [[예산');
  await expect(note.getSuggestions()).toContainText('예산안');
  await saveScreenshot('note-link-suggestions');

  await note.getSuggestions().getByRole('button').first().click();
  await expect(note.getSuggestions()).toBeHidden();
  await page.keyboard.type(' #s');
  await expect(note.getSuggestions()).toContainText('study');
  await saveScreenshot('note-tag-suggestions');

  await note.chooseMenuItem(app.t('note.menu.sourceMode'));
  await expect(page.getByLabel(app.t('note.sourceLabel'))).toBeVisible();
  await saveScreenshot('note-source-mode');
});

test('images and embeds', async ({ app, saveScreenshot }) => {
  const note = new NoteDriver(app);
  await app.openSampleVault();
  await note.openPath('Home');
  await saveScreenshot('note-embed');

  await note.getLink('Kitchen plans').click();
  await expect(app.getEditor().locator('img[src]')).toBeVisible();
  await saveScreenshot('note-image');

  await app.getEditor().locator('img[src]').click();
  await expect(app.getButton(app.t('note.menu.share'))).toBeEnabled();
  await saveScreenshot('note-image-viewer');
});

test('empty and unreadable notes', async ({ app, page, server, saveScreenshot }) => {
  const { t } = app;
  const note = new NoteDriver(app);
  const longTitle = '2027년 봄 음악회 준비 회의에서 나온 의견과 다음에 할 일';
  server.writeFiles({
    [`${longTitle}.md`]: '',
    'Old minutes.md': Uint8Array.of(0xc8, 0xb8, 0xc0, 0xc7),
  });
  await app.connectWebDav(server.url);

  await app.getRow('Old minutes').click();
  await expect(app.getText(t('note.openFailure.notUtf8.title'))).toBeVisible();
  await saveScreenshot('note-not-utf8');

  await page.reload();
  await note.openPath(longTitle);
  await note.expandBacklinks(0);
  await saveScreenshot('note-empty');

  await note.chooseMenuItem(t('note.history.title'));
  await expect(app.getText(t('note.history.emptyTitle'))).toBeVisible();
  await saveScreenshot('note-history-empty');
});

test('a conflict and its history', async ({ app, page, server, saveScreenshot }) => {
  const { t } = app;
  const note = new NoteDriver(app);
  server.writeSampleVault();
  await app.connectWebDav(server.url);
  await server.stop();
  await note.openPath('Kitchen plans');
  await expect(app.getEditor()).toContainText(t('note.embed.offline'));
  await saveScreenshot('note-image-offline');

  server.writeFiles({
    'Kitchen plans.md': server.readText('Kitchen plans.md').replace('the north wall', 'both walls'),
  });
  await server.restart();
  await note.typeAtEnd('- [ ] 타일 견본 받기');
  await app.getButton(t('note.notices.compare')).hover();
  await saveScreenshot('note-conflict-notice');

  await app.getButton(t('note.notices.compare')).click();
  await expect(app.getText(t('note.conflict.mergeable'))).toBeVisible();
  await saveScreenshot('note-conflict');
  await page.getByRole('radio', { name: t('note.conflict.merged') }).click();
  await expect(app.getEditor()).toContainText('both walls');
  await saveScreenshot('note-conflict-merged');

  await app.getButton(t('note.conflict.choices.merge')).click();
  await note.chooseMenuItem(t('note.history.title'));
  await app.getRow(t('note.history.reasons.resolved')).first().hover();
  await saveScreenshot('note-history');
  await app.getRow(t('note.history.reasons.resolved')).first().click();
  await saveScreenshot('note-history-version');
});

test('deleted notes', async ({ app, server, saveScreenshot }) => {
  server.writeSampleVault();
  await app.connectWebDav(server.url);
  server.deleteEntry('Library/Recipes');
  await app.startSync();

  await app.getTab('Settings').click();
  await app.getRow(app.t('settings.editor.deletedNotes')).click();
  await app.getRow('김치찌개').hover();
  await saveScreenshot('note-deleted');
  await app.getRow('김치찌개').click();
  await expect(app.getEditor()).toContainText('묵은지');
  await saveScreenshot('note-deleted-preview');
});

test('an open note that another device deletes', async ({ app, page, server, saveScreenshot }) => {
  server.writeSampleVault();
  await app.connectWebDav(server.url);
  await new NoteDriver(app).openPath('Weekly review');

  server.deleteEntry('Weekly review.md');
  // Returning to the foreground starts a sync.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.getText(app.t('note.notices.deleted'))).toBeVisible();
  await saveScreenshot('note-deleted-elsewhere');
});

test('going back to a note that is now in the Trash', async ({ app, saveScreenshot }) => {
  const { t } = app;
  const note = new NoteDriver(app);
  await app.openSampleVault();
  await note.openPath('회의/1월 기획 회의');
  await note.getLink('2027 예산').click();
  await note.getLink('1월 기획 회의').click();
  await expect(app.getEditor()).toContainText('Next steps');

  await note.chooseMenuItem(t('common.delete'));
  await expect(app.getEditor()).toContainText('Approved in');
  await expect(app.getButton(t('common.undo'))).toHaveCount(0);
  await note.goBack();
  await expect(app.getText(t('note.notices.trashed'))).toBeVisible();
  await saveScreenshot('note-in-trash');
});
