import { StampedDocument } from './StampedDocument';

test.each([
  {
    edit: 'fixes a typo',
    recorded: ['Budget aproved'],
    expected: ['Budget approved @10'],
  },
  { edit: 'fixes a typo in a short Korean line', recorded: ['확졍'], expected: ['확정 @10'] },
  {
    edit: 'inserts lines',
    recorded: ['Budget', 'Venue'],
    expected: ['Title', 'Budget @10', 'Lunch', 'Venue @20'],
  },
  {
    edit: 'reorders lines',
    recorded: ['Budget', 'Venue', 'Agenda'],
    expected: ['Agenda @30', 'Budget @10', 'Venue @20'],
  },
  {
    edit: 'moves a line and fixes its typo',
    recorded: ['Budget aproved', 'Venue'],
    expected: ['Venue @20', 'Lunch', 'Budget approved @10'],
  },
  { edit: 'completes a task', recorded: ['- [ ] Go'], expected: ['- [x] Go @10'] },
  { edit: 'converts the text to NFD', recorded: ['회의'], expected: ['회의 @10'.normalize('NFD')] },
  { edit: 'replaces a line with unrelated text', recorded: ['Budget'], expected: ['Lunch menu'] },
  {
    edit: 'adds a duplicate above duplicate lines',
    recorded: ['Budget', 'Agreed', 'Venue', 'Agreed'],
    expected: ['Agreed', 'Budget @10', 'Agreed @20', 'Venue @30', 'Agreed @40'],
  },
  {
    edit: 'deletes the first of two duplicate lines',
    recorded: ['Budget', 'Agreed', 'Venue', 'Agreed'],
    expected: ['Budget @10', 'Venue @30', 'Agreed @40'],
  },
  {
    edit: 'inserts a line above consecutive duplicates',
    recorded: ['Yes', 'Yes', 'Yes'],
    expected: ['Vote', 'Yes @10', 'Yes @20', 'Yes @30'],
  },
  {
    edit: 'inserts a line between consecutive duplicates',
    recorded: ['Yes', 'Yes', 'Yes'],
    expected: ['Yes @10', 'No', 'Yes @20', 'Yes @30'],
  },
])('stamps stay correct when another app $edit', ({ recorded, expected }) => {
  const editedLines = expected.map((line) => line.replace(/ @\d+$/, ''));

  const note = StampedDocument.createRecorded(recorded).reopenAs(editedLines);

  expect(note.listLines()).toEqual(expected);
});

test('stamps survive the addition of a BOM and CRLF line endings', () => {
  const note = StampedDocument.createRecorded(['Budget', 'Venue']);

  const reopenedNote = note.reopenAs(['\uFEFFBudget\r', 'Venue']);

  expect(reopenedNote.listLines()).toEqual(['Budget @10', 'Venue @20']);
});

test('a stamp is kept while its line is missing from an outdated copy of the note', () => {
  const outdatedNote = StampedDocument.createRecorded(['Budget', 'Venue']).reopenAs(['Budget']);

  const syncedNote = outdatedNote.reopenAs(['Budget', 'Venue']);

  expect(syncedNote.listLines()).toEqual(['Budget @10', 'Venue @20']);
});
