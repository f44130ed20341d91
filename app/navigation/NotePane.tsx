import { useIsFocused } from '@react-navigation/native';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoteView } from '@/components/note/NoteView';
import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenErrorBoundary } from '@/components/ui/ScreenErrorBoundary';
import { createThemedStyles } from '@/hooks/useTheme';
import { popPaneTarget, setSidebarHidden, useNotePaneStore } from '@/store/useNotePaneStore';

import { EmptyNotePane } from './EmptyNotePane';

function PaneButtons({ canGoBack }: { canGoBack: boolean }) {
  const { t } = useTranslation();
  const isSidebarHidden = useNotePaneStore((pane) => pane.isSidebarHidden);
  return (
    <>
      <IconButton
        icon={PanelLeft}
        label={t(isSidebarHidden ? 'common.notePane.showSidebar' : 'common.notePane.hideSidebar')}
        onPress={() => setSidebarHidden(!isSidebarHidden)}
      />
      {canGoBack && <BackButton onPress={popPaneTarget} />}
    </>
  );
}

/** Notes lower in the back stack stay mounted, so that Back returns to their scroll position. */
export function NotePane() {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const targets = useNotePaneStore((pane) => pane.targets);

  return (
    <View style={styles.pane}>
      {targets.length === 0 && <EmptyNotePane />}
      {targets.map((target, index) => {
        const isTopmost = index === targets.length - 1;
        return (
          <View
            key={`${index}:${JSON.stringify(target)}`}
            aria-hidden={!isTopmost}
            style={[StyleSheet.absoluteFill, !isTopmost && styles.covered]}
          >
            <ScreenErrorBoundary onBack={popPaneTarget}>
              <NoteView
                target={target}
                isActive={isTopmost && isFocused}
                leading={<PaneButtons canGoBack={index > 0} />}
                onClose={popPaneTarget}
              />
            </ScreenErrorBoundary>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flex: 1, backgroundColor: colors.raised },
  covered: { opacity: 0, pointerEvents: 'none' },
}));
