import { MAX_COUNTED_HITS } from '@/services/indexing/tokenizer';

import type { IndexMatches } from './indexMatches';
import type { NoteDates } from './noteDates';

const TITLE_HIT_SCORE = 10;
const ALIAS_HIT_SCORE = 6;
const MAX_RECENCY_SCORE = 2;
/** The age at which the recency score is half of its maximum. */
const RECENCY_HALF_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const RECENCY_NUMERATOR = MAX_RECENCY_SCORE * RECENCY_HALF_AGE_MS;

interface RelevanceOptions {
  titleOnly: boolean;
  now: number;
}

/**
 * The entry ids of `matches` that are in `dates`, most relevant first and then newest first.
 *
 * Without a JIT, a comparison function costs more than the rest of a search. Each match therefore
 * becomes one integer that a typed array sorts natively: the negated score in the high bits, and
 * the note's index in `dates` in the low bits.
 */
export function sortByRelevance(
  matches: IndexMatches,
  dates: NoteDates,
  { titleOnly, now }: RelevanceOptions,
): number[] {
  const { entryIds, hitCounts } = matches;
  const { indexByEntryId, modifiedTimes } = dates;
  const hitCountsPerNote = hitCounts.length / entryIds.length;
  const maxBodyScore = titleOnly ? 0 : MAX_COUNTED_HITS;
  // A key must stay within the 53 bits that a double holds exactly, whatever its score.
  const scoreLimit = hitCountsPerNote * TITLE_HIT_SCORE + MAX_RECENCY_SCORE;
  const indexLimit = 2 ** Math.ceil(Math.log2(modifiedTimes.length + 1));
  const scoreScale = 2 ** 53 / scoreLimit / indexLimit;

  const sortKeys = new Float64Array(entryIds.length);
  let keyCount = 0;
  for (let matchIndex = 0, offset = 0; matchIndex < entryIds.length; matchIndex++) {
    let score = 0;
    for (const endOffset = offset + hitCountsPerNote; offset < endOffset;) {
      const bodyHitCount = hitCounts[offset++] ?? 0;
      score += bodyHitCount < maxBodyScore ? bodyHitCount : maxBodyScore;
      if (hitCounts[offset++]) score += TITLE_HIT_SCORE;
      if (hitCounts[offset++]) score += ALIAS_HIT_SCORE;
    }

    const dateIndex = indexByEntryId[entryIds[matchIndex] ?? 0] ?? -1;
    // A deleted or trashed note matches until the index has processed that change.
    if (dateIndex < 0) continue;
    const ageMs = now - (modifiedTimes[dateIndex] ?? 0);
    score += ageMs > 0 ? RECENCY_NUMERATOR / (RECENCY_HALF_AGE_MS + ageMs) : MAX_RECENCY_SCORE;
    sortKeys[keyCount++] = dateIndex - Math.floor(score * scoreScale) * indexLimit;
  }
  return listEntryIds(sortKeys.subarray(0, keyCount).sort(), indexLimit - 1, dates);
}

function listEntryIds(sortKeys: Float64Array, indexMask: number, { entryIds }: NoteDates) {
  const sortedIds = new Array<number>(sortKeys.length);
  for (let index = 0; index < sortedIds.length; index++) {
    sortedIds[index] = entryIds[(sortKeys[index] ?? 0) & indexMask] ?? 0;
  }
  return sortedIds;
}
