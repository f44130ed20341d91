import AudioLines from 'lucide-react-native/icons/audio-lines';
import Folder from 'lucide-react-native/icons/folder';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { CardRow, getRowPosition } from '@/components/ui/CardRow';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { RowPressable } from '@/components/ui/RowPressable';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/spacing';
import { useIsInNotePane } from '@/hooks/navigation/useOpenNote';
import { useSearchActions } from '@/hooks/search/useSearchActions';
import { useSearchResult, type SearchMatches } from '@/hooks/search/useSearchResults';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatDirectoryPath } from '@/i18n/formatters';
import { getNoteTitle, getParentPath } from '@/services/files/paths';
import { getRecordedNotePath, isTranscriptPath } from '@/services/recording/recordingPaths';
import type { SearchResult } from '@/services/search/noteSearch';

function ResultSummary({ result }: { result: SearchResult }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isTranscript = isTranscriptPath(result.path);
  const notePath = isTranscript ? getRecordedNotePath(result.path) : result.path;
  const directoryLabel = formatDirectoryPath(getParentPath(notePath)) || t('common.rootDirectory');

  return (
    <>
      <View style={!isLargeText && styles.titleLine}>
        <Text role="heading" variant="button" numberOfLines={2} style={styles.shrinkable}>
          {isTranscript ? (
            getNoteTitle(notePath)
          ) : (
            <HighlightedText text={result.title} ranges={result.titleRanges} />
          )}
        </Text>
        <Text variant="caption" color="textTertiary" style={styles.date}>
          {formatDate(result.modifiedAt)}
        </Text>
      </View>
      {result.snippet.text !== '' && (
        <Text variant="snippet" color="textSecondary" numberOfLines={isLargeText ? 5 : 2}>
          <HighlightedText {...result.snippet} />
        </Text>
      )}
      <View style={styles.location}>
        <Icon icon={isTranscript ? AudioLines : Folder} size={13} color="textTertiary" />
        <Text
          variant="caption"
          color="textTertiary"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.shrinkable}
        >
          {isTranscript ? `${t('search.transcript')} · ${directoryLabel}` : directoryLabel}
        </Text>
      </View>
    </>
  );
}

interface ResultButtonProps {
  result: SearchResult;
  terms: readonly string[];
}

const ResultButton = memo(function ResultButton({ result, terms }: ResultButtonProps) {
  const styles = useStyles();
  const isInPane = useIsInNotePane(result.entryId);
  const { openResult } = useSearchActions();
  return (
    <RowPressable
      isSelected={isInPane}
      style={styles.row}
      onPress={() => {
        Keyboard.dismiss();
        openResult(result, terms);
      }}
    >
      <ResultSummary result={result} />
    </RowPressable>
  );
});

export function SearchResultRow({ matches, index }: { matches: SearchMatches; index: number }) {
  const styles = useStyles();
  const result = useSearchResult(matches, index);

  return (
    <CardRow {...getRowPosition(index, matches.entryIds.length)}>
      {result ? (
        <ResultButton result={result} terms={matches.terms} />
      ) : (
        <View style={styles.skeleton}>
          <View style={[styles.skeletonLine, { width: '45%' }]} />
          <View style={styles.skeletonLine} />
          <View style={[styles.skeletonLine, { width: '70%' }]} />
        </View>
      )}
    </CardRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: spacing.xs },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  date: { flexShrink: 0 },
  shrinkable: { flexShrink: 1, minWidth: 0 },
  location: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  skeleton: { height: 111, justifyContent: 'space-evenly', paddingHorizontal: spacing.lg },
  skeletonLine: { height: 12, borderRadius: radii.pill, backgroundColor: colors.mutedFill },
}));
