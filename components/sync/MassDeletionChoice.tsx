import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useVault } from '@/hooks/vaults/useVault';
import type { MassDeletion } from '@/services/sync/syncStatus';

import { PathList } from './PathList';

export function MassDeletionChoice({ paths }: MassDeletion) {
  const { t } = useTranslation();
  const { sync } = useVault();
  return (
    <>
      <PathList
        title={t('sync.massDeletion.title', { count: paths.length })}
        items={paths.map((path) => ({ path }))}
        maxRowCount={3}
      />
      <Notice tone="warning" message={t('sync.massDeletion.message')} />
      <Button
        label={t('sync.massDeletion.keep')}
        onPress={() => void sync.resolveMassDeletion('keep')}
      />
      <Button
        label={t('sync.massDeletion.delete')}
        variant="outline"
        onPress={() => void sync.resolveMassDeletion('delete')}
      />
    </>
  );
}
