import type { SqlExecutor } from '@/platform/sqlite';
import { isHiddenPath } from '@/services/files/paths';

import { getLinkKey, getLinkName } from './linkKeys';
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

/** Every visible file that one of `linkPaths` could resolve to, from any note. */
export async function selectCandidates(
  database: SqlExecutor,
  linkPaths: readonly string[],
): Promise<LinkCandidate[]> {
  const distinctPaths = [...new Set(linkPaths)];
  const rows = await database.selectRows<LinkCandidate>(
    `SELECT id AS entryId, path, kind, NULL AS aliasKey FROM entries
     WHERE kind <> 'directory' AND ${ENTRY_LINK_NAME_SQL} IN (
       SELECT value FROM json_each(?1) UNION ALL SELECT value || '.md' FROM json_each(?1)
     )
     UNION ALL
     SELECT id, path, kind, alias_key FROM note_names CROSS JOIN entries ON id = entry_id
     WHERE alias_key IN (SELECT value FROM json_each(?2))`,
    [JSON.stringify(distinctPaths.map(getLinkName)), JSON.stringify(distinctPaths.map(getLinkKey))],
  );
  return rows.filter((row) => !isHiddenPath(row.path));
}

/**
 * The links that could resolve to one of `targetNames`, which are paths or aliases, and every link
 * in the notes of `sourceIds`. Recently modified notes are first.
 */
export async function selectLinks(
  database: SqlExecutor,
  targetNames: readonly string[],
  sourceIds: readonly number[] = [],
): Promise<IndexedLink[]> {
  const rows = await database.selectRows<IndexedLink>(
    `SELECT id AS sourceId, path AS sourcePath, link_path AS linkPath, link_count AS linkCount,
       byte_offset AS byteOffset
     FROM (
       SELECT * FROM note_links WHERE path_id IN (
         SELECT path_id FROM link_paths WHERE link_name IN (SELECT value FROM json_each(?))
       )
       UNION SELECT * FROM note_links WHERE entry_id IN (SELECT value FROM json_each(?))
     ) CROSS JOIN link_paths USING (path_id) CROSS JOIN entries ON id = entry_id
     ORDER BY modified_at DESC, path_key, byte_offset`,
    [JSON.stringify(targetNames.map(getLinkName)), JSON.stringify(sourceIds)],
  );
  return rows.filter((row) => !isHiddenPath(row.sourcePath));
}
