import { create } from 'zustand';

/** While the recording note shows its own banner, the app-wide bar is hidden. */
export const useRecordingBannerStore = create(() => ({ visibleBannerCount: 0 }));

/** Returns a function that unregisters the banner. */
export function registerVisibleBanner(): () => void {
  const addToCount = (delta: number) =>
    useRecordingBannerStore.setState(({ visibleBannerCount }) => ({
      visibleBannerCount: visibleBannerCount + delta,
    }));
  addToCount(1);
  return () => addToCount(-1);
}
