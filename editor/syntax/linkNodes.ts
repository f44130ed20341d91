import type { SyntaxNode } from '@lezer/common';

import type { TextRange } from '@/editor/messages';
import { getLinkLabel, matchWikiLink } from '@/services/markdown/linkSyntax';
import { parseLinkDestination, type LinkTarget } from '@/services/markdown/linkTarget';

export type ReadText = (range: TextRange) => string;

export interface ParsedLink {
  /** A vault file, or a URL. */
  target: LinkTarget | string;
  isEmbed: boolean;
  /** The text that stands for the link; the rest of its node is markup. */
  labelRange: TextRange;
  /** The label as a reader sees it. For an image it can end in a size hint. */
  label: string;
}

export const LINK_NODE_NAMES = ['WikiLink', 'Link', 'Image', 'Autolink', 'URL'];

/** True when all of `text` is one `http` or `https` URL. */
export function isWebUrl(text: string): boolean {
  return /^https?:\/\/\S+$/.test(text);
}

function addMissingScheme(address: string): string {
  if (address.startsWith('www.')) return `https://${address}`;
  if (address.startsWith('//')) return `https:${address}`;
  return address.includes(':') ? address : `mailto:${address}`;
}

/** `source` starts with the link, at `from` in the note. */
export function parseWikiLink(source: string, from: number): ParsedLink | null {
  const link = matchWikiLink(source, 0);
  if (!link) return null;
  const { displayRange, isEmbed, path, subpath } = link;
  const hasDisplayText = displayRange && displayRange.from < displayRange.to && !isEmbed;
  const range = hasDisplayText ? displayRange : { from: link.pathRange.from, to: link.to - 2 };
  return {
    target: { path, subpath },
    isEmbed,
    labelRange: { from: from + range.from, to: from + range.to },
    label: getLinkLabel(source, link),
  };
}

function parseMarkdownLink(node: SyntaxNode, readText: ReadText): ParsedLink | null {
  const [open, close] = node.getChildren('LinkMark');
  const url = node.getChildren('URL').find(({ from }) => close && from > close.to);
  if (!open || !close || !url) return null;
  const destination = readText(url);
  const labelRange = open.to < close.from ? { from: open.to, to: close.from } : url;
  return {
    target:
      parseLinkDestination(destination) ?? addMissingScheme(destination.replace(/^<|>$/g, '')),
    isEmbed: node.name === 'Image',
    labelRange,
    label: readText(labelRange),
  };
}

/** Returns null for bracketed text that has no destination. */
export function parseLinkNode(node: SyntaxNode, readText: ReadText): ParsedLink | null {
  if (node.name === 'WikiLink') return parseWikiLink(readText(node), node.from);
  if (node.name === 'Link' || node.name === 'Image') return parseMarkdownLink(node, readText);
  if (LINK_NODE_NAMES.includes(node.parent?.name ?? '')) return null;
  const labelRange = node.getChild('URL') ?? node;
  const label = readText(labelRange);
  return { target: addMissingScheme(label), isEmbed: false, labelRange, label };
}
