import { InlineContext, type DelimiterType, type MarkdownConfig } from '@lezer/markdown';

import { matchWikiLink } from '@/services/markdown/linkSyntax';
import { matchTag } from '@/services/markdown/tagSyntax';

/** Returns the offset in `text` at which a match from `offset` ends. */
type FindMatchEnd = (text: string, offset: number) => number | undefined;

function defineLeaf(name: string, firstCharacters: string, findEnd: FindMatchEnd): MarkdownConfig {
  const firstCodes = [...firstCharacters].map((character) => character.charCodeAt(0));
  const parseLeaf = (context: InlineContext, code: number, position: number) => {
    if (!firstCodes.includes(code)) return -1;
    const end = findEnd(context.text, position - context.offset);
    if (end === undefined) return -1;
    return context.addElement(context.elt(name, position, context.offset + end));
  };
  return { defineNodes: [name], parseInline: [{ name, parse: parseLeaf, before: 'Link' }] };
}

function matchPattern(stickyPattern: RegExp): FindMatchEnd {
  return (text, offset) => {
    stickyPattern.lastIndex = offset;
    return stickyPattern.test(text) ? stickyPattern.lastIndex : undefined;
  };
}

const PUNCTUATION_PATTERN = /[\p{P}\p{S}]/u;
const BOUNDARY_PATTERN = /^$|[\s\p{P}\p{S}\p{sc=Hangul}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;

/**
 * CommonMark's flanking rule, except that a CJK character on the outer side counts as a word
 * boundary, because a Korean particle follows its word without a space: `**찬송가(28장)**는`.
 */
function isFlanking(innerCharacter: string, outerCharacter: string): boolean {
  if (innerCharacter.trim() === '') return false;
  return !PUNCTUATION_PATTERN.test(innerCharacter) || BOUNDARY_PATTERN.test(outerCharacter);
}

function addDelimiter(context: InlineContext, type: DelimiterType, from: number, to: number) {
  const before = context.slice(from - 1, from);
  const after = context.slice(to, to + 1);
  return context.addDelimiter(type, from, to, isFlanking(after, before), isFlanking(before, after));
}

const ASTERISK_CODE = '*'.charCodeAt(0);

const asteriskEmphasis: MarkdownConfig = {
  parseInline: [
    {
      name: 'AsteriskEmphasis',
      before: 'Emphasis',
      parse(context, code, position) {
        if (code !== ASTERISK_CODE) return -1;
        let end = position;
        while (context.char(end) === ASTERISK_CODE) end++;
        return addDelimiter(context, InlineContext.emphasisAsterisk, position, end);
      },
    },
  ],
};

/** Defines a span between two pairs of `character`. */
function definePairedSpan(name: string, character: string): MarkdownConfig {
  const type = { resolve: name, mark: `${name}Mark` };
  const characterCode = character.charCodeAt(0);
  const parseDelimiter = (context: InlineContext, code: number, position: number) => {
    if (code !== characterCode || context.char(position + 1) !== code) return -1;
    const isLongerRun = context.char(position - 1) === code || context.char(position + 2) === code;
    return isLongerRun ? -1 : addDelimiter(context, type, position, position + 2);
  };
  return {
    defineNodes: [name, type.mark],
    parseInline: [{ name, parse: parseDelimiter, after: 'Emphasis' }],
  };
}

export const inlineExtensions = [
  asteriskEmphasis,
  definePairedSpan('Strikethrough', '~'),
  definePairedSpan('Highlight', '='),
  defineLeaf('WikiLink', '![', (text, offset) => matchWikiLink(text, offset)?.to),
  defineLeaf('Tag', '#', (text, offset) => matchTag(text, offset)?.to),
  defineLeaf('InlineComment', '%', matchPattern(/%%[^]*?%%/y)),
  // No space inside the delimiters and no digit after them, so that `$5 and $10` stays text.
  defineLeaf(
    'InlineMath',
    '$',
    matchPattern(/\$\$[^$\n]+\$\$|\$(?!\s)(\\.|[^$\\\n])+(?<!\s)\$(?!\d)/y),
  ),
  defineLeaf('FootnoteReference', '[', matchPattern(/\[\^[^\s[\]]+\]/y)),
  defineLeaf('InlineFootnote', '^', matchPattern(/\^\[[^[\]\n]+\]/y)),
  defineLeaf('BlockId', '^', matchPattern(/(?<!\S)\^[a-z\d-]+$/imy)),
];
