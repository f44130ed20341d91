import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showFailureToast, showToast } from '@/hooks/toast';
import { useVault } from '@/hooks/vaults/useVault';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';

/** Offers to update the links that a rename or move broke. The offer survives a restart. */
export function LinkUpdateSheet() {
  const { t } = useTranslation();
  const { fileTasks } = useVault();
  const { data: offer } = useVaultQuery(
    ['linkUpdateOffer'],
    (vault) => vault.fileTasks.getLinkUpdateOffer(),
    { refreshOn: ['metadataChanged'] },
  );
  // Closes the sheet before the query has been refetched.
  const [answeredOffer, setAnsweredOffer] = useState<typeof offer>(null);
  const linkCount = offer?.linkCount ?? 0;

  function confirmOffer() {
    setAnsweredOffer(offer);
    fileTasks
      .confirmLinkUpdates()
      .then(() => showToast({ message: t('files.links.done', { count: linkCount }) }))
      .catch(showFailureToast);
  }

  function declineOffer() {
    setAnsweredOffer(offer);
    fileTasks.discardLinkUpdates().catch(showFailureToast);
  }

  return (
    <Sheet
      isVisible={Boolean(offer) && offer !== answeredOffer}
      title={t('files.links.title')}
      onClose={declineOffer}
      footer={
        <>
          <Button label={t('files.links.confirm', { count: linkCount })} onPress={confirmOffer} />
          <Button variant="muted" label={t('files.links.decline')} onPress={declineOffer} />
        </>
      }
    >
      <Text variant="bodySmall" color="textSecondary">
        {t('files.links.message', { count: offer?.noteCount ?? 0 })}
      </Text>
    </Sheet>
  );
}
