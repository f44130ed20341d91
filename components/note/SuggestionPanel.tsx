import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/spacing';
import type { SuggestionQuery } from '@/editor/messages';
import { useSuggestions } from '@/hooks/note/useSuggestions';
import { createThemedStyles } from '@/hooks/useTheme';
import type { EditorConnection } from '@/services/notes/editorConnection';
import type { EditorSuggestion } from '@/services/notes/editorSuggestions';

import { EditorSuggestionRow } from './EditorSuggestionRow';
import { NoteColumn } from './NoteColumn';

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
  const listRef = useRef<FlatList<EditorSuggestion>>(null);
  const { suggestions, selectedIndex, acceptSuggestion } = useSuggestions(editor, query);

  useEffect(() => {
    const index = Math.max(0, selectedIndex);
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [query, selectedIndex]);

  if (suggestions.length === 0) return null;
  return (
    <FloatingCard editor={editor}>
      <FlatList
        ref={listRef}
        role="list"
        aria-label={t('note.suggestions.label')}
        data={suggestions}
        keyExtractor={(_suggestion, index) => String(index)}
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        style={styles.rows}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
        renderItem={({ item, index }) => (
          <EditorSuggestionRow
            suggestion={item}
            isSelected={index === selectedIndex}
            onPress={() => acceptSuggestion(item)}
          />
        )}
      />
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
