import type { SqlExecutor } from '@/platform/sqlite';
import { TimeSlice } from '@/services/common/timeSlice';
import { visitInSlices } from '@/services/common/visitInSlices';
import type { PathMove } from '@/services/files/entryTable';
import { getDescendantCondition } from '@/services/files/pathConditions';
import {
  getBaseName,
  getParentPath,
  isHiddenPath,
  isNotePath,
  joinPath,
} from '@/services/files/paths';
import type { NoteIndex } from '@/services/indexing/noteIndex';

import { createLinkPath, type LinkPathStyle } from './linkFormat';
import { getLinkKey, getLinkName, listLinkFragments, listLinkNames } from './linkKeys';
import { LinkResolver, type ResolvedLink } from './linkResolver';
import { type AffectedLink, selectCandidates, visitAffectedLinks } from './linkTables';
import { isExplicitlyRelative } from './relativePaths';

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
  const newPathById = new Map<number, string>();
  const linkNames = new Set<string>();
  const renamedPaths: string[] = [];
  await visitInSlices(movedFiles, ({ entryId, path, newPath }) => {
    newPathById.set(entryId, newPath);
    for (const name of [path, newPath].flatMap(listLinkNames)) linkNames.add(name);
    if (getBaseName(path) !== getBaseName(newPath)) renamedPaths.push(path, newPath);
  });

  const movedIds = [...newPathById.keys()];
  const movedNames = [...linkNames];
  const changedNames = renamedPaths.flatMap(listLinkNames);
  // Waiting for the whole queue would block a rename until the first indexing has finished.
  await index.waitForNotes(movedIds, listLinkFragments(movedNames));

  const slice = new TimeSlice();
  const mapper = new LinkPathMapper(database, newPathById);
  const updateById = new Map<number, LinkUpdate>();
  await mapper.loadCandidates(renamedPaths);
  await visitAffectedLinks(database, { movedIds, movedNames, changedNames }, async (links) => {
    await mapper.loadCandidates(links.map((link) => link.linkPath));
    for (const link of links) {
      await slice.yieldIfExpired();
      const newPath = mapper.getNewLinkPath(link);
      if (newPath === null) continue;
      const update = updateById.get(link.sourceId) ?? { entryId: link.sourceId, replacements: [] };
      update.replacements.push({ oldPath: link.linkPath, newPath, linkCount: link.linkCount });
      updateById.set(link.sourceId, update);
    }
  });
  return [...updateById.values()];
}

/** A file has one row for each move that contains it. The innermost move, which applies, is last. */
function selectMovedFiles(database: SqlExecutor, moves: readonly PathMove[]) {
  return database.selectRows<{ entryId: number; path: string; newPath: string }>(
    `WITH moves AS MATERIALIZED (
       SELECT value ->> 0 AS source, value ->> 1 AS destination FROM json_each(?)
     )
     SELECT id AS entryId, path, destination || substr(path, length(source) + 1) AS newPath
     FROM moves CROSS JOIN entries
       ON path = source OR ${getDescendantCondition('path', 'source')}
     WHERE kind <> 'directory' ORDER BY length(source)`,
    [JSON.stringify(moves.map((move) => [move.sourcePath, move.destinationPath]))],
  );
}

/** Resolves links against the paths before and after a move. */
class LinkPathMapper {
  private readonly resolverBefore = new LinkResolver();
  private readonly resolverAfter = new LinkResolver();
  private readonly loadedNames = new Set<string>();

  constructor(
    private readonly database: SqlExecutor,
    private readonly newPathById: ReadonlyMap<number, string>,
  ) {}

  async loadCandidates(linkPaths: readonly string[]): Promise<void> {
    if (linkPaths.length === 0) return;
    const candidates = await selectCandidates(this.database, linkPaths, this.loadedNames);
    for (const linkPath of linkPaths) this.loadedNames.add(getLinkName(linkPath));
    this.resolverBefore.addCandidates(candidates);
    this.resolverAfter.addCandidates(
      candidates
        .map((file) => ({ ...file, path: this.newPathById.get(file.entryId) ?? file.path }))
        .filter((file) => !isHiddenPath(file.path)),
    );

    // A link that loses its alias to another note is replaced by the name of its target.
    const aliasTargets = candidates.filter(
      ({ aliasKey, path }) => aliasKey !== null && !this.loadedNames.has(getLinkName(path)),
    );
    await this.loadCandidates(aliasTargets.map(({ path }) => path));
  }

  /** Null when `link` needs no change. Its candidates and the renamed files must be loaded. */
  getNewLinkPath(link: AffectedLink): string | null {
    const { resolverBefore, resolverAfter, newPathById } = this;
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
  }
}

function detectStyle({ linkPath, sourcePath }: AffectedLink, target: ResolvedLink): LinkPathStyle {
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
