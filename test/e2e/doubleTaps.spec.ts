import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** Delivers both taps before the app renders again, as a busy phone does. */
async function tapTwice(button: Locator) {
  await expect(button).toBeEnabled();
  await button.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

test('a double tap on Save adds one vault', async ({ app, server }) => {
  await app.testWebDavConnection(server.url);

  await tapTwice(app.getButton('Save'));

  await app.showVaultList();
  await expect(app.getRow('My Notes')).toHaveCount(1);
});

test('a double tap on "Use this folder" adds one vault', async ({ app }) => {
  await app.chooseSource('onedrive');
  await app.getRow('Pictures').click();

  await tapTwice(app.getButton('Use this folder'));

  await app.showVaultList();
  await expect(app.getRow('Pictures')).toHaveCount(1);
});

test('a double tap on "Write a note" creates one note', async ({ app, server }) => {
  await app.connectWebDav(server.url);

  await tapTwice(app.getButton('Write a note'));

  await app.getButton('Back').click();
  await expect(app.getRow('Untitled')).toBeVisible();
  await expect(app.getText(/^1 note/)).toBeVisible();
});

test.describe('in Files', () => {
  test.beforeEach(async ({ app, server }) => {
    server.writeFiles({ 'Plan.md': '', 'Work/Todo.md': '', 'First.pdf': '1', 'Second.pdf': '2' });
    await app.connectWebDav(server.url);
  });

  for (const [kind, title] of Object.entries({ note: 'Plan', directory: 'Work' })) {
    test(`a double tap on a ${kind} opens one screen`, async ({ app }) => {
      await tapTwice(app.getRow(title));

      await app.getButton('Back').click();

      await expect(app.getRow('Trash')).toBeVisible();
    });
  }

  test('a double tap on a PDF opens one preview', async ({ app, page }) => {
    const previewedNames: string[] = [];
    page.on('download', (download) => previewedNames.push(download.suggestedFilename()));

    await Promise.all([page.waitForEvent('download'), tapTwice(app.getRow('First.pdf'))]);
    await app.getRow('Second.pdf').click();

    await expect.poll(() => previewedNames).toEqual(['First.pdf', 'Second.pdf']);
  });

  test('a double tap on Copy makes one copy', async ({ app, server }) => {
    await app.swipeLeft(app.getRow('Plan'));

    await tapTwice(app.getButton('Copy'));

    await expect.poll(() => server.listFilePaths()).toContain('Plan 2.md');
    await expect(app.getRow('Plan 3')).toBeHidden();
  });
});
