import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { RowPressable } from '@/components/ui/RowPressable';
import { Text } from '@/components/ui/Text';
import { VirtualList } from '@/components/ui/VirtualList';
import { radii, spacing } from '@/constants/spacing';
import { useAppServices } from '@/hooks/useAppServices';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import { formatOffset } from '@/services/recording/offsetFormat';
import { findCurrentItem } from '@/services/recording/recording';
import type { TranscriptParagraph } from '@/services/recording/transcripts/transcriptFormat';

interface TranscriptParagraphsProps {
  transcriptId: number;
  /** Whether the player holds this transcript's audio. */
  isLoaded: boolean;
  onPlay(offsetMs: number): void;
}

/** Scrolls along with playback, until the user drags the list. */
export function TranscriptParagraphs({
  transcriptId,
  isLoaded,
  onPlay,
}: TranscriptParagraphsProps) {
  const { t } = useTranslation();
  const { playback } = useAppServices();
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlashListRef<TranscriptParagraph>>(null);
  const [isFollowing, setIsFollowing] = useState(false);
  const query = useVaultQuery(['transcript', transcriptId], (vault) =>
    vault.recordings.readTranscript(transcriptId),
  );
  const paragraphs = query.data;
  const currentParagraph = useStore(playback.store, ({ positionMs }) =>
    isLoaded && paragraphs ? findCurrentItem(paragraphs, positionMs) : undefined,
  );

  useEffect(() => {
    if (!isFollowing || !currentParagraph) return;
    listRef.current?.scrollToItem({
      item: currentParagraph,
      viewPosition: 0.3,
      animated: isAnimated,
    });
  }, [currentParagraph, isAnimated, isFollowing]);

  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (paragraphs === undefined) return <LoadingState />;
  if (paragraphs === null) {
    return <Notice tone="warning" message={t('recording.transcript.unreadable')} />;
  }

  return (
    <View style={styles.list}>
      <VirtualList
        ref={listRef}
        data={paragraphs}
        extraData={currentParagraph}
        onLoad={() => setIsFollowing(true)}
        onScrollBeginDrag={() => setIsFollowing(false)}
        renderItem={({ item }) => (
          <RowPressable
            accessibilityHint={t('recording.transcript.playFrom', {
              time: formatOffset(item.offsetMs),
            })}
            isSelected={item === currentParagraph}
            onPress={() => {
              setIsFollowing(true);
              onPlay(item.offsetMs);
            }}
            style={styles.paragraph}
          >
            <Text variant="timer" color="accent" style={styles.time}>
              {formatOffset(item.offsetMs)}
            </Text>
            <Text variant="snippet" style={styles.text}>
              {item.text}
            </Text>
          </RowPressable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.md },
  paragraph: { paddingHorizontal: spacing.md, borderRadius: radii.control },
  time: { fontSize: 13, lineHeight: 20 },
  text: { fontSize: 17, lineHeight: 27 },
});
