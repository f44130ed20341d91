import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showFailureToast, showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import { useVault } from '@/hooks/vaults/useVault';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import type { NoteSession } from '@/services/notes/noteSession';

/** Pinning and sharing. Each command reports its own failure. */
export function useNoteActions(session: NoteSession) {
  const { t } = useTranslation();
  const { systemUi } = useAppServices().platform;
  const { recents, downloads } = useVault();
  const entryId = useStore(session.store, ({ entry }) => entry.id);
  const { data: isPinned = false } = useVaultQuery(
    ['isPinned', entryId],
    () => recents.isPinned(entryId),
    { refreshOn: ['metadataChanged'] },
  );

  async function togglePin(): Promise<void> {
    await recents.setPinned(entryId, !isPinned);
    showToast({ message: t(isPinned ? 'note.menu.unpinned' : 'note.menu.pinned') });
  }

  async function shareNote(): Promise<void> {
    await session.flush();
    await systemUi.shareEntry(await downloads.fetchFile(session.getState().entry.id));
  }

  return {
    isPinned,
    togglePin: () => togglePin().catch(showFailureToast),
    shareNote: () => shareNote().catch(showFailureToast),
  };
}
