import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/action';
import { useEntryActions } from '@/hooks/files/useEntryActions';
import type { VaultEntry } from '@/services/files/fileStore';

export function useSwipeActions(entry: VaultEntry) {
  const { t } = useTranslation();
  const { requestRename, copyEntry, requestMove, trashEntries } = useEntryActions();

  return {
    renameAction: { label: t('common.rename'), icon: Pencil, onPress: () => requestRename(entry) },
    copyAction: { label: t('files.copy'), icon: Copy, onPress: () => copyEntry(entry) },
    moveAction: { label: t('files.move'), icon: FolderInput, onPress: () => requestMove([entry]) },
    deleteAction: {
      label: t('common.delete'),
      icon: Trash2,
      isDestructive: true,
      onPress: () => trashEntries([entry]),
    },
  } satisfies Record<string, Action>;
}
