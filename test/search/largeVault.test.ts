import { createTestVault } from '@/test/support/createTestVault';
import { createNoteTexts } from '@/test/support/noteTexts';

import { DEFAULT_SEARCH_OPTIONS } from './findPaths';

const NOTE_COUNT = 5100;

test('finds every note after an indexing run that is long enough to merge segments', async () => {
  const { search } = await createTestVault(createNoteTexts(NOTE_COUNT, '', '새찬송가'));

  const { entryIds } = await search.findNotes('찬송가', DEFAULT_SEARCH_OPTIONS);

  expect(entryIds).toHaveLength(NOTE_COUNT);
});
