import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page, server }) => {
  server.writeFiles({
    'Planning.md': '---\naliases: 회의록\n---\nSpring schedule',
    'Other.md': 'Unrelated',
  });
  await app.connectWebDav(server.url);
  await page.keyboard.press('Meta+o');
});

test('Return opens the note whose alias matches the initial consonants', async ({ app, page }) => {
  await app.getSheet().getByRole('searchbox').fill('ㅎㅇㄹ');

  await page.keyboard.press('Enter');

  await expect(app.getEditor()).toContainText('Spring schedule');
});

test('creates a note with a title that no note has', async ({ app, server }) => {
  await app.getSheet().getByRole('searchbox').fill('Garden');

  await app.getRow('Create “Garden”').click();

  await expect.poll(() => server.listFilePaths()).toContain('Garden.md');
});

test('passes the text on to the full-text search', async ({ app }) => {
  await app.getSheet().getByRole('searchbox').fill('schedule');

  await app.getRow('Search for “schedule”').click();

  await expect(app.getText('1 result')).toBeVisible();
});
