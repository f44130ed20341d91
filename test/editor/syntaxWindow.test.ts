import type { EditorState } from '@codemirror/state';

import { Random } from '@/bench/support/random';
import { liveMarkdown } from '@/editor/rendering/liveMarkdown';
import { moveSyntaxWindow, syntaxWindow } from '@/editor/syntax/syntaxWindow';

import { createState, listStyledTexts } from './editorState';

const PARAGRAPHS = 'text\n\n'.repeat(10_000);

function scrollToEnd(state: EditorState): EditorState {
  const { length } = state.doc;
  return state.update({ effects: moveSyntaxWindow.of({ from: length, to: length }) }).state;
}

test.each([
  ['paragraphs', PARAGRAPHS],
  ['a closed code block', `\`\`\`\n${PARAGRAPHS}\`\`\`\n`],
  ['many code blocks', '```\na\n\nb\n```\n'.repeat(5000)],
  ['many formulas', '$$\na\n\nb\n$$\n'.repeat(5000)],
  ['many rules', '---\n\na\n\n'.repeat(5000)],
  ['a nested list', '- a\n\t- b\n\t\t- c\n'.repeat(5000)],
  ['a line that is too long to parse', `${'a'.repeat(50_000)}\n`],
])('styles bold text after %s', (_name, textBefore) => {
  const state = scrollToEnd(createState(`${textBefore}**last**`));

  expect(listStyledTexts(state, 'strong')).toEqual(['**last**']);
});

test.each(['```', '````\n```', '~~~', '$$', '%%', '<!--'])(
  'detects that the window starts inside the block that %j opened far above',
  (opening) => {
    const state = scrollToEnd(createState(`a\n\nb\nc\nd\n${opening}\n${PARAGRAPHS}**last**`));

    expect(listStyledTexts(state, 'strong')).toEqual([]);
  },
);

test('colours code whose fence is far above the window', () => {
  const state = scrollToEnd(createState(`\`\`\`js\n${PARAGRAPHS}return\n\`\`\``));

  expect(listStyledTexts(state, 'token-keyword')).toEqual(['return']);
});

test('lays out the rows of a table whose header is far above the window', () => {
  const state = scrollToEnd(createState(`| a |\n| - |\n${'| b |\n'.repeat(20_000)}| last |`));

  expect(listStyledTexts(state, 'table-cell').at(-1)).toBe('| last |');
});

test('restyles the window when an edit far above opens a code block', () => {
  const scrolledState = scrollToEnd(createState(`${PARAGRAPHS}**last**`));

  const { state } = scrolledState.update({ changes: { from: 0, insert: '```\n' } });

  expect(listStyledTexts(state, 'strong')).toEqual([]);
});

test('parses only the start of a large paste', () => {
  const { state } = createState('').update({ changes: { from: 0, insert: PARAGRAPHS } });

  expect(state.field(syntaxWindow).to).toBeLessThan(PARAGRAPHS.length / 10);
});

function describeDecorations(state: EditorState): string[] {
  const descriptions: string[] = [];
  state.field(liveMarkdown).between(0, state.doc.length, (from, to, { spec }) => {
    descriptions.push(JSON.stringify([from, to, (spec as { attributes?: object }).attributes]));
  });
  return descriptions.sort();
}

const BLOCKS = [
  '# heading',
  'one **two\nthree** four',
  'title\n===',
  '- item\n\t- [ ] task\n\n  more',
  '> [!tip] title\n> quote',
  '| a | b |\n| - | - |\n| c | d |',
  '```js\nlet a\n\nlet b\n```',
  '$$\na\n\nb\n$$',
  '%%\na\n\nb %%',
];

test.each([1, 2, 3])('typing gives the same styles as opening the result (seed %i)', (seed) => {
  const random = new Random(seed);
  for (let round = 0; round < 30; round++) {
    let state = createState(random.sampleItems(BLOCKS, 5).join(random.pickItem(['\n', '\n\n'])));
    const anchor = random.nextInteger(0, state.doc.length);
    state = state.update({ selection: { anchor } }).state;

    for (const text of random.sampleItems(['가', ' ', '**', '|', '`', '%%', '/*', '\n'], 3)) {
      state = state.update(state.replaceSelection(text)).state;
    }

    expect(describeDecorations(state)).toEqual(
      describeDecorations(createState(state.doc.toString())),
    );
  }
});
