import type { SpokenWord } from '@/platform/speech';

import { formatOffset, parseOffset } from '../offsetFormat';

const PARAGRAPH_PAUSE_MS = 1500;
/** A longer paragraph ends with its current sentence. */
const TARGET_PARAGRAPH_MS = 15_000;
const MAX_PARAGRAPH_MS = 30_000;
const SENTENCE_END_PATTERN = /[.?!。？！]$/;
const TIME_LABEL_PATTERN = /^\*\*(\d{1,3}(?::\d\d){1,2})\*\*/gm;
const UNSPACED_LANGUAGE_PATTERN = /^(?:ja|zh)\b/;

export interface TranscriptParagraph {
  offsetMs: number;
  text: string;
}

function isParagraphEnd(paragraphStartMs: number, lastWord: SpokenWord, nextWord: SpokenWord) {
  const lengthMs = lastWord.endMs - paragraphStartMs;
  return (
    nextWord.startMs - lastWord.endMs >= PARAGRAPH_PAUSE_MS ||
    lengthMs >= (SENTENCE_END_PATTERN.test(lastWord.text) ? TARGET_PARAGRAPH_MS : MAX_PARAGRAPH_MS)
  );
}

export function groupIntoParagraphs(
  words: readonly SpokenWord[],
  language: string,
): TranscriptParagraph[] {
  const separator = UNSPACED_LANGUAGE_PATTERN.test(language) ? '' : ' ';
  const paragraphs: TranscriptParagraph[] = [];
  words.forEach((word, index) => {
    const paragraph = paragraphs.at(-1);
    const lastWord = words[index - 1];
    if (paragraph && lastWord && !isParagraphEnd(paragraph.offsetMs, lastWord, word)) {
      paragraph.text += separator + word.text;
    } else {
      paragraphs.push({ offsetMs: word.startMs, text: word.text });
    }
  });
  return paragraphs;
}

export function formatTranscript(paragraphs: readonly TranscriptParagraph[]): string {
  return paragraphs
    .map(({ offsetMs, text }) => `**${formatOffset(offsetMs)}** ${text}\n`)
    .join('\n');
}

/** A paragraph runs to the next time label, so a transcript that was corrected by hand parses. */
export function parseTranscript(text: string): TranscriptParagraph[] {
  const labels = [...text.matchAll(TIME_LABEL_PATTERN)];
  const timedParagraphs = labels.map((label, index) => ({
    offsetMs: parseOffset(label[1] ?? ''),
    text: text.slice(label.index + label[0].length, labels[index + 1]?.index).trim(),
  }));
  const untimedParagraph = { offsetMs: 0, text: text.slice(0, labels[0]?.index).trim() };
  return [untimedParagraph, ...timedParagraphs].filter((paragraph) => paragraph.text !== '');
}
