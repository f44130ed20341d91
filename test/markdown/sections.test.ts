import { findSubpathRange, listHeadings } from '@/services/markdown/sections';

function getSubpathText(text: string, subpath: string): string | null {
  const range = findSubpathRange(text, subpath);
  return range && text.slice(range.from, range.to).trim();
}

describe('listHeadings', () => {
  test('lists the level and plain text of each heading', () => {
    expect(listHeadings('# **One**\ntext\n\nTwo\n---\n### [[Three]] ###')).toMatchObject([
      { level: 1, text: 'One' },
      { level: 2, text: 'Two' },
      { level: 3, text: 'Three' },
    ]);
  });

  test('ignores comments in front matter and code', () => {
    expect(listHeadings('---\n# comment\n---\n```sh\n# comment\n```')).toEqual([]);
  });
});

describe('heading subpaths', () => {
  const text = '# A\n## Notes\none\n# B\n## Notes\ntwo\n### Deep\nthree\n## Q&A: 결정\nfour';

  test.each([
    ['A', '# A\n## Notes\none'],
    ['notes', '## Notes\none'],
    ['B#Notes', '## Notes\ntwo\n### Deep\nthree'],
    ['Q A 결정', '## Q&A: 결정\nfour'],
    ['q-a-결정'.normalize('NFD'), '## Q&A: 결정\nfour'],
    ['A#Deep', null],
    ['Missing', null],
  ])('finds the section for %s', (subpath, expectedText) => {
    expect(getSubpathText(text, subpath)).toBe(expectedText);
  });

  test('an empty subpath is the body without front matter', () => {
    expect(getSubpathText('---\na: b\n---\nBody', '')).toBe('Body');
  });
});

describe('block subpaths', () => {
  test.each([
    ['a paragraph', 'a\n\nb\nc ^id\n\nd', 'b\nc'],
    ['a list item', '- a\n- b ^id\n- c', '- b'],
    ['a whole list', 'intro\n\n- a\n- b\n\n^id\n', '- a\n- b'],
    ['a table', 'intro\n\n| a |\n|---|\n\n^id', '| a |\n|---|'],
    ['a callout directly above the identifier', '> [!tip]\n> a\n^id', '> [!tip]\n> a'],
  ])('finds %s', (_, text, expectedText) => {
    expect(getSubpathText(text, '^id')).toBe(expectedText);
  });

  test.each(['x^id', 'a ^id2', '```\na ^id\n```'])('finds no block in %j', (text) => {
    expect(getSubpathText(text, '^id')).toBeNull();
  });
});
