import { expect, test } from './support/noteFixtures';

test('typing keeps the BOM and CRLF line endings of the file', async ({
  note,
  openNote,
  server,
}) => {
  await openNote({ 'Note.md': '\uFEFF# 제목\r\n- 하나' });

  await note.typeAtEnd('\n둘');

  await expect.poll(() => server.readText('Note.md')).toBe('\uFEFF# 제목\r\n- 하나\r\n- 둘');
});

test('text typed just before leaving is saved', async ({ note, openNote, server }) => {
  await openNote({ 'Note.md': 'a' });

  await note.typeAtEnd('b');
  await note.goBack();

  await expect.poll(() => server.readText('Note.md')).toBe('ab');
});

test('typed text survives termination of the web view', async ({
  app,
  note,
  openNote,
  page,
  server,
}) => {
  await openNote({ 'Note.md': '' });
  await note.typeAtEnd('before');

  const detachment = page.waitForEvent('framedetached');
  await page.locator('iframe').evaluate((iframe) => iframe.setAttribute('srcdoc', ''));
  await detachment;
  await expect(app.getEditor()).toHaveText('before');
  await note.typeAtEnd(' after');

  await expect.poll(() => server.readText('Note.md')).toBe('before after');
});

test('a toolbar command formats the selection and shows as active', async ({
  app,
  openNote,
  server,
}) => {
  await openNote({ 'Note.md': '확정' });
  await app.getEditor().press('ControlOrMeta+a');

  await app.getButton('Bold').click();

  await expect(app.getButton('Bold')).toHaveAttribute('aria-selected', 'true');
  await expect.poll(() => server.readText('Note.md')).toBe('**확정**');
});

test('a checkbox toggles without starting to edit', async ({ app, openNote, page, server }) => {
  await openNote({ 'Note.md': '- [ ] 장보기' });

  await app.getEditor().getByRole('checkbox').click();

  await expect.poll(() => server.readText('Note.md')).toBe('- [x] 장보기');
  await expect(page.getByRole('toolbar')).toBeHidden();
});

test('Replace all changes every match', async ({ app, openNote, page, server }) => {
  await openNote({ 'Note.md': 'Cat, cat, dog' });
  await app.getButton('Find in note').click();
  await page.getByRole('searchbox', { name: 'Find in note' }).fill('cat');
  await expect(app.getText('1 of 2')).toBeVisible();

  await app.getButton('Find and replace').click();
  await page.getByLabel('Replace with').fill('$&');
  await app.getButton('Replace all').click();

  await expect.poll(() => server.readText('Note.md')).toBe('$&, $&, dog');
});

test('the find shortcut in the text opens the find bar', async ({ app, openNote, page }) => {
  await openNote({ 'Note.md': 'text' });

  await app.getEditor().press('ControlOrMeta+f');

  await expect(page.getByRole('searchbox', { name: 'Find in note' })).toBeFocused();
});

test('source mode saves with the line endings of the file', async ({
  note,
  openNote,
  page,
  server,
}) => {
  await openNote({ 'Note.md': 'one\r\ntwo' });
  await note.chooseMenuItem('Edit as plain text');

  await page.getByLabel('Note text, plain').press('ControlOrMeta+End');
  await page.keyboard.type('\nthree');

  await expect.poll(() => server.readText('Note.md')).toBe('one\r\ntwo\r\nthree');
});

test('the formatted editor shows what was typed in source mode', async ({
  app,
  note,
  openNote,
  page,
}) => {
  await openNote({ 'Note.md': '' });
  await note.chooseMenuItem('Edit as plain text');
  await page.getByLabel('Note text, plain').fill('# 제목');

  await note.chooseMenuItem('Edit with formatting');

  await expect(app.getEditor().getByRole('heading')).toContainText('제목');
});

test('renaming from the title keeps text that is not saved yet', async ({
  app,
  note,
  openNote,
  page,
  server,
}) => {
  await openNote({ 'Note.md': 'a' });
  await note.typeAtEnd('b');

  await app.getRow('Note').click();
  await app.getSheet().getByRole('textbox').fill('새 이름');
  await page.keyboard.press('Enter');

  await expect
    .poll(() => [server.readText('새 이름.md'), server.readText('Note.md')])
    .toEqual(['ab', null]);
});

test('deleting from the menu closes the note', async ({ app, note, openNote }) => {
  await openNote({ 'Note.md': 'a' });

  await note.chooseMenuItem('Delete');

  await expect(app.getTab('Files')).toBeVisible();
  await expect(app.getRow('Note')).toBeHidden();
});

test('a note that is not UTF-8 gets a message that names the cause', async ({ app, server }) => {
  server.writeFiles({ 'Note.md': Uint8Array.of(0xc8, 0xb8, 0xc0, 0xc7) });
  await app.connectWebDav(server.url);

  await app.getRow('Note').click();

  await expect(app.getText('This note isn’t UTF-8')).toBeVisible();
});
