import { SearchDriver } from '@/test/e2e/support/SearchDriver';

import { expect, test } from './fixtures';

test('searching', async ({ app, page, saveScreenshot }) => {
  const { t } = app;
  const search = new SearchDriver(app);
  await app.openSampleVault();
  for (const query of ['budget', '회의록', '예배 찬송가']) {
    await search.enterQuery(query);
    await page.keyboard.press('Enter');
  }
  await expect(app.getRow('주일 예배 순서')).toBeVisible();
  await saveScreenshot('search-results');

  await search.openSortSheet();
  await saveScreenshot('search-sort');
  await page.keyboard.press('Escape');

  await search.toggleOption('titleOnly');
  await expect(app.getText(t('search.noResultsTitle'))).toBeVisible();
  await saveScreenshot('search-no-results');

  await search.toggleOption('titleOnly');
  await app.getButton(t('common.clearText')).click();
  await expect(app.getText(t('search.tags'))).toBeVisible();
  await saveScreenshot('search-empty');

  await app.getRow(t('search.quickOpen.description')).click();
  await app.getSheet().getByRole('searchbox').fill('회의');
  await expect(
    app.getRow(t('search.quickOpen.aliasOf', { title: '1월 기획 회의' })).first(),
  ).toBeVisible();
  await saveScreenshot('search-quick-open');
  await app.getSheet().getByRole('searchbox').fill('Garden journal');
  await expect(app.getText(t('search.quickOpen.noMatches'))).toBeVisible();
  await saveScreenshot('search-quick-open-no-matches');
  await app.getButton(t('common.cancel')).click();

  await search.enterQuery('찬송가');
  await app.getRow('주일 예배 순서').click();
  await expect(app.getEditor()).toContainText('새찬송가');
  await saveScreenshot('search-opened-result');
});

test('searching during the first sync', async ({ app, page, server, saveScreenshot }) => {
  const longTitle = '2027 봄 음악회 준비 Spring concert planning, budget and rehearsal schedule';
  server.writeSampleVault();
  server.writeFiles({
    [`Projects/Choir and orchestra/2027 봄 음악회/Planning/${longTitle}.md`]:
      'The budget covers the hall, two rehearsals and printed programs.',
  });
  server.writeFiles({ 'Slow.md': 'Never answered' }, 0);
  await page.route('**/Slow.md', () => undefined);
  await app.testWebDavConnection(server.url);
  await app.getButton(app.t('common.save')).click();
  await app.getButton(app.t('vaults.indexing.browse')).click();

  await new SearchDriver(app).enterQuery('budget');
  await expect(app.getRow(longTitle)).toBeVisible();
  await saveScreenshot('search-incomplete-long-names');
});
