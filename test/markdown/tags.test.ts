import { findLinksAndTags } from '@/services/markdown/linksAndTags';

test.each([
  ['#회의', ['회의']],
  ['see #inbox/later, then #a_b-c.', ['inbox/later', 'a_b-c']],
  ['#y2027 #2027년', ['y2027', '2027년']],
  ['#📚 #👩‍💻', ['📚', '👩‍💻']],
  ['## Heading #draft', ['draft']],
  ['- [ ] call #todo\r\n', ['todo']],
])('finds the tags in %j', (text, expectedTags) => {
  expect(findLinksAndTags(text).tags).toEqual(expectedTags);
});

test.each([
  '# Heading',
  '#2027',
  'C#sharp',
  '\\#escaped',
  'https://example.com/#anchor',
  '[[Note #Heading]]',
  '[text](#anchor)',
  '` #code`',
  '```\n#include\n```',
  '---\nsummary: see #draft\n---',
])('finds no tag in %j', (text) => {
  expect(findLinksAndTags(text).tags).toEqual([]);
});
