import type { AudioCapture, AudioEngine, AudioPlayer, PlayerOptions } from '@/platform/audio';
import type { Sandbox, SandboxPath } from '@/platform/sandbox';

import { createMicrophoneInput, toneInput, type AudioInput } from './audioInputs';
import { decodeSamples, encodeWav, SAMPLE_RATE } from './wavFile';

/** A page reload stands in for process termination, and loses at most this much audio. */
const WRITE_INTERVAL_MS = 2000;

async function requestMicrophonePermission(): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch (error) {
    // Any other error means that there is no microphone, and `toneInput` replaces it.
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

async function openInput(): Promise<AudioInput> {
  try {
    return createMicrophoneInput(await navigator.mediaDevices.getUserMedia({ audio: true }));
  } catch {
    return toneInput;
  }
}

/** Acts on the running capture, from the console or an end-to-end test. */
interface CaptureSimulation {
  simulateCall(): void;
  /** Lengthens a capture of `toneInput` without waiting. */
  advanceTime(elapsedMs: number): void;
}

function createCapture(
  sandbox: Sandbox,
  input: AudioInput,
  onInterruption: () => void,
): AudioCapture & CaptureSimulation {
  const path: SandboxPath = `data/captures/${Date.now()}`;
  let completedMs = 0;
  let resumedAt: number | null = null;

  const getDurationMs = () => completedMs + (resumedAt === null ? 0 : Date.now() - resumedAt);
  const writeCapture = async () => sandbox.writeFile(path, await input.readBytes(getDurationMs()));
  const writeTimer = setInterval(writeCapture, WRITE_INTERVAL_MS);

  function stopClock() {
    completedMs = getDurationMs();
    resumedAt = null;
  }

  return {
    path,
    simulateCall: onInterruption,
    advanceTime(elapsedMs) {
      completedMs += elapsedMs;
    },
    record() {
      input.record?.();
      resumedAt = Date.now();
    },
    pause() {
      input.pause?.();
      stopClock();
    },
    getStatus: () => ({ durationMs: getDurationMs(), level: input.getLevel(getDurationMs()) }),
    async stop() {
      stopClock();
      clearInterval(writeTimer);
      await input.close?.();
      await writeCapture();
    },
  };
}

function createPlayer(bytes: Uint8Array, onStatus: PlayerOptions['onStatus']): AudioPlayer {
  const element = new Audio(URL.createObjectURL(new Blob([bytes.slice()])));
  const reportStatus = () =>
    onStatus({ isPlaying: !element.paused, positionMs: element.currentTime * 1000 });
  element.ontimeupdate = reportStatus;
  element.onpause = reportStatus;

  return {
    // `play` rejects when a pause overtakes it or the browser blocks autoplay.
    play: () => void element.play().catch(reportStatus),
    pause: () => element.pause(),
    async seekTo(positionMs) {
      element.currentTime = positionMs / 1000;
    },
    setRate(rate) {
      element.playbackRate = rate;
    },
    release() {
      element.ontimeupdate = null;
      element.onpause = null;
      element.pause();
      URL.revokeObjectURL(element.src);
    },
  };
}

/** Browsers have no common AAC encoder, so the preview's m4a files contain WAV data. */
export function createBrowserAudioEngine(sandbox: Sandbox): AudioEngine & CaptureSimulation {
  let simulation: CaptureSimulation | undefined;
  const readSamples = async (path: SandboxPath) => decodeSamples(await sandbox.readFile(path));

  return {
    requestMicrophonePermission,
    simulateCall: () => simulation?.simulateCall(),
    advanceTime: (elapsedMs) => simulation?.advanceTime(elapsedMs),
    async prepareCapture(onInterruption) {
      const capture = createCapture(sandbox, await openInput(), onInterruption);
      simulation = capture;
      return capture;
    },
    exportCapture: async (capturePath, destinationPath) =>
      sandbox.writeFile(destinationPath, encodeWav(await readSamples(capturePath))),
    readDurationMs: async (path) => ((await readSamples(path)).length / SAMPLE_RATE) * 1000,
    createPlayer: async ({ path, onStatus }) =>
      createPlayer(await sandbox.readFile(path), onStatus),
  };
}
