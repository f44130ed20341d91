import { createPreview, stripMarkdown } from '@/services/markdown/plainText';

describe('stripMarkdown', () => {
  test.each([
    ['## Heading', 'Heading'],
    ['One\r---\r\n- two', 'One two'],
    ['**마크다운(Markdown)**의 *장점*', '마크다운(Markdown)의 장점'],
    ['_a_ __b__ ~~c~~ ==d==', 'a b c d'],
    ['- [x] Done\n1. First', 'Done First'],
    ['> [!tip]- Title\n> Body', 'Title Body'],
    ['[[Note]], [[a/b|label]], [[Note#Part]]', 'Note, label, Note › Part'],
    ['[**site**](https://example.com) [note](a.md)', 'site note'],
    ['![[a.png|300]] ![alt](a.png) text', 'text'],
    ['[![badge](https://example.com/a.svg)](https://example.com) text', 'text'],
    ['`a * __b__ <c>`', 'a * __b__ <c>'],
    ['| a | b |\n|---|:-:|\n| 1 | 2 |', 'a b 1 2'],
    ['<b>bold</b> text[^1] ^block-1', 'bold text'],
    ['\\*literal\\*', '*literal*'],
  ])('reduces %j', (markdown, expectedText) => {
    expect(stripMarkdown(markdown)).toBe(expectedText);
  });

  test.each(['snake_case_name', '2 * 3 == 6', 'a < b > c', '#tag_a', '-5°C'])(
    'keeps %j',
    (text) => {
      expect(stripMarkdown(text)).toBe(text);
    },
  );
});

describe('createPreview', () => {
  test.each([
    ['front matter', '---\ntags: [a]\n---\nText'],
    ['headings', '# Old title\n## Decisions\nText'],
    ['later blocks', 'Text\n\n- item'],
    ['code', '```js\nlet a;\n```\nText'],
    ['comments', '%%\nprivate\n\nlines\n%%\n<!-- hidden -->Text'],
    ['math', '$$\n\\frac{a}{b}\n$$\n\nText'],
  ])('skips %s', (_, text) => {
    expect(createPreview(text, 'Plan')).toBe('Text');
  });

  test('uses a heading other than the title when there is no prose', () => {
    expect(createPreview('# PLAN\n## Agenda', 'Plan')).toBe('Agenda');
  });

  test('does not cut an emoji in half', () => {
    expect(createPreview(`a${'😀'.repeat(100)}`, 'Plan')).toBe(`a${'😀'.repeat(44)}…`);
  });
});
