import { createStore } from 'zustand/vanilla';

import { decodeText } from '@/services/files/bytes';
import { createDocument } from '@/services/notes/noteBuffer';
import type { NoteSession } from '@/services/notes/noteSession';
import { findFirstMatch } from '@/services/search/textMatches';
import type { Trash } from '@/services/trash/trash';

import { addAudioEmbed, removeAudioEmbeds } from './audioEmbeds';
import { Captures, type CaptureDependencies } from './captures';
import type { PlaybackTarget, Recording } from './recording';
import { getRecordedNotePath } from './recordingPaths';
import { findTranscribedAudio, listRecordings } from './recordingQueries';
import { NoteStamps } from './stamps/noteStamps';
import { parseTranscript, type TranscriptParagraph } from './transcripts/transcriptFormat';
import {
  TranscriptionQueue,
  type TranscriptionDependencies,
} from './transcripts/transcriptionQueue';

interface VaultRecordingsDependencies extends CaptureDependencies, TranscriptionDependencies {
  trash: Trash;
}

function listEntryIds({ audio, sidecar, transcript }: Recording): number[] {
  return [audio.id, sidecar?.entryId, transcript?.id].filter((id) => id !== undefined);
}

/** The recordings of one vault, with their stamps and transcripts. */
export class VaultRecordings {
  /** The interface clears `recoveredNotePath` once it has announced the recovery. */
  readonly store = createStore<{ recoveredNotePath: string | null }>(() => ({
    recoveredNotePath: null,
  }));
  readonly captures: Captures;
  readonly transcription: TranscriptionQueue;
  private readonly stampsBySession = new WeakMap<NoteSession, NoteStamps>();

  constructor(private readonly dependencies: VaultRecordingsDependencies) {
    this.transcription = new TranscriptionQueue(dependencies);
    this.captures = new Captures(dependencies, () => void this.transcription.runJobs());
  }

  /** Resumes the work of an earlier process. Call it before the first recording starts. */
  async start(): Promise<void> {
    // If the database fails, the captures remain for the next launch.
    const recoveredCaptures = await this.captures.recoverCaptures().catch(() => []);
    this.store.setState({ recoveredNotePath: recoveredCaptures.at(-1)?.notePath ?? null });
    await this.transcription.runJobs();
  }

  async stop(): Promise<void> {
    this.transcription.stop();
    await this.captures.waitUntilIdle();
  }

  listRecordings(session: NoteSession): Promise<Recording[]> {
    return listRecordings(this.dependencies, session);
  }

  getNoteStamps(session: NoteSession): NoteStamps {
    const stamps =
      this.stampsBySession.get(session) ?? new NoteStamps(this.dependencies.files, session);
    this.stampsBySession.set(session, stamps);
    return stamps;
  }

  async trashRecording(session: NoteSession, recording: Recording): Promise<void> {
    await this.dependencies.trash.trashEntries(listEntryIds(recording));
    await removeAudioEmbeds(session, recording.audio);
  }

  async restoreRecording(session: NoteSession, recording: Recording): Promise<void> {
    const { links, trash } = this.dependencies;
    const entries = await trash.restoreEntries(listEntryIds(recording));
    const audio = entries.find((entry) => entry.id === recording.audio.id);
    if (audio) await addAudioEmbed(links, session, audio);
  }

  /** Null when the file is not on the device or is not UTF-8. */
  async readTranscript(transcriptId: number): Promise<TranscriptParagraph[] | null> {
    const snapshot = await this.dependencies.files.readFile(transcriptId);
    const fileText = snapshot && decodeText(snapshot.bytes);
    return fileText === null ? null : parseTranscript(createDocument(fileText).toString());
  }

  /**
   * Maps a search result in a transcript to the recorded note and the time at which `terms` were
   * spoken. The transcript stands in for a note that is gone. Null for an entry without audio.
   */
  async findTranscriptTarget(
    entryId: number,
    terms: readonly string[],
  ): Promise<{ entryId: number; playback: PlaybackTarget } | null> {
    const { files } = this.dependencies;
    const entry = await files.getEntry(entryId);
    const audio = entry && (await findTranscribedAudio(files, entry));
    if (!audio) return null;

    const note = (await files.findEntry(getRecordedNotePath(audio.path))) ?? entry;
    const paragraphs = (await this.readTranscript(entryId)) ?? [];
    const paragraph =
      paragraphs.find(({ text }) => terms.every((term) => findFirstMatch(text, [term]))) ??
      paragraphs.find(({ text }) => findFirstMatch(text, terms));
    return {
      entryId: note.id,
      playback: { audioId: audio.id, offsetMs: paragraph?.offsetMs ?? 0 },
    };
  }
}
