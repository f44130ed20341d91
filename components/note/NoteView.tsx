import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecordingBanner } from '@/components/recording/RecordingBanner';
import { RecordingSheets } from '@/components/recording/RecordingSheets';
import { useEditorConnection } from '@/hooks/note/useEditorConnection';
import { useInitialTarget } from '@/hooks/note/useInitialTarget';
import { useNoteSession } from '@/hooks/note/useNoteSession';
import { useNoteRecording } from '@/hooks/recording/useNoteRecording';
import type { NoteSession } from '@/services/notes/noteSession';
import { MAX_PLAIN_TEXT_LENGTH } from '@/services/notes/plainTextInput';
import type { NoteTarget } from '@/store/useNotePaneStore';
import { useSettingsStore } from '@/store/useSettingsStore';

import { EditorHeader } from './EditorHeader';
import { LiveEditor } from './LiveEditor';
import { NoteFooter } from './NoteFooter';
import { NoteNotice } from './NoteNotice';
import { SourceEditor } from './SourceEditor';
import { UnopenedNote } from './UnopenedNote';

interface NoteViewProps {
  /** Its position and mode apply once. Give the view a new key to show another target. */
  target: NoteTarget;
  /** The back or sidebar buttons. */
  leading: ReactNode;
  /** False while another screen covers the note. */
  isActive: boolean;
  onClose(): void;
}

function OpenNote({ session, target, ...viewProps }: NoteViewProps & { session: NoteSession }) {
  const editor = useEditorConnection(session);
  const noteRecording = useNoteRecording(session, target.playback);
  const prefersSourceMode = useSettingsStore((settings) => settings.isSourceMode);
  const isSourceMode = prefersSourceMode && session.document.length <= MAX_PLAIN_TEXT_LENGTH;
  useInitialTarget(editor, target);

  return (
    <>
      <EditorHeader
        editor={editor}
        noteRecording={noteRecording}
        isSourceMode={isSourceMode}
        {...viewProps}
      />
      <RecordingBanner session={session} />
      <NoteNotice session={session} />
      {isSourceMode ? (
        <SourceEditor session={session} autoFocus={target.startEditing} />
      ) : (
        <LiveEditor editor={editor} noteRecording={noteRecording} isActive={viewProps.isActive} />
      )}
      <NoteFooter editor={editor} noteRecording={noteRecording} />
      <RecordingSheets noteRecording={noteRecording} />
    </>
  );
}

/** One note with its header. It fills a parent that reaches the bottom of the window. */
export function NoteView(props: NoteViewProps) {
  const { top, left, right } = useSafeAreaInsets();
  const { session, failure, retryOpen } = useNoteSession(props.target);

  return (
    <View style={[styles.container, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {session ? (
        <OpenNote key={session.id} session={session} {...props} />
      ) : (
        <UnopenedNote
          entryId={props.target.entryId}
          leading={props.leading}
          failure={failure}
          onRetry={retryOpen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
