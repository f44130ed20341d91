import { diff3Merge, diffComm } from 'node-diff3';

import { getBom, stripBom } from '@/services/files/bom';

export type DiffBlock =
  | { type: 'common'; lines: string[] }
  | { type: 'different'; mineLines: string[]; theirsLines: string[] };

/** A diff takes quadratic time at worst, so it is limited by the span of the changed lines. */
const MAX_DIFF_LINE_COUNT = 10_000;

/** A BOM and the style of line endings are not differences. */
function splitLines(text: string): string[] {
  return stripBom(text).split(/\r?\n/);
}

/** Separates the lines that all texts start and end with from the rest of each text. */
function splitCommonLines(firstText: string, ...otherTexts: string[]) {
  const first = splitLines(firstText);
  const texts = [first, ...otherTexts.map(splitLines)];
  const minLineCount = Math.min(...texts.map((lines) => lines.length));
  const isCommon = (index: number) => texts.every((lines) => lines.at(index) === first.at(index));

  let prefixLength = 0;
  while (prefixLength < minLineCount && isCommon(prefixLength)) prefixLength++;
  let suffixLength = 0;
  while (prefixLength + suffixLength < minLineCount && isCommon(-1 - suffixLength)) suffixLength++;

  const spans = texts.map((lines) => lines.slice(prefixLength, lines.length - suffixLength));
  return {
    prefix: first.slice(0, prefixLength),
    suffix: first.slice(first.length - suffixLength),
    spans,
    isOverLimit: spans.some((lines) => lines.length > MAX_DIFF_LINE_COUNT),
  };
}

/** Over the limit, everything from the first to the last difference is one block. */
export function compareLines(mineText: string, theirsText: string): DiffBlock[] {
  const { prefix, suffix, spans, isOverLimit } = splitCommonLines(mineText, theirsText);
  const [mineLines = [], theirsLines = []] = spans;
  const changedBlocks: DiffBlock[] = isOverLimit
    ? [{ type: 'different', mineLines, theirsLines }]
    : diffComm(mineLines, theirsLines).map((block) =>
        block.common
          ? { type: 'common', lines: block.common }
          : { type: 'different', mineLines: block.buffer1, theirsLines: block.buffer2 },
      );
  const createCommonBlocks = (lines: string[]): DiffBlock[] =>
    lines.length > 0 ? [{ type: 'common', lines }] : [];
  return [...createCommonBlocks(prefix), ...changedBlocks, ...createCommonBlocks(suffix)];
}

/**
 * Null when the edits overlap or are over the limit. The result has the BOM and the line endings
 * of `theirsText`.
 */
export function mergeLines(mineText: string, baseText: string, theirsText: string): string | null {
  const { prefix, suffix, spans, isOverLimit } = splitCommonLines(mineText, baseText, theirsText);
  if (isOverLimit) return null;
  const [mineLines = [], baseLines = [], theirsLines = []] = spans;
  const regions = diff3Merge(mineLines, baseLines, theirsLines);
  if (regions.some((region) => region.conflict)) return null;

  const lines = [...prefix, ...regions.flatMap((region) => region.ok ?? []), ...suffix];
  const lineEnding = theirsText.includes('\r\n') ? '\r\n' : '\n';
  return getBom(theirsText) + lines.join(lineEnding);
}
