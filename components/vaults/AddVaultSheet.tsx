import { useTranslation } from 'react-i18next';

import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { useDeferredCall } from '@/hooks/useDeferredCall';
import { useAddVault } from '@/hooks/vaults/useAddVault';
import type { SourceType } from '@/services/vaults/vaultRegistry';

import { SOURCE_ICONS } from './sourceIcons';

const SOURCE_TYPES: SourceType[] = ['onedrive', 'webdav', 'local'];

export function AddVaultSheet({ isVisible, onClose }: SheetControlProps) {
  const { t } = useTranslation();
  const addVault = useAddVault();
  const { deferCall, runDeferredCall } = useDeferredCall(addVault);

  function chooseSource(source: SourceType) {
    deferCall(source);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('vaults.add.title')}
      subtitle={t('vaults.add.subtitle')}
      onClose={onClose}
      onDismissed={runDeferredCall}
    >
      {SOURCE_TYPES.map((source) => (
        <ChoiceCard
          key={source}
          icon={SOURCE_ICONS[source]}
          title={t(`vaults.source.${source}`)}
          subtitle={t(`vaults.add.${source}`)}
          onPress={() => chooseSource(source)}
        />
      ))}
    </Sheet>
  );
}
