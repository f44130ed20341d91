import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ExcludedPathsGroup } from '@/components/settings/ExcludedPathsGroup';
import {
  AttachmentsGroup,
  DailyNotesGroup,
  LinksGroup,
  NewNotesGroup,
  TemplatesGroup,
} from '@/components/settings/NoteSettingGroups';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/spacing';
import { useVaultSettings } from '@/hooks/vaults/useVaultSettings';

function NoteSettingsForm() {
  const { t } = useTranslation();
  const { bindSetting, hasLockedSettings, isError, refetch } = useVaultSettings();

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!bindSetting) return <LoadingState />;
  return (
    <>
      {hasLockedSettings && (
        <Notice icon={Lock} message={t('settings.notes.obsidianNotice')} style={styles.notice} />
      )}
      <NewNotesGroup bindSetting={bindSetting} />
      <AttachmentsGroup bindSetting={bindSetting} />
      <DailyNotesGroup bindSetting={bindSetting} />
      <TemplatesGroup bindSetting={bindSetting} />
      <LinksGroup bindSetting={bindSetting} />
      <ExcludedPathsGroup bindSetting={bindSetting} />
    </>
  );
}

export function NoteSettingsScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <PushedHeader title={t('settings.notes.title')} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        <NoteSettingsForm />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing.sm },
  notice: { marginBottom: spacing.xl },
});
