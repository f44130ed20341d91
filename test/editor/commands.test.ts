import { COMMAND_EDITS, insertBlock, listActiveFormats } from '@/editor/editing/commands';

import { applyEdit, createState } from './editorState';

test.each([
  ['bold', 'a «b» c', 'a **«b»** c'],
  ['bold', 'a« b »c', 'a **«b»** c'],
  ['bold', 'a **«b»** c', 'a «b» c'],
  ['bold', '«**b**»', '«b»'],
  ['bold', '__b‸c__', 'b‸c'],
  ['bold', 'a ‸', 'a **‸**'],
  ['bold', '**‸**', '‸'],
  ['bold', '**회의‸**', '**회의**‸'],
  ['bold', '**word ‸**', '**word** ‸'],
  ['bold', 'a ‸**b**', 'a **‸****b**'],
  ['bold', '«- a\n\n- b»', '- **«a**\n\n- **b»**'],
  ['bold', '«## a»', '## **«a»**'],
  ['italic', '**«a»**', '***«a»***'],
  ['italic', '***«a»***', '**«a»**'],
  ['italic', 'a **‸**', 'a ***‸***'],
  ['strikethrough', '«a»', '~~«a»~~'],
  ['highlight', '==«a»==', '«a»'],
  ['code', '«a»', '`«a»`'],
  ['code', '`«a»`', '«a»'],
  ['code', 'a ‸', 'a `‸`'],
  ['code', '‸', '```\n‸\n```'],
  ['code', '```\n‸\n```', '‸'],
  ['code', '«a\nb»', '```\n«a\nb»\n```'],
  ['code', '```js\na‸\n```', 'a‸'],
  ['code', '```‸\n```', '‸'],
  ['heading', '‸', '# ‸'],
  ['heading', '# a‸', '## a‸'],
  ['heading', '### a‸', 'a‸'],
  ['list', '‸', '- ‸'],
  ['list', '* a‸', 'a‸'],
  ['list', '> - [ ] a‸', '> - a‸'],
  ['list', 'a«a\n\n- b»b', '- a«a\n\n- b»b'],
  ['numberedList', 'a«a\nb»b', '1. a«a\n2. b»b'],
  ['checkbox', '- a‸', '- [ ] a‸'],
  ['checkbox', '- [x] a‸', 'a‸'],
  ['checkbox', '- [x] «a\nb»', '- [x] «a\n- [ ] b»'],
  ['quote', '- a‸', '> - a‸'],
  ['quote', '> > a‸', '> a‸'],
  ['link', '‸', '[[‸]]'],
  ['link', '[[‸]]', '‸'],
  ['link', '«회의»', '[[«회의»]]'],
  ['link', '[[A|b‸c]]', 'b‸c'],
  ['link', '[b‸c](a.md)', 'b‸c'],
  ['link', '«https://example.com»', '[‸](https://example.com)'],
  ['indent', '- a\n- b‸', '- a\n\t- b‸'],
  ['indent', '> - a\n> - b‸', '> - a\n> \t- b‸'],
  ['indent', '1. a\n2. b‸', '1. a\n\t1. b‸'],
  ['indent', '- a\n\t- b‸', '- a\n\t- b‸'],
  ['outdent', '- a\n  - b‸', '- a\n- b‸'],
  ['outdent', '- a\n  - b\n    - c‸', '- a\n  - b\n  - c‸'],
  ['outdent', '1. a\n\t1. b\n\t2. c‸', '1. a\n\t1. b\n2. c‸'],
  ['outdent', '5. a‸', '5. a‸'],
] as const)('%s turns %j into %j', (command, markedText, expectedText) => {
  expect(applyEdit(createState(markedText), COMMAND_EDITS[command])).toBe(expectedText);
});

test("indents with the vault's spaces", () => {
  expect(applyEdit(createState('- a\n- b‸', '  '), COMMAND_EDITS.indent)).toBe('- a\n  - b‸');
});

test.each([
  ['a\n‸', 'a\n![[x]]\n‸'],
  ['a‸b', 'ab\n![[x]]\n‸'],
  ['---\na: b‸\n---\nc', '---\na: b\n---\n![[x]]\n‸\nc'],
])('inserts a block into %j on a line of its own', (markedText, expectedText) => {
  expect(applyEdit(createState(markedText), (state) => insertBlock(state, '![[x]]'))).toBe(
    expectedText,
  );
});

test.each([
  ['a‸', []],
  ['**a**‸', []],
  ['a **‸**', ['bold']],
  ['***a‸b***', ['bold', 'italic']],
  ['## a‸', ['heading']],
  ['> - [ ] [[a‸]]', ['checkbox', 'quote', 'link']],
  ['1. `a‸`', ['numberedList', 'code']],
  ['```\n- a‸\n```', ['code']],
])('the active formats of %j are %j', (markedText, expectedFormats) => {
  expect(listActiveFormats(createState(markedText))).toEqual(expectedFormats);
});

test('reports the formats at a caret that is far from the viewport', () => {
  expect(listActiveFormats(createState(`${'text\n\n'.repeat(5000)}**a‸b**`))).toEqual(['bold']);
});
