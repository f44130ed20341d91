import { StreamLanguage } from '@codemirror/language';
import type { Parser, SyntaxNode } from '@lezer/common';
import { highlightTree, tagHighlighter, tags } from '@lezer/highlight';

import { CODE_LANGUAGES } from './codeLanguages';
import type { DecorationCollector } from './decorationCollector';

const highlighter = tagHighlighter([
  { tag: [tags.keyword, tags.meta], class: 'token-keyword' },
  { tag: [tags.string, tags.regexp, tags.inserted], class: 'token-string' },
  { tag: [tags.number, tags.bool, tags.atom], class: 'token-constant' },
  { tag: [tags.typeName, tags.className, tags.standard(tags.variableName)], class: 'token-type' },
  { tag: [tags.propertyName, tags.definition(tags.variableName)], class: 'token-name' },
  { tag: [tags.tagName, tags.deleted], class: 'token-tag' },
  { tag: tags.comment, class: 'comment' },
]);

// CodeMirror warns about `property` in `string property`, the token of a quoted key.
const tokenTable = { property: tags.propertyName };

const parsersByName = new Map<string, Parser>();

function findParser(languageName: string): Parser | undefined {
  const tokenizer = CODE_LANGUAGES.find(([names]) => names.includes(languageName))?.[1];
  if (tokenizer && !parsersByName.has(languageName)) {
    parsersByName.set(languageName, StreamLanguage.define({ ...tokenizer, tokenTable }).parser);
  }
  return parsersByName.get(languageName);
}

export function highlightCode(collector: DecorationCollector, fence: SyntaxNode): void {
  const info = fence.getChild('CodeInfo');
  const parser =
    info &&
    findParser(
      collector
        .readText(info)
        .toLowerCase()
        .replace(/[^\w+#].*/, ''),
    );
  const codeTo = fence.getChildren('CodeText').at(-1)?.to;
  if (!parser || codeTo === undefined) return;

  const lines = collector.listLines({ from: collector.expandToLines(info).to + 1, to: codeTo });
  const [firstLine, lastLine] = [lines.at(0), lines.at(-1)];
  // Lines that are too long to parse are missing from `lines`.
  if (!firstLine || !lastLine || lastLine.number - firstLine.number >= lines.length) return;

  let code = lines.map((line) => line.text).join('\n');
  if (fence.getChild('QuoteMark'))
    code = code.replace(/^[ >]+/gm, (lead) => ' '.repeat(lead.length));
  highlightTree(parser.parse(code), highlighter, (from, to, className) => {
    collector.addMark(
      { from: firstLine.from + from, to: firstLine.from + to },
      { class: className },
    );
  });
}
