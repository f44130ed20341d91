import type { Text } from '@codemirror/state';

import { findFrontMatter, type FrontMatter } from '@/services/markdown/frontMatter';

/** Longer front matter is shown as body text. */
const MAX_FRONT_MATTER_LENGTH = 33_000;

export function findDocumentFrontMatter(doc: Text): FrontMatter | null {
  if (doc.sliceString(0, 3) !== '---') return null;
  return findFrontMatter(doc.sliceString(0, MAX_FRONT_MATTER_LENGTH));
}

/** The start of the first line after the front matter, or the end of a note without such a line. */
export function getBodyStart(doc: Text): number {
  const frontMatter = findDocumentFrontMatter(doc);
  return frontMatter ? Math.min(frontMatter.to + 1, doc.length) : 0;
}
