import { expect, test } from './support/fixtures';
import { SearchDriver } from './support/SearchDriver';

test('finds text inside a word while the server is unreachable', async ({ app, server }) => {
  server.writeFiles({ 'Database.md': '트랜잭션 격리 수준', 'Other.md': '관계없는 내용' });
  await app.connectWebDav(server.url);
  await server.stop();
  const search = new SearchDriver(app);

  await search.enterQuery('랜잭');

  await expect.poll(() => search.listTitles()).toEqual(['Database']);
});

test('Title only matches titles and aliases, not bodies', async ({ app, server }) => {
  server.writeFiles({
    'Budget.md': '',
    'Aliased.md': '---\naliases: budget\n---',
    'Body.md': 'budget',
  });
  await app.connectWebDav(server.url);
  const search = new SearchDriver(app);
  await search.enterQuery('budget');

  await search.toggleOption('titleOnly');

  await expect.poll(() => search.listTitles()).toEqual(['Budget', 'Aliased']);
});

test('updates the results when a sync adds a matching note', async ({ app, server }) => {
  server.writeFiles({ 'First.md': 'budget' });
  await app.connectWebDav(server.url);
  await new SearchDriver(app).enterQuery('budget');
  await expect(app.getText('1 result')).toBeVisible();

  server.writeFiles({ 'Second.md': 'budget' });
  await app.startSync();

  await expect(app.getText('2 results')).toBeVisible();
});

test('says that results are incomplete while the first sync runs', async ({
  app,
  page,
  server,
}) => {
  server.writeFiles({ 'Read.md': 'budget', 'Slow.md': 'budget' });
  await page.route('**/Slow.md', () => undefined);
  await app.testWebDavConnection(server.url);
  await app.getButton('Save').click();
  await app.getButton(app.t('vaults.indexing.browse')).click();

  await new SearchDriver(app).enterQuery('budget');

  await expect(app.getText(app.t('search.incomplete'))).toBeVisible();
  await expect(app.getText('1 result')).toBeVisible();
});

test('loads the last of many results on scrolling', async ({ app, page, server }) => {
  for (let index = 100; index < 190; index++) server.writeFiles({ [`Log/${index}.md`]: 'budget' });
  await app.connectWebDav(server.url);
  const search = new SearchDriver(app);
  await search.enterQuery('budget');
  await search.selectSort('title');
  await app.getRow('100').hover();

  await page.mouse.wheel(0, 100_000);

  await expect(app.getRow('189')).toBeVisible();
});

test.describe('in the sample vault', () => {
  test.beforeEach(({ app }) => app.openSampleVault());

  test('a result opens its note', async ({ app }) => {
    await new SearchDriver(app).enterQuery('찬송가');

    await app.getRow('주일 예배 순서').click();

    await expect(app.getEditor()).toContainText('새찬송가');
  });

  test('a recent search runs again when tapped', async ({ app, page }) => {
    await new SearchDriver(app).enterQuery('새찬송가');
    await page.keyboard.press('Enter');
    await app.getButton('Clear text').click();

    await app.getButton('새찬송가').click();

    await expect(app.getRow('주일 예배 순서')).toBeVisible();
  });

  test('Clear all removes the recent searches', async ({ app, page }) => {
    await new SearchDriver(app).enterQuery('새찬송가');
    await page.keyboard.press('Enter');
    await app.getButton('Clear text').click();

    await app.getButton('Clear all').click();

    await expect(app.getText('Recent searches')).toBeHidden();
  });

  test('a tag lists as many notes as its count says', async ({ app }) => {
    await app.getTab('Search').click();
    const tag = app.getButton(/^#회의,/);
    const expectedCount = await tag.getByText(/^\d+$/).textContent();

    await tag.click();

    await expect(app.getText(`${expectedCount} results`)).toBeVisible();
  });

  test('Search everything turns off the option that hid the results', async ({ app }) => {
    const search = new SearchDriver(app);
    await search.enterQuery('새찬송가');
    await search.toggleOption('titleOnly');

    await app.getButton('Search everything').click();

    await expect(app.getRow('주일 예배 순서')).toBeVisible();
  });

  test('Cmd+F focuses the search field when no note is open', async ({ app, page }) => {
    await page.keyboard.press('Meta+f');

    await expect(new SearchDriver(app).getField()).toBeFocused();
  });
});
