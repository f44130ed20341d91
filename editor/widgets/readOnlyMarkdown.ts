/** Renders Markdown without its markup, for table cells and embedded notes. */
import type { SyntaxNode } from '@lezer/common';

import type { TextRange } from '@/editor/messages';
import {
  CLASS_BY_NODE_NAME,
  getHighlightAttributes,
  getLinkAttributes,
  getTagAttributes,
} from '@/editor/rendering/inlineAttributes';
import { parseCallout } from '@/editor/syntax/callouts';
import { LINK_NODE_NAMES, parseLinkNode } from '@/editor/syntax/linkNodes';
import { markdownParser } from '@/editor/syntax/markdownParser';
import { truncateEnd } from '@/services/markdown/plainText';

import { createElement, createIcon, type Child } from './dom';
import { renderEmbed } from './embed';
import { renderMath } from './math';
import type { RenderContext } from './renderContext';
import { renderTable } from './table';

/** The card of a longer note shows its start; a tap on the title opens all of it. */
const MAX_EMBEDDED_LENGTH = 3000;
const HIDDEN_NODE_PATTERN = /Mark$|Comment|^BlockId$/;

const TAG_BY_NODE_NAME: Record<string, keyof HTMLElementTagNameMap> = {
  Paragraph: 'p',
  BulletList: 'ul',
  ListItem: 'li',
  HTMLBlock: 'pre',
};

type RenderNode = (context: RenderContext, node: SyntaxNode) => Child;

/** Renders the child nodes of `node` that lie in `range`, and the text between them. */
export function renderChildren(
  context: RenderContext,
  node: SyntaxNode,
  range: TextRange = node,
): Child[] {
  const hasText = !node.type.is('BlockContext');
  const children: Child[] = [];
  let position = range.from;
  for (let child = node.firstChild; child; child = child.nextSibling) {
    if (child.from < range.from || child.to > range.to) continue;
    if (hasText) children.push(context.readText({ from: position, to: child.from }));
    if (!HIDDEN_NODE_PATTERN.test(child.name)) children.push(renderNode(context, child));
    position = child.to;
  }
  return hasText ? [...children, context.readText({ from: position, to: range.to })] : children;
}

const renderLink: RenderNode = (context, node) => {
  const link = parseLinkNode(node, context.readText);
  if (!link) return context.readText(node);
  const { target, label } = link;
  if (link.isEmbed && typeof target !== 'string') {
    return renderEmbed(context, { target, label }, renderNote);
  }
  const children = node.name === 'Link' ? renderChildren(context, node, link.labelRange) : [label];
  return createElement('span', getLinkAttributes(context, target), children);
};

const renderQuote: RenderNode = (context, node) => {
  const [firstLine = ''] = context.readText(node).split('\n', 1);
  const callout = parseCallout(firstLine);
  const paragraph = node.getChild('Paragraph');
  if (!callout || !paragraph) return createElement('blockquote', {}, renderChildren(context, node));
  const titleTo = node.from + firstLine.length;
  return createElement('aside', { style: `--calloutColor: var(--${callout.color})` }, [
    createElement('p', { class: 'callout-title' }, [
      createIcon(callout.icon),
      callout.defaultTitle,
      ...renderChildren(context, paragraph, { from: node.from + callout.markerTo, to: titleTo }),
    ]),
    createElement(
      'p',
      {},
      renderChildren(context, paragraph, { from: titleTo + 1, to: paragraph.to }),
    ),
    ...renderChildren(context, node, { from: paragraph.to, to: node.to }),
  ]);
};

const renderTask: RenderNode = (context, node) => {
  const isChecked = !context.readText(node).startsWith('[ ]');
  return createElement('p', { class: 'task' }, [
    createElement('span', {
      class: 'checkbox',
      role: 'checkbox',
      'aria-checked': `${isChecked}`,
      'aria-disabled': 'true',
    }),
    createElement(
      'span',
      { class: isChecked ? 'task-completed' : '' },
      renderChildren(context, node, { from: node.from + '[ ] '.length, to: node.to }),
    ),
  ]);
};

const renderCode: RenderNode = (context, node) =>
  createElement('pre', {}, node.getChildren('CodeText').map(context.readText));

const renderFormula: RenderNode = (context, node) => renderMath(context.readText(node).trimEnd());

const RENDERERS: Record<string, RenderNode> = {
  Blockquote: renderQuote,
  Task: renderTask,
  FencedCode: renderCode,
  CodeBlock: renderCode,
  InlineMath: renderFormula,
  BlockMath: renderFormula,
  HorizontalRule: () => createElement('hr'),
  Table: (context, node) => renderTable(context, node, renderChildren),
  Escape: (context, node) => context.readText(node).slice(1),
  OrderedList(context, node) {
    const start = String(Number.parseInt(context.readText(node), 10));
    return createElement('ol', { start }, renderChildren(context, node));
  },
  Highlight(context, node) {
    const attributes = getHighlightAttributes(context.readText(node));
    return createElement('span', attributes, renderChildren(context, node));
  },
  Tag(context, node) {
    const source = context.readText(node);
    return createElement('span', getTagAttributes(source.slice(1)), [source]);
  },
};

function renderNode(context: RenderContext, node: SyntaxNode): Child {
  const { name } = node;
  // `<br>` is the only way to break a line in a table cell.
  if (name === 'HTMLTag' && /^<br\s*\/?>$/i.test(context.readText(node)))
    return createElement('br');
  const render = LINK_NODE_NAMES.includes(name) ? renderLink : RENDERERS[name];
  if (render) return render(context, node);
  const children = renderChildren(context, node);
  if (name.includes('Heading')) return createElement('p', { class: 'embed-heading' }, children);
  const className = CLASS_BY_NODE_NAME[name];
  return createElement(
    TAG_BY_NODE_NAME[name] ?? 'span',
    className ? { class: className } : {},
    children,
  );
}

export function renderNote(context: Omit<RenderContext, 'readText'>, noteText: string): Child[] {
  const text = truncateEnd(noteText, MAX_EMBEDDED_LENGTH).replace(/\r\n?/g, '\n');
  const readText = ({ from, to }: TextRange) => text.slice(from, to);
  return renderChildren({ ...context, readText }, markdownParser.parse(text).topNode);
}
