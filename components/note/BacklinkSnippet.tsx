import { Fragment } from 'react';
import { Text } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';

import { fontFamilies } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/useTheme';

const renderChildren: RenderFunction = (node, children) => (
  <Fragment key={node.key}>{children}</Fragment>
);

// Blocks render inline so that the enclosing `Text` sets the font and truncates the snippet.
const RENDER_RULES: RenderRules = {
  body: renderChildren,
  paragraph: renderChildren,
  // The default rule opens the URL, and would take the tap from the row.
  link: (node, children, _parents, styles) => (
    <Text key={node.key} style={styles.link}>
      {children}
    </Text>
  ),
  // The default rule loads images from the network.
  image: () => null,
};

/** Inline content for a `Text`: one paragraph of Markdown, with its link highlighted. */
export function BacklinkSnippet({ markdown }: { markdown: string }) {
  const styles = useStyles();
  return (
    <Markdown rules={RENDER_RULES} style={styles} mergeStyle={false}>
      {markdown}
    </Markdown>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { backgroundColor: colors.highlight, color: colors.text },
  strong: { fontFamily: fontFamilies.semibold, fontWeight: '600' },
  code_inline: { backgroundColor: colors.mutedFill },
}));
