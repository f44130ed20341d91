import { getRowPosition, type RowPosition } from '@/components/ui/CardRow';
import type { ListedEntry } from '@/services/browsing/vaultBrowser';

const PREVIEW_PAGE_SIZE = 100;

export interface EntryItem<Entry extends ListedEntry = ListedEntry> {
  entry: Entry;
  pageEntryIds: readonly number[];
  isFirst: boolean;
  isLast: boolean;
}

/** Flattens `groups` into list items. Each group is drawn as one card. */
export function createEntryItems<Entry extends ListedEntry>(
  groups: readonly (readonly Entry[])[],
): EntryItem<Entry>[] {
  let pageEntryIds: number[] = [];
  return groups.flatMap((entries) =>
    entries.map((entry, index) => {
      if (pageEntryIds.length === PREVIEW_PAGE_SIZE) pageEntryIds = [];
      pageEntryIds.push(entry.id);
      return { entry, pageEntryIds, ...getRowPosition(index, entries.length) };
    }),
  );
}

/** FlashList estimates heights by item type, and a card's first and last rows are taller. */
export function getRowType({ isFirst, isLast }: RowPosition): string {
  if (isFirst) return 'first';
  return isLast ? 'last' : 'middle';
}
