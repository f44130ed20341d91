import { acceptSuggestion } from '@/editor/editing/suggestions';

import { applyEdit, createState } from './editorState';

function typeAndAccept(markedText: string, typedText: string, suggestion: string): string {
  const initialState = createState(markedText);
  const { state } = initialState.update(initialState.replaceSelection(typedText), {
    userEvent: 'input.type',
  });
  return applyEdit(state, () => acceptSuggestion(state, suggestion));
}

test.each([
  ['an unclosed link', 'a ‸ b', 'a [[A|b]]‸ b'],
  ['a link with closing brackets', '‸의]] b', '[[A|b]]‸ b'],
  ['a link before another link', '‸ [[c]]', '[[A|b]]‸ [[c]]'],
  ['an embed', '!‸', '![[A|b]]‸'],
  ['a link in a table', '| a |\n| - |\n| ‸ |', '| a |\n| - |\n| [[A\\|b]]‸ |'],
  ['a link in front matter', '---\na: ‸\n---\n', '---\na: "[[A|b]]"‸\n---\n'],
  ['a quoted link in front matter', '---\na: "‸"\n---\n', '---\na: "[[A|b]]‸"\n---\n'],
])('completes %s', (_name, markedText, expectedText) => {
  expect(typeAndAccept(markedText, '[[회', '[[A|b]]')).toBe(expectedText);
});

test.each([
  ['a ‸', 'a #회의 ‸'],
  ['‸ b', '#회의 ‸b'],
])('completes a tag in %j with one space after it', (markedText, expectedText) => {
  expect(typeAndAccept(markedText, '#회', '#회의')).toBe(expectedText);
});

test.each([
  ['in inline code', '`‸`', '[[a'],
  ['in a code block', '```\n‸\n```', '#a'],
  ['after a closed link', '‸', '[[a]]'],
  ['in display text', '‸', '[[a|b'],
  ['for a heading marker', '‸', '#'],
  ['for a # inside a word', 'C‸', '#a'],
])('has nothing to complete %s', (_location, markedText, typedText) => {
  expect(typeAndAccept(markedText, typedText, 'x')).toBe(markedText.replace('‸', `${typedText}‸`));
});
