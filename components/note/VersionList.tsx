import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRowPosition } from '@/components/ui/CardRow';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Text } from '@/components/ui/Text';
import { VirtualList } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/spacing';
import { useFormatters } from '@/hooks/useFormatters';
import type { VaultEntry } from '@/services/files/fileStore';
import type { NoteVersion } from '@/services/history/versionHistory';

import { VersionSheet } from './VersionSheet';

interface VersionDescription {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** Replaces the size at the right of the row. */
  detail?: string;
}

interface VersionListProps {
  query: UseQueryResult<NoteVersion[]>;
  /** Shown above a list that is not empty. */
  caption: string;
  emptyState: ReactElement;
  restoreLabel: string;
  describeVersion(version: NoteVersion): VersionDescription;
  onRestored(entry: VaultEntry): void;
}

/** Lists stored versions. Each opens in a sheet that can restore it. */
export function VersionList({
  query,
  caption,
  emptyState,
  describeVersion,
  ...sheetProps
}: VersionListProps) {
  const { formatBytes } = useFormatters();
  const { bottom } = useSafeAreaInsets();
  const [openVersion, setOpenVersion] = useState<NoteVersion | null>(null);
  const description = openVersion && describeVersion(openVersion);
  const versions = query.data ?? [];
  if (query.isPending) return <LoadingState />;

  return (
    <>
      <VirtualList
        data={versions}
        keyExtractor={({ id }) => String(id)}
        contentContainerStyle={{
          paddingHorizontal: spacing.screenMargin,
          paddingTop: spacing.sm,
          paddingBottom: bottom + spacing.xl,
        }}
        ListHeaderComponent={
          versions.length === 0 ? null : (
            <Text variant="bodySmall" color="textSecondary" style={styles.caption}>
              {caption}
            </Text>
          )
        }
        ListEmptyComponent={query.isError ? <ErrorState onRetry={query.refetch} /> : emptyState}
        renderItem={({ item, index }) => (
          <ListRow
            {...getRowPosition(index, versions.length)}
            detail={formatBytes(item.sizeBytes)}
            {...describeVersion(item)}
            subtitleLineCount={2}
            onPress={() => setOpenVersion(item)}
          />
        )}
      />
      <VersionSheet
        {...sheetProps}
        version={openVersion}
        title={description?.title ?? ''}
        subtitle={description?.subtitle ?? ''}
        onClose={() => setOpenVersion(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ caption: { paddingBottom: spacing.cardGap } });
