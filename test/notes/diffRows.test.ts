import { compareLines } from '@/services/conflicts/lineDiff';
import { listDiffRows } from '@/services/notes/diffRows';

const BLOCKS = compareLines('1\n2\n3\n4\n5\nmine', '1\n2\n3\n4\n5\ntheirs');

test('shows each side under its label, with two lines of context', () => {
  expect(listDiffRows(BLOCKS, [])).toEqual([
    { type: 'collapsed', blockIndex: 0, lineCount: 3 },
    { type: 'line', side: null, text: '4' },
    { type: 'line', side: null, text: '5' },
    { type: 'label', side: 'mine' },
    { type: 'line', side: 'mine', text: 'mine' },
    { type: 'label', side: 'theirs' },
    { type: 'line', side: 'theirs', text: 'theirs' },
  ]);
});

test('shows every line of an expanded block', () => {
  const texts = listDiffRows(BLOCKS, [0]).flatMap((row) => (row.type === 'line' ? row.text : []));

  expect(texts).toEqual(['1', '2', '3', '4', '5', 'mine', 'theirs']);
});
