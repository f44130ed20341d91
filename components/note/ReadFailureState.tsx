import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileX from 'lucide-react-native/icons/file-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Action } from '@/components/ui/action';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/spacing';
import { MAX_NOTE_BYTES } from '@/services/files/fileStore';
import type { ReadFailure } from '@/services/notes/readFailure';

import { NoteColumn } from './NoteColumn';

const FAILURE_ICONS = {
  missing: FileX,
  notUtf8: FileExclamationPoint,
  tooLarge: FileExclamationPoint,
  offline: CloudOff,
  unauthorized: KeyRound,
  failed: CircleAlert,
};

/** Says why a note or an image cannot be shown. */
export function ReadFailureState({ failure, action }: { failure: ReadFailure; action: Action }) {
  const { t } = useTranslation();
  return (
    <ScrollView alwaysBounceVertical={false}>
      <NoteColumn style={styles.column}>
        <EmptyState
          icon={FAILURE_ICONS[failure]}
          title={t(`note.openFailure.${failure}.title`)}
          message={t(`note.openFailure.${failure}.message`, {
            limitMb: MAX_NOTE_BYTES / 1024 ** 2,
          })}
          action={action}
        />
      </NoteColumn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.lg },
});
