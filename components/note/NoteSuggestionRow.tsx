import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { HighlightedText } from '@/components/ui/HighlightedText';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { formatDirectoryPath } from '@/i18n/formatters';
import { getParentPath } from '@/services/files/paths';
import type { NoteSuggestion } from '@/services/links/suggestions';

interface NoteSuggestionRowProps extends Omit<ListRowProps, 'title'> {
  suggestion: NoteSuggestion;
}

export function NoteSuggestionRow({ suggestion, ...rowProps }: NoteSuggestionRowProps) {
  const { t } = useTranslation();
  const { path, title, alias, ranges } = suggestion;
  return (
    <ListRow
      icon={alias === null ? FileText : CornerDownRight}
      title={<HighlightedText text={alias ?? title} ranges={ranges} />}
      subtitle={
        alias === null
          ? formatDirectoryPath(getParentPath(path))
          : t('search.quickOpen.aliasOf', { title })
      }
      {...rowProps}
    />
  );
}
