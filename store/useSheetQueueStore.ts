import { create } from 'zustand';

interface QueuedSheet {
  sheetId: string;
  /** The sheet that contains this one, or null at the top level. */
  parentId: string | null;
}

/**
 * An iOS view controller presents one modal at a time and drops a second request, even while the
 * first is being dismissed. Sheets that have the same parent are therefore presented in order.
 */
export const useSheetQueueStore = create<{ sheets: readonly QueuedSheet[] }>(() => ({
  sheets: [],
}));

export function enqueueSheet(sheet: QueuedSheet): void {
  useSheetQueueStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
}

export function dequeueSheet(sheetId: string): void {
  useSheetQueueStore.setState(({ sheets }) => ({
    sheets: sheets.filter((sheet) => sheet.sheetId !== sheetId),
  }));
}
