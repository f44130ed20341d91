import type { SqlExecutor } from '@/platform/sqlite';
import { splitIntoChunks } from '@/services/common/splitIntoChunks';
import { visitInSlices } from '@/services/common/visitInSlices';
import { getDescendantCondition } from '@/services/files/pathConditions';
import { getParentPath, getPathKey } from '@/services/files/paths';
import type { SourceListing } from '@/services/sources/vaultSource';

import { getRecords, ROWS_PER_STATEMENT, selectRecordIds, type SyncRecord } from '../syncRecords';
import type { ListingComparison } from './compareListing';

// The parameter of each condition is a JSON array of path keys. The root has no row in `entries`.
const CHILD_CONDITION = `parent_path IN (
  SELECT coalesce(parent.path, value)
  FROM json_each(?) LEFT JOIN entries AS parent ON parent.path_key = value)`;
const DESCENDANT_CONDITION = `entry_id IN (
  SELECT descendant.id FROM json_each(?) CROSS JOIN entries AS descendant
    ON ${getDescendantCondition('descendant.path_key', 'value')})`;

/** The same part of the local tree and of the source's tree. */
interface MergeScope {
  /** In id order. */
  records: SyncRecord[];
  listing: SourceListing;
}

/**
 * Selects what a merge can change or needs to know: each path at which the two trees differ, its
 * descendants, which move with it, and the children of its ancestors, whose names it can collide
 * with. Paths are compared by key, as names are. The rest of the vault is equal on both sides.
 */
export async function selectMergeScope(
  transaction: SqlExecutor,
  comparison: ListingComparison,
): Promise<MergeScope> {
  const { knownEntries, unknownEntries, unreadablePaths } = comparison;
  const recordIds = new Set([
    ...comparison.changedRecordIds,
    ...comparison.unlistedRecordIds,
    ...comparison.relocatedRecordIds,
    ...(await selectRecordIds(transaction, 'is_pending')),
  ]);
  const differingRecords = await getRecords(transaction, [...recordIds]);
  const { pathKeys, ancestorKeys } = await collectPathKeys([
    ...unknownEntries.map(({ path }) => path),
    ...differingRecords.flatMap(({ path, sourcePath }) => [path, sourcePath]),
  ]);

  async function addRecords(condition: string, keys: ReadonlySet<string>) {
    for (const chunk of splitIntoChunks([...keys], ROWS_PER_STATEMENT)) {
      const ids = await selectRecordIds(transaction, condition, [JSON.stringify(chunk)]);
      for (const id of ids) recordIds.add(id);
    }
  }
  await addRecords(DESCENDANT_CONDITION, pathKeys);
  await addRecords(CHILD_CONDITION, ancestorKeys);

  const sortedIds = [...recordIds].sort((left, right) => left - right);
  const records = await getRecords(transaction, sortedIds);
  const entries = [...sortedIds.flatMap((id) => knownEntries.get(id) ?? []), ...unknownEntries];
  return { records, listing: { entries, unreadablePaths } };
}

async function collectPathKeys(paths: readonly (string | null)[]) {
  const pathKeys = new Set<string>();
  const ancestorKeys = new Set<string>();
  await visitInSlices(paths, (path) => {
    if (path === null) return;
    const pathKey = getPathKey(path);
    pathKeys.add(pathKey);
    ancestorKeys.add(getParentPath(pathKey));
  });
  // Iteration also visits the parents that it adds.
  for (const key of ancestorKeys) ancestorKeys.add(getParentPath(key));
  return { pathKeys, ancestorKeys };
}
