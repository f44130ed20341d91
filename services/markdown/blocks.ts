import { getBodyOffset } from './frontMatter';
import type { TextRange } from './textRange';

// Groups: indentation with quote markers, list marker, content.
const LINE_PATTERN = /([ \t>]*)((?:[-*+]|\d{1,9}[.)])[ \t]+)?([^\r\n]*)(?:\r\n?|\n|$)/y;
const OPENING_FENCE_PATTERN = /^(?:`{3,}(?=[^`]*$)|~{3,})/;
const HEADING_MARKER_PATTERN = /^#{1,6}(?:[ \t]|$)/;
const SETEXT_UNDERLINE_PATTERN = /^(?:=+|-{2,})[ \t]*$/;
const CODE_INDENT_WIDTH = 4;

/** A run of whole lines. A table is a paragraph; each list item is a block without its children. */
export interface Block extends TextRange {
  kind: 'paragraph' | 'heading' | 'listItem' | 'code';
}

interface Line extends TextRange {
  prefix: string;
  listMarker: string;
  content: string;
}

interface Fence {
  marker: string;
  column: number;
  quoteDepth: number;
  isInList: boolean;
}

/**
 * Splits the body of a note into blocks in one pass. It recognises only what separates code from
 * prose, because a full CommonMark parse is too slow for indexing without a JIT.
 */
export function listBlocks(text: string): Block[] {
  const splitter = new BlockSplitter();
  let offset = getBodyOffset(text);
  while (offset < text.length) {
    LINE_PATTERN.lastIndex = offset;
    const match = LINE_PATTERN.exec(text);
    if (!match) break;
    const prefix = match[1] ?? '';
    const listMarker = match[2] ?? '';
    const content = match[3] ?? '';
    const to = offset + prefix.length + listMarker.length + content.length;
    splitter.addLine({ from: offset, to, prefix, listMarker, content });
    offset += match[0].length;
  }
  return splitter.blocks;
}

class BlockSplitter {
  readonly blocks: Block[] = [];
  private openBlock: Block | null = null;
  private fence: Fence | null = null;
  private isInList = false;

  addLine(line: Line): void {
    if (this.fence && isOutsideContainer(line, this.fence)) this.closeBlock();

    if (this.fence) {
      this.extendBlock(line);
      if (isClosingFence(line, this.fence)) this.closeBlock();
    } else if (isBlankLine(line)) {
      this.closeBlock();
    } else if (this.isIndentedCode(line)) {
      this.startBlock('code', line);
      this.closeBlock();
    } else {
      this.addContentLine(line);
    }
  }

  private addContentLine(line: Line): void {
    const fenceMarker = OPENING_FENCE_PATTERN.exec(line.content)?.[0];
    if (fenceMarker) {
      this.startBlock('code', line);
      this.fence = {
        marker: fenceMarker,
        column: getIndentWidth(line) + line.listMarker.length,
        quoteDepth: getQuoteDepth(line),
        isInList: this.isInList,
      };
    } else if (line.listMarker !== '') {
      this.startBlock('listItem', line);
    } else if (HEADING_MARKER_PATTERN.test(line.content)) {
      this.startBlock('heading', line);
      this.closeBlock();
    } else if (this.openBlock?.kind === 'paragraph' && isSetextUnderline(line)) {
      this.openBlock.kind = 'heading';
      this.extendBlock(line);
      this.closeBlock();
    } else {
      this.extendBlock(line);
    }
  }

  // An indented list marker is read as a list: notes often start a list at a nested level.
  private isIndentedCode(line: Line): boolean {
    if (this.openBlock || this.isInList || line.listMarker !== '') return false;
    return getIndentWidth(line) >= CODE_INDENT_WIDTH;
  }

  private startBlock(kind: Block['kind'], line: Line): void {
    this.isInList = line.listMarker !== '' || (this.isInList && getIndentWidth(line) > 0);
    this.openBlock = { kind, from: line.from, to: line.to };
    this.blocks.push(this.openBlock);
  }

  private extendBlock(line: Line): void {
    if (this.openBlock) this.openBlock.to = line.to;
    else this.startBlock('paragraph', line);
  }

  private closeBlock(): void {
    this.openBlock = null;
    this.fence = null;
  }
}

function isBlankLine(line: Line): boolean {
  return line.content === '' && line.listMarker === '';
}

function isSetextUnderline(line: Line): boolean {
  return line.prefix === '' && SETEXT_UNDERLINE_PATTERN.test(line.content);
}

/** A fence ends with the quote or list item that contains it. */
function isOutsideContainer(line: Line, fence: Fence): boolean {
  if (fence.quoteDepth > 0) return getQuoteDepth(line) < fence.quoteDepth;
  return fence.isInList && line.prefix === '' && !isBlankLine(line);
}

function isClosingFence(line: Line, fence: Fence): boolean {
  return (
    line.content.startsWith(fence.marker) &&
    line.listMarker === '' &&
    /^(?:`+|~+)[ \t]*$/.test(line.content) &&
    getQuoteDepth(line) === fence.quoteDepth &&
    getIndentWidth(line) < fence.column + CODE_INDENT_WIDTH
  );
}

function getQuoteDepth({ prefix }: Line): number {
  return prefix.split('>').length - 1;
}

/** The width of the white space after the last quote marker and its optional space. */
function getIndentWidth({ prefix }: Line): number {
  if (prefix === '') return 0;
  const quoteEnd = prefix.lastIndexOf('>') + 1;
  const width = prefix.slice(quoteEnd).replaceAll('\t', '    ').length;
  return quoteEnd > 0 ? Math.max(0, width - 1) : width;
}
