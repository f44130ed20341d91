import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Library from 'lucide-react-native/icons/library';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Zap from 'lucide-react-native/icons/zap';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncButton } from '@/components/sync/SyncButton';
import { SyncStatusSheet } from '@/components/sync/SyncStatusSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { HeaderFade } from '@/components/ui/HeaderFade';
import { IconButton } from '@/components/ui/IconButton';
import { layout, spacing } from '@/constants/spacing';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useVault, useVaultRecord } from '@/hooks/vaults/useVault';
import { showQuickOpen } from '@/store/useQuickOpenStore';

import { AddVaultSheet } from './AddVaultSheet';
import { VaultSwitcherButton } from './VaultSwitcherButton';
import { VaultSwitcherSheet } from './VaultSwitcherSheet';

type SheetName = 'switcher' | 'addVault' | 'sync' | 'menu';

/** The header of every tab. Memoised, because a screen renders whenever it gains or loses focus. */
export const VaultHeader = memo(function VaultHeader() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sync } = useVault();
  const { name } = useVaultRecord();
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);

  function getSheetProps(sheetName: SheetName) {
    return { isVisible: visibleSheet === sheetName, onClose: () => setVisibleSheet(null) };
  }

  function showVaultList() {
    setVisibleSheet(null);
    navigation.navigate('VaultList', undefined, { pop: true });
  }

  const menuActions = [
    { label: t('search.quickOpen.title'), icon: Zap, onPress: showQuickOpen },
    { label: t('sync.syncNow'), icon: RefreshCw, onPress: () => void sync.syncNow() },
    {
      label: t('settings.editor.deletedNotes'),
      icon: ArchiveRestore,
      onPress: () => navigation.navigate('DeletedNotes'),
    },
    { label: t('vaults.header.manage'), icon: Library, onPress: showVaultList },
  ];

  return (
    <>
      <View style={styles.header}>
        <VaultSwitcherButton onPress={() => setVisibleSheet('switcher')} />
        <SyncButton onPress={() => setVisibleSheet('sync')} />
        <IconButton
          icon={Ellipsis}
          label={t('vaults.header.menu')}
          variant="muted"
          onPress={() => setVisibleSheet('menu')}
        />
      </View>
      <HeaderFade />
      <VaultSwitcherSheet
        {...getSheetProps('switcher')}
        onAddVault={() => setVisibleSheet('addVault')}
        onManageVaults={showVaultList}
      />
      <AddVaultSheet {...getSheetProps('addVault')} />
      <SyncStatusSheet {...getSheetProps('sync')} />
      <ActionSheet {...getSheetProps('menu')} title={name} actions={menuActions} />
    </>
  );
});

const styles = StyleSheet.create({
  header: {
    height: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
  },
});
