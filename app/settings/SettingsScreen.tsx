import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AboutGroup } from '@/components/settings/AboutGroup';
import { AppearanceGroup } from '@/components/settings/AppearanceGroup';
import { NotesGroup } from '@/components/settings/NotesGroup';
import { RecordingGroup } from '@/components/settings/RecordingGroup';
import { StorageGroup } from '@/components/settings/StorageGroup';
import { SyncGroup } from '@/components/settings/SyncGroup';
import { VaultGroup } from '@/components/settings/VaultGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { VaultHeader } from '@/components/vaults/VaultHeader';
import { spacing } from '@/constants/spacing';
import { useTabBarInset } from '@/hooks/navigation/useTabBar';

export function SettingsScreen() {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen hasGradient>
      <VaultHeader />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        ref={scrollViewRef}
        contentContainerStyle={{ paddingHorizontal: spacing.screenMargin, paddingBottom }}
      >
        <ScreenTitle title={t('settings.title')} />
        <SyncGroup />
        <AppearanceGroup />
        <NotesGroup />
        <RecordingGroup />
        <StorageGroup />
        <AboutGroup />
        <VaultGroup />
      </ScrollView>
    </Screen>
  );
}
