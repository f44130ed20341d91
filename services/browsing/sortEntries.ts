import { visitInSlices } from '@/services/common/visitInSlices';
import type { VaultEntry } from '@/services/files/fileStore';
import { getNoteTitle } from '@/services/files/paths';

export type EntrySort = 'name' | 'modified';

type SortableEntry = Pick<VaultEntry, 'path' | 'modifiedAt'>;

interface KeyedEntry<Entry> {
  entry: Entry;
  sortKey: string;
}

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const NUMBER_PATTERN = /0*(\d+)/g;

/**
 * Code unit order of these keys ignores case and accents, and puts 2 before 10. On iOS each
 * `Intl.Collator` comparison is a native call, and a large directory needs over 100,000 of them.
 */
export function getNaturalSortKey(path: string): string {
  return getNoteTitle(path)
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(NUMBER_PATTERN, (_, digits: string) => `${digits.length}`.padStart(3, '0') + digits);
}

function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function addSortKey<Entry extends SortableEntry>(entry: Entry) {
  return { entry, sortKey: getNaturalSortKey(entry.path) };
}

function sortKeyedEntries<Entry extends SortableEntry>(
  keyedEntries: KeyedEntry<Entry>[],
  sort: EntrySort,
): Entry[] {
  return keyedEntries
    .sort(
      (left, right) =>
        (sort === 'modified' ? right.entry.modifiedAt - left.entry.modifiedAt : 0) ||
        compareText(left.sortKey, right.sortKey) ||
        compareText(left.entry.path, right.entry.path),
    )
    .map(({ entry }) => entry);
}

/** `name` is natural order. `modified` is newest first, with ties in natural order. */
export function sortEntries<Entry extends SortableEntry>(
  entries: readonly Entry[],
  sort: EntrySort,
): Entry[] {
  return sortKeyedEntries(entries.map(addSortKey), sort);
}

/** `sortEntries` for thousands of entries. Their keys take most of the time, so it yields there. */
export async function sortEntriesInSlices<Entry extends SortableEntry>(
  entries: readonly Entry[],
  sort: EntrySort,
): Promise<Entry[]> {
  const keyedEntries: KeyedEntry<Entry>[] = [];
  await visitInSlices(entries, (entry) => keyedEntries.push(addSortKey(entry)));
  return sortKeyedEntries(keyedEntries, sort);
}
