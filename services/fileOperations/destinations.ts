import { getOnlyItem } from '@/services/common/getOnlyItem';
import { splitIntoChunks } from '@/services/common/splitIntoChunks';
import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import { getPathKey } from '@/services/files/paths';
import { getNumberedPath } from '@/services/files/uniquePaths';

import { findAssetsDirectories, listEntryMoves, type PlannedMove } from './noteAssets';

/** Bounds the work that the JS thread does between two statements. */
const REQUESTS_PER_CHUNK = 200;

interface MoveRequest {
  entry: VaultEntry;
  preferredPath: string;
}

interface DestinationRules {
  isReserved?(path: string): boolean;
  /** Further paths that must be unused for `move`. */
  listRequiredPaths?(move: PlannedMove): string[];
}

/** A path that a move needs. The entry that moves there may have it already, in another case. */
interface PathClaim {
  path: string;
  entryId?: number;
}

/**
 * Chooses each `preferredPath`, or its first numbered variant, at which both the entry and its
 * assets directory collide with nothing, the other moves included.
 */
export async function planMoves(
  files: FileTree,
  requests: readonly MoveRequest[],
  rules: DestinationRules = {},
): Promise<PlannedMove[]> {
  const claimedKeys = new Set<string>();
  const moves: PlannedMove[] = [];
  for (const chunk of splitIntoChunks(requests, REQUESTS_PER_CHUNK)) {
    const entries = chunk.map(({ entry }) => entry);
    const assetsByNoteId = await findAssetsDirectories(files, entries);
    let pendingMoves = chunk.map((request) => ({
      ...request,
      assets: assetsByNoteId.get(request.entry.id) ?? null,
      destinationPath: request.preferredPath,
    }));
    moves.push(...pendingMoves);

    for (let nextOrdinal = 2; pendingMoves.length > 0; nextOrdinal++) {
      pendingMoves = await claimDestinations(files, pendingMoves, claimedKeys, rules);
      for (const move of pendingMoves) {
        const isDirectory = move.entry.kind === 'directory';
        move.destinationPath = getNumberedPath(move.preferredPath, nextOrdinal, isDirectory);
      }
    }
  }
  return moves;
}

export async function planMove(
  files: FileTree,
  entry: VaultEntry,
  preferredPath: string,
  isReserved?: DestinationRules['isReserved'],
): Promise<PlannedMove> {
  return getOnlyItem(await planMoves(files, [{ entry, preferredPath }], { isReserved }));
}

/** Adds the paths of each move that collides with nothing to `claimedKeys`. Returns the others. */
async function claimDestinations<Move extends PlannedMove>(
  files: FileTree,
  moves: readonly Move[],
  claimedKeys: Set<string>,
  rules: DestinationRules,
): Promise<Move[]> {
  const candidates = moves.map((move) => ({ move, claims: listClaims(move, rules) }));
  const existingEntries = await files.findEntries(
    candidates.flatMap(({ claims }) => claims.map(({ path }) => path)),
  );
  const hasCollision = ({ path, entryId }: PathClaim) =>
    claimedKeys.has(getPathKey(path)) ||
    (existingEntries.has(path) && existingEntries.get(path)?.id !== entryId);

  const collidingMoves: Move[] = [];
  for (const { move, claims } of candidates) {
    if (rules.isReserved?.(move.destinationPath) || claims.some(hasCollision)) {
      collidingMoves.push(move);
    } else {
      for (const { path } of claims) claimedKeys.add(getPathKey(path));
    }
  }
  return collidingMoves;
}

function listClaims(move: PlannedMove, rules: DestinationRules): PathClaim[] {
  return [
    ...listEntryMoves(move).map(({ entry, destinationPath }) => ({
      path: destinationPath,
      entryId: entry.id,
    })),
    ...(rules.listRequiredPaths?.(move) ?? []).map((path) => ({ path })),
  ];
}
