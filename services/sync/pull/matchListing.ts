import { visitInSlices } from '@/services/common/visitInSlices';
import { getEntryKind } from '@/services/files/entryTable';
import { getBaseName, getParentPath, getPathKey, isTrashedPath } from '@/services/files/paths';
import type { SourceEntry, SourceListing } from '@/services/sources/vaultSource';

import type { SyncRecord } from '../syncRecords';

export interface ListingMatch {
  /** Has no value for an entry that is new at the source. */
  recordsByEntry: Map<SourceEntry, SyncRecord>;
  /** Records that the listing should have contained, but does not. */
  absentRecords: Set<SyncRecord>;
}

type Identity = Pick<SourceEntry, 'path' | 'isDirectory' | 'validator'> & {
  itemId?: string | null;
};
type GetKey = (identity: Identity) => string | null;

/**
 * A move never changes an entry's kind or crosses into or out of the trash. Following a note into
 * the trash would hide a pending edit there.
 */
function getMoveKey({ path, isDirectory }: Identity, value: string): string {
  return `${getEntryKind(path, isDirectory)}:${isTrashedPath(path)}:${value}`;
}

/**
 * The ways to recognise an entry, most reliable first. A validator only suggests a move, so a file
 * that is matched by it is read again.
 */
const KEY_GETTERS: readonly GetKey[] = [
  (item) => (item.itemId ? getMoveKey(item, item.itemId) : null),
  (item) => `${item.isDirectory}:${item.path}`,
  (item) => `${item.isDirectory}:${getPathKey(item.path)}`,
  (item) => item.validator && getMoveKey(item, `${item.validator}/${getBaseName(item.path)}`),
  (item) => item.validator && getMoveKey(item, item.validator),
];

/** A key that several items share maps to null. */
async function indexByKey<Item extends Identity>(items: Iterable<Item>, getKey: GetKey) {
  const itemsByKey = new Map<string, Item | null>();
  await visitInSlices(items, (item) => {
    const key = getKey(item);
    if (key) itemsByKey.set(key, itemsByKey.has(key) ? null : item);
  });
  return itemsByKey;
}

function isAtOrBelow(path: string, ancestorPaths: ReadonlySet<string>): boolean {
  return (
    ancestorPaths.has(path) || (path !== '' && isAtOrBelow(getParentPath(path), ancestorPaths))
  );
}

/** Pairs each listed entry with the record that already describes it, even if it has moved. */
export async function matchListing(
  records: readonly SyncRecord[],
  listing: SourceListing,
): Promise<ListingMatch> {
  const unmatchedEntries = new Set(listing.entries);
  const unmatchedRecords = new Set<Identity & { record: SyncRecord }>();
  for (const record of records) {
    const { sourcePath: path, isDirectory, validator, itemId } = record;
    if (path !== null) unmatchedRecords.add({ path, isDirectory, validator, itemId, record });
  }

  const recordsByEntry = new Map<SourceEntry, SyncRecord>();
  for (const getKey of KEY_GETTERS) {
    if (unmatchedRecords.size === 0) break;
    const entriesByKey = await indexByKey(unmatchedEntries, getKey);
    await visitInSlices(await indexByKey(unmatchedRecords, getKey), ([key, identity]) => {
      const entry = entriesByKey.get(key);
      if (!identity || !entry) return;
      recordsByEntry.set(entry, identity.record);
      unmatchedEntries.delete(entry);
      unmatchedRecords.delete(identity);
    });
  }

  const unreadablePaths = new Set(listing.unreadablePaths);
  const absentRecords = [...unmatchedRecords]
    .filter(({ path }) => !isAtOrBelow(path, unreadablePaths))
    .map(({ record }) => record);
  return { recordsByEntry, absentRecords: new Set(absentRecords) };
}
