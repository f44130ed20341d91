import type { SqlExecutor } from '@/platform/sqlite';
import { TimeSlice } from '@/services/common/timeSlice';
import { getDescendantCondition } from '@/services/files/pathConditions';
import { getParentPath, isHiddenPath, isNotePath, joinPath } from '@/services/files/paths';
import type { NoteIndex } from '@/services/indexing/noteIndex';

import { createLinkPath, type LinkPathStyle } from './linkFormat';
import { getLinkKey, listLinkFragments } from './linkKeys';
import { type LinkCandidate, LinkResolver, type ResolvedLink } from './linkResolver';
import { type IndexedLink, selectCandidates, selectLinks } from './linkTables';
import { isExplicitlyRelative } from './relativePaths';

/** A file or a directory. */
export interface PathMove {
  sourcePath: string;
  destinationPath: string;
}

export interface LinkUpdate {
  /** The note that contains the links. */
  entryId: number;
  /** Paths as `rewriteLinkPaths` passes them: decoded, and without a subpath. */
  replacements: { oldPath: string; newPath: string; linkCount: number }[];
}

/**
 * Finds the links that would lose their target through `moves`: those to a moved file, the
 * relative ones in a moved note, and those that a moved file would capture with its new path.
 */
export async function findLinkUpdates(
  database: SqlExecutor,
  index: Pick<NoteIndex, 'waitForNotes'>,
  moves: readonly PathMove[],
): Promise<LinkUpdate[]> {
  const movedFiles = await selectMovedFiles(database, moves);
  const movedPaths = movedFiles.flatMap((file) => [file.path, file.newPath]);
  const newPathById = new Map(movedFiles.map((file) => [file.entryId, file.newPath]));
  const movedIds = [...newPathById.keys()];
  // Waiting for the whole queue would block a rename until the first indexing has finished.
  await index.waitForNotes(movedIds, listLinkFragments(movedPaths));
  const links = await selectLinks(database, movedPaths, movedIds);
  const linkPaths = links.map((link) => link.linkPath);
  const candidates = await selectCandidates(database, [...movedPaths, ...linkPaths]);
  const getNewLinkPath = createLinkPathMapper(candidates, newPathById);

  const slice = new TimeSlice();
  const updateById = new Map<number, LinkUpdate>();
  for (const link of links) {
    await slice.yieldIfExpired();
    const newPath = getNewLinkPath(link);
    if (newPath === null) continue;
    const update = updateById.get(link.sourceId) ?? { entryId: link.sourceId, replacements: [] };
    update.replacements.push({ oldPath: link.linkPath, newPath, linkCount: link.linkCount });
    updateById.set(link.sourceId, update);
  }
  return [...updateById.values()];
}

function selectMovedFiles(database: SqlExecutor, moves: readonly PathMove[]) {
  return database.selectRows<{ entryId: number; path: string; newPath: string }>(
    `WITH moves AS MATERIALIZED (
       SELECT value ->> 0 AS source, value ->> 1 AS destination FROM json_each(?)
     )
     SELECT id AS entryId, path, destination || substr(path, length(source) + 1) AS newPath
     FROM moves CROSS JOIN entries
       ON path = source OR ${getDescendantCondition('path', 'source')}
     WHERE kind <> 'directory'`,
    [JSON.stringify(moves.map((move) => [move.sourcePath, move.destinationPath]))],
  );
}

/** The returned function gives null for a link that needs no change. */
function createLinkPathMapper(
  candidates: readonly LinkCandidate[],
  newPathById: ReadonlyMap<number, string>,
) {
  const resolverBefore = new LinkResolver(candidates);
  const resolverAfter = new LinkResolver(
    candidates
      .map((file) => ({ ...file, path: newPathById.get(file.entryId) ?? file.path }))
      .filter((file) => !isHiddenPath(file.path)),
  );

  return (link: IndexedLink): string | null => {
    const target = resolverBefore.resolveLink(link.linkPath, link.sourcePath);
    if (!target) return null;
    const sourcePath = newPathById.get(link.sourceId) ?? link.sourcePath;
    const targetPath = newPathById.get(target.entryId) ?? target.path;
    // A link that resolves by its path must not come to depend on an alias, which Obsidian ignores.
    const newTarget = resolverBefore.resolvePath(link.linkPath, link.sourcePath)
      ? resolverAfter.resolvePath(link.linkPath, sourcePath)
      : resolverAfter.resolveLink(link.linkPath, sourcePath);
    if (newTarget?.entryId === target.entryId || isHiddenPath(targetPath)) return null;
    return createLinkPath({ sourcePath, targetPath }, detectStyle(link, target), resolverAfter);
  };
}

function detectStyle({ linkPath, sourcePath }: IndexedLink, target: ResolvedLink): LinkPathStyle {
  const hasNoteExtension = isNotePath(linkPath);
  if (!linkPath.includes('/')) return { format: 'shortest', hasNoteExtension };
  if (linkPath.startsWith('/')) return { format: 'rooted', hasNoteExtension };
  if (linkPath.startsWith('./')) return { format: 'dotted', hasNoteExtension };

  const sourceDirectoryPath = getParentPath(sourcePath);
  const isBelowSource =
    sourceDirectoryPath !== '' &&
    getLinkKey(target.path).startsWith(getLinkKey(joinPath(sourceDirectoryPath, linkPath)));
  const isRelative = isExplicitlyRelative(linkPath) || isBelowSource;
  return { format: isRelative ? 'relative' : 'absolute', hasNoteExtension };
}
