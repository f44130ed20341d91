import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { IndexingCard } from '@/components/vaults/IndexingCard';
import type { RootScreenProps } from '@/hooks/navigation/useAppNavigation';
import { useSyncValue } from '@/hooks/sync/useSyncStatus';
import { usePageContentStyle } from '@/hooks/usePageContentStyle';
import { useVault } from '@/hooks/vaults/useVault';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';

export function IndexingScreen({ navigation }: RootScreenProps<'Indexing'>) {
  const { t } = useTranslation();
  const contentStyle = usePageContentStyle();
  const vault = useVault();
  const isFirstSyncComplete = useSyncValue(vault, (status) => status.lastSyncAt !== null);
  // The search index lags behind a fast source.
  const indexBacklog = useVaultQuery(['indexBacklog'], ({ index }) => index.getPendingCount(), {
    enabled: isFirstSyncComplete,
  });
  const isComplete = indexBacklog.data === 0;

  useEffect(() => {
    if (isComplete) navigation.replace('Tabs');
  }, [isComplete, navigation]);

  function cancelIndexing() {
    vault.sync.cancel();
    navigation.popTo('VaultList');
  }

  return (
    <Screen hasGradient>
      <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
        <IndexingCard />
        <View>
          <SyncNotice />
          <Button label={t('vaults.indexing.browse')} onPress={() => navigation.replace('Tabs')} />
        </View>
        <Button label={t('common.cancel')} variant="outline" onPress={cancelIndexing} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
