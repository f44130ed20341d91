import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { useShowVault } from '@/hooks/vaults/useShowVault';
import { useVault, useVaultManagerState } from '@/hooks/vaults/useVault';

import { VaultCard } from './VaultCard';

interface VaultSwitcherSheetProps extends SheetControlProps {
  onAddVault(): void;
  onManageVaults(): void;
}

export function VaultSwitcherSheet({
  isVisible,
  onClose,
  onAddVault,
  onManageVaults,
}: VaultSwitcherSheetProps) {
  const { t } = useTranslation();
  const records = useVaultManagerState((state) => state.records);
  const activeVaultId = useVault().id;
  const showVault = useShowVault();

  function switchVault(vaultId: string) {
    onClose();
    if (vaultId !== activeVaultId) void showVault(vaultId);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('vaults.title')}
      headerAction={<TextButton label={t('vaults.header.manage')} onPress={onManageVaults} />}
      onClose={onClose}
    >
      {records.map((record) => (
        <VaultCard
          key={record.id}
          record={record}
          isSelected={record.id === activeVaultId}
          onPress={() => switchVault(record.id)}
        />
      ))}
      <Button label={t('vaults.add.title')} icon={Plus} variant="tinted" onPress={onAddVault} />
    </Sheet>
  );
}
