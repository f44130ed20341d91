import { useTranslation } from 'react-i18next';

import { PromptSheet } from '@/components/ui/PromptSheet';
import { getFileErrorMessage, getValidationMessage } from '@/hooks/fileErrors';
import { useVault } from '@/hooks/useVault';
import { splitEntryName } from '@/services/fileOperations/entryNames';
import { closeFileDialogs, useFileDialogStore } from '@/store/useFileDialogStore';

export function RenameSheet() {
  const { t } = useTranslation();
  const { operations } = useVault();
  const entry = useFileDialogStore((state) => state.renamedEntry);

  return (
    <PromptSheet
      isVisible={entry !== null}
      title={t('common.rename')}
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
