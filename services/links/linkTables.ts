import type { SqlExecutor } from '@/platform/sqlite';
import { isHiddenPath } from '@/services/files/paths';

import { getLinkKey, getLinkName, listLinkNames } from './linkKeys';
import type { LinkCandidate } from './linkResolver';
import { ENTRY_LINK_NAME_SQL } from './schema';

/** All the links in one note that are written with the same path. */
export interface IndexedLink {
  sourceId: number;
  sourcePath: string;
  linkPath: string;
  linkCount: number;
  /** Where the path of the first such link starts in the note. */
  byteOffset: number;
}

export type AffectedLink = Omit<IndexedLink, 'byteOffset'>;

/** Bounds the work that the JS thread does between two statements. */
const LINKS_PER_PAGE = 500;

const LINK_ORDER_SQL = 'ORDER BY modified_at DESC, path_key, byte_offset';
const LINKS_BY_NAME_SQL = `
  SELECT * FROM note_links WHERE path_id IN (
    SELECT path_id FROM link_paths WHERE link_name IN (SELECT value FROM json_each(?1))
  )`;
/** Selects the entries that a link with `link_name` can target. The inverse of `listLinkNames`. */
const FILE_NAME_CONDITION = `
  ${ENTRY_LINK_NAME_SQL} IN (link_name, link_name || '.md', link_name || '.md.md')`;

/**
 * Every visible file that one of `linkPaths` could resolve to, from any note. It omits the files
 * whose link name is in `excludedNames`, unless an alias matches.
 */
export async function selectCandidates(
  database: SqlExecutor,
  linkPaths: readonly string[],
  excludedNames: ReadonlySet<string> = new Set(),
): Promise<LinkCandidate[]> {
  const distinctPaths = [...new Set(linkPaths)];
  const distinctNames = [...new Set(distinctPaths.map(getLinkName))];
  const names = distinctNames.filter((name) => !excludedNames.has(name));
  const rows = await database.selectRows<LinkCandidate>(
    `SELECT id AS entryId, path, kind, NULL AS aliasKey
     FROM (SELECT value AS link_name FROM json_each(?1)) CROSS JOIN entries
     WHERE kind <> 'directory' AND ${FILE_NAME_CONDITION}
     UNION ALL
     SELECT id, path, kind, alias_key FROM note_names CROSS JOIN entries ON id = entry_id
     WHERE alias_key IN (SELECT value FROM json_each(?2))`,
    [JSON.stringify(names), JSON.stringify(distinctPaths.map(getLinkKey))],
  );
  return rows.filter((row) => !isHiddenPath(row.path));
}

/**
 * The links that could resolve to one of `targetNames`, which are paths or aliases. Recently
 * modified notes are first.
 */
export async function selectLinks(
  database: SqlExecutor,
  targetNames: readonly string[],
): Promise<IndexedLink[]> {
  const rows = await database.selectRows<IndexedLink>(
    `SELECT id AS sourceId, path AS sourcePath, link_path AS linkPath, link_count AS linkCount,
       byte_offset AS byteOffset
     FROM (${LINKS_BY_NAME_SQL})
     CROSS JOIN link_paths USING (path_id) CROSS JOIN entries ON id = entry_id ${LINK_ORDER_SQL}`,
    [JSON.stringify(targetNames.flatMap(listLinkNames))],
  );
  return rows.filter((row) => !isHiddenPath(row.sourcePath));
}

/**
 * Visits the links to one of `movedNames` and those in the notes of `movedIds`. No move affects a
 * link that is only a name, unless that is one of `changedNames` or has a second candidate.
 */
export async function visitAffectedLinks(
  database: SqlExecutor,
  move: { movedIds: number[]; movedNames: string[]; changedNames: string[] },
  visitPage: (links: AffectedLink[]) => Promise<void>,
): Promise<void> {
  // One statement, so that indexing cannot change the links between two pages. A page is one JSON
  // value, because receiving a row for each link would block the JS thread.
  const pages = await database.selectRows<{ json: string }>(
    `SELECT json_group_array(json_object(
       'sourceId', id, 'sourcePath', path, 'linkPath', link_path, 'linkCount', link_count
     )) AS json
     FROM (
       SELECT id, path, link_path, link_count, row_number() OVER (${LINK_ORDER_SQL}) AS ordinal
       FROM (
         ${LINKS_BY_NAME_SQL}
         UNION SELECT * FROM note_links WHERE entry_id IN (SELECT value FROM json_each(?2))
       ) CROSS JOIN link_paths USING (path_id) CROSS JOIN entries ON id = entry_id
       WHERE instr(link_path, '/') OR link_name IN (SELECT value FROM json_each(?3)) OR (
         SELECT TRUE FROM entries WHERE ${FILE_NAME_CONDITION}
         UNION ALL SELECT TRUE FROM note_names WHERE alias_key IN (link_name, link_name || '.md')
         LIMIT 1 OFFSET 1
       )
     ) GROUP BY ordinal / ${LINKS_PER_PAGE}`,
    [move.movedNames, move.movedIds, move.changedNames].map((values) => JSON.stringify(values)),
  );
  for (const { json } of pages) {
    const links = JSON.parse(json) as AffectedLink[];
    await visitPage(links.filter((link) => !isHiddenPath(link.sourcePath)));
  }
}
