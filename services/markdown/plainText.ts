import { listBlocks } from './blocks';
import { getBodyOffset } from './frontMatter';
import { type InlineElement, listInlineElements } from './inlineSyntax';
import { getLinkLabel } from './linkSyntax';
import { normalizeText } from './normalizeText';

const PREVIEW_LENGTH = 90;
const PREVIEW_SOURCE_LENGTH = 2000;

// Quote and list markers, then a task box, a heading marker, a callout type or a footnote label.
const LINE_MARKUP_PATTERN =
  /^[ \t>]*(?:(?:[-*+]|\d{1,9}[.)])(?:[ \t]+|$)(?:\[.\](?: |$))?)?(?:#{1,6}(?: |$)|\[![\w-]+\][+-]?|\[\^[^\]]+\]:)?/;
// A code fence, a rule, a heading underline or the delimiter row of a table.
const MARKUP_ONLY_LINE_PATTERN = /^(?:```[^`]*|~~~.*|[-=*_|:$ \t]*)$/;
// An escape, emphasis, strikethrough, a highlight, an HTML tag, a footnote or a block identifier.
const INLINE_MARKUP_PATTERN =
  /\\[!-/:-@[-`{-~]|[*_]+|~~|==+|<\/?[a-zA-Z][\w-]*(?: [^<>]*)?\/?>|\[\^[^\] []+\]|\^[a-zA-Z\d-]+$/g;
const TITLE_HEADING_MARKER_PATTERN = /^\uFEFF?#{1,6} /;
const WORD_CHARACTER_PATTERN = /[^\s!-/:-@[-`{-~]/;
const COMMENT_OR_MATH_PATTERN = /\$\$[^]*?\$\$|%%[^]*?%%|^%%[^]*|<!--[^]*?(?:-->|$(?![^]))/gm;

/** Reduces a short piece of Markdown to one line of the text that a reader sees. */
export function stripMarkdown(markdown: string): string {
  return collapseWhiteSpace(splitLines(markdown).map(stripLine).join(' '));
}

/** Replaces each link and embed with the name of its target, which `stripMarkdown` may omit. */
export function replaceLinksWithTargets(markdown: string): string {
  return replaceInlineElements(markdown, (text, element) =>
    element.kind === 'link'
      ? escapeMarkdown(getLinkLabel(text, { ...element.link, displayRange: null }))
      : text.slice(element.from, element.to),
  );
}

/** The first block of a note's prose or, when it has none, its first heading other than `title`. */
export function createPreview(text: string, title: string): string {
  const bodyOffset = getBodyOffset(text);
  // The leading line break keeps a rule at the start of the body from opening front matter.
  const source = `\n${text.slice(bodyOffset, bodyOffset + PREVIEW_SOURCE_LENGTH)}`
    .normalize('NFC')
    .replace(COMMENT_OR_MATH_PATTERN, '');

  const blocks = listBlocks(source);
  const prose = blocks.filter(({ kind }) => kind === 'paragraph' || kind === 'listItem');
  const headings = blocks.filter(
    ({ kind, from, to }) => kind === 'heading' && !isTitleHeading(source.slice(from, to), title),
  );
  for (const { from, to } of [...prose, ...headings]) {
    const preview = stripMarkdown(source.slice(from, to));
    if (preview !== '') return truncateEnd(preview, PREVIEW_LENGTH);
  }
  return '';
}

/** True for a heading line that only repeats `title`. */
export function isTitleHeading(line: string, title: string): boolean {
  const marker = TITLE_HEADING_MARKER_PATTERN.exec(line)?.[0];
  return !!marker && normalizeText(line.slice(marker.length).trim()) === normalizeText(title);
}

/** Splits at LF and at CR, so CRLF yields an extra empty line. */
export function splitLines(text: string): string[] {
  return text.replaceAll('\r', '\n').split('\n');
}

export function escapeMarkdown(text: string): string {
  return text.replace(/[!-/:-@[-`{-~]/g, '\\$&');
}

export function collapseWhiteSpace(text: string): string {
  return text.replace(/[ \t\r\n]{2,}|[\t\r\n]/g, ' ').trim();
}

export function truncateEnd(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, alignToCodePoint(text, maxLength)).trimEnd()}…`;
}

/** Keeps the end of `text`, starting at a word where the kept part has one. */
export function truncateStart(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const end = text.slice(alignToCodePoint(text, text.length - maxLength));
  return `…${end.slice(end.trimEnd().indexOf(' ') + 1)}`;
}

function alignToCodePoint(text: string, offset: number): number {
  return (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset - 1 : offset;
}

function stripLine(line: string): string {
  const content = line.trimEnd().replace(LINE_MARKUP_PATTERN, '');
  if (MARKUP_ONLY_LINE_PATTERN.test(content)) return '';
  const text = replaceInlineElements(content).replace(INLINE_MARKUP_PATTERN, replaceMarkup);
  return content.startsWith('|') ? text.replaceAll('|', ' ') : text;
}

function replaceMarkup(markup: string, offset: number, text: string): string {
  if (markup.startsWith('\\')) return markup.slice(1);
  const before = text.charAt(offset - 1);
  const after = text.charAt(offset + markup.length);
  return isLiteralText(markup, before, after) ? markup : '';
}

/** True for what only looks like markup, as in `snake_case`, `2 * 3` and `x^2`. */
function isLiteralText(markup: string, before: string, after: string): boolean {
  switch (markup[0]) {
    case '_':
      return WORD_CHARACTER_PATTERN.test(before) && WORD_CHARACTER_PATTERN.test(after);
    case '*':
    case '=':
      return before === ' ' && after === ' ';
    case '^':
      return before.trim() !== '';
    default:
      return false;
  }
}

function replaceInlineElements(text: string, getReplacement = getElementText): string {
  if (!text.includes('[') && !text.includes('`')) return text;
  let result = '';
  let end = text.length;
  // From the end, so that a link is seen before the elements nested in its display text.
  for (const element of listInlineElements(text).reverse()) {
    if (element.to > end) continue;
    result = getReplacement(text, element) + text.slice(element.to, end) + result;
    end = element.from;
  }
  return text.slice(0, end) + result;
}

function getElementText(text: string, element: InlineElement): string {
  if (text[element.from] === '!') return '';
  switch (element.kind) {
    case 'link':
      return replaceInlineElements(getLinkLabel(text, element.link));
    case 'externalLink':
      return replaceInlineElements(text.slice(element.displayRange.from, element.displayRange.to));
    case 'code':
      return escapeMarkdown(text.slice(element.contentRange.from, element.contentRange.to));
    case 'tag':
      return `#${element.name}`;
  }
}
