import { Key } from './support/EditorPage';
import { rewriteSyllables, typeKorean } from './support/koreanKeyboard';
import { page, setUpEditorPage } from './support/setUpEditorPage';

setUpEditorPage();

test.each([
  ['an empty note', '‸'],
  ['the start of a word', '‸하늘'],
  ['an empty line between paragraphs', 'a\n‸\nb'],
  ['a heading', '## ‸'],
  ['empty bold text', '**‸**'],
  ['the start of bold text', 'a **‸하늘** b'],
  ['the end of bold text', '**아주 ‸**색'],
  ['the text after bold text', '**아주**‸'],
  ['a bullet', '- ‸'],
  ['a nested numbered item', '1. a\n\t1. ‸'],
  ['a task', '- [ ] ‸\n- [x] b'],
  ['a quote', '> ‸'],
  ['a callout', '> [!note]\n> ‸'],
  ['an empty table cell', '| a | b |\n| - | - |\n| ‸ | d |'],
  ['the edge of a table cell', '|a|b|\n|-|-|\n|c‸|d|'],
  ['the last table cell', '| a | b |\n| - | - |\n| c |‸|'],
  ['the line under a table', '| a | b |\n| - | - |\n‸'],
  ['an empty wiki link', '[[‸]]'],
  ['an unclosed wiki link', 'see [[‸'],
  ['the text of a Markdown link', '[‸](a.md)'],
  ['a tag', 'a #‸'],
  ['a code block', '```js\n‸\n```'],
  ['the line under front matter', '---\na: b\n---\n‸'],
  ['the line under an embed', '![[a.png]]\n‸'],
])('types exact syllables into %s', async (_location, markedText) => {
  await page.loadNote(markedText);

  await typeKorean(page, '파란');

  expect(await page.readReplica()).toBe(markedText.replace('‸', '파란'));
});

test('keeps the last syllable on its line when Return follows it', async () => {
  await page.loadNote('- ‸');

  await typeKorean(page, '안녕하세요');
  await page.pressKeys(Key.enter);
  await typeKorean(page, '네');

  expect(await page.readReplica()).toBe('- 안녕하세요\n- 네');
});

test('follows the 10-key layout, which rewrites two characters at once', async () => {
  await page.loadNote('- **‸**');

  await rewriteSyllables(page, 0, 'ㄴ');
  await rewriteSyllables(page, 0, 'ㆍ');
  await rewriteSyllables(page, 2, '너');

  expect(await page.readReplica()).toBe('- **너**');
});

describe('when the keyboard edits the text only after CodeMirror has replayed the key', () => {
  /** On iOS, CodeMirror dispatches a second, synthetic `keydown` 50 ms after the first. */
  function pressUntilReplayed(key: string, keyCode: number): Promise<void> {
    const script = `
      const [key, keyCode] = arguments;
      document.activeElement.dispatchEvent(new KeyboardEvent('keydown', { key, keyCode }));
      await new Promise((resolve) => document.activeElement.addEventListener('keyup', resolve));
    `;
    return page.session.runScript(script, key, keyCode);
  }

  test('Backspace removes one jamo', async () => {
    await page.loadNote('한글‸');

    await pressUntilReplayed('Backspace', 8);
    await rewriteSyllables(page, 1, '그');

    expect(await page.readReplica()).toBe('한그');
  });

  test('Return applies once', async () => {
    await page.loadNote('- 한글‸');

    await pressUntilReplayed('Enter', 13);
    await page.session.runScript("document.execCommand('insertLineBreak'); await waitForFrame();");

    expect(await page.readReplica()).toBe('- 한글\n- ');
  });
});

test.each([
  ['link', '[[‸'],
  ['tag', 'a #‸'],
])('keeps %s suggestions open while a syllable is rewritten', async (kind, markedText) => {
  await page.loadNote(markedText);

  await typeKorean(page, '회');

  const queries = (await page.listMessages('suggestionQuery')).map(({ query }) => query);
  const expectedQueries = ['ㅎ', '', '호', '', '회'].map((text) => ({ kind, text }));
  expect(queries.slice(-expectedQueries.length)).toEqual(expectedQueries);
});

test('types a particle after a suggestion that was accepted mid-word', async () => {
  await page.loadNote('[[‸');
  await typeKorean(page, '회의');

  await page.sendMessage({ type: 'acceptSuggestion', text: '[[1월 기획 회의|회의록]]' });
  await typeKorean(page, '을');

  expect(await page.readReplica()).toBe('[[1월 기획 회의|회의록]]을');
});

test('keeps a syllable whole when its line is stamped in the middle of it', async () => {
  await page.loadNote('‸');
  await rewriteSyllables(page, 0, 'ㄱ');
  const stamps = [{ id: 'a', position: 0, label: '0:01' }];

  await page.sendMessage({ type: 'setStamps', version: 1, stamps, isSeekable: false });
  await rewriteSyllables(page, 1, '가');

  expect(await page.readReplica()).toBe('가');
});
