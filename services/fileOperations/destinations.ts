import { getOnlyItem } from '@/services/common/getOnlyItem';
import { splitIntoChunks } from '@/services/common/splitIntoChunks';
import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import { getPathKey } from '@/services/files/paths';
import { getNumberedPath } from '@/services/files/uniquePaths';

import { findAssetsDirectories, listEntryMoves, type PlannedMove } from './noteAssets';

/** Bounds the work that the JS thread does between two statements. */
const REQUESTS_PER_CHUNK = 200;

export interface MoveRequest {
  entry: VaultEntry;
  preferredPath: string;
}

type CandidateMove = MoveRequest & PlannedMove;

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
 * assets directory collide with nothing, the other moves included. Every move tries one ordinal
 * before any tries the next, so a numbered variant never takes another move's `preferredPath`.
 */
export async function planMoves(
  files: FileTree,
  requests: readonly MoveRequest[],
  rules: DestinationRules = {},
): Promise<PlannedMove[]> {
  const moves = await createCandidateMoves(files, requests);
  const claimedKeys = new Set<string>();
  let pendingMoves = moves;
  for (let nextOrdinal = 2; pendingMoves.length > 0; nextOrdinal++) {
    const renumberedMoves: CandidateMove[] = [];
    for (const chunk of splitIntoChunks(pendingMoves, REQUESTS_PER_CHUNK)) {
      const collidingMoves = await claimDestinations(files, chunk, claimedKeys, rules);
      for (const move of collidingMoves) {
        const isDirectory = move.entry.kind === 'directory';
        move.destinationPath = getNumberedPath(move.preferredPath, nextOrdinal, isDirectory);
        renumberedMoves.push(move);
      }
    }
    pendingMoves = renumberedMoves;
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

async function createCandidateMoves(files: FileTree, requests: readonly MoveRequest[]) {
  const moves: CandidateMove[] = [];
  for (const chunk of splitIntoChunks(requests, REQUESTS_PER_CHUNK)) {
    const entries = chunk.map(({ entry }) => entry);
    const assetsByNoteId = await findAssetsDirectories(files, entries);
    for (const { entry, preferredPath } of chunk) {
      const assets = assetsByNoteId.get(entry.id) ?? null;
      moves.push({ entry, assets, preferredPath, destinationPath: preferredPath });
    }
  }
  return moves;
}

/** Adds the paths of each move that collides with nothing to `claimedKeys`. Returns the others. */
async function claimDestinations(
  files: FileTree,
  moves: readonly CandidateMove[],
  claimedKeys: Set<string>,
  rules: DestinationRules,
): Promise<CandidateMove[]> {
  const candidates = moves.map((move) => ({ move, claims: listClaims(move, rules) }));
  const existingEntries = await files.findEntries(
    candidates.flatMap(({ claims }) => claims.map(({ path }) => path)),
  );
  const hasCollision = ({ path, entryId }: PathClaim) =>
    claimedKeys.has(getPathKey(path)) ||
    (existingEntries.has(path) && existingEntries.get(path)?.id !== entryId);

  const collidingMoves: CandidateMove[] = [];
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
