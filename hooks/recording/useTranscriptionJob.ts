import { useTranslation } from 'react-i18next';

import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import type { TranscriptionJob } from '@/services/recording/transcripts/jobTable';

export interface LabeledJob extends TranscriptionJob {
  statusLabel: string;
}

/** The waiting, running or failed transcription of `audioId`. */
export function useTranscriptionJob(audioId: number): LabeledJob | null {
  const { t } = useTranslation();
  const { data: jobs = [] } = useVaultQuery(['transcriptionJobs'], (vault) =>
    vault.recordings.transcription.listJobs(),
  );
  const job = jobs.find((candidate) => candidate.audioId === audioId);
  if (!job) return null;
  if (job.failure) return { ...job, statusLabel: t('recording.transcript.unavailable') };

  const isRunning = jobs.find(({ failure }) => failure === null) === job;
  const statusLabel = isRunning
    ? t('recording.transcript.progress', { percentage: Math.floor(job.progress * 100) })
    : t('recording.transcript.waiting');
  return { ...job, statusLabel };
}
