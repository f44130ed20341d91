import { useTranslation } from 'react-i18next';

import { PromptSheet } from '@/components/ui/PromptSheet';
import { getFileErrorMessage, getValidationMessage } from '@/hooks/files/fileErrors';
import { useSyncValue } from '@/hooks/sync/useSyncStatus';
import { useVault } from '@/hooks/vaults/useVault';
import { splitEntryName } from '@/services/fileOperations/entryNames';
import { closeFileDialogs, useFileDialogStore } from '@/store/useFileDialogStore';

export function RenameSheet() {
  const { t } = useTranslation();
  const vault = useVault();
  const { operations } = vault;
  const hasUnreadNotes = useSyncValue(
    vault,
    (status) => status.readNoteCount < status.foundNoteCount,
  );
  const entry = useFileDialogStore((state) => state.renamedEntry);

  return (
    <PromptSheet
      isVisible={entry !== null}
      title={t('common.rename')}
      subtitle={hasUnreadNotes ? t('files.links.incomplete') : undefined}
      label={t('files.name.label')}
      confirmLabel={t('common.rename')}
      initialValue={entry ? splitEntryName(entry).stem : ''}
      validate={(name) => entry && getValidationMessage(operations.resolveRenamedPath(entry, name))}
      getErrorMessage={getFileErrorMessage}
      onSubmit={(name) => entry && operations.renameEntry(entry.id, name)}
      onClose={closeFileDialogs}
    />
  );
}
