import { createTestVault } from '@/test/support/createTestVault';

const NOTE_COUNT = 5100;
const OPTIONS = { titleOnly: false, exact: false, sort: 'relevance' };

test('finds every note after an indexing run that is long enough to merge segments', async () => {
  const notes = Array.from({ length: NOTE_COUNT }, (_, index) => [`${index}.md`, '새찬송가']);
  const { search } = await createTestVault(Object.fromEntries(notes));

  const { entryIds } = await search.findNotes('찬송가', OPTIONS);

  expect(entryIds).toHaveLength(NOTE_COUNT);
});
