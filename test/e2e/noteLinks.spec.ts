import { expect, test } from './support/noteFixtures';

const FILLER = 'A paragraph.\n\n'.repeat(80);
const LONG_TEXT = `# Start\n\n${FILLER}## 예산\n\n[[Other]] 찬송가\n\n${FILLER}`;

test('a link opens its note at the heading', async ({ app, note, openNote }) => {
  await openNote({ 'Note.md': '[[Plan#예산|budget]]', 'Plan.md': LONG_TEXT });

  await note.getLink('budget').click();

  await expect(app.getEditor().getByRole('heading', { name: '예산' })).toBeInViewport();
});

test('Back returns to the position that the outline scrolled to', async ({
  app,
  note,
  openNote,
}) => {
  await openNote({ 'Note.md': LONG_TEXT, 'Other.md': 'Other text' });
  await app.getButton('Outline').click();
  await app.getSheet().getByRole('button', { name: '예산' }).click();
  await note.getLink('Other').click();
  await expect(app.getEditor()).toHaveText('Other text');

  await note.goBack();

  await expect(app.getEditor().getByRole('heading', { name: '예산' })).toBeInViewport();
});

test('a search result opens at its highlighted match', async ({ app, page, server }) => {
  server.writeFiles({ 'Note.md': `\uFEFF${LONG_TEXT.replaceAll('\n', '\r\n').normalize('NFD')}` });
  await app.connectWebDav(server.url);
  await app.getTab('Search').click();
  await page.getByRole('searchbox').fill('송가');

  await app.getRow('Note').click();

  await expect(app.getEditor().getByRole('mark')).toHaveText('송가'.normalize('NFD'));
  await expect(app.getEditor().getByRole('mark')).toBeInViewport();
});

test('an unresolved link creates its note and opens it ready to type', async ({
  app,
  note,
  openNote,
  page,
  server,
}) => {
  await openNote({ 'Note.md': 'See [[Plans/Launch]]' });

  await note.getLink('Launch').click();
  await app.getButton('Create note').click();
  await expect(app.getSheet()).toBeHidden();
  await expect(page.getByRole('toolbar')).toBeVisible();
  await page.keyboard.type('draft');

  await expect.poll(() => server.readText('Plans/Launch.md')).toBe('draft');
});

test('a note that is open twice shows the same text in both screens', async ({
  app,
  note,
  openNote,
}) => {
  await openNote({ 'Note.md': '[[Other]]\n', 'Other.md': 'Other text' });
  await note.getLink('Other').click();
  await (await note.expandBacklinks(1)).getByRole('button').click();
  await expect(note.getLink('Other')).toBeVisible();

  await note.typeAtEnd('added');
  await note.goBack();
  await note.goBack();

  await expect(app.getEditor()).toContainText('added');
});

test('a tag opens a search for it', async ({ note, openNote, page }) => {
  await openNote({ 'Note.md': 'About #교회/성가대' });

  await note.getLink('교회/성가대').click();

  await expect(page.getByRole('searchbox')).toHaveValue(/^tag:#?교회\/성가대/);
});

test('a link with an unusual scheme asks before it opens', async ({ app, note, openNote }) => {
  await openNote({ 'Note.md': '[run](shortcuts://run-shortcut?name=a)' });

  await note.getLink('run').click();

  await expect(app.getSheet()).toContainText('shortcuts://run-shortcut?name=a');
});
