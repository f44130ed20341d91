import { useCallback, useMemo, useState } from 'react';

import { useAppServices } from '@/hooks/useAppServices';
import type { VaultEntry } from '@/services/files/fileStore';

export type EntrySelection = ReturnType<typeof useEntrySelection>;

/** Selection mode for a list of `entries`. Toggling an entry starts it. */
export function useEntrySelection(entries: readonly VaultEntry[]) {
  const { haptics } = useAppServices().platform;
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<number> | null>(null);
  // An entry that a sync removes from the list leaves the selection too.
  const selectedEntries = useMemo(
    () => entries.filter((entry) => selectedIds?.has(entry.id)),
    [entries, selectedIds],
  );
  const isAllSelected = selectedEntries.length === entries.length;

  const toggleEntry = useCallback(
    (entryId: number) => {
      haptics.playSelection();
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(entryId)) nextIds.add(entryId);
        return nextIds;
      });
    },
    [haptics],
  );

  function toggleAll() {
    haptics.playSelection();
    setSelectedIds(new Set(isAllSelected ? [] : entries.map((entry) => entry.id)));
  }

  return {
    /** Null outside selection mode. */
    selectedIds,
    selectedEntries,
    isAllSelected,
    toggleEntry,
    toggleAll,
    endSelection: () => setSelectedIds(null),
  };
}
