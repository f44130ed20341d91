import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileCode from 'lucide-react-native/icons/file-code';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { SheetControlProps } from '@/components/ui/Sheet';
import { useEntryActions } from '@/hooks/files/useEntryActions';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useNoteActions } from '@/hooks/note/useNoteActions';
import type { NoteRecording } from '@/hooks/recording/useNoteRecording';
import { useFormatters } from '@/hooks/useFormatters';
import { getNoteTitle, isTrashedPath } from '@/services/files/paths';
import type { NoteSession } from '@/services/notes/noteSession';
import { MAX_PLAIN_TEXT_LENGTH } from '@/services/notes/plainTextInput';
import { updateSettings } from '@/store/useSettingsStore';

interface NoteMenuSheetProps extends SheetControlProps {
  session: NoteSession;
  noteRecording: NoteRecording;
  isSourceMode: boolean;
  onTrashed(): void;
}

export function NoteMenuSheet({
  session,
  noteRecording,
  isSourceMode,
  onTrashed,
  ...sheetProps
}: NoteMenuSheetProps) {
  const { t } = useTranslation();
  const { formatBytes, formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const { requestRename, requestMove, trashEntries } = useEntryActions();
  const { isPinned, togglePin, shareNote } = useNoteActions(session);
  const entry = useStore(session.store, (state) => state.entry);
  const isTooLongForSource = session.document.length > MAX_PLAIN_TEXT_LENGTH;

  async function trashNote(): Promise<void> {
    await trashEntries([entry]);
    await session.followStoredFile();
    if (isTrashedPath(session.getState().entry.path)) onTrashed();
  }

  const actions: (SheetAction | false)[] = [
    !noteRecording.isRecording && {
      icon: Mic,
      label: t('note.menu.record'),
      onPress: noteRecording.toggleRecording,
    },
    noteRecording.recordingCount > 0 && {
      icon: AudioLines,
      label: t('note.menu.recordings'),
      onPress: noteRecording.openRecordings,
    },
    {
      icon: isPinned ? PinOff : Pin,
      label: t(isPinned ? 'note.menu.unpin' : 'note.menu.pin'),
      onPress: togglePin,
    },
    { icon: Pencil, label: t('common.rename'), onPress: () => requestRename(entry) },
    { icon: FolderInput, label: t('note.menu.move'), onPress: () => requestMove([entry]) },
    { icon: Share, label: t('note.menu.share'), onPress: shareNote },
    {
      icon: History,
      label: t('note.history.title'),
      onPress: () => navigation.navigate('NoteHistory', { entryId: entry.id }),
    },
    {
      icon: FileCode,
      label: t(isSourceMode ? 'note.menu.liveMode' : 'note.menu.sourceMode'),
      description: isTooLongForSource ? t('note.menu.tooLongForSource') : undefined,
      isDisabled: isTooLongForSource && !isSourceMode,
      onPress: () => updateSettings({ isSourceMode: !isSourceMode }),
    },
    { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: trashNote },
  ];

  return (
    <ActionSheet
      {...sheetProps}
      title={getNoteTitle(entry.path)}
      subtitle={`${formatDateTime(entry.modifiedAt)} · ${formatBytes(entry.sizeBytes)}`}
      actions={actions.filter((action) => action !== false)}
    />
  );
}
