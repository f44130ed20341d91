import { listBlocks } from './blocks';
import { findFrontMatter } from './frontMatter';
import { listInlineElements } from './inlineSyntax';
import { findFrontMatterLinks, type NoteLink } from './linkSyntax';
import type { TextRange } from './textRange';

/** Finds every link to a vault file, front matter included, and every `#tag` outside code. */
export function findLinksAndTags(text: string): { links: NoteLink[]; tags: string[] } {
  const links = findFrontMatterLinks(text.slice(0, findFrontMatter(text)?.to ?? 0));
  const tags: string[] = [];

  for (const block of listBlocks(text)) {
    if (block.kind === 'code') continue;
    const blockText = text.slice(block.from, block.to);
    if (!blockText.includes('[') && !blockText.includes('#')) continue;

    for (const element of listInlineElements(blockText)) {
      if (element.kind === 'link') links.push(shiftLink(element.link, block.from));
      if (element.kind === 'tag') tags.push(element.name);
    }
  }
  return { links, tags };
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
