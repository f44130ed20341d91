import { useIsFocused } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoteView } from '@/components/note/NoteView';
import { BackButton } from '@/components/ui/BackButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenErrorBoundary } from '@/components/ui/ScreenErrorBoundary';
import { createThemedStyles } from '@/hooks/useTheme';
import { popPaneTarget, setSidebarHidden, useNotePaneStore } from '@/store/useNotePaneStore';
import { showQuickOpen } from '@/store/useQuickOpenStore';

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
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const targets = useNotePaneStore((pane) => pane.targets);

  return (
    <View style={styles.pane}>
      {targets.length === 0 && (
        <EmptyState
          icon={Bookmark}
          title={t('common.notePane.emptyTitle')}
          message={t('common.notePane.emptyMessage')}
          action={{ label: t('search.quickOpen.title'), icon: Zap, onPress: showQuickOpen }}
          style={styles.emptyState}
        />
      )}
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
  pane: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised },
  emptyState: { width: 360 },
  covered: { opacity: 0, pointerEvents: 'none' },
}));
