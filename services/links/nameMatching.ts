// Names are compared as the keystrokes that type them, so an unfinished syllable already matches:
// 횡 (ㅎㅗㅣㅇ) is a prefix of 회의 (ㅎㅗㅣㅇㅡㅣ). A term without vowels matches initial consonants.
import { disassemble } from 'es-hangul';

import { BREAK_PATTERN } from '@/services/indexing/tokenizer';
import { normalizeText } from '@/services/markdown/normalizeText';
import { mergeRanges, type TextRange } from '@/services/markdown/textRange';

/** Encloses each spelling in a match key, so that a substring search can test for a prefix. */
export const NAME_BOUNDARY = '\u007f';

const HANGUL_PATTERN = /[ㄱ-ㅣ가-힣]/g;
const VOWEL_PATTERN = /[ㅏ-ㅣ]/;

// At most 11,223 entries. `disassemble` is too slow to call for each character of each suggestion.
const keystrokesByCharacter = new Map<string, string>();

/** The distinct spellings of `name`: its keystrokes and its initial consonants. */
export function createNameMatchKey(name: string): string {
  const spellings = new Set([spellKeystrokes(name), spellInitials(name)]);
  return ['', ...spellings, ''].join(NAME_BOUNDARY);
}

/** A name matches `queryText` when its match key contains every one of these. */
export function listNameTerms(queryText: string): string[] {
  const words = spellKeystrokes(queryText.replace(BREAK_PATTERN, ' ')).match(/\S+/g) ?? [];
  return [...new Set(words)].map((word) => (VOWEL_PATTERN.test(word) ? word : spellInitials(word)));
}

/** The characters of `name`, which is in NFC, that the first match of each term covers. */
export function findNameMatches(name: string, terms: readonly string[]): TextRange[] {
  return mergeRanges(
    terms.flatMap(
      (term) =>
        findSpelledMatch(name, term, spellKeystrokes) ??
        findSpelledMatch(name, term, spellInitials) ??
        [],
    ),
  );
}

function findSpelledMatch(
  name: string,
  term: string,
  spellText: (text: string) => string,
): TextRange | null {
  const spelledFrom = spellText(name).indexOf(term);
  if (spelledFrom < 0) return null;

  const range = { from: 0, to: 0 };
  let spelledLength = 0;
  for (const character of name) {
    if (spelledLength >= spelledFrom + term.length) break;
    spelledLength += spellText(character).length;
    range.to += character.length;
    if (spelledLength <= spelledFrom) range.from = range.to;
  }
  return range;
}

function spellKeystrokes(text: string): string {
  return normalizeText(text).replace(HANGUL_PATTERN, (character) => {
    const keystrokes = keystrokesByCharacter.get(character) ?? disassemble(character);
    keystrokesByCharacter.set(character, keystrokes);
    return keystrokes;
  });
}

/** Uses conjoining jamo, which never occur among keystrokes: ㅇㅂ matches 예배, but not 공부. */
function spellInitials(text: string): string {
  return normalizeText(text).replace(HANGUL_PATTERN, (character) =>
    character.normalize('NFKD').charAt(0),
  );
}
