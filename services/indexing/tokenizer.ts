// Text is indexed as overlapping n-grams, so the FTS phrase of a term's n-grams matches exactly the
// texts that contain the term. docs/search.md explains the scheme with examples.
import type { TimeSlice } from '@/services/common/timeSlice';
import { concatenateBytes, encodeText } from '@/services/files/bytes';

/** Occurrences of a term in a body beyond this count do not raise its relevance. */
export const MAX_COUNTED_HITS = 5;

/**
 * Replaces the default delimiters, so that spaces and punctuation are searchable. `*` must be a
 * delimiter to act as the prefix operator.
 */
export const TOKENIZER_OPTION = "tokenize=simple '' '\u0001*'";

/** The characters that end a run of searchable text: the control characters except tab. */
export const BREAK_PATTERN = /[^\t -\uffff][^!-\uffff]*/g;

const DELIMITER = '\u0001';
const DELIMITER_BYTE = 0x01;
const BREAK_BYTE = 0x0a;
const SPACE_BYTE = 0x20;
const CHUNK_BYTE_COUNT = 16_384;

// These bigrams occur in nearly every note, so their n-gram includes the next character too.
const COMMON_BIGRAM_PATTERN = /^[a-z ][a-z]$/;

// Lookup tables by the lead byte of a UTF-8 sequence. Hermes reads a typed array several times
// faster than it calls `charCodeAt`.
const IS_LETTER = new Uint8Array(256).fill(1, 'a'.charCodeAt(0), 'z'.charCodeAt(0) + 1);
const SEQUENCE_LENGTH = new Uint8Array(256).fill(1).fill(2, 0xc0).fill(3, 0xe0).fill(4, 0xf0);

// A short term's key is its code point, or this offset plus the bits of its two letters.
const LETTER_PAIR_KEY_OFFSET = 0x110000;
// All zero between calls of `tokenizeChunk`.
const hitCountByKey = new Uint16Array(LETTER_PAIR_KEY_OFFSET + 0x4000);

/** A term that contains no whole n-gram: one character or two letters. */
interface ShortTerm {
  key: number;
  from: number;
  to: number;
}

/** Returns the delimited tokens of `normalizedText` as UTF-8. */
export async function createTokens(normalizedText: string, slice: TimeSlice): Promise<Uint8Array> {
  if (normalizedText === '') return new Uint8Array();
  const input = encodeText(`${escapeOperators(normalizedText.replace(BREAK_PATTERN, '\n'))}\n`);
  const nGramChunks: Uint8Array[] = [];
  const shortTermChunks: Uint8Array[] = [];

  for (let from = 0; from < input.length;) {
    await slice.yieldIfExpired();
    const chunk = tokenizeChunk(input, from);
    nGramChunks.push(chunk.nGrams);
    shortTermChunks.push(chunk.shortTerms);
    from = chunk.to;
  }
  return concatenateBytes([...nGramChunks, ...shortTermChunks]);
}

/** An FTS query for the texts that contain every one of `terms`, with one phrase for each. */
export function createMatchExpression(terms: readonly string[]): string {
  return terms.map((term) => `"${listTermTokens(term).join(DELIMITER)}"`).join(' ');
}

function listTermTokens(term: string): string[] {
  const characters = [...escapeOperators(term)];
  if (characters.length <= 2) return [characters.join('')];

  const getText = (from: number, to: number) => characters.slice(from, to).join('');
  return characters.slice(1).flatMap((_, index) => {
    const bigram = getText(index, index + 2);
    if (!COMMON_BIGRAM_PATTERN.test(bigram)) return [bigram];
    if (index + 2 < characters.length) return [getText(index, index + 3)];
    // The term ends inside this trigram, which is redundant when the previous one contains it.
    return COMMON_BIGRAM_PATTERN.test(getText(-3, -1)) ? [] : [`${bigram}*`];
  });
}

/** An FTS4 query cannot escape its operators, so text and terms both use substitutes. */
function escapeOperators(text: string): string {
  return text.replaceAll('"', '\u0002').replaceAll('*', '\u0003');
}

function tokenizeChunk(input: Uint8Array, chunkFrom: number) {
  const chunkTo = Math.min(input.length, chunkFrom + CHUNK_BYTE_COUNT);
  // Each input byte is copied at most three times, and each character adds one delimiter.
  const output = new Uint8Array((chunkTo - chunkFrom + 8) * 4);
  const shortTerms: ShortTerm[] = [];
  let length = 0;
  let from = chunkFrom;

  while (from < chunkTo) {
    const lead = input[from] ?? 0;
    const nextFrom = from + (SEQUENCE_LENGTH[lead] ?? 1);
    const nextLead = input[nextFrom] ?? 0;
    let to = nextFrom + (SEQUENCE_LENGTH[nextLead] ?? 1);

    const codePoint = lead < 0x80 ? lead : decodeCodePoint(input, from, nextFrom);
    if (countHit(codePoint)) shortTerms.push({ key: codePoint, from, to: nextFrom });

    if (IS_LETTER[nextLead] && (IS_LETTER[lead] || lead === SPACE_BYTE)) {
      const key = LETTER_PAIR_KEY_OFFSET + (lead << 7) + nextLead;
      if (lead !== SPACE_BYTE && countHit(key)) shortTerms.push({ key, from, to });
      to += SEQUENCE_LENGTH[input[to] ?? 0] ?? 1;
    } else if (lead === BREAK_BYTE) {
      to = nextFrom;
    }

    // No term spans a break, so the break's own token replaces the two bigrams that contain it.
    if (nextLead !== BREAK_BYTE) {
      for (let index = from; index < to; index++) output[length++] = input[index] ?? 0;
      output[length++] = DELIMITER_BYTE;
    }
    from = nextFrom;
  }
  return {
    nGrams: output.subarray(0, length),
    shortTerms: flushShortTerms(input, shortTerms),
    to: from,
  };
}

/** Returns true for the first hit of `key`. */
function countHit(key: number): boolean {
  const previousCount = hitCountByKey[key] ?? 0;
  hitCountByKey[key] = previousCount + 1;
  return previousCount === 0;
}

/** Repeats each term once for each counted hit, and resets its count. */
function flushShortTerms(input: Uint8Array, shortTerms: readonly ShortTerm[]): Uint8Array {
  const maxTokenLength = 5;
  const output = new Uint8Array(shortTerms.length * MAX_COUNTED_HITS * maxTokenLength);
  let length = 0;
  for (const { key, from, to } of shortTerms) {
    for (let count = Math.min(MAX_COUNTED_HITS, hitCountByKey[key] ?? 0); count > 0; count--) {
      for (let index = from; index < to; index++) output[length++] = input[index] ?? 0;
      output[length++] = DELIMITER_BYTE;
    }
    hitCountByKey[key] = 0;
  }
  return output.subarray(0, length);
}

function decodeCodePoint(input: Uint8Array, from: number, to: number): number {
  let codePoint = (input[from] ?? 0) & (0x7f >> (to - from));
  for (let index = from + 1; index < to; index++) {
    codePoint = (codePoint << 6) | ((input[index] ?? 0) & 0x3f);
  }
  return codePoint;
}
