import { create } from 'zustand';

import type { PlaybackTarget } from '@/services/recording/recording';

/** A note to open, and the position or mode to open it in. */
export interface NoteTarget {
  entryId: number;
  /** A heading or `^blockId`, without the leading `#`. */
  subpath?: string;
  /** Search terms. The note opens at their first match. */
  terms?: readonly string[];
  startEditing?: boolean;
  playback?: PlaybackTarget;
}

interface NotePaneState {
  /** The back stack of the two-pane layout's note pane. The last target is on screen. */
  targets: readonly NoteTarget[];
  isSidebarHidden: boolean;
}

export const useNotePaneStore = create<NotePaneState>(() => ({
  targets: [],
  isSidebarHidden: false,
}));

export function setPaneTargets(targets: readonly NoteTarget[]): void {
  useNotePaneStore.setState(({ isSidebarHidden }) => ({
    targets,
    // An empty pane has no button that restores the sidebar.
    isSidebarHidden: isSidebarHidden && targets.length > 0,
  }));
}

export function pushPaneTarget(target: NoteTarget): void {
  setPaneTargets([...useNotePaneStore.getState().targets, target]);
}

export function popPaneTarget(): void {
  setPaneTargets(useNotePaneStore.getState().targets.slice(0, -1));
}

export function setSidebarHidden(isSidebarHidden: boolean): void {
  useNotePaneStore.setState({ isSidebarHidden });
}
