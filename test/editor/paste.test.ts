import { adaptPastedText } from '@/editor/editing/paste';

import { applyEdit, createState } from './editorState';

const URL_TEXT = 'https://example.com';

test.each([
  ['a URL over text makes a link', 'a «b»', URL_TEXT, `a [b](${URL_TEXT})‸`],
  ['a URL at a caret inserts it', 'a ‸', URL_TEXT, `a ${URL_TEXT}‸`],
  ['a URL over a URL replaces it', '«https://example.org»', URL_TEXT, `${URL_TEXT}‸`],
  ['a URL over a destination replaces it', '[a](«b»)', URL_TEXT, `[a](${URL_TEXT}‸)`],
  ['a URL over code replaces it', '`«a»`', URL_TEXT, `\`${URL_TEXT}‸\``],
  [
    'a URL over a property replaces it',
    '---\na: «b»\n---\n',
    URL_TEXT,
    `---\na: ${URL_TEXT}‸\n---\n`,
  ],
  ['a list after a bullet keeps one bullet', '- ‸', '- a\n- b', '- a\n- b‸'],
  ['a task after a bullet keeps its checkbox', '- ‸', '- [x] a', '- [x] a‸'],
  ['a date after a bullet keeps its year', '- ‸', '2027. 1. 9.', '- 2027. 1. 9.‸'],
  ['a dash inside an item keeps it', '- a ‸', '- b', '- a - b‸'],
])('pasting %s', (_behaviour, markedText, pastedText, expectedText) => {
  const result = applyEdit(createState(markedText), (state) =>
    state.replaceSelection(adaptPastedText(pastedText, state)),
  );

  expect(result).toBe(expectedText);
});
