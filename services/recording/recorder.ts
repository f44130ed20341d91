import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { AudioCapture, AudioEngine, CaptureStatus } from '@/platform/audio';
import type { AppLifecycle } from '@/platform/lifecycle';
import type { Sandbox } from '@/platform/sandbox';
import type { NoteSession } from '@/services/notes/noteSession';
import type { NoteSessions } from '@/services/notes/noteSessions';

import type { SaveResult } from './captures';
import type { Playback } from './playback';
import type { VaultRecordings } from './vaultRecordings';

export const STORAGE_CHECK_INTERVAL_MS = 5000;
/** Left free so that notes can still be saved. */
const RESERVED_BYTES = 50 * 1024 * 1024;
/** Saving holds the exported m4a and its copy in the vault beside the capture. */
const SAVE_COPY_COUNT = 2;

interface RecorderDependencies {
  audio: AudioEngine;
  sandbox: Sandbox;
  lifecycle: AppLifecycle;
  playback: Playback;
}

interface RecordingVault {
  id: string;
  notes: NoteSessions;
  recordings: VaultRecordings;
}

interface StartOptions {
  vault: RecordingVault;
  noteId: number;
  /** The language to transcribe in. */
  language: string;
}

interface ActiveRecording {
  vault: RecordingVault;
  session: NoteSession;
  capture: AudioCapture;
  captureId: number;
  storageTimer: ReturnType<typeof setInterval>;
}

type StopReason = 'interrupted' | 'stoppedForStorage';
type StartFailure = 'permissionDenied' | 'storageFull' | 'startFailed';
type RecorderOutcome = SaveResult | StopReason | StartFailure;

interface RecorderState {
  status: 'idle' | 'recording' | 'paused' | 'saving';
  active: ActiveRecording | null;
  /** How the last recording, or the attempt to start one, ended. */
  outcome: RecorderOutcome | null;
}

/** The app's one recording. It holds its note open, and does not depend on any screen. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({
    status: 'idle',
    active: null,
    outcome: null,
  }));
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: RecorderDependencies) {}

  /** Does nothing during a recording. A failure is reported by `outcome`. */
  start(options: StartOptions): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().active) return;
      const outcome = await this.startRecording(options).catch((): StartFailure => 'startFailed');
      this.store.setState({ outcome });
    });
  }

  pause(): void {
    const { active, status } = this.store.getState();
    if (status !== 'recording') return;
    active?.capture.pause();
    this.store.setState({ status: 'paused' });
  }

  resume(): void {
    const { active, status } = this.store.getState();
    if (status !== 'paused') return;
    active?.capture.record();
    this.store.setState({ status: 'recording' });
  }

  /** Stops and saves. `reason` is absent when the user asked for it. */
  stop(reason?: StopReason): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { active } = this.store.getState();
      if (!active) return;
      this.store.setState({ status: 'saving' });
      const result = await this.dependencies.lifecycle.runBackgroundTask('saveRecording', () =>
        this.saveRecording(active),
      );
      const outcome = result === 'saved' ? (reason ?? result) : result;
      this.store.setState({ status: 'idle', active: null, outcome });
    });
  }

  /** Call it before closing a vault. */
  async stopInVault(vaultId: string): Promise<void> {
    await this.mutex.waitForUnlock();
    if (this.store.getState().active?.vault.id === vaultId) await this.stop();
  }

  getCaptureStatus(): CaptureStatus {
    return this.store.getState().active?.capture.getStatus() ?? { durationMs: 0, level: 0 };
  }

  clearOutcome(): void {
    this.store.setState({ outcome: null });
  }

  private async startRecording(options: StartOptions): Promise<StartFailure | null> {
    const { audio, playback } = this.dependencies;
    if (!(await audio.requestMicrophonePermission())) return 'permissionDenied';
    if (!(await this.hasStorageToSave(0))) return 'storageFull';

    playback.unload();
    const session = await options.vault.notes.openSession(options.noteId);
    let capture: AudioCapture | undefined;
    try {
      capture = await audio.prepareCapture(() => void this.stop('interrupted'));
      await this.activateCapture(options, session, capture);
      return null;
    } catch (error) {
      await Promise.allSettled([capture?.stop(), options.vault.notes.releaseSession(session)]);
      throw error;
    }
  }

  private async activateCapture(
    { vault, noteId, language }: StartOptions,
    session: NoteSession,
    capture: AudioCapture,
  ): Promise<void> {
    const { captures } = vault.recordings;
    // Committed before the first sample, so that a relaunch finds all captured audio.
    const captureId = await captures.addCapture({
      capturePath: capture.path,
      noteId,
      notePath: session.getState().entry.path,
      startedAt: Date.now(),
      language,
    });
    capture.record();
    vault.recordings.getNoteStamps(session).startCapture({
      getOffsetMs: () => capture.getStatus().durationMs,
      saveStamps: (stamps) => captures.saveStamps(captureId, stamps),
    });
    const storageTimer = setInterval(
      () => this.stopIfStorageIsLow(capture).catch(() => undefined),
      STORAGE_CHECK_INTERVAL_MS,
    );
    this.store.setState({
      status: 'recording',
      active: { vault, session, capture, captureId, storageTimer },
    });
  }

  private async saveRecording(active: ActiveRecording): Promise<SaveResult> {
    const { vault, session, capture, captureId, storageTimer } = active;
    clearInterval(storageTimer);
    // The audio on disk is decodable, and is saved even if either step fails.
    await Promise.allSettled([
      capture.stop(),
      vault.recordings.getNoteStamps(session).endCapture(),
    ]);
    const result = await vault.recordings.captures.saveCapture(captureId);
    // A session whose save fails keeps its text, reports that itself and retries.
    await vault.notes.releaseSession(session).catch(() => undefined);
    return result;
  }

  private async stopIfStorageIsLow(capture: AudioCapture): Promise<void> {
    const file = await this.dependencies.sandbox.getFile(capture.path);
    if (!(await this.hasStorageToSave(file?.sizeBytes ?? 0))) await this.stop('stoppedForStorage');
  }

  private async hasStorageToSave(captureSizeBytes: number): Promise<boolean> {
    const freeBytes = await this.dependencies.sandbox.getFreeBytes();
    return freeBytes > RESERVED_BYTES + SAVE_COPY_COUNT * captureSizeBytes;
  }
}
