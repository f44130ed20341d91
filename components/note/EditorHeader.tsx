import Ellipsis from 'lucide-react-native/icons/ellipsis';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { useEntryActions } from '@/hooks/files/useEntryActions';
import { useEditorShortcuts } from '@/hooks/note/useEditorShortcuts';
import type { NoteRecording } from '@/hooks/recording/useNoteRecording';
import { isTrashedPath } from '@/services/files/paths';
import type { EditorConnection } from '@/services/notes/editorConnection';
import type { NoteState } from '@/services/notes/noteSession';

import { FindBar } from './FindBar';
import { NoteHeader } from './NoteHeader';
import { NoteMenuSheet } from './NoteMenuSheet';
import { OutlineSheet } from './OutlineSheet';

function getStatusKey({ entry, saveStatus, isDeleted }: NoteState) {
  if (saveStatus !== 'saved') return saveStatus;
  if (isDeleted) return 'deleted';
  if (isTrashedPath(entry.path)) return 'trashed';
  return entry.isUploadPending ? 'pending' : 'saved';
}

interface EditorHeaderProps {
  editor: EditorConnection;
  noteRecording: NoteRecording;
  leading: ReactNode;
  isActive: boolean;
  isSourceMode: boolean;
  onClose(): void;
}

/** The header of an open note, with the find bar and the sheets that its buttons open. */
export function EditorHeader({
  editor,
  noteRecording,
  leading,
  isActive,
  isSourceMode,
  onClose,
}: EditorHeaderProps) {
  const { t } = useTranslation();
  const { requestRename } = useEntryActions();
  const noteState = useStore(editor.session.store);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [panel, setPanel] = useState<'find' | 'outline' | 'menu' | null>(null);
  const { entry, isDeleted } = noteState;
  const isInVault = !isDeleted && !isTrashedPath(entry.path);
  const closePanel = () => setPanel(null);

  useEditorShortcuts(editor, {
    isEnabled: isActive && !isSourceMode,
    onFind: () => setPanel('find'),
  });

  function startRename(): void {
    editor.postMessage({ type: 'blur' });
    requestRename(entry);
  }

  function openSheet(sheet: 'outline' | 'menu'): void {
    editor.postMessage({ type: 'blur' });
    Keyboard.dismiss();
    setPanel(sheet);
  }

  return (
    <>
      <NoteHeader
        leading={leading}
        entry={entry}
        statusLabel={t(`note.status.${getStatusKey(noteState)}`)}
        onRename={isInVault ? startRename : undefined}
      >
        {!isSourceMode && (
          <>
            <IconButton
              icon={List}
              label={t('note.outline.title')}
              onPress={() => openSheet('outline')}
            />
            <IconButton
              icon={Search}
              label={t('note.find.title')}
              color={panel === 'find' ? 'accent' : 'text'}
              onPress={() => setPanel(panel === 'find' ? null : 'find')}
            />
          </>
        )}
        {isSourceMode && isKeyboardVisible && (
          <IconButton
            icon={KeyboardOff}
            label={t('note.toolbar.dismiss')}
            onPress={Keyboard.dismiss}
          />
        )}
        {isInVault && (
          <IconButton
            icon={Ellipsis}
            label={t('note.menu.title')}
            onPress={() => openSheet('menu')}
          />
        )}
      </NoteHeader>
      {panel === 'find' && !isSourceMode && (
        <FindBar editor={editor} isActive={isActive} onClose={closePanel} />
      )}
      <OutlineSheet editor={editor} isVisible={panel === 'outline'} onClose={closePanel} />
      <NoteMenuSheet
        session={editor.session}
        noteRecording={noteRecording}
        isSourceMode={isSourceMode}
        isVisible={panel === 'menu'}
        onClose={closePanel}
        onTrashed={onClose}
      />
    </>
  );
}
