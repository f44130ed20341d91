import { useTranslation } from 'react-i18next';

import { PromptSheet } from '@/components/ui/PromptSheet';
import { useAppServices } from '@/hooks/useAppServices';

import type { VaultSheetProps } from './vaultSheetProps';

const MAX_NAME_LENGTH = 100;

export function RenameVaultSheet({ record, ...sheetProps }: VaultSheetProps) {
  const { t } = useTranslation();
  const { vaults } = useAppServices();

  function validateName(name: string) {
    if (name.trim() === '') return t('vaults.rename.empty');
    return name.length > MAX_NAME_LENGTH
      ? t('vaults.rename.tooLong', { maxLength: MAX_NAME_LENGTH })
      : null;
  }

  return (
    <PromptSheet
      {...sheetProps}
      title={t('vaults.rename.title')}
      subtitle={t('vaults.rename.hint')}
      label={t('vaults.rename.label')}
      confirmLabel={t('common.rename')}
      initialValue={record.name}
      validate={validateName}
      onSubmit={(name) => vaults.updateRecord(record.id, { name: name.trim() })}
    />
  );
}
