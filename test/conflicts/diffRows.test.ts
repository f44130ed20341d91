import { listDiffRows } from '@/services/conflicts/diffRows';
import { compareLines } from '@/services/conflicts/lineDiff';

const BLOCKS = compareLines('1\n2\n3\n4\n5\nmine', '1\n2\n3\n4\n5\ntheirs');

test('shows each side under its label, with two lines of context', () => {
  expect(listDiffRows(BLOCKS, [])).toMatchObject([
    { type: 'collapsed', blockIndex: 0, lineCount: 3 },
    { type: 'line', side: null, text: '4' },
    { type: 'line', side: null, text: '5' },
    { type: 'label', side: 'mine' },
    { type: 'line', side: 'mine', text: 'mine' },
    { type: 'label', side: 'theirs' },
    { type: 'line', side: 'theirs', text: 'theirs' },
  ]);
});

test('marks the characters that differ between paired lines', () => {
  const [, mineRow, , theirsRow] = listDiffRows(compareLines('3월 첫째 주', '3월 마지막 주'), []);

  expect([mineRow, theirsRow]).toMatchObject([
    { changedRange: { from: 3, to: 5 } },
    { changedRange: { from: 3, to: 6 } },
  ]);
});

test('shows every line of an expanded block', () => {
  const texts = listDiffRows(BLOCKS, [0]).flatMap((row) => (row.type === 'line' ? row.text : []));

  expect(texts).toEqual(['1', '2', '3', '4', '5', 'mine', 'theirs']);
});
