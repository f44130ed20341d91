import { create } from 'zustand';

export const useQuickOpenStore = create(() => ({ isVisible: false }));

export function showQuickOpen(): void {
  useQuickOpenStore.setState({ isVisible: true });
}

export function hideQuickOpen(): void {
  useQuickOpenStore.setState({ isVisible: false });
}
