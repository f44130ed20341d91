import { useTranslation } from 'react-i18next';

import { PromptSheet } from '@/components/ui/PromptSheet';
import type { SheetControlProps } from '@/components/ui/Sheet';
import { getFileErrorMessage, getValidationMessage } from '@/hooks/files/fileErrors';
import { useVault } from '@/hooks/vaults/useVault';

interface NewDirectorySheetProps extends SheetControlProps {
  parentPath: string;
  onCreated?(directoryPath: string): void;
}

export function NewDirectorySheet({
  parentPath,
  onCreated,
  ...sheetProps
}: NewDirectorySheetProps) {
  const { t } = useTranslation();
  const { operations } = useVault();

  async function createDirectory(name: string) {
    const directory = await operations.createDirectory(parentPath, name);
    onCreated?.(directory.path);
  }

  return (
    <PromptSheet
      {...sheetProps}
      title={t('files.createMenu.directory')}
      label={t('files.name.label')}
      confirmLabel={t('files.create')}
      validate={(name) =>
        getValidationMessage(operations.resolveNewDirectoryPath(parentPath, name))
      }
      getErrorMessage={getFileErrorMessage}
      onSubmit={createDirectory}
    />
  );
}
