import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { getRowPosition } from '@/components/ui/CardRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { iconSizes, layout, spacing } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useOpenNote } from '@/hooks/navigation/useOpenNote';
import { LINK_EVENT_NAMES } from '@/hooks/note/useLinkedContent';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';

import { BacklinkSnippet } from './BacklinkSnippet';
import { NoteColumn } from './NoteColumn';

const MAX_WINDOW_HEIGHT_RATIO = 0.35;

function BacklinkList({ entryId }: { entryId: number }) {
  const { t } = useTranslation();
  const openNote = useOpenNote();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const {
    data: backlinks,
    isError,
    refetch,
  } = useVaultQuery(['backlinks', entryId], (vault) => vault.links.listBacklinks(entryId), {
    refreshOn: LINK_EVENT_NAMES,
  });

  if (isError) {
    const action = { label: t('common.retry'), onPress: refetch };
    return <Notice tone="error" message={t('common.loadFailedTitle')} action={action} />;
  }
  if (!backlinks) return <LoadingState />;
  return (
    <FlatList
      role="list"
      aria-label={t('note.backlinks.title')}
      data={backlinks}
      keyExtractor={(backlink) => String(backlink.entryId)}
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={{ maxHeight }}
      renderItem={({ item, index }) => (
        <ListRow
          {...getRowPosition(index, backlinks.length)}
          hasChevron
          icon={CornerUpLeft}
          title={item.title}
          subtitle={<BacklinkSnippet markdown={item.snippet} />}
          subtitleLineCount={2}
          onPress={() => openNote({ entryId: item.entryId }, { isFromLink: true })}
        />
      )}
      ListEmptyComponent={
        <Card>
          <Text variant="bodySmall" color="textSecondary">
            {t('note.backlinks.empty')}
          </Text>
        </Card>
      }
    />
  );
}

/** Stays mounted while `isHidden`, so that it is still expanded after typing. */
export function BacklinksPanel({ entryId, isHidden }: { entryId: number; isHidden: boolean }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: backlinkCount = 0 } = useVaultQuery(
    ['backlinkCount', entryId],
    (vault) => vault.links.countBacklinks(entryId),
    { enabled: !isHidden, refreshOn: LINK_EVENT_NAMES },
  );
  if (isHidden) return null;

  return (
    <View style={styles.panel}>
      <NoteColumn>
        <Pressable
          aria-label={t('note.backlinks.label', { total: backlinkCount })}
          aria-expanded={isExpanded}
          pressedScale={1}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          <Text
            variant="rowTitle"
            color={backlinkCount > 0 ? 'text' : 'textTertiary'}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {t('note.backlinks.title')}
          </Text>
          {backlinkCount > 0 && <Badge label={formatNumber(backlinkCount)} />}
          <View style={styles.chevron}>
            <Icon
              icon={isExpanded ? ChevronDown : ChevronUp}
              size={iconSizes.md}
              color="textTertiary"
            />
          </View>
        </Pressable>
        {isExpanded && (
          <View style={styles.list}>
            <BacklinkList entryId={entryId} />
          </View>
        )}
      </NoteColumn>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { borderTopWidth: 1, borderColor: colors.divider },
  header: {
    minHeight: layout.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  chevron: { marginLeft: 'auto' },
  list: { paddingBottom: spacing.sm },
}));
