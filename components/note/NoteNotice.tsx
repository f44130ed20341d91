import GitCompare from 'lucide-react-native/icons/git-compare';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/spacing';
import { useEntryActions } from '@/hooks/files/useEntryActions';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useConflictList } from '@/hooks/sync/useConflictList';
import { showFailureToast } from '@/hooks/toast';
import { isTrashedPath } from '@/services/files/paths';
import type { NoteSession } from '@/services/notes/noteSession';

import { NoteColumn } from './NoteColumn';

function useNoticeProps(session: NoteSession): ComponentProps<typeof Notice> | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { restoreEntries } = useEntryActions();
  const { entry, saveStatus, isDeleted } = useStore(session.store);
  const conflict = useConflictList().find(({ copy, original }) =>
    [copy.id, original.id].includes(entry.id),
  );

  if (saveStatus === 'failed') {
    return {
      tone: 'error',
      message: t('note.notices.saveFailed'),
      action: { label: t('common.retry'), onPress: () => session.flush().catch(showFailureToast) },
    };
  }
  if (isDeleted) {
    return {
      icon: Trash,
      message: t('note.notices.deleted'),
      action: {
        label: t('note.notices.keep'),
        onPress: () => session.recreate().catch(showFailureToast),
      },
    };
  }
  if (isTrashedPath(entry.path)) {
    return {
      icon: Trash,
      message: t('note.notices.trashed'),
      action: { label: t('note.notices.restore'), onPress: () => restoreEntries([entry]) },
    };
  }
  if (!conflict) return null;
  return {
    icon: GitCompare,
    message: t(
      conflict.copy.id === entry.id ? 'note.notices.conflictCopy' : 'note.notices.conflictOriginal',
    ),
    action: {
      label: t('note.notices.compare'),
      onPress: () => navigation.navigate('Conflict', { entryId: conflict.copy.id }),
    },
  };
}

/** The most urgent condition of an open note, if it has any. */
export function NoteNotice({ session }: { session: NoteSession }) {
  const noticeProps = useNoticeProps(session);
  if (!noticeProps) return null;
  return (
    <NoteColumn style={styles.column}>
      <Notice tone="warning" {...noticeProps} />
    </NoteColumn>
  );
}

const styles = StyleSheet.create({ column: { paddingTop: spacing.sm, paddingBottom: spacing.xs } });
