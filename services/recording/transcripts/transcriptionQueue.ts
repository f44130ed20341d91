import { Mutex } from 'async-mutex';

import type { AudioEngine } from '@/platform/audio';
import { SpeechError, type SpeechRecognizer, type SpokenWord } from '@/platform/speech';
import type { Database } from '@/services/database/database';
import type { Downloads } from '@/services/downloads/downloads';
import { encodeText } from '@/services/files/bytes';
import type { FileStore } from '@/services/files/fileStore';
import { SourceError } from '@/services/sources/sourceError';
import type { VaultEvents } from '@/services/vaults/vaultEvents';

import { getTranscriptPath } from '../recordingPaths';
import {
  deleteJob,
  insertChunk,
  insertJob,
  selectJobs,
  selectWords,
  setJobFailure,
  type TranscriptionFailure,
  type TranscriptionJob,
} from './jobTable';
import { recognizeChunk } from './recognizeChunk';
import { formatTranscript, groupIntoParagraphs } from './transcriptFormat';

export interface TranscriptionDependencies {
  database: Database;
  files: FileStore;
  events: VaultEvents;
  downloads: Pick<Downloads, 'fetchFile'>;
  audio: AudioEngine;
  speech: SpeechRecognizer;
}

function getTranscriptionFailure(error: unknown): TranscriptionFailure {
  if (error instanceof SpeechError) return error.code;
  return error instanceof SourceError ? 'downloadFailed' : 'recognitionFailed';
}

/** Runs one job at a time, and commits each chunk so that a relaunch repeats at most one. */
export class TranscriptionQueue {
  private readonly mutex = new Mutex();
  private isStopped = false;

  constructor(private readonly dependencies: TranscriptionDependencies) {}

  listJobs(): Promise<TranscriptionJob[]> {
    return selectJobs(this.dependencies.database);
  }

  /** Continues a failed job in the same `language`, and starts from the beginning otherwise. */
  async requestTranscript(audioId: number, language: string): Promise<void> {
    const { database, events } = this.dependencies;
    await database.runTransaction(async (transaction) => {
      const job = (await selectJobs(transaction)).find(
        (candidate) => candidate.audioId === audioId,
      );
      if (job?.language === language) await setJobFailure(transaction, job.id, null);
      else await insertJob(transaction, audioId, language);
    });
    events.emit('metadataChanged');
    void this.runJobs();
  }

  /** Resolves when no job is waiting. If the database fails, the jobs remain for the next call. */
  runJobs(): Promise<void> {
    return this.mutex.runExclusive(() => this.drainQueue()).catch(() => undefined);
  }

  /** Does not wait for the current chunk, whose result is discarded. */
  stop(): void {
    this.isStopped = true;
  }

  private async drainQueue(): Promise<void> {
    const { database, events } = this.dependencies;
    while (!this.isStopped) {
      const job = (await this.listJobs()).find(({ failure }) => failure === null);
      if (!job) return;
      try {
        await this.runNextChunk(job);
      } catch (error) {
        if (!this.isStopped) await setJobFailure(database, job.id, getTranscriptionFailure(error));
      }
      events.emit('metadataChanged');
    }
  }

  private async runNextChunk(job: TranscriptionJob): Promise<void> {
    const { database, downloads, audio, speech } = this.dependencies;
    // Fetched for each chunk, because the file moves when its upload completes.
    const path = await downloads.fetchFile(job.audioId);
    const durationMs = Math.floor(await audio.readDurationMs(path));
    const { language, nextOffsetMs: startMs } = job;
    const chunk = await recognizeChunk(speech, { path, language, startMs, durationMs });
    if (this.isStopped) return;

    if (chunk.nextOffsetMs < durationMs) {
      await database.runTransaction((transaction) =>
        insertChunk(transaction, job, chunk, durationMs),
      );
      return;
    }
    const words = [...(await selectWords(database, job.id)), ...chunk.words];
    if (words.length === 0) await setJobFailure(database, job.id, 'noSpeech');
    else await this.writeTranscript(job, words);
  }

  private writeTranscript(job: TranscriptionJob, words: readonly SpokenWord[]): Promise<void> {
    const bytes = encodeText(formatTranscript(groupIntoParagraphs(words, job.language)));
    return this.dependencies.files.runTransaction(async (files, transaction) => {
      const audioEntry = await files.getEntry(job.audioId);
      const isCurrentJob = await deleteJob(transaction, job.id);
      if (!audioEntry || !isCurrentJob) return;

      const path = getTranscriptPath(audioEntry.path);
      const previousEntry = await files.findEntry(path);
      const previousFile = previousEntry && (await files.readFile(previousEntry.id));
      if (previousFile) await files.replaceFile(previousFile, bytes, 'edited');
      else await files.createFile(path, bytes);
    });
  }
}
