import type { Text } from '@codemirror/state';

import { getLineContent } from './lineContent';

export const MAX_EXCERPT_LENGTH = 120;

/** Identifies a line in a way that outlasts edits made while the note is closed. */
export interface LineAnchor {
  /** `<hash of the content>:<number of earlier lines with that hash>`. */
  lineKey: string;
  /** Tells duplicate lines apart after one of them is added or removed. */
  previousLineHash: string;
  lineNumber: number;
  /** Finds the line by similarity after its content is edited. */
  excerpt: string;
}

/** 32-bit FNV-1a over UTF-16 code units. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

export function getContentHash(anchor: LineAnchor): string {
  return anchor.lineKey.slice(0, anchor.lineKey.indexOf(':'));
}

/** The anchor of every line that has content, by line number. */
export function createLineAnchors(document: Text): Map<number, LineAnchor> {
  const anchors = new Map<number, LineAnchor>();
  const occurrenceCounts = new Map<string, number>();
  let previousLineHash = '';

  for (let lineNumber = 1; lineNumber <= document.lines; lineNumber++) {
    const content = getLineContent(document.line(lineNumber)).normalize('NFC');
    if (content === '') continue;
    const hash = hashText(content);
    const occurrenceIndex = occurrenceCounts.get(hash) ?? 0;
    anchors.set(lineNumber, {
      lineKey: `${hash}:${occurrenceIndex}`,
      previousLineHash,
      lineNumber,
      excerpt: content.slice(0, MAX_EXCERPT_LENGTH),
    });
    occurrenceCounts.set(hash, occurrenceIndex + 1);
    previousLineHash = hash;
  }
  return anchors;
}
