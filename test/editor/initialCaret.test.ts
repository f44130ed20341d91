import { createState } from './editorState';

test.each([
  ['an empty note', '‸'],
  ['a note with only front matter', '---\na: b\n---\n‸'],
  ['a template that starts with a heading', '---\na: b\n---\n## Notes\n‸\n![[a]]'],
  ['a template with an empty task', '## Tasks\n- [ ] ‸\n'],
  ['a note without an empty line', '# Title‸'],
])('opens %s with the caret where text can be added', (_name, markedText) => {
  const { selection } = createState(markedText.replace('‸', ''));

  expect(selection.main.head).toBe(markedText.indexOf('‸'));
});
