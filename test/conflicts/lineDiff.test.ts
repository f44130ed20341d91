import { compareLines, mergeLines } from '@/services/conflicts/lineDiff';

const LONG_TEXT = Array.from({ length: 20_000 }, (_, index) => `line ${index}`).join('\n');

test.each([
  ['an insertion and a deletion', 'x\na\nb\nc', 'a\nb\nc', 'a\nb', 'x\na\nb'],
  ['the same edit on both sides', 'a\nB', 'a\nb', 'a\nB', 'a\nB'],
])('merges %s', (_, mineText, baseText, theirsText, expectedText) => {
  expect(mergeLines(mineText, baseText, theirsText)).toBe(expectedText);
});

test('does not merge two additions at one position', () => {
  expect(mergeLines('a\nb', 'a', 'a\nc')).toBeNull();
});

test('merges nearby edits in a text that is longer than the line limit', () => {
  const [mineText, baseText, theirsText] = [
    `A\nb\nc\n${LONG_TEXT}`,
    `a\nb\nc\n${LONG_TEXT}`,
    `a\nb\nC\n${LONG_TEXT}`,
  ];

  expect(mergeLines(mineText, baseText, theirsText)).toBe(`A\nb\nC\n${LONG_TEXT}`);
});

test('shows differences that span more than the line limit as one block', () => {
  const blocks = compareLines(`title\na\n${LONG_TEXT}\na`, `title\nb\n${LONG_TEXT}\nb`);

  expect(blocks.map(({ type }) => type)).toEqual(['common', 'different']);
});
