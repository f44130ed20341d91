import type { AudioCapture, AudioEngine, AudioPlayer, PlayerOptions } from '@/platform/audio';
import type { Sandbox, SandboxPath } from '@/platform/sandbox';

/** The content of a fake audio file is its duration. */
export function encodeFakeAudio(durationMs: number): Uint8Array {
  return new TextEncoder().encode(`audio ${durationMs}`);
}

class FakeAudioCapture implements AudioCapture {
  state: 'paused' | 'recording' | 'stopped' = 'paused';
  private durationMs = 0;

  constructor(
    readonly path: SandboxPath,
    private readonly sandbox: Sandbox,
    private readonly onInterruption: () => void,
  ) {}

  record() {
    this.state = 'recording';
  }

  pause() {
    this.state = 'paused';
  }

  getStatus() {
    return { durationMs: this.durationMs, level: this.state === 'recording' ? 0.5 : 0 };
  }

  async stop() {
    this.state = 'stopped';
  }

  simulateCall() {
    this.pause();
    this.onInterruption();
  }

  async advanceTime(elapsedMs: number) {
    if (this.state !== 'recording') return;
    this.durationMs += elapsedMs;
    await this.sandbox.writeFile(this.path, encodeFakeAudio(this.durationMs));
  }
}

class FakeAudioPlayer implements AudioPlayer {
  isPlaying = false;
  positionMs = 0;
  rate = 1;

  constructor(
    private readonly durationMs: number,
    private readonly onStatus: PlayerOptions['onStatus'],
  ) {}

  /** Like AVPlayer, does not rewind at the end. */
  play() {
    this.isPlaying = this.positionMs < this.durationMs;
  }

  pause() {
    this.isPlaying = false;
  }

  async seekTo(positionMs: number) {
    this.positionMs = positionMs;
  }

  setRate(rate: number) {
    this.rate = rate;
  }

  release() {
    this.isPlaying = false;
  }

  advanceTime(elapsedMs: number) {
    if (!this.isPlaying) return;
    this.positionMs = Math.min(this.durationMs, this.positionMs + elapsedMs * this.rate);
    this.isPlaying = this.positionMs < this.durationMs;
    this.onStatus({ isPlaying: this.isPlaying, positionMs: this.positionMs });
  }
}

/** Time passes only through `advanceTime`. */
export class FakeAudioEngine implements AudioEngine {
  isPermissionGranted = true;
  /** When set, `prepareCapture` rejects with it, as it does during a call. */
  captureError: Error | null = null;
  /** When set, `exportCapture` rejects with it. */
  exportError: Error | null = null;
  readonly captures: FakeAudioCapture[] = [];
  readonly players: FakeAudioPlayer[] = [];

  constructor(private readonly sandbox: Sandbox) {}

  async requestMicrophonePermission() {
    return this.isPermissionGranted;
  }

  async prepareCapture(onInterruption: () => void) {
    if (this.captureError) throw this.captureError;
    const path: SandboxPath = `data/captures/${this.captures.length}.aac`;
    const capture = new FakeAudioCapture(path, this.sandbox, onInterruption);
    this.captures.push(capture);
    await this.sandbox.writeFile(path, new Uint8Array());
    return capture;
  }

  async exportCapture(capturePath: SandboxPath, destinationPath: SandboxPath) {
    if (this.exportError) throw this.exportError;
    await this.sandbox.copyFile(capturePath, destinationPath);
  }

  async readDurationMs(path: SandboxPath) {
    const match = /^audio (\d+)$/.exec(new TextDecoder().decode(await this.sandbox.readFile(path)));
    if (!match) throw new Error(`File "${path}" is not decodable audio`);
    return Number(match[1]);
  }

  async createPlayer({ path, onStatus }: PlayerOptions) {
    const player = new FakeAudioPlayer(await this.readDurationMs(path), onStatus);
    this.players.push(player);
    return player;
  }

  async advanceTime(elapsedMs: number) {
    await this.captures.at(-1)?.advanceTime(elapsedMs);
    this.players.at(-1)?.advanceTime(elapsedMs);
  }
}
