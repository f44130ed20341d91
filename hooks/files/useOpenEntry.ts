import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useOpenNote } from '@/hooks/navigation/useOpenNote';
import type { VaultEntry } from '@/services/files/fileStore';

import { useOpenAttachment } from './useOpenAttachment';

/** Opens a directory, a note or an attachment from inside the Files tab. */
export function useOpenEntry(): (entry: VaultEntry) => void {
  const navigation = useAppNavigation();
  const openNote = useOpenNote();
  const openAttachment = useOpenAttachment();

  return (entry) => {
    // The second tap of a double tap can reach a row before the pushed screen covers it.
    if (!navigation.isFocused()) return;
    switch (entry.kind) {
      case 'directory':
        return navigation.push('Directory', { directoryPath: entry.path });
      case 'note':
        return openNote({ entryId: entry.id });
      case 'attachment':
        return openAttachment(entry);
    }
  };
}
