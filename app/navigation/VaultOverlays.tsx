import { useEffect } from 'react';

import { FileDialogs } from '@/components/files/FileDialogs';
import { QuickOpenSheet } from '@/components/search/QuickOpenSheet';
import { useCreateNote } from '@/hooks/files/useCreateNote';
import { useKeyCommand } from '@/hooks/navigation/useKeyCommand';
import { useOpenSearch } from '@/hooks/navigation/useOpenSearch';
import { setPaneTargets } from '@/store/useNotePaneStore';
import { showQuickOpen } from '@/store/useQuickOpenStore';
import { resetSearch } from '@/store/useSearchStore';

function resetVaultScreens(): void {
  setPaneTargets([]);
  resetSearch();
}

/**
 * The sheets and shortcuts that every screen of an open vault shares. They are outside the stack
 * because iOS cannot present a modal from a screen that another one covers.
 */
export function VaultOverlays() {
  const { createUntitledNote } = useCreateNote();
  const openSearch = useOpenSearch();

  useKeyCommand('n', () => createUntitledNote(), { isFallback: true });
  useKeyCommand('o', showQuickOpen, { isFallback: true });
  useKeyCommand('f', openSearch, { isFallback: true });
  useEffect(() => resetVaultScreens, []);

  return (
    <>
      <QuickOpenSheet />
      <FileDialogs />
    </>
  );
}
