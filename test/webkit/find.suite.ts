import { page, setUpEditorPage } from './support/setUpEditorPage';

setUpEditorPage();

async function findInNote(text: string, query: string): Promise<void> {
  await page.loadNote(text);
  await page.sendMessage({ type: 'find', query });
}

test.each([
  ['ignoring case', 'API api Api', 'api', 3],
  ['ignoring Unicode form', `회의 ${'회의'.normalize('NFD')}`, '회의', 2],
  ['of punctuation literally', 'a.b axb (a.b)', '(a.b', 1],
  ['of absent text', 'abc', 'x', 0],
])('counts matches %s', async (_name, text, query, matchCount) => {
  await findInNote(text, query);

  expect(await page.waitForMessage('findResult')).toMatchObject({ matchCount });
});

test('steps from the first match back to the last', async () => {
  await findInNote('a a a', 'a');

  await page.sendMessage({ type: 'stepMatch', direction: 'previous' });

  expect(await page.waitForMessage('findResult')).toMatchObject({ matchIndex: 2 });
});

test.each([
  ['a table', '| a |\n| - |\n| word |'],
  ['front matter', '---\na: word\n---\n'],
  ['a folded callout', '> [!note]-\n> word'],
  ['a link destination', '[a](word.md)'],
])('shows a match inside %s', async (_name, text) => {
  await findInNote(text, 'word');

  expect(await page.listTexts('mark')).toEqual(['word']);
});

test('moves past a replacement that contains the query', async () => {
  await findInNote('a a a', 'a');

  await page.sendMessage({ type: 'replaceMatches', scope: 'current', replacement: 'aa' });
  await page.sendMessage({ type: 'replaceMatches', scope: 'current', replacement: 'aa' });

  expect(await page.readReplica()).toBe('aa aa a');
});

test('replaces more matches than it counts', async () => {
  await findInNote('a\n'.repeat(12_000), 'a');

  await page.sendMessage({ type: 'replaceMatches', scope: 'all', replacement: '$&' });

  expect(await page.readReplica()).toBe('$&\n'.repeat(12_000));
});

test('undoes replace all in one step', async () => {
  await findInNote('a a', 'a');
  await page.sendMessage({ type: 'replaceMatches', scope: 'all', replacement: 'b' });

  await page.sendMessage({ type: 'runCommand', command: 'undo' });

  expect(await page.readReplica()).toBe('a a');
});

test('removes the highlights when the search ends', async () => {
  await findInNote('a a', 'a');

  await page.sendMessage({ type: 'find', query: '' });

  expect(await page.listTexts('mark, .find-match')).toEqual([]);
});
