import { createStore } from 'zustand/vanilla';

import type { AudioEngine, AudioPlayer, PlayerStatus } from '@/platform/audio';
import type { SandboxPath } from '@/platform/sandbox';
import { SourceError } from '@/services/sources/sourceError';

export const SKIP_INTERVAL_MS = 15_000;
const PLAYBACK_RATES = [1, 1.25, 1.5, 2, 0.75];
/** A player stops slightly before the duration that the file reports. */
const END_TOLERANCE_MS = 250;

export interface Track {
  /** Identifies the view that shows the controls for this track. */
  ownerId: string;
  audioId: number;
  title: string;
  fetchFile(): Promise<SandboxPath>;
}

export interface PlaybackState {
  track: Track | null;
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'downloadFailed' | 'unplayable';
  positionMs: number;
  /** Null until the file is loaded. */
  durationMs: number | null;
  rate: number;
}

export const IDLE_PLAYBACK_STATE = {
  track: null,
  status: 'idle',
  positionMs: 0,
  durationMs: null,
} as const;

/** The app's one audio player. */
export class Playback {
  readonly store = createStore<PlaybackState>(() => ({ ...IDLE_PLAYBACK_STATE, rate: 1 }));
  private player: AudioPlayer | null = null;
  private pendingSeekCount = 0;

  constructor(private readonly dependencies: { audio: AudioEngine }) {}

  /** Downloads and loads `track` if necessary. A failure is reported by `status`. */
  async play(track: Track, offsetMs: number): Promise<void> {
    const { track: currentTrack, status } = this.store.getState();
    const isCurrent =
      currentTrack?.ownerId === track.ownerId && currentTrack.audioId === track.audioId;
    if (isCurrent && status === 'loading') return this.seekTo(offsetMs);
    if (isCurrent && this.player) return this.playFrom(offsetMs);

    this.unload();
    // The copy identifies this load, which a later `play` or `unload` supersedes.
    const loadingTrack = { ...track };
    this.store.setState({ track: loadingTrack, status: 'loading', positionMs: offsetMs });
    try {
      await this.loadTrack(loadingTrack);
    } catch (error) {
      if (this.store.getState().track !== loadingTrack) return;
      this.store.setState({
        status: error instanceof SourceError ? 'downloadFailed' : 'unplayable',
      });
    }
  }

  pause(): void {
    if (!this.player) return;
    this.player.pause();
    this.store.setState({ status: 'paused' });
  }

  async seekTo(offsetMs: number): Promise<void> {
    const positionMs = Math.min(
      Math.max(0, offsetMs),
      this.store.getState().durationMs ?? Infinity,
    );
    this.store.setState({ positionMs });
    this.pendingSeekCount += 1;
    try {
      await this.player?.seekTo(positionMs);
    } finally {
      this.pendingSeekCount -= 1;
    }
  }

  cycleRate(): void {
    const rate = PLAYBACK_RATES[PLAYBACK_RATES.indexOf(this.store.getState().rate) + 1] ?? 1;
    this.player?.setRate(rate);
    this.store.setState({ rate });
  }

  unload(): void {
    this.player?.release();
    this.player = null;
    this.store.setState(IDLE_PLAYBACK_STATE);
  }

  private async loadTrack(track: Track): Promise<void> {
    const { audio } = this.dependencies;
    const isSuperseded = () => this.store.getState().track !== track;

    const path = await track.fetchFile();
    const durationMs = await audio.readDurationMs(path);
    if (isSuperseded()) return;
    const player = await audio.createPlayer({
      path,
      title: track.title,
      onStatus: (status) => this.followStatus(status),
    });
    if (isSuperseded()) return player.release();

    this.player = player;
    player.setRate(this.store.getState().rate);
    this.store.setState({ durationMs });
    await this.playFrom(this.store.getState().positionMs);
  }

  private async playFrom(offsetMs: number): Promise<void> {
    const isAtEnd = offsetMs >= (this.store.getState().durationMs ?? 0) - END_TOLERANCE_MS;
    this.store.setState({ status: 'playing' });
    await this.seekTo(isAtEnd ? 0 : offsetMs);
    if (this.store.getState().status === 'playing') this.player?.play();
  }

  private followStatus(playerStatus: PlayerStatus): void {
    // During a seek the player still reports its previous position.
    if (this.pendingSeekCount > 0) return;
    const status = playerStatus.isPlaying ? 'playing' : 'paused';
    const positionMs = Math.round(playerStatus.positionMs);
    const state = this.store.getState();
    if (state.status !== status || state.positionMs !== positionMs) {
      this.store.setState({ status, positionMs });
    }
  }
}
