import type { Text } from '@codemirror/state';

import { createLineAnchors, getContentHash, type LineAnchor } from './lineAnchors';

const MIN_SIMILARITY = 0.6;
/** Shared by all edited lines, so that time stays linear when another app rewrites every line. */
const MAX_COMPARISON_COUNT = 20_000;
const MIN_SEARCH_RADIUS = 10;

/** From the strictest to the loosest. */
const EXACT_KEY_GETTERS: ((anchor: LineAnchor) => string)[] = [
  (anchor) => `${anchor.lineKey} ${anchor.previousLineHash}`,
  (anchor) => `${getContentHash(anchor)} ${anchor.previousLineHash}`,
  (anchor) => anchor.lineKey,
];

/** NFD splits a Hangul syllable, so that one wrong key changes few bigrams. */
function createBigrams(text: string): Set<string> {
  const characters = [...` ${text.toLowerCase().normalize('NFD')} `];
  return new Set(characters.slice(1).map((character, index) => characters[index] + character));
}

/** The Dice coefficient, from 0 to 1. */
function getSimilarity(left: Set<string>, right: Set<string>): number {
  let sharedCount = 0;
  for (const bigram of left) if (right.has(bigram)) sharedCount += 1;
  return (2 * sharedCount) / (left.size + right.size);
}

class AnchorMatcher {
  readonly lineNumbers = new Map<LineAnchor, number>();
  private readonly unassignedLines: Map<number, LineAnchor>;
  private readonly bigramCache = new Map<LineAnchor, Set<string>>();

  constructor(
    private readonly anchors: readonly LineAnchor[],
    document: Text,
  ) {
    this.unassignedLines = createLineAnchors(document);
  }

  matchByKey(getKey: (anchor: LineAnchor) => string): void {
    const linesByKey = new Map(
      [...this.unassignedLines.values()].map((line) => [getKey(line), line]),
    );
    for (const anchor of this.anchors) {
      const line = linesByKey.get(getKey(anchor));
      if (line && this.unassignedLines.has(line.lineNumber) && !this.lineNumbers.has(anchor)) {
        this.assignLine(anchor, line);
      }
    }
  }

  matchBySimilarity(): void {
    const unmatchedCount = this.anchors.length - this.lineNumbers.size;
    const radius = Math.max(MIN_SEARCH_RADIUS, MAX_COMPARISON_COUNT / (2 * unmatchedCount));
    let lineShift = 0;
    for (const anchor of this.anchors) {
      if (!this.lineNumbers.has(anchor)) {
        const line = this.findSimilarLine(anchor, anchor.lineNumber + lineShift, radius);
        if (line) this.assignLine(anchor, line);
      }
      const lineNumber = this.lineNumbers.get(anchor);
      if (lineNumber !== undefined) lineShift = lineNumber - anchor.lineNumber;
    }
  }

  /** Of equally similar lines, returns the nearest to `expectedLineNumber`. */
  private findSimilarLine(anchor: LineAnchor, expectedLineNumber: number, radius: number) {
    let bestLine: LineAnchor | undefined;
    let bestSimilarity = MIN_SIMILARITY;
    for (let distance = 0; distance <= radius; distance++) {
      for (const lineNumber of [expectedLineNumber + distance, expectedLineNumber - distance]) {
        const line = this.unassignedLines.get(lineNumber);
        if (!line) continue;
        const similarity = getSimilarity(this.getBigrams(anchor), this.getBigrams(line));
        if (similarity > bestSimilarity) {
          bestLine = line;
          bestSimilarity = similarity;
        }
      }
    }
    return bestLine;
  }

  private getBigrams(anchor: LineAnchor): Set<string> {
    const bigrams = this.bigramCache.get(anchor) ?? createBigrams(anchor.excerpt);
    this.bigramCache.set(anchor, bigrams);
    return bigrams;
  }

  private assignLine(anchor: LineAnchor, line: LineAnchor): void {
    this.lineNumbers.set(anchor, line.lineNumber);
    this.unassignedLines.delete(line.lineNumber);
  }
}

/** Assigns each anchor its own line number in `document`, and omits those whose line is gone. */
export function matchAnchors(
  anchors: readonly LineAnchor[],
  document: Text,
): Map<LineAnchor, number> {
  if (anchors.length === 0) return new Map();
  const matcher = new AnchorMatcher(anchors, document);
  for (const getKey of EXACT_KEY_GETTERS) matcher.matchByKey(getKey);
  matcher.matchBySimilarity();
  return matcher.lineNumbers;
}
