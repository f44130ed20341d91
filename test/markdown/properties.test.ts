import { parseProperties } from '@/services/markdown/properties';

function parseYaml(yaml: string) {
  return parseProperties(`---\n${yaml}\n---\nbody`);
}

describe('aliases', () => {
  test.each([
    ['aliases: [회의록, Minutes]', ['회의록', 'Minutes']],
    ['aliases:\n  - 회의록\n  - "Smith, J."', ['회의록', 'Smith, J.']],
    ['aliases: 회의록', ['회의록']],
    ['aliases: 회의록, Minutes', ['회의록', 'Minutes']],
    ['alias: Minutes', ['Minutes']],
    ['Aliases: Minutes', ['Minutes']],
    ['aliases: [007, 2027-01-09, true]', ['007', '2027-01-09', 'true']],
    ['{"aliases": ["Minutes"]}', ['Minutes']],
    ['aliases:', []],
    ['aliases: null', []],
    ['aliases:\n  -\n  - { a: b }', []],
  ])('reads %j', (yaml, expectedAliases) => {
    expect(parseYaml(yaml).aliases).toEqual(expectedAliases);
  });

  test('reads front matter after a BOM, with CRLF and no final newline', () => {
    expect(parseProperties('\uFEFF---\r\naliases: [회의록]\r\n---').aliases).toEqual(['회의록']);
  });

  test.each([
    ['invalid YAML', '---\naliases: [a\n---'],
    ['deeply nested YAML', `---\naliases: ${'['.repeat(10_000)}\n---`],
    ['unclosed front matter', '---\naliases: [a]\n'],
    ['a block that is not at the start', '\n---\naliases: [a]\n---'],
  ])('ignores %s', (_, text) => {
    expect(parseProperties(text).aliases).toEqual([]);
  });
});

test.each([
  ['tags: [회의, inbox/later]', ['회의', 'inbox/later']],
  ['tags:\n  - "#draft"', ['draft']],
  ['tag: a, b c', ['a', 'b', 'c']],
  ['tags: [2027, two words]', []],
])('reads the tags of %j', (yaml, expectedTags) => {
  expect(parseYaml(yaml).tags).toEqual(expectedTags);
});
