import { StackActions } from '@react-navigation/native';
import { useCallback } from 'react';

import {
  pushPaneTarget,
  setPaneTargets,
  useNotePaneStore,
  type NoteTarget,
} from '@/store/useNotePaneStore';

import { useAppNavigation } from './useAppNavigation';
import { useIsTwoPane } from './useIsTwoPane';

interface OpenNoteOptions {
  /** In the two-pane layout, keeps the current note on the back stack instead of replacing it. */
  isFromLink?: boolean;
}

/** Opens a note in the note pane when the window has one, and on a pushed screen otherwise. */
export function useOpenNote(): (target: NoteTarget, options?: OpenNoteOptions) => void {
  const navigation = useAppNavigation();
  const isTwoPane = useIsTwoPane();

  return useCallback(
    (target, { isFromLink = false } = {}) => {
      if (!isTwoPane) {
        navigation.dispatch(StackActions.push('Note', target));
        return;
      }
      if (isFromLink) pushPaneTarget(target);
      else setPaneTargets([target]);
      navigation.dispatch(StackActions.popTo('Tabs'));
    },
    [isTwoPane, navigation],
  );
}

/** The note that the note pane shows, which lists mark as selected. Null on a phone. */
export function usePaneEntryId(): number | null {
  return useNotePaneStore(({ targets }) => targets.at(-1)?.entryId ?? null);
}
