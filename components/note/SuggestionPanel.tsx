import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/spacing';
import type { SuggestionQuery } from '@/editor/messages';
import { useSuggestions } from '@/hooks/note/useSuggestions';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatDirectoryPath } from '@/i18n/formatters';
import type { EditorConnection } from '@/services/notes/editorConnection';

import { NoteColumn } from './NoteColumn';
import { NoteSuggestionRow } from './NoteSuggestionRow';

/** Three and a half rows, so that a longer list looks scrollable. */
const MAX_CARD_HEIGHT = 222;

interface SuggestionPanelProps {
  editor: EditorConnection;
  query: SuggestionQuery;
}

/** Floats over the bottom of the page, which keeps the caret above it. */
function FloatingCard({ editor, children }: { editor: EditorConnection; children: ReactNode }) {
  const styles = useStyles();
  useEffect(() => () => editor.postMessage({ type: 'setBottomInset', heightPx: 0 }), [editor]);
  return (
    <NoteColumn
      style={styles.overlay}
      onLayout={({ nativeEvent }) =>
        editor.postMessage({ type: 'setBottomInset', heightPx: nativeEvent.layout.height })
      }
    >
      <Card isPadded={false} style={styles.card}>
        {children}
      </Card>
    </NoteColumn>
  );
}

export function SuggestionPanel({ editor, query }: SuggestionPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { suggestions, acceptTag, acceptNote, acceptNewNote } = useSuggestions(editor, query);
  if (!suggestions) return null;
  const { tags, notes, newNote } = suggestions;
  if (tags.length === 0 && notes.length === 0 && !newNote) return null;

  return (
    <FloatingCard editor={editor}>
      <ScrollView
        key={query.text}
        role="list"
        aria-label={t('note.suggestions.label')}
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        style={styles.rows}
      >
        {tags.map(({ name, noteCount }) => (
          <ListRow
            key={name}
            icon={Hash}
            title={name}
            detail={t('note.suggestions.noteCount', { count: noteCount })}
            onPress={() => acceptTag(name)}
          />
        ))}
        {notes.map((suggestion) => (
          <NoteSuggestionRow
            key={`${suggestion.entryId}:${suggestion.alias}`}
            suggestion={suggestion}
            onPress={() => acceptNote(suggestion.path, suggestion.alias)}
          />
        ))}
        {newNote && (
          <ListRow
            icon={Plus}
            title={t('note.suggestions.create', { name: newNote.name })}
            subtitle={
              newNote.directoryPath === ''
                ? t('note.suggestions.createAtRoot')
                : t('note.suggestions.createIn', {
                    directory: formatDirectoryPath(newNote.directoryPath),
                  })
            }
            onPress={() => acceptNewNote(newNote)}
          />
        )}
      </ScrollView>
    </FloatingCard>
  );
}

const useStyles = createThemedStyles(({ floatingShadow }) => ({
  overlay: {
    position: 'absolute',
    bottom: 0,
    maxHeight: '70%',
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: { flexShrink: 1, maxHeight: MAX_CARD_HEIGHT, boxShadow: floatingShadow },
  // Moves the rows' own side borders and last divider under the card's border.
  rows: { marginHorizontal: -1, marginBottom: -1 },
}));
