import type { VaultEntry } from '@/services/files/fileStore';

import type { StoredSidecar } from './sidecar';

/** An audio file, and the files beside it that share its name. */
export interface Recording {
  audio: VaultEntry;
  startedAt: number;
  /** Null when the file is missing, damaged or of an unknown version. */
  sidecar: StoredSidecar | null;
  transcript: VaultEntry | null;
  /** Whether the audio is in the note's assets directory. Only its owner writes the stamps. */
  isOwnedByNote: boolean;
}

export interface PlaybackTarget {
  audioId: number;
  offsetMs: number;
}

/** The item that is current at `positionMs`: the first of those that started most recently. */
export function findCurrentItem<Item extends { offsetMs: number }>(
  items: readonly Item[],
  positionMs: number,
): Item | undefined {
  let currentItem: Item | undefined;
  for (const item of items) {
    if (item.offsetMs <= positionMs && item.offsetMs > (currentItem?.offsetMs ?? -1)) {
      currentItem = item;
    }
  }
  return currentItem;
}
