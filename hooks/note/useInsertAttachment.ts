import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';
import { useVault } from '@/hooks/vaults/useVault';
import type { EditorConnection } from '@/services/notes/editorConnection';

/** Picks a photo or a file, adds it to the vault, and embeds it at the caret. */
export function useInsertAttachment(editor: EditorConnection) {
  const { t } = useTranslation();
  const { systemUi } = useAppServices().platform;
  const { attachments } = useVault();

  return async function insertAttachment(kind: 'photo' | 'file'): Promise<void> {
    try {
      const file = await (kind === 'photo' ? systemUi.pickPhoto() : systemUi.pickFile());
      if (!file) return;
      const text = await attachments.importFile(editor.session.getState().entry.path, file);
      editor.postMessage({ type: 'insertBlock', text });
    } catch {
      showToast({ message: t('note.attachments.insertFailed'), tone: 'error' });
    }
  };
}
