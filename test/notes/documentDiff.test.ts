import * as fc from 'fast-check';

import { diffDocuments, findChangedRange } from '@/services/notes/documentDiff';
import { createDocument } from '@/services/notes/noteBuffer';
import { PROPERTY_SEED } from '@/test/support/propertySeed';

test('the changes turn the old text into the new text', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '한', '😀', '😁', '\n', '\n\n') });

  fc.assert(
    fc.property(text, text, (oldText, newText) => {
      const oldDocument = createDocument(oldText);
      const changes = diffDocuments(oldDocument, createDocument(newText));
      expect(changes.apply(oldDocument).toString()).toBe(newText);
    }),
    { seed: PROPERTY_SEED, numRuns: 2000 },
  );
});

test('leaves a line between two changed lines untouched', () => {
  const changes = diffDocuments(createDocument('a\nmiddle\nb'), createDocument('A\nmiddle\nB'));

  expect(changes.touchesRange(2, 8)).toBe(false);
});

test('replaces a whole emoji rather than half of its surrogate pair', () => {
  expect(findChangedRange('a😀b', 'a😁b')).toEqual({ from: 1, to: 3, insert: '😁' });
});

test('handles changes at both ends of 200,000 identical lines', () => {
  const oldDocument = createDocument(`a${'\n'.repeat(200_000)}b`);
  const newDocument = createDocument(`A${'\n'.repeat(200_000)}B`);

  expect(diffDocuments(oldDocument, newDocument).apply(oldDocument).eq(newDocument)).toBe(true);
});
