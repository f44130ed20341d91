import { ChangeSet } from '@codemirror/state';
import * as fc from 'fast-check';

import { createDocument, NoteBuffer } from '@/services/notes/noteBuffer';
import { PROPERTY_SEED } from '@/test/support/propertySeed';

function editBuffer(buffer: NoteBuffer, from: number, to: number, insert: string) {
  buffer.applyChanges(ChangeSet.of({ from, to, insert }, buffer.document.length));
}

test('hides the BOM and shows every kind of line ending as LF', () => {
  expect(new NoteBuffer('\uFEFFa\r\nb\rc\nd').document.toString()).toBe('a\nb\nc\nd');
});

test.each([
  ['LF', 'a\nb', 'a\nb\nc'],
  ['CRLF', 'a\r\nb', 'a\r\nb\r\nc'],
  ['CR', 'a\rb', 'a\rb\rc'],
  ['single-line', 'a b', 'a b\nc'],
])('writes a new line break in the style of a %s file', (_name, fileText, expectedText) => {
  const buffer = new NoteBuffer(fileText);

  editBuffer(buffer, 3, 3, '\nc');

  expect(buffer.getFileText()).toBe(expectedText);
});

test('inserts at the start of a note after its BOM', () => {
  const buffer = new NoteBuffer('\uFEFFb');

  editBuffer(buffer, 0, 0, 'a');

  expect(buffer.getFileText()).toBe('\uFEFFab');
});

test('keeps mixed line endings when a deletion is undone', () => {
  const buffer = new NoteBuffer('a\nb\r\nc');

  editBuffer(buffer, 3, 4, '');
  editBuffer(buffer, 3, 3, '\n');

  expect(buffer.getFileText()).toBe('a\nb\r\nc');
});

test('the file text reads back as the edited text for any line endings', () => {
  const text = fc.string({ unit: fc.constantFrom('a', '가', '\n', '\r', '\r\n') });
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3), text));

  fc.assert(
    fc.property(text, edits, (fileText, editList) => {
      const buffer = new NoteBuffer(fileText);
      for (const [start, deleteCount, insert] of editList) {
        const from = start % (buffer.document.length + 1);
        editBuffer(buffer, from, Math.min(from + deleteCount, buffer.document.length), insert);
      }
      expect(createDocument(buffer.getFileText()).toString()).toBe(buffer.document.toString());
    }),
    { seed: PROPERTY_SEED, numRuns: 2000 },
  );
});

test('keeps later edits in position after text with a BOM is pasted at the start', () => {
  const buffer = new NoteBuffer('');
  editBuffer(buffer, 0, 0, '\uFEFFabc');
  buffer.getFileText();

  editBuffer(buffer, 1, 2, 'X');

  expect(buffer.getFileText()).toBe('\uFEFFXbc');
});
