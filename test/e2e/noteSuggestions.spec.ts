import { expect, test } from './support/noteFixtures';

test('a tag suggestion completes the tag', async ({ note, openNote, server }) => {
  await openNote({ 'Note.md': '', 'Other.md': '#project/spring' });

  await note.typeAtEnd('see #pro');
  await note.getSuggestions().getByText('project/spring').click();

  await expect.poll(() => server.readText('Note.md')).toBe('see #project/spring ');
});

test('the Create suggestion makes the note and links to it', async ({ note, openNote, server }) => {
  await openNote({ 'Note.md': '' });

  await note.typeAtEnd('[[예산');
  await note.getSuggestions().getByText('Create “예산”').click();

  await expect
    .poll(() => [server.readText('Note.md'), server.readText('예산.md')])
    .toEqual(['[[예산]]', '']);
});

test('suggestions leave the typed line visible', async ({ app, note, openNote, page }) => {
  await openNote({ 'Note.md': 'line\n'.repeat(40), 'Plan A.md': '', 'Plan B.md': '' });
  // The area above the keyboard of the smallest phone.
  await page.setViewportSize({ width: 375, height: 400 });

  await note.typeAtEnd('[[Plan');
  await expect(note.getSuggestions()).toContainText('Create “Plan”');

  await expect(async () => {
    const typedBox = await app.getEditor().getByText('Plan').boundingBox();
    const suggestionsBox = await note.getSuggestions().boundingBox();
    expect(typedBox.y + typedBox.height).toBeLessThan(suggestionsBox.y);
  }).toPass();
  await expect(app.getEditor().getByText('Plan')).toBeInViewport({ ratio: 1 });
});

test('Return accepts the first note', async ({ note, openNote, page, server }) => {
  await openNote({ 'Note.md': '', '회의록.md': '' });
  await note.typeAtEnd('- [[ㅎㅇㄹ');
  await note.waitForSuggestion('Create “ㅎㅇㄹ”');

  await page.keyboard.press('Enter');

  await expect.poll(() => server.readText('Note.md')).toBe('- [[회의록]]');
});

test('an arrow key and Tab choose a heading', async ({ note, openNote, page, server }) => {
  await openNote({ 'Note.md': '', 'Plan.md': '# 개요\n## 예산' });
  await note.typeAtEnd('[[Plan#');
  await note.waitForSuggestion('예산');

  await page.keyboard.press('ArrowDown');
  await expect(note.getSuggestions().locator('[aria-selected=true]')).toContainText('예산');
  await page.keyboard.press('Tab');

  await expect.poll(() => server.readText('Note.md')).toBe('[[Plan#예산]]');
});

test('Return after a tag starts a line', async ({ note, openNote, page, server }) => {
  await openNote({ 'Note.md': '', 'Other.md': '#project/spring' });
  await note.typeAtEnd('see #pro');
  await note.waitForSuggestion('project/spring');

  await page.keyboard.press('Enter');

  await expect.poll(() => server.readText('Note.md')).toBe('see #pro\n');
});
