import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/action';
import { LoadingState } from '@/components/ui/LoadingState';
import { useOpenAttachment } from '@/hooks/files/useOpenAttachment';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useVaultEntry } from '@/hooks/note/useVaultEntry';
import type { ReadFailure } from '@/services/notes/readFailure';

import { NoteHeader } from './NoteHeader';
import { ReadFailureState } from './ReadFailureState';

interface UnopenedNoteProps {
  entryId: number;
  leading: ReactNode;
  /** Undefined while the note loads. */
  failure: ReadFailure | undefined;
  onRetry(): void;
}

export function UnopenedNote({ entryId, leading, failure, onRetry }: UnopenedNoteProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openAttachment = useOpenAttachment();
  const entry = useVaultEntry(entryId);

  function getAction(): Action {
    if (entry === null) {
      return { label: t('note.deleted.title'), onPress: () => navigation.navigate('DeletedNotes') };
    }
    if (entry && (failure === 'notUtf8' || failure === 'tooLarge')) {
      return { label: t('note.openFailure.preview'), onPress: () => openAttachment(entry) };
    }
    return { label: t('common.retry'), onPress: onRetry };
  }

  return (
    <>
      <NoteHeader leading={leading} entry={entry} />
      {failure ? <ReadFailureState failure={failure} action={getAction()} /> : <LoadingState />}
    </>
  );
}
