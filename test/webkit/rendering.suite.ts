import { page, setUpEditorPage } from './support/setUpEditorPage';

setUpEditorPage();

const WIDE_ROW = `|${' 1,200,000원 |'.repeat(8)}`;
const WIDE_TABLE = `${WIDE_ROW}\n|${' - |'.repeat(8)}\n${WIDE_ROW}`;

test.each([
  ['a table', '| a | **b** |\n| - | - |\n| | [[c\\|d]] |', 'th, td', ['a', 'b', '', 'd']],
  ['a table in a quote', '> | a | b |\n> | - | - |\n> | c | d |', 'td', ['c', 'd']],
  ['a callout title', '> [!tip] Title\n> body', '.callout-title', ['Title']],
  ['a default callout title', '> [!FAQ]\n> body', '.callout-title', ['Faq']],
  ['inline math', 'a $x^2$ b', '.katex annotation', ['x^2']],
  ['block math', '$$\nx^2\n$$', '.katex-display annotation', ['\nx^2\n']],
  ['invalid math as source', '$\\frac{$', '.math-source', ['$\\frac{$']],
  [
    'front matter as chips',
    '---\naliases: [회의록, 007]\n---\n',
    '.chip',
    ['aliases · 회의록, 007'],
  ],
  ['front matter tags', '---\ntags:\n  - 회의\n---\n', '.tag', ['#회의']],
  ['invalid front matter', '---\na: [\n---\n', '.properties', ['Properties']],
])('renders %s', async (_name, text, selector, expectedTexts) => {
  await page.loadNote(text);

  expect(await page.listTexts(selector)).toEqual(expectedTexts);
});

test.each([
  '[a](https://example.com) $x$ ![[a.png]]',
  '> [!tip]- Title',
  '- [x] task',
  '| a | b |\n| - | - |',
  '$$\nx\n$$',
  '---\na: b\n---',
])('shows all of the source of %j under the caret', async (text) => {
  await page.loadNote(`${text}‸`);

  expect(await page.listTexts('.cm-line')).toEqual(text.split('\n'));
});

test.each([
  ['bullet', '- '],
  ['task', '- [ ] '],
  ['numbered item', '10. '],
  ['nested bullet', '- a\n\t- '],
  ['quote', '> '],
  ['bullet in a quote', '> - '],
])('aligns the wrapped rows of a %s with its first row', async (_name, prefix) => {
  await page.loadNote(`${prefix}*${'word '.repeat(20)}end*`);

  const [firstLeft = 0, secondLeft = 0] = await page.session.runScript<number[]>(
    "return [...document.querySelector('.emphasis').getClientRects()].map((rect) => rect.left)",
  );

  expect(Math.abs(firstLeft - secondLeft)).toBeLessThan(1.5);
});

test('scrolls a wide table inside the page margins', async () => {
  await page.loadNote(WIDE_TABLE);

  const { width: contentWidth } = await page.getBox('.cm-content');

  expect((await page.getBox('table')).width).toBeGreaterThan(contentWidth);
  expect((await page.getBox('.table-scroller')).width).toBe(contentWidth);
});

test('scrolls a wide table to the cell that is being edited', async () => {
  await page.loadNote(WIDE_TABLE.replace(/ \|$/, ' *‸a* |'));

  const { left, right } = await page.getBox('.emphasis');

  expect((await page.getBox('.table-cell')).right).toBeLessThan(0);
  expect(left).toBeGreaterThan(0);
  expect(right).toBeLessThan((await page.getBox('.cm-content')).right);
});

test('does not evaluate KaTeX for a note without a formula', async () => {
  await page.reload();

  await page.loadNote('text');

  expect(await page.session.runScript('return typeof katex')).toBe('undefined');
});

test('loads the fonts of KaTeX for the first formula', async () => {
  await page.reload();

  await page.loadNote('a $x$ b');

  const loadedFamilies = await page.session.runScript(`
    const fonts = [...(await document.fonts.ready)];
    return fonts.filter((font) => font.status === 'loaded').map((font) => font.family);
  `);
  expect(loadedFamilies).toContain('KaTeX_Math');
});

test('shows HTML as text', async () => {
  const html = '<img src="a.png" onerror="console.error(1)"><script>console.error(2)</script>';

  await page.loadNote(`${html}\n\n| a |\n| - |\n| ${html} |`);

  expect(await page.listTexts('.cm-line:first-child, td')).toEqual([html, html]);
});

test('shows an external image as a link', async () => {
  await page.loadNote(`![photo](${page.server.url}photo.png)`);

  expect(await page.listTexts('[role=link]')).toEqual(['photo']);
  expect(page.server.requestedPaths).not.toContain('/photo.png');
});

test('cannot make a network request', async () => {
  await page.session.runScript(`
    await fetch('/blocked').catch(() => {});
    await Object.assign(new Image(), { src: '/blocked' }).decode().catch(() => {});
  `);

  expect(page.server.requestedPaths).not.toContain('/blocked');
});
