import { FilesDriver } from '@/test/e2e/support/FilesDriver';

import { expect, test } from './fixtures';

const LONG_NAME = '2027 봄 음악회 준비 Spring concert planning and rehearsal schedule';

test('browsing and creating', async ({ app, saveScreenshot }) => {
  const { t } = app;
  const files = new FilesDriver(app);
  await app.openSampleVault();
  await expect(app.getRow('Daily')).toBeVisible();
  await saveScreenshot('files-root');

  await app.getButton(t('files.sort.button', { sort: t('files.sort.modified') })).click();
  await saveScreenshot('files-sort');
  await app.getSheet().getByRole('radio', { checked: true }).click();
  await expect(app.getSheet()).toBeHidden();

  await app.swipeLeft(await files.scrollToRow('Reading list'));
  await expect(app.getButton(t('files.copy'))).toBeVisible();
  await saveScreenshot('files-swipe');

  await app.getButton(t('files.createMenu.open')).click();
  await saveScreenshot('files-create');
  await app.getButton(t('files.createMenu.fromTemplate')).click();
  await app.getRow('Meeting').hover();
  await saveScreenshot('files-templates');
  await app.getRow('Meeting').click();
  await files.getNameInput().fill('회의 10:30');
  await expect(app.getText(t('files.name.forbiddenCharacter'))).toBeVisible();
  await saveScreenshot('files-invalid-name');
});

test('renaming, moving and deleting', async ({ app, saveScreenshot }) => {
  const { t } = app;
  const files = new FilesDriver(app);
  await app.openSampleVault();
  await (await files.scrollToRow('회의')).click();
  await expect(app.getRow('성가대 모임')).toBeVisible();
  await saveScreenshot('files-directory');

  await files.startSelection('성가대 모임');
  await files.getCheckbox('Website kickoff').click();
  await saveScreenshot('files-selection');
  await app.getButton(t('files.move')).click();
  await app.getSheet().getByText('교회').click();
  await saveScreenshot('files-move');
  await files.getSheetButton(t('common.cancel')).click();
  await app.getButton(t('common.delete')).click();
  await expect(app.getRow('성가대 모임')).toBeHidden();
  await saveScreenshot('files-undo');

  await files.chooseSwipeAction('1월 기획 회의', t('common.rename'));
  await files.submitName('봄 기획 회의');
  await app.getButton(t('files.links.decline')).hover();
  await expect(app.getButton(t('common.undo'))).toHaveCount(0);
  await saveScreenshot('files-update-links');
  await app.getButton(t('files.links.decline')).click();

  await app.getButton(t('common.back')).click();
  await files.openTrash();
  await app.swipeLeft(app.getRow('성가대 모임'));
  await saveScreenshot('trash');
  await app.getRow('Website kickoff').click();
  await saveScreenshot('trash-item');
  await files.getSheetButton(t('files.trash.deletePermanently')).click();
  await files.getSheetButton(t('common.delete')).hover();
  await saveScreenshot('trash-delete');
  await files.getSheetButton(t('common.cancel')).click();

  await app.getButton(t('files.trash.emptyAction')).click();
  await files.getSheetButton(t('files.trash.emptyAction')).click();
  await expect(app.getSheet()).toBeHidden();
  await saveScreenshot('trash-empty');
});

test('recent notes', async ({ app, saveScreenshot }) => {
  await app.openSampleVault();
  await app.getTab('Recent').click();
  await app.swipeLeft(app.page.getByRole('button').filter({ hasText: ' · ' }).first());
  await app.getButton(app.t('files.recent.pin')).click();
  await expect(app.getText(app.t('files.recent.pinned'))).toBeVisible();
  await saveScreenshot('recent');
});

test('an empty vault', async ({ app, server, saveScreenshot }) => {
  await app.connectWebDav(server.url);
  await expect(app.getText(app.t('files.empty.rootTitle'))).toBeVisible();
  await saveScreenshot('files-empty');
  await app.getTab('Recent').click();
  await saveScreenshot('recent-empty');
  await app.getTab('Files').click();
  await new FilesDriver(app).chooseCreateAction('fromTemplate');
  await app.getText(app.t('files.templates.emptyTitle')).hover();
  await saveScreenshot('files-templates-empty');
});

test('long names while offline', async ({ app, server, saveScreenshot }) => {
  server.writeFiles({
    [`Archive/${LONG_NAME}/${LONG_NAME}.md`]: 'Soloists meet an hour before the full rehearsal.',
    [`Archive/${LONG_NAME}/Seating.md`]: '',
    [`Archive/${LONG_NAME}/Programme.pdf`]: new Uint8Array(240_000),
  });
  await app.connectWebDav(server.url);
  await app.getRow('Archive').click();
  await app.getRow(LONG_NAME).click();
  await server.stop();
  await new FilesDriver(app).chooseSwipeAction('Seating', app.t('files.copy'));
  await expect(app.getText(new RegExp(`· ${app.t('sync.label.offline')}`))).toBeVisible();
  await expect(app.getText(app.t('files.copied', { name: 'Seating 2' }))).not.toBeInViewport();
  await saveScreenshot('files-long-names-offline');
});
