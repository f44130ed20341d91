import type { TextRange } from './textRange';

// Everything except white space, control characters and punctuation other than `_`, `-` and `/`.
// U+200D is allowed because it joins emoji.
const TAG_NAME_PATTERN =
  /[^\s\0-,.:-@[-^`{-\u00bf\u2000-\u200c\u200e-\u206f\u2e00-\u2e7f\u3001-\u3003\u3008-\u3011\uff01-\uff0f\uff1a-\uff1f]*/y;
const MAX_TAG_LENGTH = 190;

/** `from` is the offset of the `#`; `name` excludes it. */
interface TagMatch extends TextRange {
  name: string;
}

/** Matches a tag whose `#` is at `offset`, at the start of `text` or after white space. */
export function matchTag(text: string, offset: number): TagMatch | null {
  if (text[offset] !== '#' || text.charAt(offset - 1).trim() !== '') return null;
  const name = readTagCharacters(text, offset + 1);
  return isTagName(name) ? { name, from: offset, to: offset + 1 + name.length } : null;
}

export function isTagName(name: string): boolean {
  return (
    name.length <= MAX_TAG_LENGTH && /[^\d/]/.test(name) && readTagCharacters(name, 0) === name
  );
}

/** The run of characters from `offset` that a tag may contain; it can be empty or all digits. */
export function readTagCharacters(text: string, offset: number): string {
  TAG_NAME_PATTERN.lastIndex = offset;
  return TAG_NAME_PATTERN.exec(text)?.[0] ?? '';
}
