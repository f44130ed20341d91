import { createState, listStyledTexts } from './editorState';

test.each([
  ['heading-6', '###### a', ['###### a']],
  ['heading-2', 'a\n---', ['a']],
  ['heading', 'a\n-', []],
  ['strong', '**마크다운(Markdown)**의', ['**마크다운(Markdown)**']],
  ['strong', '그**"인용"**은', ['**"인용"**']],
  ['strong', '**a.**b and ** c **', []],
  ['emphasis', '*a* snake_case_name', ['*a*']],
  ['strikethrough', '~~취소(함)~~을', ['~~취소(함)~~']],
  ['highlight', '==a== and b == c', ['==a==']],
  ['markup', '# **a** `b`', ['#', '**', '**', '`', '`']],
  ['rule', 'a\n\n***', ['***']],
  ['link', '[[a#b]] [[c|d]] [e](f.md) [g]', ['a#b', 'd', 'e']],
  ['link', '`[[a]]` \\[[b]]\n\n```\n[[c]]\n```', []],
  ['tag', '#회의/1월 #2027 a#b `#c`', ['#회의/1월']],
  ['comment', 'a %%b%% c\n%%\nd\n\ne\n%%\nf', ['%%b%%', '%%', 'd', 'e', '%%']],
  ['footnote-reference', 'a[^1]\n\n[^1]: b', ['[^1]']],
  ['footnote-text', 'a^[b]\n\n[^1]: c', ['^[b]', '[^1]: c']],
  ['block-id', 'a ^id-1\n\nx^2', ['^id-1']],
  ['bullet', 'a\n- ', ['-']],
  ['checkbox', '- [ ] \n1. [x] a\n- [ab] c', ['- [ ]', '[x]']],
  ['task-completed', '- [ ] a\n- [x] b\n- [-] c', ['b', 'c']],
  ['callout', '> [!NOTE]\n> a\n\n> b', ['> [!NOTE]', '> a']],
  ['callout-last', '> [!note]\n> a\nb', ['> a']],
  ['quote', '> a\nb', ['> a']],
  ['strong', '| a |\n| - |\n**under the table**', ['**under the table**']],
  ['strong', '$5 **and** $10', ['**and**']],
  ['token-keyword', '```python\ndef a(): pass\n```', ['def', 'pass']],
  ['token-keyword', '```mermaid\ndef a(): pass\n```', []],
])('the class %s in %j covers %j', (className, text, expectedTexts) => {
  expect(listStyledTexts(createState(text), className)).toEqual(expectedTexts);
});

test('does not read front matter as Markdown', () => {
  expect(listStyledTexts(createState('---\na: b\n---\n# c'), 'heading')).toEqual(['# c']);
});

test('removes Markdown styles from text that becomes front matter', () => {
  const { state } = createState('--\n# a\n---\nb').update({ changes: { from: 0, insert: '-' } });

  expect(listStyledTexts(state, 'heading')).toEqual([]);
});
