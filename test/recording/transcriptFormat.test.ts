import { formatOffset } from '@/services/recording/offsetFormat';
import {
  formatTranscript,
  groupIntoParagraphs,
  parseTranscript,
} from '@/services/recording/transcripts/transcriptFormat';

/** Speech without pauses, one word a second. */
function createWords(texts: readonly string[]) {
  return texts.map((text, index) => ({ text, startMs: index * 1000, endMs: (index + 1) * 1000 }));
}

test.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [258_000, '4:18'],
  [3_858_000, '1:04:18'],
])('formats %d ms as %s', (offsetMs, expectedText) => {
  expect(formatOffset(offsetMs)).toBe(expectedText);
});

test('ends a long paragraph with its sentence', () => {
  const words = createWords([...new Array<string>(19).fill('word'), 'end.', 'Next']);

  const paragraphs = groupIntoParagraphs(words, 'en-US');

  expect(paragraphs.at(-1)).toEqual({ offsetMs: 20_000, text: 'Next' });
});

test('splits speech without punctuation every 30 seconds', () => {
  const paragraphs = groupIntoParagraphs(createWords(new Array<string>(70).fill('word')), 'en-US');

  expect(paragraphs.map(({ offsetMs }) => offsetMs)).toEqual([0, 30_000, 60_000]);
});

test('joins Japanese words without spaces', () => {
  const paragraphs = groupIntoParagraphs(createWords(['今日', 'は']), 'ja-JP');

  expect(paragraphs).toEqual([{ offsetMs: 0, text: '今日は' }]);
});

test('parses the paragraphs that it formats', () => {
  const paragraphs = [
    { offsetMs: 0, text: '첫 문장' },
    { offsetMs: 3_858_000, text: '둘째 문장' },
  ];

  expect(parseTranscript(formatTranscript(paragraphs))).toEqual(paragraphs);
});

test('keeps text that was added to a transcript by hand', () => {
  expect(parseTranscript('Summary\n\n**0:08** Spoken\nCorrection\n')).toEqual([
    { offsetMs: 0, text: 'Summary' },
    { offsetMs: 8000, text: 'Spoken\nCorrection' },
  ]);
});
