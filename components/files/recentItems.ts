import dayjs from 'dayjs';

import { appendToGroup } from '@/services/common/appendToGroup';
import type { VaultEntry } from '@/services/files/fileStore';
import type { RecentNote } from '@/services/recents/recents';

import { createEntryItems, type EntryItem } from './entryItems';

type RecentEntry = VaultEntry & { usedAt: number; isPinned: boolean };

export type RecentItem = EntryItem<RecentEntry>;

/** One card of pinned notes, then one card for each day of the other recent notes. */
export function createRecentItems(
  pinnedNotes: readonly VaultEntry[],
  recentNotes: readonly RecentNote[],
): RecentItem[] {
  const pinnedIds = new Set(pinnedNotes.map((note) => note.id));
  const entriesByDay = new Map<number, RecentEntry[]>();
  for (const { entry, usedAt } of recentNotes) {
    if (pinnedIds.has(entry.id)) continue;
    const dayStart = dayjs(usedAt).startOf('day').valueOf();
    appendToGroup(entriesByDay, dayStart, { ...entry, usedAt, isPinned: false });
  }

  return createEntryItems<RecentEntry>([
    pinnedNotes.map((note) => ({ ...note, usedAt: note.modifiedAt, isPinned: true })),
    ...entriesByDay.values(),
  ]);
}
