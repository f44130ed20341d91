import type { TextRange } from '@/services/markdown/textRange';

/** Puts each of the ordered `ranges` between « and ». */
export function markRanges(text: string, ranges: readonly TextRange[]): string {
  return ranges.reduceRight(
    (result, { from, to }) =>
      `${result.slice(0, from)}«${result.slice(from, to)}»${result.slice(to)}`,
    text,
  );
}
