import { ChangeSet, type Text } from '@codemirror/state';
import { diffIndices } from 'node-diff3';

import type { TextChange } from '@/editor/messages';

/** `diffIndices` is quadratic in repeated lines, so a longer region becomes a single change. */
const MAX_DIFF_LINE_COUNT = 1000;

function isLowSurrogate(text: string, index: number): boolean {
  return (text.charCodeAt(index) & 0xfc00) === 0xdc00;
}

/** The shortest single change that turns `oldText` into `newText` and splits no surrogate pair. */
export function findChangedRange(oldText: string, newText: string): TextChange {
  const sharedLength = Math.min(oldText.length, newText.length);
  let from = 0;
  while (from < sharedLength && oldText.charCodeAt(from) === newText.charCodeAt(from)) from += 1;
  if (from > 0 && isLowSurrogate(oldText, from)) from -= 1;

  let oldEnd = oldText.length;
  let newEnd = newText.length;
  while (
    Math.min(oldEnd, newEnd) > from &&
    oldText.charCodeAt(oldEnd - 1) === newText.charCodeAt(newEnd - 1)
  ) {
    oldEnd -= 1;
    newEnd -= 1;
  }
  const surrogateLength = isLowSurrogate(oldText, oldEnd) ? 1 : 0;
  return {
    from,
    to: oldEnd + surrogateLength,
    insert: newText.slice(from, newEnd + surrogateLength),
  };
}

function splitAfterLineBreaks(text: string): string[] {
  return text.match(/[^\n]*\n|[^\n]+/g) ?? [];
}

/** Excludes unchanged lines, which preserves the caret, scroll position and line stamps. */
export function diffDocuments(oldDocument: Text, newDocument: Text): ChangeSet {
  const region = findChangedRange(oldDocument.toString(), newDocument.toString());
  const oldLines = splitAfterLineBreaks(oldDocument.sliceString(region.from, region.to));
  const newLines = splitAfterLineBreaks(region.insert);
  if (Math.max(oldLines.length, newLines.length) > MAX_DIFF_LINE_COUNT) {
    return ChangeSet.of(region, oldDocument.length);
  }

  const changes = diffIndices(oldLines, newLines).map((hunk) => {
    const hunkStart = region.from + oldLines.slice(0, hunk.buffer1[0]).join('').length;
    const change = findChangedRange(hunk.buffer1Content.join(''), hunk.buffer2Content.join(''));
    return { from: hunkStart + change.from, to: hunkStart + change.to, insert: change.insert };
  });
  return ChangeSet.of(changes, oldDocument.length);
}
