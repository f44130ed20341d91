import { readFileSync } from 'node:fs';

import { expect, test } from './support/noteFixtures';

const IMAGE_TEXT =
  '<svg xmlns="http://www.w3.org/2000/svg" width="80" height="60"><rect width="80" height="60"/></svg>';

test('a picked photo is uploaded and embedded', async ({ app, note, openNote, page, server }) => {
  await openNote({ 'Note.md': '' });
  await note.typeAtEnd('Map');

  const choosing = page.waitForEvent('filechooser');
  await app.getButton('Insert photo').click();
  await (
    await choosing
  ).setFiles({ name: 'map.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(IMAGE_TEXT) });

  await expect.poll(() => server.readText('Note.md')).toContain('Map\n![[map.svg]]');
  await expect.poll(() => server.readText('map.svg')).toBe(IMAGE_TEXT);
});

test('an inline image opens full screen', async ({ app, openNote, page }) => {
  await openNote({ 'Note.md': '![[map.svg]]', 'map.svg': IMAGE_TEXT });

  await app.getEditor().locator('img[src]').click();

  await expect(page.getByRole('img', { name: 'map.svg' })).toBeVisible();
});

test('a link to another kind of file opens the system preview', async ({
  note,
  openNote,
  page,
}) => {
  await openNote({ 'Note.md': '[[report.pdf]]', 'report.pdf': 'report bytes' });

  const downloading = page.waitForEvent('download');
  await note.getLink('report.pdf').click();

  expect(readFileSync(await (await downloading).path(), 'utf8')).toBe('report bytes');
});

test('Share includes the text that was just typed', async ({ note, openNote, page }) => {
  await openNote({ 'Note.md': 'a' });
  await note.typeAtEnd('b');

  const downloading = page.waitForEvent('download');
  await note.chooseMenuItem('Share');

  expect(readFileSync(await (await downloading).path(), 'utf8')).toBe('ab');
});
