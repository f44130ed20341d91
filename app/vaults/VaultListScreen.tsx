import MoveLeft from 'lucide-react-native/icons/move-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { AddVaultSheet } from '@/components/vaults/AddVaultSheet';
import { DisconnectVaultSheet } from '@/components/vaults/DisconnectVaultSheet';
import { Footnote } from '@/components/vaults/Footnote';
import { RenameVaultSheet } from '@/components/vaults/RenameVaultSheet';
import { VaultCard } from '@/components/vaults/VaultCard';
import { Welcome } from '@/components/vaults/Welcome';
import { spacing } from '@/constants/spacing';
import { usePageContentStyle } from '@/hooks/usePageContentStyle';
import { useShowVault } from '@/hooks/vaults/useShowVault';
import { useVaultManagerState } from '@/hooks/vaults/useVault';
import type { VaultRecord } from '@/services/vaults/vaultRegistry';

export function VaultListScreen() {
  const { t } = useTranslation();
  const contentStyle = usePageContentStyle();
  const records = useVaultManagerState((state) => state.records);
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  const showAddSheet = () => setIsAddSheetVisible(true);

  return (
    <Screen hasGradient>
      <ScrollView contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled">
        {records.length === 0 ? (
          <Welcome onAddVault={showAddSheet} />
        ) : (
          <View style={styles.titleRow}>
            <Text variant="largeTitle" role="heading" style={styles.title}>
              {t('vaults.title')}
            </Text>
            <IconButton
              icon={Plus}
              label={t('vaults.add.title')}
              variant="tinted"
              onPress={showAddSheet}
            />
          </View>
        )}
        {records.map((record) => (
          <ManagedVaultCard key={record.id} record={record} />
        ))}
        {records.length > 0 && <Footnote icon={MoveLeft} text={t('vaults.swipeHint')} />}
      </ScrollView>
      <AddVaultSheet isVisible={isAddSheetVisible} onClose={() => setIsAddSheetVisible(false)} />
    </Screen>
  );
}

function ManagedVaultCard({ record }: { record: VaultRecord }) {
  const { t } = useTranslation();
  const showVault = useShowVault();
  const [visibleSheet, setVisibleSheet] = useState<'rename' | 'disconnect' | null>(null);
  const closeSheet = () => setVisibleSheet(null);

  const swipeActions = [
    { label: t('common.rename'), icon: Pencil, onPress: () => setVisibleSheet('rename') },
    {
      label: t('vaults.disconnect.action'),
      icon: Unplug,
      isDestructive: true,
      onPress: () => setVisibleSheet('disconnect'),
    },
  ];

  return (
    <View>
      <VaultCard
        record={record}
        swipeActions={swipeActions}
        onPress={() => void showVault(record.id)}
      />
      <RenameVaultSheet
        record={record}
        isVisible={visibleSheet === 'rename'}
        onClose={closeSheet}
      />
      <DisconnectVaultSheet
        record={record}
        isVisible={visibleSheet === 'disconnect'}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xxl },
  title: { flex: 1 },
});
