import type { Text } from '@codemirror/state';

import { getBodyStart } from '@/editor/syntax/frontMatterRange';

import { parseLinePrefix } from './linePrefix';

const MAX_SEARCHED_LINE_COUNT = 10;

/** The first empty line or item of the body, so that typing does not break a template's heading. */
export function findInitialCaret(doc: Text): number {
  let line = doc.lineAt(getBodyStart(doc));
  const lastNumber = Math.min(doc.lines, line.number + MAX_SEARCHED_LINE_COUNT);
  while (line.number < lastNumber && parseLinePrefix(line.text).length < line.length) {
    line = doc.line(line.number + 1);
  }
  return line.to;
}
