import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppServices } from '@/hooks/useAppServices';

import type { VaultSheetProps } from './vaultSheetProps';

export function SignOutSheet({ record, ...sheetProps }: VaultSheetProps) {
  const { t } = useTranslation();
  const { connector } = useAppServices();
  const actionLabel = t(`vaults.signOut.action.${record.source}`);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={actionLabel}
      message={t('vaults.signOut.message')}
      confirmLabel={actionLabel}
      onConfirm={() => connector.deleteCredentials(record.id)}
    />
  );
}
