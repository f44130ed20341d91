import { type Block, listBlocks } from './blocks';
import { getBodyOffset } from './frontMatter';
import { normalizeText } from './normalizeText';
import { collapseWhiteSpace, stripMarkdown } from './plainText';
import type { TextRange } from './textRange';

const MAX_HEADING_LENGTH = 1000;
const HEADING_MARKER_PATTERN = /^[ \t>]*(#{1,6})(?:[ \t]|$)/;
const HEADING_PUNCTUATION_PATTERN = /[!"#$%&()*+,.:;<=>?@^`{|}~/[\]\\]/g;

/** `from` and `to` span the heading's own lines. */
export interface Heading extends TextRange {
  level: number;
  /** Without Markdown. */
  text: string;
}

export function listHeadings(text: string): Heading[] {
  return listBlocks(text)
    .filter((block) => block.kind === 'heading')
    .map(({ from, to }) => {
      const source = text.slice(from, to).trimEnd();
      const setextLevel = source.endsWith('=') ? 1 : 2;
      const level = HEADING_MARKER_PATTERN.exec(source)?.[1]?.length ?? setextLevel;
      const markdown = source.slice(0, MAX_HEADING_LENGTH).replace(/ #+$/, '');
      return { from, to, level, text: stripMarkdown(markdown) };
    });
}

/**
 * Finds what a link's `subpath` targets: a heading with its section (`A`, `A#B`), a block (`^id`),
 * or the whole body for an empty `subpath`. Returns null when the note has no such part.
 */
export function findSubpathRange(text: string, subpath: string): TextRange | null {
  return subpath.startsWith('^') ? findBlockRange(text, subpath) : findSectionRange(text, subpath);
}

function findSectionRange(text: string, subpath: string): TextRange | null {
  let section: TextRange = { from: getBodyOffset(text), to: text.length };
  const names = subpath.split('#').filter((name) => name.trim() !== '');
  let headings = names.length > 0 ? listHeadings(text) : [];

  for (const key of names.map(getHeadingKey)) {
    const match = headings.find(
      (heading) =>
        getHeadingKey(heading.text) === key ||
        getHeadingKey(text.slice(heading.from, heading.to)) === key,
    );
    if (!match) return null;
    const next = headings.find(({ from, level }) => from > match.from && level <= match.level);
    const to = next?.from ?? section.to;
    section = { from: match.from, to };
    headings = headings.filter(({ from }) => from > match.from && from < to);
  }
  return section;
}

// Hyphens count as spaces so that a slug, as in `[text](#my-heading)`, also finds its heading.
function getHeadingKey(heading: string): string {
  const key = normalizeText(heading).replace(HEADING_PUNCTUATION_PATTERN, ' ');
  return collapseWhiteSpace(key.replaceAll('-', ' '));
}

function findBlockRange(text: string, marker: string): TextRange | null {
  const blocks = listBlocks(text);
  for (const [index, block] of blocks.entries()) {
    if (block.kind === 'code') continue;
    const blockText = text.slice(block.from, block.to).trimEnd();
    if (blockText.slice(-marker.length).toLowerCase() !== marker.toLowerCase()) continue;

    const content = blockText.slice(0, -marker.length);
    if (content.trim() === '') return getLastStructureRange(blocks.slice(0, index));
    const contentLength = content.trimEnd().length;
    if (contentLength < content.length) return { from: block.from, to: block.from + contentLength };
  }
  return null;
}

/** An identifier on its own line names the preceding block, or the whole preceding list. */
function getLastStructureRange(blocks: readonly Block[]): TextRange | null {
  const lastBlock = blocks.at(-1);
  if (!lastBlock) return null;
  const firstListItem = blocks[blocks.findLastIndex((block) => block.kind !== 'listItem') + 1];
  return { from: (firstListItem ?? lastBlock).from, to: lastBlock.to };
}
