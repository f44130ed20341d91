const URL_PREFIX_PATTERN = /^(?:[a-z][a-z\d+.-]*:|\/\/)/i;
const PERCENT_SEQUENCE_PATTERN = /(?:%[\da-f]{2})+/gi;
const ESCAPED_PUNCTUATION_PATTERN = /\\([!-/:-@[-`{-~])/g;

export interface LinkTarget {
  /** Decoded, in the author's spelling. Empty when the link targets its own note. */
  path: string;
  /** The text after the first `#`: `Heading`, `A#B` or `^id`. Empty when absent. */
  subpath: string;
}

/** Splits `path#subpath`. */
export function parseLinkTarget(target: string): LinkTarget {
  const hashIndex = target.indexOf('#');
  if (hashIndex < 0) return { path: target.trim(), subpath: '' };
  return { path: target.slice(0, hashIndex).trim(), subpath: target.slice(hashIndex + 1).trim() };
}

/**
 * Parses the destination of `[text](destination)`, with or without its angle brackets. Returns
 * null for a URL, which is outside the vault.
 */
export function parseLinkDestination(destination: string): LinkTarget | null {
  const isBracketed = destination.startsWith('<') && destination.endsWith('>');
  const target = isBracketed ? destination.slice(1, -1) : destination;
  if (URL_PREFIX_PATTERN.test(target)) return null;

  const { path, subpath } = parseLinkTarget(unescapePunctuation(target));
  return { path: decodePercentSequences(path), subpath: decodePercentSequences(subpath) };
}

/** Encodes only the characters that would end or split a destination, as Obsidian does. */
export function encodeLinkDestination(path: string): string {
  return path.replace(/[\s%#()<>\\|:]/g, (character) =>
    character === '(' ? '%28' : character === ')' ? '%29' : encodeURIComponent(character),
  );
}

function unescapePunctuation(text: string): string {
  return text.includes('\\') ? text.replace(ESCAPED_PUNCTUATION_PATTERN, '$1') : text;
}

function decodePercentSequences(text: string): string {
  if (!text.includes('%')) return text;
  return text.replace(PERCENT_SEQUENCE_PATTERN, (sequence) => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      // A sequence that is not UTF-8 is part of the file name, as in `100%ad.md`.
      return sequence;
    }
  });
}
