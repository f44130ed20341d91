import type { SandboxPath } from './sandbox';

export interface CaptureStatus {
  /** The length of the captured audio, which excludes pauses. */
  durationMs: number;
  /** The input level, from 0 to 1. */
  level: number;
}

/** Microphone input, written to a file that stays decodable if the process is terminated. */
export interface AudioCapture {
  readonly path: SandboxPath;
  /** Starts or resumes the capture. */
  record(): void;
  pause(): void;
  /** Keeps reporting the final duration after an interruption or `stop`. */
  getStatus(): CaptureStatus;
  /** Releases the microphone. The caller then owns the file at `path`. */
  stop(): Promise<void>;
}

export interface PlayerStatus {
  isPlaying: boolean;
  positionMs: number;
}

export interface AudioPlayer {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  setRate(rate: number): void;
  release(): void;
}

export interface PlayerOptions {
  path: SandboxPath;
  /** Shown on the lock screen. */
  title: string;
  onStatus(status: PlayerStatus): void;
}

export interface AudioEngine {
  /** Prompts on first use, and resolves with whether access is granted. */
  requestMicrophonePermission(): Promise<boolean>;
  /** `onInterruption` reports that a call or a system error has ended the capture. */
  prepareCapture(onInterruption: () => void): Promise<AudioCapture>;
  /** Converts a capture to an m4a file, which replaces any file at `destinationPath`. */
  exportCapture(capturePath: SandboxPath, destinationPath: SandboxPath): Promise<void>;
  /** Rejects when the file is not decodable audio. */
  readDurationMs(path: SandboxPath): Promise<number>;
  /** Rejects during a capture, because the audio session for playback would end it. */
  createPlayer(options: PlayerOptions): Promise<AudioPlayer>;
}
