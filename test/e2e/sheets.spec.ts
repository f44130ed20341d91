import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.getButton('Add a vault').click();
  await app.getSheet().getByRole('heading').hover();
});

test('dragging the header down dismisses a sheet', async ({ app, page }) => {
  await page.mouse.down();
  await page.mouse.move(200, 800, { steps: 10 });
  await page.mouse.up();

  await expect(app.getSheet()).toBeHidden();
});

test('tapping the backdrop dismisses a sheet', async ({ app }) => {
  await app.getButton('Close').click({ position: { x: 20, y: 20 } });

  await expect(app.getSheet()).toBeHidden();
});

test('a sheet taller than the window scrolls below its header', async ({ app, page }) => {
  await page.setViewportSize({ width: 667, height: 280 });
  const lastRow = app.getRow(app.t('vaults.add.local'));

  await lastRow.scrollIntoViewIfNeeded();

  await expect(lastRow).toBeInViewport();
  await expect(app.getSheet().getByRole('heading')).toBeInViewport();
});
