import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { HighlightedText } from '@/components/ui/HighlightedText';
import { ListRow } from '@/components/ui/ListRow';
import { formatDirectoryPath } from '@/i18n/formatters';
import { getNoteTitle } from '@/services/files/paths';
import type { EditorSuggestion } from '@/services/notes/editorSuggestions';

import { NoteSuggestionRow } from './NoteSuggestionRow';

interface EditorSuggestionRowProps {
  suggestion: EditorSuggestion;
  isSelected: boolean;
  onPress(): void;
}

export function EditorSuggestionRow({ suggestion, ...rowProps }: EditorSuggestionRowProps) {
  const { t } = useTranslation();
  switch (suggestion.kind) {
    case 'note':
      return <NoteSuggestionRow suggestion={suggestion} {...rowProps} />;
    case 'tag':
      return (
        <ListRow
          icon={Hash}
          title={suggestion.name}
          detail={t('note.suggestions.noteCount', { count: suggestion.noteCount })}
          {...rowProps}
        />
      );
    case 'heading':
      return (
        <ListRow
          icon={Heading}
          title={<HighlightedText text={suggestion.name} ranges={suggestion.ranges} />}
          subtitle={getNoteTitle(suggestion.path)}
          detail={`H${suggestion.level}`}
          {...rowProps}
        />
      );
    case 'newNote':
      return (
        <ListRow
          icon={Plus}
          title={t('note.suggestions.create', { name: suggestion.name })}
          subtitle={
            suggestion.directoryPath === ''
              ? t('note.suggestions.createAtRoot')
              : t('note.suggestions.createIn', {
                  directory: formatDirectoryPath(suggestion.directoryPath),
                })
          }
          {...rowProps}
        />
      );
  }
}
