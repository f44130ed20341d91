import { expect, test } from '../e2e/support/fixtures';

test('a fresh install shows the empty vault list with "Add a vault"', async ({ app }) => {
  await expect(app.getText('No vaults yet')).toBeVisible();
  await expect(app.getButton('Add a vault')).toBeVisible();
});
