import { create } from 'zustand';

import type { VaultEntry } from '@/services/files/fileStore';

interface MoveRequest {
  entries: readonly VaultEntry[];
  /** Runs when the user has chosen a destination. */
  onConfirm?(): void;
}

interface FileDialogState {
  renamedEntry: VaultEntry | null;
  moveRequest: MoveRequest | null;
}

/** Lets any screen open the rename and move sheets, which `FileDialogs` renders. */
export const useFileDialogStore = create<FileDialogState>(() => ({
  renamedEntry: null,
  moveRequest: null,
}));

export function requestRename(entry: VaultEntry): void {
  useFileDialogStore.setState({ renamedEntry: entry });
}

export function requestMove(entries: readonly VaultEntry[], onConfirm?: () => void): void {
  useFileDialogStore.setState({ moveRequest: { entries, onConfirm } });
}

export function closeFileDialogs(): void {
  useFileDialogStore.setState(useFileDialogStore.getInitialState());
}
