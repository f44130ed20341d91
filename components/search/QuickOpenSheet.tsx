import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NoteSuggestionRow } from '@/components/note/NoteSuggestionRow';
import { getRowPosition } from '@/components/ui/CardRow';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/spacing';
import { useCreateNote } from '@/hooks/files/useCreateNote';
import { useQuickOpen } from '@/hooks/search/useQuickOpen';
import { useDeferredCall } from '@/hooks/useDeferredCall';
import { MAX_QUERY_LENGTH } from '@/services/search/searchQuery';
import { hideQuickOpen, useQuickOpenStore } from '@/store/useQuickOpenStore';

function QuickOpenForm({ onCreateNote }: { onCreateNote(title: string): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = text.trim();
  const { suggestionQuery, canCreateNote, openSuggestion, openBestSuggestion, searchText } =
    useQuickOpen(query);
  const suggestions = suggestionQuery.data;

  return (
    <>
      <SearchField
        autoFocus
        enterKeyHint="go"
        submitBehavior="submit"
        label={t('search.quickOpen.fieldLabel')}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={openBestSuggestion}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {suggestionQuery.isError && <ErrorState onRetry={suggestionQuery.refetch} />}
        <View>
          {suggestions?.length === 0 && (
            <Text variant="bodySmall" color="textSecondary" style={styles.emptyMessage}>
              {t(query === '' ? 'search.quickOpen.noNotes' : 'search.quickOpen.noMatches')}
            </Text>
          )}
          {suggestions?.map((suggestion, index) => (
            <NoteSuggestionRow
              key={`${suggestion.entryId}:${suggestion.alias}`}
              {...getRowPosition(index, suggestions.length)}
              suggestion={suggestion}
              isSelected={index === 0}
              onPress={() => openSuggestion(suggestion.entryId)}
            />
          ))}
        </View>
        {query !== '' && (
          <View>
            <ListRow
              isFirst
              isLast={!canCreateNote}
              icon={Search}
              iconTone="accent"
              title={t('search.quickOpen.searchText', { query })}
              onPress={searchText}
            />
            {canCreateNote && (
              <ListRow
                isLast
                icon={Plus}
                iconTone="accent"
                title={t('search.quickOpen.create', { name: query })}
                onPress={() => onCreateNote(query)}
              />
            )}
          </View>
        )}
      </ScrollView>
    </>
  );
}

export function QuickOpenSheet() {
  const { t } = useTranslation();
  const isVisible = useQuickOpenStore((quickOpen) => quickOpen.isVisible);
  const { createNamedNote } = useCreateNote();
  const { deferCall: deferCreateNote, runDeferredCall } = useDeferredCall(createNamedNote);

  function requestNewNote(title: string) {
    deferCreateNote(title, '');
    hideQuickOpen();
  }

  return (
    <Sheet
      isFullHeight
      isScrollable={false}
      isVisible={isVisible}
      title={t('search.quickOpen.title')}
      headerAction={<TextButton label={t('common.cancel')} onPress={hideQuickOpen} />}
      onClose={hideQuickOpen}
      onDismissed={runDeferredCall}
    >
      <QuickOpenForm onCreateNote={requestNewNote} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.cardGap },
  emptyMessage: { paddingVertical: spacing.md, textAlign: 'center' },
});
