import { expect, test } from './support/fixtures';
import { SearchDriver } from './support/SearchDriver';

test.beforeEach(async ({ app, server }) => {
  server.writeFiles({
    'Plan.md': 'budget',
    'Archive/Old plan.md': 'budget',
    '.obsidian/templates.json': '{"folder":"Forms"}',
  });
  await app.connectWebDav(server.url);
  await app.getTab('Settings').click();
});

test('applies the interface language at once', async ({ page }) => {
  await page.getByRole('radio', { name: '한국어' }).click();

  await expect(page.getByRole('tab', { name: '설정' })).toBeVisible();
});

test('keeps the dark theme after a restart', async ({ page }) => {
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Files' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test('the text size applies to the editor', async ({ app }) => {
  await app.getButton('Larger text').click();

  await app.getTab('Files').click();
  await app.getRow('Plan').click();

  await expect(app.getEditor()).toHaveCSS('font-size', '18px');
});

test('Sync now downloads a new note', async ({ app, server }) => {
  server.writeFiles({ 'Added.md': '' });

  await app.getRow('Sync now').click();

  await app.getTab('Files').click();
  await expect(app.getRow('Added')).toBeVisible();
});

test('search finds every note after the index is rebuilt', async ({ app }) => {
  await app.getRow('Rebuild search index').click();
  await expect(app.getText('Search index rebuilt')).toBeVisible();

  await new SearchDriver(app).enterQuery('budget');

  await expect(app.getText('2 results')).toBeVisible();
});

test.describe('Folders and links', () => {
  test.beforeEach(({ app }) => app.getRow('Folders and links').click());

  test('a setting from .obsidian is shown but cannot be changed', async ({ app }) => {
    await expect(app.getText('Forms')).toBeVisible();
    await expect(app.getRow('Template folder')).toHaveCount(0);
  });

  test('a new note goes to the chosen directory', async ({ app, page, server }) => {
    await app.getRow('Create notes in').click();
    await page.getByRole('radio', { name: 'A chosen folder' }).click();
    await app.getRow('New note folder').click();
    await app.getSheet().getByRole('textbox').fill('Inbox/2027');
    await app.getButton('Save').click();
    await expect(app.getText('Inbox / 2027')).toBeVisible();

    await page.keyboard.press('Meta+n');

    await expect.poll(() => server.listFilePaths()).toContain('Inbox/2027/Untitled.md');
  });

  test('rejects a daily note format that gives an invalid file name', async ({ app }) => {
    await app.getRow('Daily note name').click();

    await app.getSheet().getByRole('textbox').fill('HH:mm');

    await expect(app.getSheet().getByRole('alert')).toHaveText(
      app.t('files.name.forbiddenCharacter'),
    );
  });

  test('an excluded directory is left out of search', async ({ app }) => {
    await app.getRow('Hide a folder').click();
    await app.getSheet().getByRole('textbox').fill('Archive');
    await app.getButton('Hide').click();
    await app.getButton('Back').click();

    await new SearchDriver(app).enterQuery('budget');

    await expect(app.getText('1 result')).toBeVisible();
  });
});
