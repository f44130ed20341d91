import { View } from 'react-native';

import { layout } from '@/constants/spacing';
import { useIsTwoPane } from '@/hooks/navigation/useIsTwoPane';
import { createThemedStyles } from '@/hooks/useTheme';
import { useNotePaneStore } from '@/store/useNotePaneStore';

import { NotePane } from './NotePane';
import { TabNavigator } from './TabNavigator';
import { useNoteStackTransfer } from './useNoteStackTransfer';

/** The tabs alone in a narrow window, or as a sidebar beside the note pane in a wide one. */
export function PaneLayout() {
  const styles = useStyles();
  const isTwoPane = useIsTwoPane();
  const isSidebarHidden = useNotePaneStore((pane) => pane.isSidebarHidden);
  useNoteStackTransfer(isTwoPane);

  return (
    <View style={styles.panes}>
      <View
        aria-hidden={isSidebarHidden}
        style={[isTwoPane ? styles.sidebar : styles.fullWidth, isSidebarHidden && styles.offscreen]}
      >
        <TabNavigator />
      </View>
      {isTwoPane && <NotePane />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  fullWidth: { flex: 1 },
  sidebar: { width: layout.sidebarWidth, borderRightWidth: 1, borderColor: colors.floatingBorder },
  // `display: 'none'` would destroy the native views and their scroll positions.
  offscreen: { marginLeft: -layout.sidebarWidth },
}));
