import { COMMAND_EDITS } from '@/editor/editing/commands';
import { breakLine } from '@/editor/editing/listContinuation';

import { applyEdit, createState } from './editorState';

const HEADER = '| a | b |\n| - | - |\n';
const NEW_TABLE = '| ‸ |  |\n| --- | --- |\n|  |  |\n';

test.each([
  ['starts a table in an empty note', '‸', NEW_TABLE],
  ['leaves a blank line after the text at the caret', 'a‸b', `ab\n\n${NEW_TABLE}`],
  ['leaves a blank line after the previous line', 'a\n‸', `a\n\n${NEW_TABLE}`],
  ['adds a row inside a table', `${HEADER}| c‸ | d |`, `${HEADER}| c | d |\n| ‸ |  |`],
])('the table command %s', (_behaviour, markedText, expectedText) => {
  expect(applyEdit(createState(markedText), COMMAND_EDITS.table)).toBe(expectedText);
});

test.each([
  ['moves to the next cell', `${HEADER}| c‸ | d |`, `${HEADER}| c | d‸ |`],
  ['moves to an empty cell', NEW_TABLE, '|  | ‸ |\n| --- | --- |\n|  |  |\n'],
  ['skips the delimiter row', '|a|b‸|\n|-|-|\n|c|d|', '|a|b|\n|-|-|\n|c‸|d|'],
  ['skips an escaped pipe', `${HEADER}| ‸[[c\\|C]] | d |`, `${HEADER}| [[c\\|C]] | d‸ |`],
  ['adds a row after the last cell', `${HEADER}| c | d‸ |`, `${HEADER}| c | d |\n| ‸ |  |`],
  ['keeps a new row in its quote', '> |a|\n> |-|\n> |b‸|', '> |a|\n> |-|\n> |b|\n> | ‸ |'],
])('indent %s', (_behaviour, markedText, expectedText) => {
  expect(applyEdit(createState(markedText), COMMAND_EDITS.indent)).toBe(expectedText);
});

test('outdent moves to the previous cell', () => {
  const state = createState(`${HEADER}| c | d‸ |`);

  expect(applyEdit(state, COMMAND_EDITS.outdent)).toBe(`${HEADER}| c‸ | d |`);
});

test.each([
  ['in a cell adds a row', `${HEADER}| c‸ | d |`, `${HEADER}| c | d |\n| ‸ |  |`],
  ['in the header adds the first row', '| a‸ | b |\n| - | - |', `${HEADER}| ‸ |  |`],
  ['on an empty last row ends the table', `${HEADER}| ‸ |  |`, `${HEADER}\n‸`],
  ['after the last pipe starts a plain line', `${HEADER}| c | d |‸`, `${HEADER}| c | d |\n‸`],
])('Return %s', (_behaviour, markedText, expectedText) => {
  expect(applyEdit(createState(markedText), breakLine)).toBe(expectedText);
});
