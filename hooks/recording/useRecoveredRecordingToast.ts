import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/toast';
import { useActiveVault } from '@/hooks/vaults/useVault';
import { getNoteTitle } from '@/services/files/paths';

/** Announces, once, a recording of the active vault that was recovered at launch. */
export function useRecoveredRecordingToast(): void {
  const { t } = useTranslation();
  const store = useActiveVault()?.recordings.store;

  useEffect(() => {
    if (!store) return;
    const announceRecovery = () => {
      const notePath = store.getState().recoveredNotePath;
      if (notePath === null) return;
      store.setState({ recoveredNotePath: null });
      showToast({ message: t('recording.recovered', { title: getNoteTitle(notePath) }) });
    };
    announceRecovery();
    return store.subscribe(announceRecovery);
  }, [store, t]);
}
