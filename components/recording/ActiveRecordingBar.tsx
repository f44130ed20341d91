import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { spacing } from '@/constants/spacing';
import { useRecoveredRecordingToast } from '@/hooks/recording/useRecoveredRecordingToast';
import { useAppServices } from '@/hooks/useAppServices';
import { createThemedStyles } from '@/hooks/useTheme';
import { useRecordingBannerStore } from '@/store/useRecordingBannerStore';

import { RecorderControls } from './RecorderControls';
import { RecorderOutcomeSheet } from './RecorderOutcomeSheet';
import { ReturnToNoteButton } from './ReturnToNoteButton';

/** Wraps the navigator. Shows the recorder above every screen except the recording note. */
export function ActiveRecordingBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const active = useStore(useAppServices().recorder.store, (state) => state.active);
  const hasVisibleBanner = useRecordingBannerStore((state) => state.visibleBannerCount > 0);
  useRecoveredRecordingToast();

  return (
    <View style={styles.fill}>
      {active && !hasVisibleBanner && (
        // The negative margin hides the top inset that each screen applies for itself.
        <View style={[styles.bar, { paddingTop: top, marginBottom: -top }]}>
          <RecorderControls>
            <ReturnToNoteButton vaultId={active.vault.id} session={active.session} />
          </RecorderControls>
        </View>
      )}
      <View style={styles.fill}>{children}</View>
      <RecorderOutcomeSheet />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  bar: {
    zIndex: 1,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
