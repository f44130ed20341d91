import { parseEntryName } from '@/services/fileOperations/entryNames';

test.each([
  ['', 'empty'],
  ['   ', 'empty'],
  ['.md', 'empty'],
  ['왜?', 'forbiddenCharacter'],
  ['회의 10:30', 'forbiddenCharacter'],
  ...[...'/\\*"<>|#^[]\0\n', '%%', '\ud800'].map((text) => [`a${text}b`, 'forbiddenCharacter']),
  ['.hidden', 'leadingPeriod'],
  ['..', 'leadingPeriod'],
  ['CON', 'reserved'],
  ['lpt1.draft', 'reserved'],
  ['한'.repeat(28), 'tooLong'],
  ['a'.repeat(249), 'tooLong'],
])('rejects the note name %j as %s', (typedName, expectedCode) => {
  expect(() => parseEntryName(typedName, '.md')).toThrow(
    expect.objectContaining({ code: expectedCode }),
  );
});

test('rejects a directory name that ends with a period', () => {
  expect(() => parseEntryName('Drafts.', '')).toThrow(
    expect.objectContaining({ code: 'trailingPeriod' }),
  );
});

test.each([
  ['  Plan ', 'Plan.md'],
  ['Plan.MD', 'Plan.md'],
  ['Node.js', 'Node.js.md'],
  ['Console', 'Console.md'],
  ['100% (2027) 🙂', '100% (2027) 🙂.md'],
  ['회의'.normalize('NFD'), '회의.md'],
  ['한'.repeat(27), `${'한'.repeat(27)}.md`],
])('converts the typed name %j to %j', (typedName, expectedName) => {
  expect(parseEntryName(typedName, '.md')).toBe(expectedName);
});
