// A snippet is built from an excerpt that SQLite cuts out of a note, so that the whole body does
// not cross to JS.

export const EXCERPT_BYTES_BEFORE = 150;
/** More than the longest query, at three bytes for each UTF-16 unit. */
export const EXCERPT_BYTES_AFTER = 720;

const decoder = new TextDecoder();

/** Drops the character that is cut in half at either end. */
export function decodeExcerpt(bytes: Uint8Array | null): string {
  const text = bytes ? decoder.decode(bytes) : '';
  let from = 0;
  while (text[from] === '\uFFFD') from++;
  return text.slice(from, text.endsWith('\uFFFD') ? -1 : undefined);
}
