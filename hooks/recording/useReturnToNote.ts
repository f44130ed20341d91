import { StackActions, useNavigation } from '@react-navigation/native';

import { useOpenNote } from '@/hooks/navigation/useOpenNote';
import { useShowVault } from '@/hooks/vaults/useShowVault';
import { useActiveVault } from '@/hooks/vaults/useVault';

/** Returns a function that shows a note from any screen of any vault. */
export function useReturnToNote() {
  const navigation = useNavigation();
  const activeVault = useActiveVault();
  const showVault = useShowVault();
  const openNote = useOpenNote();

  return async function returnToNote(vaultId: string, entryId: number) {
    const routes = activeVault?.id === vaultId ? (navigation.getState()?.routes ?? []) : [];
    const noteIndex = routes.findLastIndex(
      ({ name, params }) =>
        name === 'Note' && params && 'entryId' in params && params.entryId === entryId,
    );
    if (noteIndex >= 0) {
      navigation.dispatch(StackActions.pop(routes.length - 1 - noteIndex));
      return;
    }
    if (!routes.some(({ name }) => name === 'Tabs')) await showVault(vaultId);
    openNote({ entryId });
  };
}
