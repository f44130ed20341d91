import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';
import type { TextRange } from '@/services/markdown/textRange';

interface HighlightedTextProps {
  text: string;
  /** Sorted, non-overlapping UTF-16 offsets in `text`. */
  ranges: readonly TextRange[];
}

/** Inline content for a `Text`, whose font it inherits. */
export function HighlightedText({ text, ranges }: HighlightedTextProps) {
  const styles = useStyles();
  const segments: ReactNode[] = [];
  let offset = 0;
  for (const { from, to } of ranges) {
    segments.push(
      text.slice(offset, from),
      <NativeText key={from} style={styles.highlight}>
        {text.slice(from, to)}
      </NativeText>,
    );
    offset = to;
  }
  return (
    <>
      {segments}
      {text.slice(offset)}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: { backgroundColor: colors.highlight, color: colors.text },
}));
