import { page, setUpEditorPage } from './support/setUpEditorPage';

setUpEditorPage();

function createOpenLink(path: string, subpath = '') {
  return { type: 'openLink', link: { path, subpath, sourcePath: null } } as const;
}

/** WebKitGTK has no touch input. Returns whether the page cancelled the end of the touch. */
function dispatchTouch(selector: string, distancePx: number): Promise<boolean> {
  const script = `
    const [selector, distancePx] = arguments;
    const dispatchTouchEvent = (type, clientY) => {
      const touches = [{ clientX: 0, clientY }];
      const event = new Event(type, { bubbles: true, cancelable: true });
      Object.assign(event, { touches, changedTouches: touches, targetTouches: touches });
      return document.querySelector(selector).dispatchEvent(event);
    };
    dispatchTouchEvent('touchstart', 0);
    return !dispatchTouchEvent('touchend', distancePx);
  `;
  return page.session.runScript(script, selector, distancePx);
}

describe('a checkbox', () => {
  test.each([
    ['- [ ] a', '- [x] a'],
    ['> 1. [x] a', '> 1. [ ] a'],
    ['* [?] a', '* [ ] a'],
  ])('toggles %j', async (text, expectedText) => {
    await page.loadNote(text);

    await page.click('[role=checkbox]');

    expect(await page.readReplica()).toBe(expectedText);
  });

  test('does not take the focus', async () => {
    await page.loadNote('- [ ] a');

    await page.click('[role=checkbox]');

    expect(await page.isFocused()).toBe(false);
  });

  test('cancels the touch that toggles it, so that the keyboard stays down', async () => {
    await page.loadNote('- [ ] a');

    expect(await dispatchTouch('[role=checkbox]', 2)).toBe(true);
    expect(await page.readReplica()).toBe('- [x] a');
  });

  test('ignores a touch that scrolls', async () => {
    await page.loadNote('- [ ] a');

    await dispatchTouch('[role=checkbox]', 40);

    expect(await page.readReplica()).toBe('- [ ] a');
  });

  test('stays as it is in a read-only note', async () => {
    await page.loadNote('- [ ] a', { isReadOnly: true });

    await page.click('[role=checkbox]');

    expect(await page.readReplica()).toBe('- [ ] a');
  });
});

test.each([
  ['[[회의/예산#결정|보기]]', createOpenLink('회의/예산', '결정')],
  ['[[#^id]]', createOpenLink('', '^id')],
  ['[a](../My%20note.md#Part)', createOpenLink('../My note.md', 'Part')],
  ['| a |\n| - |\n| [[test\\|T]] |', createOpenLink('test')],
  ['---\ncover: "[[a.png]]"\n---\n', createOpenLink('a.png')],
  ['[a](https://example.com/a)', { type: 'openUrl', url: 'https://example.com/a' }],
  ['www.example.com', { type: 'openUrl', url: 'https://www.example.com' }],
  ['me@example.com', { type: 'openUrl', url: 'mailto:me@example.com' }],
  ['[a](things:add)', { type: 'openUrl', url: 'things:add' }],
  ['a #회의/1월', { type: 'openTag', tag: '회의/1월' }],
] as const)('reports a tap on the link in %j', async (text, expectedMessage) => {
  await page.loadNote(text);

  await page.click('[role=link]');

  expect(await page.listMessages(expectedMessage.type)).toEqual([expectedMessage]);
});

test.each([
  ['plain text', 'a\n\nb', '.cm-line:last-child', 'a\n\nbx'],
  [
    'a table cell',
    'a\n\n| b | c |\n| - | - |\n| d | e |',
    'td + td',
    'a\n\n| b | c |\n| - | - |\n| d | ex |',
  ],
  [
    'an empty table cell',
    '| b | c |\n| - | - |\n|  | e |',
    'td',
    '| b | c |\n| - | - |\n| x | e |',
  ],
  ['a formula', 'a $b$', '.math', 'a $bx$'],
])('a tap on %s puts the caret there', async (_name, text, selector, expectedText) => {
  await page.loadNote(text);

  await page.click(selector);
  await page.pressKeys('x');

  expect(await page.readReplica()).toBe(expectedText);
});

test('expands front matter to its source', async () => {
  await page.loadNote('---\na: b\n---\nbody');

  await page.click('[aria-expanded=false]');

  expect(await page.listTexts('.cm-line')).toEqual(['---', 'a: b', '---', 'body']);
});

test('collapses front matter that holds the caret', async () => {
  await page.loadNote('---\na: b‸\n---\nbody');

  await page.click('[aria-expanded=true]');

  expect(await page.listTexts('.cm-line')).toEqual(['body']);
});

test.each([
  ['unfolds', '-', ['**body**']],
  ['folds', '+', []],
])('%s a callout without changing the note', async (_name, sign, expectedTexts) => {
  await page.loadNote(`> [!note]${sign}\n> **body**`);

  await page.click('[aria-expanded]');

  expect(await page.listTexts('.strong')).toEqual(expectedTexts);
  expect(await page.listMessages('change')).toEqual([]);
});

test('a footnote reference leads to its definition', async () => {
  await page.loadNote(`a[^1]${'\n\ntext'.repeat(200)}\n\n[^1]: note`);

  await page.click('[role=link]');

  expect(await page.listTexts('.revealed-line')).toEqual(['[^1]: note']);
});
