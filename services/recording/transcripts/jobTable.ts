import type { SpeechErrorCode, SpokenWord } from '@/platform/speech';
import type { SqlExecutor } from '@/platform/sqlite';
import { getDescendantCondition } from '@/services/files/pathConditions';
import { TRASH_DIRECTORY_PATH } from '@/services/files/paths';

import type { RecognizedChunk } from './recognizeChunk';

export type TranscriptionFailure = SpeechErrorCode | 'noSpeech' | 'downloadFailed';

export interface TranscriptionJob {
  id: number;
  audioId: number;
  language: string;
  nextOffsetMs: number;
  /** From 0 to 1. */
  progress: number;
  /** Null while the job waits or runs. */
  failure: TranscriptionFailure | null;
}

/** Oldest first. The job of a trashed recording is omitted until the recording is restored. */
export function selectJobs(executor: SqlExecutor): Promise<TranscriptionJob[]> {
  return executor.selectRows(
    `SELECT job.id, audio_id AS audioId, language, next_offset_ms AS nextOffsetMs, progress, failure
     FROM transcription_jobs AS job JOIN entries ON entries.id = audio_id
     WHERE NOT ${getDescendantCondition('entries.path', '?1')} ORDER BY job.id`,
    [TRASH_DIRECTORY_PATH],
  );
}

/** Replaces any earlier job for `audioId`. */
export async function insertJob(transaction: SqlExecutor, audioId: number, language: string) {
  await transaction.runStatement('DELETE FROM transcription_jobs WHERE audio_id = ?', [audioId]);
  await transaction.runStatement(
    'INSERT INTO transcription_jobs (audio_id, language) VALUES (?, ?)',
    [audioId, language],
  );
}

/** Returns false when the job no longer exists. */
export async function deleteJob(executor: SqlExecutor, jobId: number): Promise<boolean> {
  const result = await executor.runStatement('DELETE FROM transcription_jobs WHERE id = ?', [
    jobId,
  ]);
  return result.changeCount > 0;
}

export async function setJobFailure(
  executor: SqlExecutor,
  jobId: number,
  failure: TranscriptionFailure | null,
) {
  await executor.runStatement('UPDATE transcription_jobs SET failure = ? WHERE id = ?', [
    failure,
    jobId,
  ]);
}

/** Does nothing when the job no longer exists. */
export async function insertChunk(
  transaction: SqlExecutor,
  job: TranscriptionJob,
  { words, nextOffsetMs }: RecognizedChunk,
  durationMs: number,
) {
  await transaction.runStatement(
    `INSERT INTO transcription_chunks (job_id, start_ms, words_json)
     SELECT id, next_offset_ms, ? FROM transcription_jobs WHERE id = ?`,
    [JSON.stringify(words), job.id],
  );
  await transaction.runStatement(
    'UPDATE transcription_jobs SET next_offset_ms = ?, progress = ? WHERE id = ?',
    [nextOffsetMs, nextOffsetMs / durationMs, job.id],
  );
}

export async function selectWords(executor: SqlExecutor, jobId: number): Promise<SpokenWord[]> {
  const rows = await executor.selectRows<{ wordsJson: string }>(
    'SELECT words_json AS wordsJson FROM transcription_chunks WHERE job_id = ? ORDER BY start_ms',
    [jobId],
  );
  return rows.flatMap((row) => JSON.parse(row.wordsJson) as SpokenWord[]);
}
