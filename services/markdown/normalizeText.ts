const MARK_RUN_PROBE_INTERVAL = 1024;
const MARK_RUN_PROBE_PATTERN = /\p{M}{31}/uy;
const MARK_RUN_PATTERN = /\p{M}{30}(?=\p{M})/gu;
const COMBINING_GRAPHEME_JOINER = '\u034f';

/**
 * `normalize` is quadratic in a run of combining marks, so long runs are split as UAX #15 advises.
 * Probing at intervals finds every run that is long enough to matter, without a scan of `text`.
 */
function splitMarkRuns(text: string): string {
  for (
    let offset = MARK_RUN_PROBE_INTERVAL;
    offset < text.length;
    offset += MARK_RUN_PROBE_INTERVAL
  ) {
    MARK_RUN_PROBE_PATTERN.lastIndex = offset;
    if (MARK_RUN_PROBE_PATTERN.test(text)) {
      return text.replace(MARK_RUN_PATTERN, `$&${COMBINING_GRAPHEME_JOINER}`);
    }
  }
  return text;
}

/** Converts to NFC in linear time. */
export function composeText(text: string): string {
  return splitMarkRuns(text).normalize();
}

/** The form in which text is compared: NFC and lowercase. */
export function normalizeText(text: string): string {
  // `toLowerCase` maps Σ by its position in a word, which would make a substring differ from its
  // occurrence in the full text.
  return composeText(text).toLowerCase().replaceAll('ς', 'σ');
}
