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
const INLINE_MARKUP_PATTERN = new RegExp(
  [
    /\\([!-/:-@[-`{-~])/, // An escaped character, which is kept.
    /(\s[*_]+\s|\s==+\s|[^\s_*~=([]_+(?=[^\s_*~=.,:;!?)\]]))/, // `a * b` and `a_b`, also kept.
    /[*_]+|~~|==/,
    /<\/?[a-zA-Z][\w-]*(?:\s[^<>]*)?\/?>/,
    /\[\^[^\]\s[]+\]/,
    /(?:^|\s)\^[a-zA-Z\d-]+$/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);
const COMMENT_OR_MATH_PATTERN = /\$\$[^]*?\$\$|%%[^]*?%%|^%%[^]*|<!--[^]*?(?:-->|$(?![^]))/gm;

/** Reduces a short piece of Markdown to one line of the text that a reader sees. */
export function stripMarkdown(markdown: string): string {
  return collapseWhiteSpace(
    markdown
      .split(/[\r\n]+/)
      .map(stripLine)
      .join(' '),
  );
}

/** The start of a note's prose, without front matter, code or a heading that repeats `title`. */
export function createPreview(text: string, title: string): string {
  const bodyOffset = getBodyOffset(text);
  // The leading line break keeps a rule at the start of the body from opening front matter.
  const source = `\n${text.slice(bodyOffset, bodyOffset + PREVIEW_SOURCE_LENGTH)}`
    .normalize('NFC')
    .replace(COMMENT_OR_MATH_PATTERN, '');

  let preview = '';
  for (const block of listBlocks(source)) {
    if (preview.length > PREVIEW_LENGTH) break;
    if (block.kind === 'code') continue;
    const blockText = stripMarkdown(source.slice(block.from, block.to));
    if (block.kind === 'heading' && normalizeText(blockText) === normalizeText(title)) continue;
    preview = `${preview} ${blockText}`.trim();
  }
  return truncateEnd(preview, PREVIEW_LENGTH);
}

export function escapeMarkdown(text: string): string {
  return text.replace(/[!-/:-@[-`{-~]/g, '\\$&');
}

export function collapseWhiteSpace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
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
  const content = line.replace(LINE_MARKUP_PATTERN, '');
  if (MARKUP_ONLY_LINE_PATTERN.test(content)) return '';
  const text = replaceInlineElements(content).replace(INLINE_MARKUP_PATTERN, '$1$2');
  return content.startsWith('|') ? text.replaceAll('|', ' ') : text;
}

function replaceInlineElements(text: string): string {
  let result = '';
  let end = text.length;
  // From the end, so that a link is seen before the elements nested in its display text.
  for (const element of listInlineElements(text).reverse()) {
    if (element.to > end) continue;
    result = getElementText(text, element) + text.slice(element.to, end) + result;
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
      return escapeMarkdown(`#${element.name}`);
  }
}
