import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useNotePreview } from '@/hooks/files/useNotePreview';
import { useIsInNotePane } from '@/hooks/navigation/useOpenNote';
import { useSyncValue } from '@/hooks/sync/useSyncStatus';
import { useFormatters } from '@/hooks/useFormatters';
import { useVault } from '@/hooks/vaults/useVault';
import type { ListedEntry } from '@/services/browsing/vaultBrowser';
import { getDisplayName } from '@/services/fileOperations/entryNames';
import { getBaseName, getParentPath } from '@/services/files/paths';

import { formatEntrySummary, getEntryStatus, getEntryTile } from './entryAppearance';

interface EntrySummaryProps {
  entry: ListedEntry;
  /** The entries whose previews load in the same query as this one's. */
  pageEntryIds: readonly number[];
  /** For lists that mix directories. */
  showsParentName?: boolean;
}

/** Inline text. It owns the preview query, so that a result or a focus change renders no row. */
function EntrySummary({ entry, pageEntryIds, showsParentName }: EntrySummaryProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const preview = useNotePreview(entry, pageEntryIds);
  const summary = formatEntrySummary(t, formatters, entry, preview);
  const parentName = showsParentName ? getBaseName(getParentPath(entry.path)) : '';
  return parentName ? `${parentName} · ${summary}` : summary;
}

/** A note, attachment or directory, with its preview, size, counts or sync status. */
export function EntryRow({
  entry,
  pageEntryIds,
  showsParentName,
  isSelected,
  ...rowProps
}: EntrySummaryProps & Partial<ListRowProps>) {
  const { t } = useTranslation();
  const isInPane = useIsInNotePane(entry.id);
  const hasSyncFailure = useSyncValue(useVault(), ({ failures }) =>
    failures.some(({ path }) => path === entry.path),
  );

  return (
    <ListRow
      itemKey={entry.id}
      title={getDisplayName(entry)}
      subtitle={
        <EntrySummary entry={entry} pageEntryIds={pageEntryIds} showsParentName={showsParentName} />
      }
      isSelected={isSelected ?? isInPane}
      {...getEntryTile(entry)}
      {...getEntryStatus(t, entry, hasSyncFailure)}
      {...rowProps}
    />
  );
}
