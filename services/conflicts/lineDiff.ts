import { diff3Merge, diffComm } from 'node-diff3';

export type DiffBlock =
  | { type: 'common'; lines: string[] }
  | { type: 'different'; mineLines: string[]; theirsLines: string[] };

const BOM = '\uFEFF';

/** A BOM and the style of line endings are not differences. */
function splitLines(text: string): string[] {
  return (text.startsWith(BOM) ? text.slice(1) : text).split(/\r?\n/);
}

export function compareLines(mineText: string, theirsText: string): DiffBlock[] {
  return diffComm(splitLines(mineText), splitLines(theirsText)).map((block) =>
    block.common
      ? { type: 'common', lines: block.common }
      : { type: 'different', mineLines: block.buffer1, theirsLines: block.buffer2 },
  );
}

/** Null when the edits overlap. The result has the BOM and line endings of `theirsText`. */
export function mergeLines(mineText: string, baseText: string, theirsText: string): string | null {
  const regions = diff3Merge(splitLines(mineText), splitLines(baseText), splitLines(theirsText));
  if (regions.some((region) => region.conflict)) return null;
  const prefix = theirsText.startsWith(BOM) ? BOM : '';
  const lineEnding = theirsText.includes('\r\n') ? '\r\n' : '\n';
  return prefix + regions.flatMap((region) => region.ok ?? []).join(lineEnding);
}
