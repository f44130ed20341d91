import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useNotePreview } from '@/hooks/files/useNotePreview';
import { usePaneEntryId } from '@/hooks/navigation/useOpenNote';
import { useSyncValue } from '@/hooks/sync/useSyncStatus';
import { useFormatters } from '@/hooks/useFormatters';
import { useVault } from '@/hooks/vaults/useVault';
import type { ListedEntry } from '@/services/browsing/vaultBrowser';
import { getDisplayName } from '@/services/fileOperations/entryNames';
import { getBaseName, getParentPath } from '@/services/files/paths';

import { formatEntrySummary, getEntryStatus, getEntryTile } from './entryAppearance';

interface EntryRowProps extends Partial<ListRowProps> {
  entry: ListedEntry;
  /** The entries whose previews load in the same query as this one's. */
  pageEntryIds: readonly number[];
  /** For lists that mix directories. */
  showsParentName?: boolean;
}

const EntryRowContent = memo(function EntryRowContent({
  entry,
  preview,
  showsParentName,
  isSelected,
  ...rowProps
}: Omit<EntryRowProps, 'pageEntryIds'> & { preview: string | undefined }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const paneEntryId = usePaneEntryId();
  const hasSyncFailure = useSyncValue(useVault(), ({ failures }) =>
    failures.some(({ path }) => path === entry.path),
  );

  const summary = formatEntrySummary(t, formatters, entry, preview);
  const parentName = showsParentName ? getBaseName(getParentPath(entry.path)) : '';

  return (
    <ListRow
      itemKey={entry.id}
      title={getDisplayName(entry)}
      subtitle={parentName ? `${parentName} · ${summary}` : summary}
      isSelected={isSelected ?? entry.id === paneEntryId}
      {...getEntryTile(entry)}
      {...getEntryStatus(t, entry, hasSyncFailure)}
      {...rowProps}
    />
  );
});

/** A note, attachment or directory, with its preview, size, counts or sync status. */
export function EntryRow({ pageEntryIds, ...contentProps }: EntryRowProps) {
  // The query re-renders its caller on every focus change, so it is outside `EntryRowContent`.
  const preview = useNotePreview(contentProps.entry, pageEntryIds);
  return <EntryRowContent {...contentProps} preview={preview} />;
}
