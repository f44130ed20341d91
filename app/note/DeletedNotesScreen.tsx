import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { VersionList } from '@/components/note/VersionList';
import { EmptyState } from '@/components/ui/EmptyState';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { useOpenNote } from '@/hooks/navigation/useOpenNote';
import { showToast } from '@/hooks/toast';
import { useFormatters } from '@/hooks/useFormatters';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import { formatDirectoryPath } from '@/i18n/formatters';
import type { VaultEntry } from '@/services/files/fileStore';
import { getNoteTitle, getParentPath, isTrashedPath } from '@/services/files/paths';
import type { NoteVersion } from '@/services/history/versionHistory';
import { MAX_VERSION_AGE_DAYS } from '@/services/history/versionTable';

export function DeletedNotesScreen() {
  const { t } = useTranslation();
  const { formatListDate } = useFormatters();
  const openNote = useOpenNote();
  const query = useVaultQuery(['deletedNotes'], ({ history }) => history.listDeletedNotes());
  const caption = t('note.deleted.retention', { dayCount: MAX_VERSION_AGE_DAYS });

  function describeVersion({ path, createdAt }: NoteVersion) {
    const subtitle = isTrashedPath(path) ? '' : formatDirectoryPath(getParentPath(path));
    return {
      icon: FileText,
      title: getNoteTitle(path),
      subtitle,
      detail: formatListDate(createdAt),
    };
  }

  function handleRestored({ id, path }: VaultEntry): void {
    showToast({
      message: t('note.deleted.restored', { name: getNoteTitle(path) }),
      action: { label: t('note.links.open'), onPress: () => openNote({ entryId: id }) },
    });
  }

  return (
    <Screen>
      <PushedHeader title={t('note.deleted.title')} />
      <VersionList
        query={query}
        caption={caption}
        restoreLabel={t('note.deleted.restore')}
        describeVersion={describeVersion}
        emptyState={
          <EmptyState
            icon={ArchiveRestore}
            title={t('note.deleted.emptyTitle')}
            message={caption}
          />
        }
        onRestored={handleRestored}
      />
    </Screen>
  );
}
