import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextButton } from '@/components/ui/TextButton';
import { useVault } from '@/hooks/vaults/useVault';

export function EmptyTrashButton({ itemCount }: { itemCount: number }) {
  const { t } = useTranslation();
  const { trash } = useVault();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {itemCount > 0 && (
        <TextButton label={t('files.trash.emptyAction')} onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('files.trash.confirmEmptyTitle')}
        message={t('files.trash.confirmEmptyMessage', { count: itemCount })}
        confirmLabel={t('files.trash.emptyAction')}
        onConfirm={() => trash.emptyTrash()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
