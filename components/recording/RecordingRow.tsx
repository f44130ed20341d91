import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { RowPressable } from '@/components/ui/RowPressable';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import { useTranscriptionJob } from '@/hooks/recording/useTranscriptionJob';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatOffset } from '@/services/recording/offsetFormat';
import type { Recording } from '@/services/recording/recording';

interface RecordingRowProps {
  recording: Recording;
  isSelected: boolean;
  onPlay(recording: Recording): void;
  onOpenActions(recording: Recording): void;
}

export function RecordingRow({ recording, isSelected, onPlay, onOpenActions }: RecordingRowProps) {
  const { t } = useTranslation();
  const { formatBytes, formatDateTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const { audio, sidecar, startedAt } = recording;
  const job = useTranscriptionJob(audio.id);
  const name = formatDateTime(startedAt);
  const details = [
    sidecar && formatOffset(sidecar.durationMs),
    sidecar?.stamps.length && t('recording.list.stampCount', { count: sidecar.stamps.length }),
    formatBytes(audio.sizeBytes),
  ];
  const statusLabel =
    job?.statusLabel ?? (audio.isUploadPending ? t('files.status.uploadPending') : null);

  return (
    <View style={styles.row}>
      <RowPressable
        aria-selected={isSelected}
        accessibilityHint={t('recording.player.play')}
        onPress={() => onPlay(recording)}
        style={styles.playArea}
      >
        {!isLargeText && <IconTile icon={AudioLines} tone={isSelected ? 'accent' : 'muted'} />}
        <View style={styles.labels}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="caption" color="textTertiary">
            {details.filter(Boolean).join(' · ')}
          </Text>
          {statusLabel !== null && (
            <Text variant="caption" color="warning">
              {statusLabel}
            </Text>
          )}
        </View>
      </RowPressable>
      <IconButton
        icon={Ellipsis}
        label={t('recording.list.options', { name })}
        onPress={() => onOpenActions(recording)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  playArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: 0,
  },
  labels: { flex: 1 },
});
