import Captions from 'lucide-react-native/icons/captions';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/spacing';
import type { LabeledJob } from '@/hooks/recording/useTranscriptionJob';
import { showFailureToast } from '@/hooks/toast';
import { useAppServices } from '@/hooks/useAppServices';

interface TranscriptionStatusProps {
  job: LabeledJob | null;
  /** An earlier transcript stays readable while a job replaces it, and after that job fails. */
  hasTranscript: boolean;
  onTranscribe(): void;
}

export function TranscriptionStatus({
  job,
  hasTranscript,
  onTranscribe,
}: TranscriptionStatusProps) {
  const { t } = useTranslation();
  const { systemUi } = useAppServices().platform;

  if (!job) {
    return hasTranscript ? null : (
      <EmptyState
        icon={Captions}
        title={t('recording.transcript.noneTitle')}
        message={t('recording.transcript.noneMessage')}
        action={{ label: t('recording.transcript.transcribe'), onPress: onTranscribe }}
      />
    );
  }

  if (!job.failure) {
    return (
      <Card style={styles.progressCard}>
        <Text variant="cardTitle">{job.statusLabel}</Text>
        <ProgressBar progress={job.progress} label={t('recording.transcript.title')} />
        <Text variant="bodySmall" color="textSecondary">
          {t('recording.transcript.progressMessage')}
        </Text>
      </Card>
    );
  }

  const message = t(`recording.transcript.failures.${job.failure}`);
  const retryAction = { label: t('common.retry'), onPress: onTranscribe };
  if (hasTranscript) return <Notice tone="warning" message={message} action={retryAction} />;

  const needsPermission = job.failure === 'permissionDenied';
  const settingsAction = {
    label: t('recording.openSettings'),
    onPress: () => systemUi.openAppSettings().catch(showFailureToast),
  };
  return (
    <>
      <EmptyState
        icon={CaptionsOff}
        title={job.statusLabel}
        message={message}
        action={needsPermission ? settingsAction : retryAction}
      />
      {needsPermission && <Button variant="tinted" {...retryAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  progressCard: { gap: spacing.md, padding: spacing.screenMargin },
});
