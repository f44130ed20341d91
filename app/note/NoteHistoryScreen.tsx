import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { VersionList } from '@/components/note/VersionList';
import { EmptyState } from '@/components/ui/EmptyState';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import type { RootScreenProps } from '@/hooks/navigation/useAppNavigation';
import { useVaultEntry } from '@/hooks/note/useVaultEntry';
import { showToast } from '@/hooks/toast';
import { useFormatters } from '@/hooks/useFormatters';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import { getNoteTitle } from '@/services/files/paths';
import { MAX_VERSION_AGE_DAYS } from '@/services/history/versionTable';

const REASON_ICONS = {
  edited: Pencil,
  synced: CloudDownload,
  deleted: Trash,
  restored: RotateCcw,
  resolved: GitMerge,
  interrupted: CloudAlert,
};

export function NoteHistoryScreen({ route, navigation }: RootScreenProps<'NoteHistory'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { entryId } = route.params;
  const entry = useVaultEntry(entryId);
  const query = useVaultQuery(['versions', entryId], ({ history }) =>
    history.listVersions(entryId),
  );

  function handleRestored(): void {
    navigation.goBack();
    showToast({ message: t('note.history.restored') });
  }

  return (
    <Screen>
      <PushedHeader title={t('note.history.title')} subtitle={getNoteTitle(entry?.path ?? '')} />
      <VersionList
        query={query}
        caption={t('note.history.retention', { dayCount: MAX_VERSION_AGE_DAYS })}
        restoreLabel={t('note.history.restore')}
        describeVersion={({ reason, createdAt }) => ({
          icon: REASON_ICONS[reason],
          title: formatDateTime(createdAt),
          subtitle: t(`note.history.reasons.${reason}`),
        })}
        emptyState={
          <EmptyState
            icon={History}
            title={t('note.history.emptyTitle')}
            message={t('note.history.emptyMessage')}
          />
        }
        onRestored={handleRestored}
      />
    </Screen>
  );
}
