import { NavigationContainerRefContext, StackActions, type Route } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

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

function isNoteRoute(route: Route<string> | undefined, entryId: number): boolean {
  const params = route?.params ?? {};
  return route?.name === 'Note' && 'entryId' in params && params.entryId === entryId;
}

/** Opens a note in the note pane when the window has one, and on a pushed screen otherwise. */
export function useOpenNote(): (target: NoteTarget, options?: OpenNoteOptions) => void {
  const navigation = useAppNavigation();
  const container = useContext(NavigationContainerRefContext);
  const isTwoPane = useIsTwoPane();

  return useCallback(
    (target, { isFromLink = false } = {}) => {
      if (!isTwoPane) {
        // The second tap of a double tap can reach a row before the note covers it.
        if (isNoteRoute(container?.getCurrentRoute(), target.entryId)) return;
        navigation.dispatch(StackActions.push('Note', target));
        return;
      }
      if (isFromLink) pushPaneTarget(target);
      else setPaneTargets([target]);
      navigation.dispatch(StackActions.popTo('Tabs'));
    },
    [container, isTwoPane, navigation],
  );
}

function getPaneEntryId({ targets }: { targets: readonly NoteTarget[] }): number | null {
  return targets.at(-1)?.entryId ?? null;
}

/** The note that the note pane shows. Null on a phone. */
export function usePaneEntryId(): number | null {
  return useNotePaneStore(getPaneEntryId);
}

/** For a row to mark itself as selected, without rendering when the pane shows a third note. */
export function useIsInNotePane(entryId: number): boolean {
  return useNotePaneStore((pane) => getPaneEntryId(pane) === entryId);
}
