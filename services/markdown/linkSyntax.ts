import { type LinkTarget, parseLinkDestination, parseLinkTarget } from './linkTarget';
import type { TextRange } from './textRange';

// The length limit keeps a line with many unclosed `[[` linear.
const WIKI_LINK_PATTERN = /!?\[\[((?:(?!\[\[|\]\])[^\r\n]){1,2000})\]\]/y;
const DISPLAY_SEPARATOR_PATTERN = /\\?\|/;
const DESTINATION_PATTERN =
  /\(( {0,8})(<[^<>\r\n]*>|[^\s()]*(?:\([^\s()]*\)[^\s()]*)*)(?: +(?:"[^"\r\n]*"|'[^'\r\n]*'))? *\)/y;
const QUOTED_LINK_START_PATTERN = /["'](?=!?\[\[)/g;

/** Determines how a path is escaped where the link is written. */
export type LinkSyntax =
  'wiki' | 'singleQuotedWiki' | 'doubleQuotedWiki' | 'markdown' | 'bracketedMarkdown';

/** A link to a vault file. `from` and `to` span all of it, including the `!` of an embed. */
export interface NoteLink extends LinkTarget, TextRange {
  syntax: LinkSyntax;
  isEmbed: boolean;
  /** The path as written: the only text that a rename replaces. */
  pathRange: TextRange;
  /** The display text, or the size hint of an image. */
  displayRange: TextRange | null;
}

/** Matches `[[path#subpath|display]]` or its `![[…]]` form starting exactly at `offset`. */
export function matchWikiLink(text: string, offset: number): NoteLink | null {
  WIKI_LINK_PATTERN.lastIndex = offset;
  const content = WIKI_LINK_PATTERN.exec(text)?.[1];
  // In `[[[a]]]` the link starts at the second bracket.
  if (content === undefined || (content.startsWith('[') && !content.includes(']'))) return null;

  const separator = DISPLAY_SEPARATOR_PATTERN.exec(content);
  const target = separator ? content.slice(0, separator.index) : content;
  const { path, subpath } = parseLinkTarget(target);
  if (path === '' && subpath === '') return null;

  const isEmbed = text[offset] === '!';
  const contentFrom = offset + (isEmbed ? 3 : 2);
  const contentTo = contentFrom + content.length;
  return {
    syntax: 'wiki',
    isEmbed,
    from: offset,
    to: contentTo + 2,
    path,
    subpath,
    pathRange: getPathRange(target, contentFrom),
    displayRange: separator && {
      from: contentFrom + separator.index + separator[0].length,
      to: contentTo,
    },
  };
}

/**
 * Matches the `(destination "title")` after the link text in `displayRange`. `link` is null when
 * the destination is a URL or empty.
 */
export function matchMarkdownLink(
  text: string,
  displayRange: TextRange,
): (TextRange & { link: NoteLink | null }) | null {
  DESTINATION_PATTERN.lastIndex = displayRange.to + 1;
  const match = DESTINATION_PATTERN.exec(text);
  if (!match) return null;

  const isEmbed = text[displayRange.from - 2] === '!';
  const from = displayRange.from - (isEmbed ? 2 : 1);
  const to = match.index + match[0].length;
  const destination = match[2] ?? '';
  const target = destination === '' ? null : parseLinkDestination(destination);
  if (!target) return { from, to, link: null };

  const destinationFrom = match.index + 1 + (match[1] ?? '').length;
  const isBracketed = destination.startsWith('<') && destination.endsWith('>');
  const pathRange = isBracketed
    ? getPathRange(destination.slice(1, -1), destinationFrom + 1)
    : getPathRange(destination, destinationFrom);
  const syntax = isBracketed ? 'bracketedMarkdown' : 'markdown';
  return { from, to, link: { syntax, isEmbed, from, to, ...target, pathRange, displayRange } };
}

/** Finds the values of the form `"[[Note]]"` in front matter, or in any of its lines. */
export function findFrontMatterLinks(yamlText: string): NoteLink[] {
  const links: NoteLink[] = [];
  if (!yamlText.includes('[[')) return links;

  for (const match of yamlText.matchAll(QUOTED_LINK_START_PATTERN)) {
    const [quote] = match;
    const link = matchWikiLink(yamlText, match.index + 1);
    if (!link || yamlText[link.to] !== quote) continue;
    links.push(
      quote === "'"
        ? { ...link, syntax: 'singleQuotedWiki', path: link.path.replaceAll("''", "'") }
        : { ...link, syntax: 'doubleQuotedWiki', path: link.path.replace(/\\(["\\])/g, '$1') },
    );
  }
  return links;
}

/** The text that a reader sees for `link`, which was found in `text`. */
export function getLinkLabel(text: string, link: NoteLink): string {
  const display = link.displayRange && text.slice(link.displayRange.from, link.displayRange.to);
  if (display) return display;
  const headings = link.subpath.startsWith('^') ? [] : link.subpath.split('#');
  return [link.path, ...headings].filter((part) => part !== '').join(' › ');
}

function getPathRange(target: string, targetFrom: number): TextRange {
  const from = targetFrom + target.length - target.trimStart().length;
  return { from, to: from + parseLinkTarget(target).path.length };
}
