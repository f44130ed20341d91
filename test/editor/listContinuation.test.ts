import { breakLine } from '@/editor/editing/listContinuation';

import { applyEdit, createState } from './editorState';

test.each([
  ['continues a bullet', '* a‸', '* a\n* ‸'],
  ['splits an item', '- a‸b', '- a\n- ‸b'],
  ['continues a number', '9) a‸', '9) a\n10) ‸'],
  ['renumbers later items', '1. a‸\n\t- x\n2. b\n3. c', '1. a\n2. ‸\n\t- x\n3. b\n4. c'],
  ['keeps non-consecutive numbers', '1. a‸\n1. b', '1. a\n2. ‸\n1. b'],
  ['starts an open task after a completed one', '- [x] a‸', '- [x] a\n- [ ] ‸'],
  ['continues a quote', '> > a‸', '> > a\n> > ‸'],
  ['continues a nested list in a quote', '> - a\n> \t- b‸', '> - a\n> \t- b\n> \t- ‸'],
  ['ends a list on an empty item', '- a\n- ‸', '- a\n‸'],
  ['ends a list on an empty task', '- [ ] a\n- [ ] ‸', '- [ ] a\n‸'],
  ['outdents an empty nested item', '1. a\n\t1. ‸', '1. a\n2. ‸'],
  ['keeps the quote around an ended list', '> - ‸', '> ‸'],
  ['ends a quote on an empty line', '> a\n> ‸', '> a\n‸'],
  ['moves an item down from before its marker', '‸- a', '\n‸- a'],
  ['keeps only the indentation in code', '```\n  - a‸\n```', '```\n  - a\n  ‸\n```'],
  ['keeps the quote around code', '> ```\n> - a‸\n> ```', '> ```\n> - a\n> ‸\n> ```'],
  ['removes the indentation of an empty line', '\ta\n\t‸', '\ta\n‸'],
  ['ends bold text at the end of an item', '- **a‸**', '- **a**\n- ‸'],
  ['ends a wiki link at the end of a line', '[[a‸]]', '[[a]]\n‸'],
  ['does not treat a rule as a list', '* * *‸', '* * *\n‸'],
])('Return %s', (_behaviour, markedText, expectedText) => {
  expect(applyEdit(createState(markedText), breakLine)).toBe(expectedText);
});
