/** The attributes of inline Markdown, shared by the editable text and the widgets. */
import { resourceField, serializeLink } from '@/editor/host/resources';
import type { ParsedLink } from '@/editor/syntax/linkNodes';
import { createTapAttributes } from '@/editor/taps/tapAction';
import type { Attributes } from '@/editor/widgets/dom';
import type { RenderContext } from '@/editor/widgets/renderContext';

export const CLASS_BY_NODE_NAME: Record<string, string> = {
  StrongEmphasis: 'strong',
  Emphasis: 'emphasis',
  Strikethrough: 'strikethrough',
  InlineCode: 'inline-code',
  InlineFootnote: 'footnote-text',
  HTMLTag: 'html',
};

const HIGHLIGHT_COLORS = new Map([
  ['🔴', 'red'],
  ['🟠', 'orange'],
  ['🟢', 'green'],
  ['🔵', 'blue'],
  ['🟣', 'purple'],
]);

/** `source` includes the `==` markers. */
export function getHighlightAttributes(source: string): Attributes {
  const color = HIGHLIGHT_COLORS.get(source.slice(2, 4)) ?? 'yellow';
  return { class: 'highlight', style: `--highlightColor: var(--${color})` };
}

export function getTagAttributes(tag: string): Attributes {
  return { class: 'tag', role: 'link', ...createTapAttributes({ type: 'openTag', tag }) };
}

export function getLinkAttributes(
  context: RenderContext,
  target: ParsedLink['target'],
): Attributes {
  if (typeof target === 'string') {
    const tapAttributes = createTapAttributes({ type: 'openUrl', url: target });
    return { class: 'link link-external', role: 'link', ...tapAttributes };
  }
  const link = { path: target.path, subpath: target.subpath, sourcePath: context.sourcePath };
  const key = serializeLink(link);
  const isUnresolved = context.state.field(resourceField).unresolvedLinks.has(key);
  return {
    class: isUnresolved ? 'link link-unresolved' : 'link',
    role: 'link',
    'data-link': key,
    ...createTapAttributes({ type: 'openLink', link }),
  };
}
