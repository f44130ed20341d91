import { Key } from './support/EditorPage';
import { typeKorean } from './support/koreanKeyboard';
import { page, setUpEditorPage } from './support/setUpEditorPage';

setUpEditorPage();

async function showSuggestions({ hasSelection }: { hasSelection: boolean }): Promise<void> {
  await page.loadNote('- a\n- [[‸');
  await typeKorean(page, '회의');
  await page.sendMessage({ type: 'setSuggestionList', list: { isVisible: true, hasSelection } });
}

test.each([
  ['down', 'next'],
  ['up', 'previous'],
  ['tab', 'accept'],
  ['enter', 'accept'],
] as const)('the %s key sends %s to the visible list', async (keyName, action) => {
  await showSuggestions({ hasSelection: true });

  await page.pressKeys(Key[keyName]);

  expect(await page.listMessages('suggestionKey')).toEqual([{ type: 'suggestionKey', action }]);
});

test('typing continues on the same line after Return accepts a suggestion', async () => {
  await showSuggestions({ hasSelection: true });

  await page.pressKeys(Key.enter);
  await page.sendMessage({ type: 'acceptSuggestion', text: '[[회의록]]' });
  await typeKorean(page, '을');

  expect(await page.readReplica()).toBe('- a\n- [[회의록]]을');
});

test('Return starts a line when no suggestion is selected', async () => {
  await showSuggestions({ hasSelection: false });

  await page.pressKeys(Key.enter);

  expect(await page.readReplica()).toBe('- a\n- [[회의\n- ');
});

test('Return starts a line after Escape closes the list', async () => {
  await showSuggestions({ hasSelection: true });

  await page.pressKeys(Key.escape + Key.enter);

  expect(await page.readReplica()).toBe('- a\n- [[회의\n- ');
});
