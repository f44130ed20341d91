import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useVault } from '@/hooks/vaults/useVault';

import { PathList } from './PathList';

export function MassDeletionSheet({
  paths,
  ...sheetProps
}: SheetControlProps & { paths: readonly string[] }) {
  const { t } = useTranslation();
  const { sync } = useVault();
  return (
    <Sheet
      {...sheetProps}
      title={t('sync.massDeletion.title', { count: paths.length })}
      footer={
        <>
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
      }
    >
      <Text variant="bodySmall" color="textSecondary">
        {t('sync.massDeletion.message')}
      </Text>
      <PathList items={paths.map((path) => ({ path }))} maxRowCount={3} />
    </Sheet>
  );
}
