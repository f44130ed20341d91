import { findLinksAndTags } from '@/services/markdown/linksAndTags';

function findLinkPaths(text: string): string[] {
  return findLinksAndTags(text).links.map((link) => link.path);
}

describe('link syntax', () => {
  test.each([
    ['[[회의록]]', { path: '회의록', subpath: '', isEmbed: false }],
    ['[[a/b|label]]', { path: 'a/b' }],
    ['[[ Note ]]', { path: 'Note' }],
    ['[[Note#A#B]]', { path: 'Note', subpath: 'A#B' }],
    ['[[Note#^id|label]]', { path: 'Note', subpath: '^id' }],
    ['[[#Heading]]', { path: '', subpath: 'Heading' }],
    ['| [[Note\\|label]] |', { path: 'Note' }],
    ['![[a.png#invert|300]]', { path: 'a.png', subpath: 'invert', isEmbed: true }],
    ['[[a ] b]]', { path: 'a ] b' }],
    ['[[[공지] 일정]]', { path: '[공지] 일정' }],
    ['[[[Note]]]', { path: 'Note' }],
    ['[[outer [[inner]] rest]]', { path: 'inner' }],
    ['%% [[Note]] %%', { path: 'Note' }],
    ['[text](Some%20note.md)', { path: 'Some note.md' }],
    ['[text](<Some note.md>)', { path: 'Some note.md' }],
    ['[text](../회의.md#결정%20사항 "title")', { path: '../회의.md', subpath: '결정 사항' }],
    ['[text](Plan(2027).md)', { path: 'Plan(2027).md' }],
    ['[text](C%23.md)', { path: 'C#.md', subpath: '' }],
    ['[text](100%ad.md)', { path: '100%ad.md' }],
    ['[`code` [b]](a.md)', { path: 'a.md' }],
    ['![alt|300](a.png)', { path: 'a.png', isEmbed: true }],
  ])('reads %s', (text, expectedLink) => {
    expect(findLinksAndTags(text).links).toMatchObject([expectedLink]);
  });

  test.each([
    '[[]]',
    '[[two\nlines]]',
    '\\[[Note]]',
    '[text](https://example.com/a.md)',
    '[text](mailto:a@example.com)',
    '[text]()',
    '[text] (a.md)',
  ])('finds no link in %j', (text) => {
    expect(findLinkPaths(text)).toEqual([]);
  });
});

describe('code', () => {
  test.each([
    ['a code span', '`[[Code]]` [[Link]]'],
    ['a code span that contains a backtick', '`` ` [[Code]] `` [[Link]]'],
    ['a code span that ends in a backslash', '`[[Code]]\\` [[Link]]'],
    ['a fenced block', '```md\n[[Code]]\n\n[[Code]]\n```\n[[Link]]'],
    ['a fenced block with CRLF', '```\r\n[[Code]]\r\n```\r\n[[Link]]'],
    ['a fenced block after a BOM', '\uFEFF```\n\n[[Code]]\n```\n[[Link]]'],
    ['a tilde fence', '~~~\n```\n[[Code]]\n~~~\n[[Link]]'],
    ['a fence around a shorter fence', '````\n```\n[[Code]]\n```\n````\n[[Link]]'],
    ['a fence in a list', '- a\n  ```\n\n  [[Code]]\n  ```\n- [[Link]]'],
    ['a fence that its quote closes', '> ```\n> [[Code]]\n\n[[Link]]'],
    ['an unclosed fence', '[[Link]]\n```\n[[Code]]'],
    ['an indented block', 'a\n\n    [[Code]]\n\n[[Link]]'],
  ])('ignores a link in %s', (_, text) => {
    expect(findLinkPaths(text)).toEqual(['Link']);
  });

  test.each([
    ['after an unmatched backtick', 'it`s [[Link]]'],
    ['between backticks of different paragraphs', '`a\n\n[[Link]] `'],
    ['between backticks of different list items', '- `a\n- [[Link]] `'],
    ['in a nested list', '- a\n\n\t- [[Link]]'],
    ['in the second paragraph of a list item', '1. a\n\n    [[Link]]'],
  ])('finds a link %s', (_, text) => {
    expect(findLinkPaths(text)).toEqual(['Link']);
  });
});

describe('front matter', () => {
  test('finds quoted links', () => {
    const text = `---\nup: "[[Home]]"\nsee:\n  - '[[Bob''s plan|plan]]'\n---\n`;

    expect(findLinkPaths(text)).toEqual(['Home', "Bob's plan"]);
  });

  test('reads unquoted brackets as a YAML list', () => {
    expect(findLinkPaths('---\nmatrix: [[1, 2]]\n---\n')).toEqual([]);
  });
});
