import { encodeText } from '@/services/files/bytes';
import type { NoteSession } from '@/services/notes/noteSession';
import { Playback } from '@/services/recording/playback';
import { Recorder } from '@/services/recording/recorder';
import type { Recording } from '@/services/recording/recording';
import { openTestVault, type TestVault } from '@/test/support/createTestVault';
import { getEntryId } from '@/test/support/vaultEntries';

import { annotateLines } from './StampedDocument';

export const NOTE_PATH = '회의/Meeting.md';

// A simulated termination abandons the recorder's interval timer, so that timer must be a fake.
beforeEach(() => jest.useFakeTimers({ advanceTimers: 1, now: new Date(2027, 0, 9, 14, 30) }));
afterAll(() => jest.useRealTimers());

/** One launch of the app, with one open note. */
export class RecordingApp {
  readonly playback: Playback;
  readonly recorder: Recorder;

  private constructor(
    readonly vault: TestVault,
    readonly session: NoteSession,
  ) {
    this.playback = new Playback(vault.platform);
    this.recorder = new Recorder({ ...vault.platform, playback: this.playback });
  }

  static async create(noteText = '# Meeting'): Promise<RecordingApp> {
    const vault = await openTestVault();
    await vault.files.createFile(NOTE_PATH, encodeText(noteText));
    return RecordingApp.launch(vault, NOTE_PATH);
  }

  private static async launch(vault: TestVault, notePath: string): Promise<RecordingApp> {
    await vault.sync.syncNow();
    await vault.recordings.start();
    const session = await vault.notes.openSession(await getEntryId(vault, notePath));
    return new RecordingApp(vault, session);
  }

  get platform() {
    return this.vault.platform;
  }

  get noteId(): number {
    return this.session.getState().entry.id;
  }

  /** Terminates this process without warning, and launches another. */
  relaunch(notePath = NOTE_PATH): Promise<RecordingApp> {
    return openTestVault(this.vault).then((vault) => RecordingApp.launch(vault, notePath));
  }

  startRecording(language = 'ko-KR'): Promise<void> {
    return this.recorder.start({ vault: this.vault, noteId: this.noteId, language });
  }

  /** Types each of `lines` after `intervalMs` of audio. */
  async typeLines(lines: readonly string[], intervalMs = 10_000): Promise<void> {
    for (const line of lines) {
      await this.platform.audio.advanceTime(intervalMs);
      this.session.applyEdit({ from: this.session.document.length, insert: `\n${line}` }, 'user');
    }
  }

  /** Records while typing `lines`, and waits for the transcription. */
  async recordLines(lines = ['Budget'], intervalMs = 10_000): Promise<Recording> {
    await this.startRecording();
    await this.typeLines(lines, intervalMs);
    await this.recorder.stop();
    await this.vault.recordings.transcription.runJobs();
    return this.getLatestRecording();
  }

  listRecordings(): Promise<Recording[]> {
    return this.vault.recordings.listRecordings(this.session);
  }

  async getLatestRecording(): Promise<Recording> {
    const recording = (await this.listRecordings()).at(-1);
    if (!recording) throw new Error(`Note ${this.noteId} has no recording`);
    return recording;
  }

  async listDurationsMs(): Promise<(number | undefined)[]> {
    return (await this.listRecordings()).map((recording) => recording.sidecar?.durationMs);
  }

  /** Loads the sidecars as a note view does. Each line ends in `@<offset in seconds>`. */
  async listStampedLines(): Promise<string[]> {
    const stamps = this.vault.recordings.getNoteStamps(this.session);
    await stamps.setRecordings(await this.listRecordings());
    return annotateLines(this.session.document, stamps.listStamps()).filter((line) =>
      line.includes(' @'),
    );
  }

  /** Performs the autosave, and waits for the stamps that are saved after it. */
  async saveNote(): Promise<void> {
    await this.session.flush();
    await this.listStampedLines();
  }

  async syncVault(): Promise<void> {
    await this.vault.sync.syncNow();
    await this.session.followStoredFile();
  }

  getOutcome() {
    return this.recorder.store.getState().outcome;
  }

  async waitForOutcome() {
    while (this.getOutcome() === null) {
      await new Promise((resolve) => this.recorder.store.subscribe(resolve));
    }
    return this.getOutcome();
  }
}
