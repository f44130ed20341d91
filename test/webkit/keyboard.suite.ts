import { Random } from '@/bench/support/random';

import { Key } from './support/EditorPage';
import { page, setUpEditorPage } from './support/setUpEditorPage';

setUpEditorPage();

const TABLE = '| a | b |\n| - | - |\n| c | d |';

function pressShortcut(init: { key: string; code: string; shiftKey?: boolean }): Promise<void> {
  const script = `document.activeElement.dispatchEvent(new KeyboardEvent('keydown', arguments[0]))`;
  return page.session.runScript(script, { ...init, metaKey: true, cancelable: true });
}

test.each([
  ['at the end of a line', 'a‸', 'a\nx'],
  ['inside a line', 'a‸b', 'a\nxb'],
  ['in an empty note', '‸', '\nx'],
  ['on an empty line', 'a\n‸\nb', 'a\n\nx\nb'],
  ['over a selection', 'a«b\nc»d', 'a\nxd'],
  ['after bold text', '**a**‸', '**a**\nx'],
  ['after a completed task', '- [x] a‸', '- [x] a\n- [ ] x'],
  ['on an empty item', '- a\n- ‸', '- a\nx'],
  ['before a bullet', '‸- a', '\nx- a'],
  ['after the last table cell', `${TABLE}‸`, `${TABLE}\nx`],
  ['above a table', `# a‸\n${TABLE}`, `# a\nx\n${TABLE}`],
])('Return %s', async (_location, markedText, expectedText) => {
  await page.loadNote(markedText);

  await page.pressKeys(`${Key.enter}x`);

  expect(await page.readReplica()).toBe(expectedText);
});

test.each([
  ['under a table', `# a\n${TABLE}\n‸\nb`, `# a\n${TABLE}\nb`],
  ['under collapsed front matter', '---\na: b\n---\n‸b', '---\na: b\n---\nb'],
  ['under an embed', '![[a.png]]\n‸b', '![[a.png]]b'],
  ['under a folded callout', '> [!note]-\n> a\n‸', '> [!note]-\n> a'],
  ['at the start of a table cell', '|a|b|\n|-|-|\n|c|‸d|', '|a|b|\n|-|-|\n|cd|'],
  ['at the end of a table cell', '|a|b|\n|-|-|\n|c‸|d|', '|a|b|\n|-|-|\n||d|'],
  ['after a bullet', '- ‸a', '-a'],
  ['after a checkbox', '- [ ] ‸a', '- [ ]a'],
  ['after indentation', '- a\n\t‸- b', '- a\n- b'],
  ['after an emoji', 'a👩‍💻‸', 'a'],
  ['at the start of the note', '‸a', 'a'],
])('Backspace %s removes at most one character', async (_location, markedText, expectedText) => {
  await page.loadNote(markedText);

  await page.pressKeys(Key.backspace);

  expect(await page.readReplica()).toBe(expectedText);
});

test.each([
  ['a table', TABLE],
  ['front matter', '---\na: b\n---'],
])('Backspace on the only line of text keeps %s above it', async (_name, block) => {
  await page.loadNote(`${block}\n‸`);

  await page.pressKeys(`#${Key.backspace.repeat(2)}`);

  expect(await page.readReplica()).toBe(block);
});

test('Delete keeps the hidden destination of a link on the next line', async () => {
  await page.loadNote('a‸\n[b](c.md)');

  await page.pressKeys(Key.delete);

  expect(await page.readReplica()).toBe('a[b](c.md)');
});

test.each([
  ['Backspace', Key.backspace, 'az'],
  ['typing', 'x', 'axz'],
])('%s replaces a selection that extends beyond the viewport', async (_name, key, expectedText) => {
  await page.loadNote(`a«${`\n\n${TABLE}\n\n[b](c.md)`.repeat(500)}»z`);

  await page.pressKeys(key);

  expect(await page.readReplica()).toBe(expectedText);
});

test('Return keeps an autocorrection that arrives in the same DOM change', async () => {
  await page.loadNote('- teh‸');

  await page.session.runScript(`
    const { focusNode, focusOffset } = getSelection();
    focusNode.replaceData(focusOffset - 2, 2, 'he');
    getSelection().collapse(focusNode, focusOffset);
    document.execCommand('insertLineBreak');
    await waitForFrame();
  `);

  expect(await page.readReplica()).toBe('- the\n- ');
});

test.each([
  ['down', `a\n‸\n${TABLE}\n\nb`, Key.down],
  ['up', `a\n\n${TABLE}\n‸\nb`, Key.up],
])('the %s arrow enters a table', async (_direction, markedText, key) => {
  await page.loadNote(markedText);

  await page.pressKeys(key);

  expect(await page.listTexts('.table-row')).toEqual(TABLE.split('\n'));
});

test.each([
  [{ key: 'b', code: 'KeyB' }, '**a**'],
  [{ key: 'ㅠ', code: 'KeyB' }, '**a**'],
  [{ key: 'ㅑ', code: 'KeyI' }, '*a*'],
  [{ key: 'ㅏ', code: 'KeyK' }, '[[a]]'],
])('Command with %j formats the selection', async (init, expectedText) => {
  await page.loadNote('«a»');

  await pressShortcut(init);

  expect(await page.readReplica()).toBe(expectedText);
});

test('passes Command-F to the host under a Korean layout', async () => {
  await page.loadNote('‸');

  await pressShortcut({ key: 'ㄹ', code: 'KeyF' });

  expect(await page.listMessages('shortcut')).toEqual([{ type: 'shortcut', key: 'f' }]);
});

test('pastes CRLF text as LF', async () => {
  await page.loadNote('‸');

  await page.session.runScript(`
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', 'a\\r\\nb');
    document.activeElement.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  `);

  expect(await page.readReplica()).toBe('a\nb');
});

test.each([1, 2, 3])(
  'random keys anywhere edit exactly as in plain text (seed %i)',
  async (seed) => {
    const random = new Random(seed);
    const note = `---\na: b\n---\n# H **b**\n- [ ] t\n\t- [l](u.md)\n> [!tip]- c\n> $x$\n\n${TABLE}\n\n![[e]]\n---\n\`\`\`js\n1\n\`\`\``;
    for (let round = 0; round < 8; round++) {
      const position = random.nextInteger(0, note.length);
      const keys = Array.from({ length: 6 }, () =>
        random.nextBoolean(0.5) ? Key.backspace : random.pickItem([...'a -[]`=']),
      );
      await page.loadNote(`${note.slice(0, position)}‸${note.slice(position)}`);

      await page.pressKeys(keys.join(''));

      const expectedStart = keys.reduce(
        (text, key) => (key === Key.backspace ? text.slice(0, -1) : text + key),
        note.slice(0, position),
      );
      expect(await page.readReplica()).toBe(expectedStart + note.slice(position));
    }
  },
);
