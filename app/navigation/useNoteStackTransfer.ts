import { CommonActions, useNavigation, type Route } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootScreenProps } from '@/hooks/navigation/useAppNavigation';
import { setPaneTargets, useNotePaneStore, type NoteTarget } from '@/store/useNotePaneStore';

type RootNavigation = RootScreenProps<'Tabs'>['navigation'];

function replaceRoutes(navigation: RootNavigation, routes: Omit<Route<string>, 'key'>[]): void {
  navigation.dispatch(CommonActions.reset({ routes, index: routes.length - 1 }));
}

/** A moved note mounts again, and must not repeat the jump or the playback that opened it. */
function omitOpenOptions({ entryId }: NoteTarget): NoteTarget {
  return { entryId };
}

function moveRoutesToPane(navigation: RootNavigation): void {
  const { routes } = navigation.getState();
  const noteRoutes = routes.filter((route) => route.name === 'Note');
  if (noteRoutes.length === 0) return;

  setPaneTargets(noteRoutes.map((route) => omitOpenOptions(route.params as NoteTarget)));
  replaceRoutes(
    navigation,
    routes.filter((route) => route.name !== 'Note'),
  );
}

function movePaneToRoutes(navigation: RootNavigation): void {
  const { targets } = useNotePaneStore.getState();
  if (targets.length === 0) return;

  const { routes } = navigation.getState();
  const insertionIndex = routes.findIndex((route) => route.name === 'Tabs') + 1;
  setPaneTargets([]);
  replaceRoutes(navigation, [
    ...routes.slice(0, insertionIndex),
    ...targets.map((target) => ({ name: 'Note', params: omitOpenOptions(target) })),
    ...routes.slice(insertionIndex),
  ]);
}

/** Keeps the open notes and their order when a resize switches between one pane and two. */
export function useNoteStackTransfer(isTwoPane: boolean): void {
  const navigation = useNavigation<RootNavigation>();

  useEffect(() => {
    if (isTwoPane) moveRoutesToPane(navigation);
    else movePaneToRoutes(navigation);
  }, [isTwoPane, navigation]);
}
