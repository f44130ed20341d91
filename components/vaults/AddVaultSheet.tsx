import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { useAddVault } from '@/hooks/vaults/useAddVault';
import type { SourceType } from '@/services/vaults/vaultRegistry';

import { SOURCE_ICONS } from './sourceIcons';

const SOURCE_TYPES: SourceType[] = ['onedrive', 'webdav', 'local'];

export function AddVaultSheet({ isVisible, onClose }: SheetControlProps) {
  const { t } = useTranslation();
  const addVault = useAddVault();
  const chosenSourceRef = useRef<SourceType>(null);

  function chooseSource(source: SourceType) {
    chosenSourceRef.current = source;
    onClose();
  }

  // iOS can present the sign-in browser or the Files picker only after the sheet has gone.
  function startChosenFlow() {
    if (chosenSourceRef.current) addVault(chosenSourceRef.current);
    chosenSourceRef.current = null;
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('vaults.add.title')}
      subtitle={t('vaults.add.subtitle')}
      onClose={onClose}
      onDismissed={startChosenFlow}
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
