import { Mutex } from 'async-mutex';
import {
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioMode,
} from 'expo-audio';

import { GalpiAudio } from '@/modules/galpi-audio';

import type { AudioCapture, AudioEngine, AudioPlayer, PlayerOptions } from '../audio';
import { createAudioCapture } from './audioCapture';
import { loadAudioPlayer } from './audioPlayer';
import { getSandboxUri } from './sandboxUri';

// `setAudioModeAsync` resets every omitted field, so each mode is complete.
const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: true,
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

const CAPTURE_MODE: AudioMode = {
  ...PLAYBACK_MODE,
  allowsRecording: true,
  allowsBackgroundRecording: true,
};

async function activateSession(mode: AudioMode): Promise<void> {
  await setAudioModeAsync(mode);
  // After `deactivateSession` the library ignores `play` until this call.
  await setIsAudioActiveAsync(true);
}

/** Lets other apps resume their audio, and takes a Bluetooth headset out of its call profile. */
async function deactivateSession(): Promise<void> {
  await setAudioModeAsync(PLAYBACK_MODE);
  await setIsAudioActiveAsync(false);
}

export function createAudioEngine(): AudioEngine {
  const modeMutex = new Mutex();
  let isCapturing = false;

  async function prepareCapture(onInterruption: () => void): Promise<AudioCapture> {
    await activateSession(CAPTURE_MODE);
    const capture = await createAudioCapture(onInterruption);
    isCapturing = true;
    return { ...capture, stop: () => modeMutex.runExclusive(() => stopCapture(capture)) };
  }

  async function stopCapture(capture: AudioCapture): Promise<void> {
    isCapturing = false;
    await capture.stop();
    // This can fail during a call, which has already deactivated the session.
    await deactivateSession().catch(() => undefined);
  }

  async function createPlayer(options: PlayerOptions): Promise<AudioPlayer> {
    // `allowsRecording: false` stops a running recorder.
    if (isCapturing) throw new Error(`Cannot play "${options.path}" during a capture`);
    await activateSession(PLAYBACK_MODE);
    return loadAudioPlayer(options);
  }

  return {
    requestMicrophonePermission: async () => (await requestRecordingPermissionsAsync()).granted,
    prepareCapture: (onInterruption) =>
      modeMutex.runExclusive(() => prepareCapture(onInterruption)),
    createPlayer: (options) => modeMutex.runExclusive(() => createPlayer(options)),
    exportCapture: (capturePath, destinationPath) =>
      GalpiAudio.exportM4a(getSandboxUri(capturePath), getSandboxUri(destinationPath)),
    readDurationMs: (path) => GalpiAudio.readDurationMs(getSandboxUri(path)),
  };
}
