/** UTF-16 offsets; `to` is exclusive. */
export interface TextRange {
  from: number;
  to: number;
}

/** Orders `ranges` and joins those that overlap or touch. */
export function mergeRanges(ranges: readonly TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { from, to } of [...ranges].sort((left, right) => left.from - right.from)) {
    const previous = mergedRanges.at(-1);
    if (previous && from <= previous.to) previous.to = Math.max(previous.to, to);
    else mergedRanges.push({ from, to });
  }
  return mergedRanges;
}
