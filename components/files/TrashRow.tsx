import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDirectoryPath } from '@/i18n/formatters';
import type { TrashItem } from '@/services/trash/trash';

import { getEntryTile } from './entryAppearance';

export function TrashRow({ item, ...rowProps }: Partial<ListRowProps> & { item: TrashItem }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { entry, name, sidecar } = item;

  return (
    <ListRow
      itemKey={entry.id}
      title={name}
      subtitle={
        sidecar ? formatDirectoryPath(sidecar.originalPath) : t('files.trash.unknownOrigin')
      }
      subtitleLineCount={2}
      detail={sidecar ? formatDay(sidecar.deletedAt) : undefined}
      {...getEntryTile(entry)}
      {...rowProps}
    />
  );
}
