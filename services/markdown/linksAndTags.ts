import { listBlocks } from './blocks';
import { findFrontMatter } from './frontMatter';
import { listInlineElements } from './inlineSyntax';
import { findFrontMatterLinks, type NoteLink } from './linkSyntax';
import type { TextRange } from './textRange';

type LinkOrTag = { kind: 'link'; link: NoteLink } | { kind: 'tag'; name: string };

/** Finds every link to a vault file, front matter included, and every `#tag` outside code. */
export function findLinksAndTags(text: string): { links: NoteLink[]; tags: string[] } {
  const links: NoteLink[] = [];
  const tags: string[] = [];
  for (const element of iterateLinksAndTags(text)) {
    if (element.kind === 'link') links.push(element.link);
    else tags.push(element.name);
  }
  return { links, tags };
}

/** Like `findLinksAndTags`, but parses a block at a time, so that the caller can pause. */
export function* iterateLinksAndTags(text: string): Generator<LinkOrTag> {
  for (const link of findFrontMatterLinks(text.slice(0, findFrontMatter(text)?.to ?? 0))) {
    yield { kind: 'link', link };
  }
  for (const block of listBlocks(text)) {
    if (block.kind === 'code') continue;
    const blockText = text.slice(block.from, block.to);
    if (!blockText.includes('[') && !blockText.includes('#')) continue;

    for (const element of listInlineElements(blockText)) {
      if (element.kind === 'link') {
        yield { kind: 'link', link: shiftLink(element.link, block.from) };
      } else if (element.kind === 'tag') {
        yield { kind: 'tag', name: element.name };
      }
    }
  }
}

function shiftLink(link: NoteLink, distance: number): NoteLink {
  return {
    ...link,
    ...shiftRange(link, distance),
    pathRange: shiftRange(link.pathRange, distance),
    displayRange: link.displayRange && shiftRange(link.displayRange, distance),
  };
}

function shiftRange(range: TextRange, distance: number): TextRange {
  return { from: range.from + distance, to: range.to + distance };
}
