import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoteColumn } from '@/components/note/NoteColumn';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/spacing';
import { useUnsavedCapture } from '@/hooks/recording/useUnsavedCapture';
import { useFormatters } from '@/hooks/useFormatters';
import { getNoteTitle } from '@/services/files/paths';

/** Appears in every note of the vault, because the recorded note may no longer open. */
export function UnsavedRecordingNotice() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const unsaved = useUnsavedCapture();
  const [visibleSheet, setVisibleSheet] = useState<'actions' | 'discard' | null>(null);
  if (!unsaved) return null;

  const { capture, retrySave, exportAudio, discardAudio } = unsaved;
  const title = t('recording.outcomes.saveFailed.title');
  const closeSheet = () => setVisibleSheet(null);

  return (
    <>
      <NoteColumn style={styles.column}>
        <Notice
          tone="warning"
          message={title}
          action={{
            label: t('recording.unsaved.review'),
            onPress: () => setVisibleSheet('actions'),
          }}
        />
      </NoteColumn>
      <ActionSheet
        isVisible={visibleSheet === 'actions'}
        onClose={closeSheet}
        title={title}
        subtitle={`${getNoteTitle(capture.notePath)} · ${formatDateTime(capture.startedAt)}`}
        actions={[
          { label: t('common.retry'), icon: RotateCw, onPress: retrySave },
          { label: t('recording.unsaved.export'), icon: Share, onPress: exportAudio },
          {
            label: t('recording.unsaved.discard'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setVisibleSheet('discard'),
          },
        ]}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'discard'}
        onClose={closeSheet}
        title={t('recording.discardTitle')}
        message={t('recording.discardMessage')}
        confirmLabel={t('recording.unsaved.discard')}
        isDestructive
        onConfirm={discardAudio}
      />
    </>
  );
}

const styles = StyleSheet.create({ column: { paddingTop: spacing.sm } });
