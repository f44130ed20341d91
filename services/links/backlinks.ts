import type { SqlExecutor } from '@/platform/sqlite';
import { TimeSlice } from '@/services/common/timeSlice';
import { getNoteTitle } from '@/services/files/paths';
import {
  decodeExcerpt,
  EXCERPT_BYTES_AFTER,
  EXCERPT_BYTES_BEFORE,
} from '@/services/indexing/excerpts';
import { listInlineElements } from '@/services/markdown/inlineSyntax';
import { getLinkLabel } from '@/services/markdown/linkSyntax';
import {
  escapeMarkdown,
  splitLines,
  stripMarkdown,
  truncateEnd,
  truncateStart,
} from '@/services/markdown/plainText';

import { LinkResolver } from './linkResolver';
import { type IndexedLink, selectCandidates, selectLinks } from './linkTables';

const LENGTH_BEFORE_LINK = 24;
const LENGTH_AFTER_LINK = 48;
const LINK_PLACEHOLDER = '\uFFFC';
// Includes the quotes that enclose a link in front matter.
const QUOTED_PLACEHOLDER_PATTERN = /"\uFFFC"|'\uFFFC'|\uFFFC/;

export interface Backlink {
  entryId: number;
  path: string;
  title: string;
  /** One line of Markdown whose only markup is the link itself, written as `[label](#)`. */
  snippet: string;
}

/** The first link to the entry in each other note that has one. */
export async function findIncomingLinks(
  database: SqlExecutor,
  entryId: number,
): Promise<IndexedLink[]> {
  const nameRows = await database.selectRows<{ name: string }>(
    `SELECT path AS name FROM entries WHERE id = ?1
     UNION ALL SELECT alias FROM note_names WHERE entry_id = ?1 AND alias IS NOT NULL`,
    [entryId],
  );
  const links = await selectLinks(
    database,
    nameRows.map((row) => row.name),
  );
  const linkPaths = links.map((link) => link.linkPath);
  const resolver = new LinkResolver(await selectCandidates(database, linkPaths));

  const slice = new TimeSlice();
  const linkBySourceId = new Map<number, IndexedLink>();
  for (const link of links) {
    await slice.yieldIfExpired();
    if (link.sourceId === entryId || linkBySourceId.has(link.sourceId)) continue;
    const target = resolver.resolveLink(link.linkPath, link.sourcePath);
    if (target?.entryId === entryId) linkBySourceId.set(link.sourceId, link);
  }
  return [...linkBySourceId.values()];
}

export async function createBacklinks(
  database: SqlExecutor,
  links: readonly IndexedLink[],
): Promise<Backlink[]> {
  // The offsets refer to the indexed content, which an edit moves to `replaced_contents`.
  const rows = await database.selectRows<Record<'before' | 'after', Uint8Array | null>>(
    `SELECT substr(bytes, byte_offset + 1, -${EXCERPT_BYTES_BEFORE}) AS before,
       substr(bytes, byte_offset + 1, ${EXCERPT_BYTES_AFTER}) AS after
     FROM (
       SELECT key, value ->> 1 AS byte_offset, coalesce(replaced.bytes, contents.bytes) AS bytes
       FROM json_each(?)
       LEFT JOIN contents ON contents.entry_id = value ->> 0
       LEFT JOIN replaced_contents AS replaced ON replaced.entry_id = value ->> 0
     ) ORDER BY key`,
    [JSON.stringify(links.map((link) => [link.sourceId, link.byteOffset]))],
  );

  const slice = new TimeSlice();
  const backlinks: Backlink[] = [];
  for (const [index, { sourceId, sourcePath }] of links.entries()) {
    await slice.yieldIfExpired();
    const { before = null, after = null } = rows[index] ?? {};
    const snippet = createLinkSnippet(decodeExcerpt(before), decodeExcerpt(after));
    backlinks.push({
      entryId: sourceId,
      path: sourcePath,
      title: getNoteTitle(sourcePath),
      snippet,
    });
  }
  return backlinks;
}

/** `textBefore` and `textAfter` meet inside the link. */
function createLinkSnippet(textBefore: string, textAfter: string): string {
  const lineStart = splitLines(textBefore).at(-1) ?? '';
  const line = lineStart + (splitLines(textAfter)[0] ?? '');
  const element = listInlineElements(line).find(
    ({ from, to }) => from < lineStart.length && lineStart.length < to,
  );
  if (element?.kind !== 'link') {
    return escapeMarkdown(truncateEnd(stripMarkdown(line), LENGTH_BEFORE_LINK + LENGTH_AFTER_LINK));
  }

  const label = stripMarkdown(getLinkLabel(line, element.link));
  const context = line.slice(0, element.from) + LINK_PLACEHOLDER + line.slice(element.to);
  const [before = '', after = ''] = stripMarkdown(context).split(QUOTED_PLACEHOLDER_PATTERN);
  return [
    escapeMarkdown(truncateStart(before, LENGTH_BEFORE_LINK)),
    `[${escapeMarkdown(label)}](#)`,
    escapeMarkdown(truncateEnd(after, LENGTH_AFTER_LINK)),
  ].join('');
}
