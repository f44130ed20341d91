import * as fc from 'fast-check';

import { PROPERTY_SEED } from '@/test/support/propertySeed';

import { StampedDocument } from './StampedDocument';

describe('during a recording', () => {
  test('stamps a line with the time of its first character', () => {
    const note = new StampedDocument();

    note.typeText('Bud', 5);
    note.typeText('get', 9);

    expect(note.listLines()).toEqual(['Budget @5']);
  });

  test.each(['- ', '- [ ] ', '2. ', '> ', '## ', '\t'])('waits for content after %j', (marker) => {
    const note = new StampedDocument();

    note.typeText(marker, 5);
    note.typeText('Budget', 40);

    expect(note.listLines()).toEqual([`${marker}Budget @40`]);
  });

  test.each(['#tag', '**bold**', '[[link]]', '-5 degrees'])('stamps the line %j', (line) => {
    const note = new StampedDocument();

    note.typeText(line, 5);

    expect(note.listLines()).toEqual([`${line} @5`]);
  });

  test('does not stamp an older line that is extended', () => {
    const note = new StampedDocument('Agenda');

    note.typeText(' for today', 5);

    expect(note.listLines()).toEqual(['Agenda for today']);
  });

  test('does not stamp the halves of an older line that is split', () => {
    const note = new StampedDocument('Agenda today');

    note.replaceText(' ', '\n', 5);

    expect(note.listLines()).toEqual(['Agenda', 'today']);
  });

  test('stamps an erased line anew when it is written again', () => {
    const note = new StampedDocument();
    note.typeText('Draft', 5);

    note.replaceText('Draft', '', 6);
    note.typeText('Decision', 300);

    expect(note.listLines()).toEqual(['Decision @300']);
  });

  test('stamps only the first 50 lines of a paste', () => {
    const note = new StampedDocument();

    note.applyEdit({ from: 0, insert: 'Pasted\n'.repeat(10_000) }, 5);

    expect(note.listLines().lastIndexOf('Pasted @5')).toBe(49);
  });

  test('keeps the time of a line that is cut and pasted', () => {
    const note = new StampedDocument('Agenda\n');
    note.typeText('Budget\n', 5);

    note.replaceText('Budget\n', '', 60);
    note.applyEdit({ from: 0, insert: 'Budget\n' }, 61);

    expect(note.listLines()).toEqual(['Budget @5', 'Agenda', '']);
  });
});

describe('after a recording', () => {
  test('does not stamp a new line', () => {
    const note = StampedDocument.createRecorded(['Budget']);

    note.typeText('\nVenue');

    expect(note.listLines()).toEqual(['Budget @10', 'Venue']);
  });

  test('keeps a stamp when autocorrection replaces the whole line', () => {
    const note = StampedDocument.createRecorded(['Bugdet']);

    note.replaceText('Bugdet', 'Budget');

    expect(note.listLines()).toEqual(['Budget @10']);
  });

  test('keeps a stamp when the Korean keyboard deletes and reinserts the only syllable', () => {
    const note = StampedDocument.createRecorded(['가']);

    note.replaceText('가', '');
    note.typeText('간');

    expect(note.listLines()).toEqual(['간 @10']);
  });

  test('moves a stamp with its content when a bullet is inserted before it', () => {
    const note = StampedDocument.createRecorded(['- Budget']);

    note.applyEdit({ from: 2, insert: '\n- ' });

    expect(note.listLines()).toEqual(['- ', '- Budget @10']);
  });

  test('does not pass the stamp of a deleted line to the next line', () => {
    const note = StampedDocument.createRecorded(['Budget']);
    note.typeText('\nVenue');

    note.replaceText('Budget\n', '');

    expect(note.listLines()).toEqual(['Venue']);
  });

  test('keeps the upper stamp when two lines are joined', () => {
    const note = StampedDocument.createRecorded(['Budget', 'Venue']);

    note.replaceText('\n', ' ');

    expect(note.listLines()).toEqual(['Budget Venue @10']);
  });

  test('restores the stamps when deleting everything is undone', () => {
    const note = StampedDocument.createRecorded(['Budget', 'Venue']);

    note.replaceText('Budget\nVenue', '');
    note.applyEdit({ from: 0, insert: 'Budget\nVenue' });

    expect(note.listLines()).toEqual(['Budget @10', 'Venue @20']);
  });

  test('follows two lines that one edit swaps', () => {
    const note = StampedDocument.createRecorded(['Budget', 'Venue']);

    note.applyEdit([
      { from: 0, to: 7 },
      { from: 12, insert: '\nBudget' },
    ]);

    expect(note.listLines()).toEqual(['Venue @20', 'Budget @10']);
  });

  test('does not stamp a pasted copy of a stamped line', () => {
    const note = StampedDocument.createRecorded(['Budget']);

    note.applyEdit({ from: 0, insert: 'Budget\n' });

    expect(note.listLines()).toEqual(['Budget', 'Budget @10']);
  });
});

test('saving and reopening preserves the stamps after any sequence of edits', () => {
  const editArbitrary = fc.record({
    start: fc.nat(),
    deletedLength: fc.nat(4),
    insert: fc.constantFrom('', 'a', '가', 'ab', '\n', '\n- ', 'ab\nab', ' '),
  });
  const stripStamps = (note: StampedDocument) =>
    note.listLines().map((line) => line.replace(/ @\d+/g, ''));

  const property = fc.property(fc.array(editArbitrary, { minLength: 20 }), (edits) => {
    const note = new StampedDocument();
    edits.forEach(({ start, deletedLength, insert }, index) => {
      const { length } = stripStamps(note).join('\n');
      const from = start % (length + 1);
      note.applyEdit({ from, to: Math.min(length, from + deletedLength), insert }, index);
    });

    expect(note.reopenAs(stripStamps(note)).listLines()).toEqual(note.listLines());
  });

  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
});
