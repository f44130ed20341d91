import { expect, test } from './support/fixtures';

const WIDE_WINDOW = { width: 1194, height: 834 };
const SPLIT_VIEW_WINDOW = { width: 507, height: 834 };

test.use({ viewport: WIDE_WINDOW });

test.beforeEach(async ({ app, server }) => {
  server.writeFiles({
    'First.md': 'See [[Second]]\n\nFirst body',
    'Second.md': 'Second body',
    'Long.md': Array.from({ length: 200 }, (_, index) => `Line ${index}`).join('\n'),
  });
  await app.connectWebDav(server.url);
  await app.getRow('First').click();
  await expect(app.getEditor()).toContainText('First body');
});

test('a row replaces the note beside the list', async ({ app }) => {
  await app.getRow('Second').click();

  await expect(app.getEditor()).toContainText('Second body');
  await expect(app.getButton('Back')).toBeHidden();
});

test('Back returns from a followed link', async ({ app }) => {
  await app.getEditor().getByText('Second').click();
  await expect(app.getEditor()).toContainText('Second body');

  await app.getButton('Back').click();

  await expect(app.getEditor()).toContainText('First body');
});

test('the sidebar button toggles the list', async ({ app }) => {
  await app.getButton('Hide sidebar').click();
  await expect(app.getTab('Files')).toBeHidden();

  await app.getButton('Show sidebar').click();

  await expect(app.getTab('Files')).toBeInViewport();
});

test('narrowing the window keeps the open note and its unsaved text', async ({
  app,
  page,
  server,
}) => {
  await app.getEditor().getByText('First body').click();
  await page.keyboard.press('End');
  await page.keyboard.type(' edited');

  await page.setViewportSize(SPLIT_VIEW_WINDOW);

  await expect(app.getTab('Files')).toBeHidden();
  await expect(app.getEditor()).toContainText('First body edited');
  await expect.poll(() => server.readText('First.md')).toContain('First body edited');
});

test('narrowing the window keeps the scroll position', async ({ app, page }) => {
  await app.getRow('Long').click();
  await app.getEditor().getByText('Line 0', { exact: true }).hover();
  await page.mouse.wheel(0, 20_000);
  await app.getEditor().getByText('Line 199').click();

  await page.setViewportSize(SPLIT_VIEW_WINDOW);

  await expect(app.getTab('Files')).toBeHidden();
  await expect(app.getEditor().getByText('Line 199')).toBeInViewport();
});

test('widening the window keeps the back stack', async ({ app, page }) => {
  await page.setViewportSize(SPLIT_VIEW_WINDOW);
  await expect(app.getTab('Files')).toBeHidden();
  await app.getEditor().getByText('Second').click();
  await expect(app.getEditor()).toContainText('Second body');

  await page.setViewportSize(WIDE_WINDOW);
  await expect(app.getTab('Files')).toBeVisible();
  await app.getButton('Back').click();

  await expect(app.getEditor()).toContainText('First body');
});

test('Cmd+N opens a new note in the note pane', async ({ app, page }) => {
  await page.keyboard.press('Meta+n');

  await expect(app.getRow('Untitled').first()).toHaveAttribute('aria-selected', 'true');
});

test('switching vaults empties the note pane', async ({ app }) => {
  await app.getButton(app.t('vaults.header.menu')).first().click();
  await app.getText(app.t('vaults.header.manage')).click();

  await app.openSampleVault();

  await expect(app.getText('No note open')).toBeVisible();
});

test('the empty note pane creates a note', async ({ app, page }) => {
  await page.reload();

  await app.getRow('New note').click();

  await expect(app.getEditor()).toBeFocused();
});
