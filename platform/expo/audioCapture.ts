import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  type AudioRecorder,
  type RecordingOptions,
  type RecordingOptionsIos,
} from 'expo-audio';

import { GalpiAudio } from '@/modules/galpi-audio';

import type { AudioCapture, CaptureStatus } from '../audio';

const POLL_INTERVAL_MS = 500;
const SILENCE_DECIBELS = -55;

// The native constructor reads the iOS options from the top level, not from an `ios` key.
const RECORDER_OPTIONS: Partial<RecordingOptions> & RecordingOptionsIos = {
  // The extension selects ADTS. An m4a would be undecodable until `stop` wrote its index.
  extension: '.aac',
  outputFormat: IOSOutputFormat.MPEG4AAC,
  audioQuality: AudioQuality.HIGH,
  sampleRate: 24_000,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
  // iOS may purge the default directory, Caches.
  directory: 'document',
};

function convertToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

async function prepareRecorder(): Promise<AudioRecorder> {
  const recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
  try {
    await recorder.prepareToRecordAsync();
    return recorder;
  } catch (error) {
    recorder.release();
    throw error;
  }
}

/** The audio mode must already allow recording. */
export async function createAudioCapture(onInterruption: () => void): Promise<AudioCapture> {
  const recorder = await prepareRecorder();
  let expectedState: 'paused' | 'recording' | 'stopped' = 'paused';
  let durationMs = 0;

  function getStatus(): CaptureStatus {
    if (expectedState === 'stopped') return { durationMs, level: 0 };
    const { durationMillis, metering } = recorder.getStatus();
    // `durationMillis` returns to 0 when the recorder stops or fails.
    durationMs = Math.max(durationMs, durationMillis);
    return { durationMs, level: convertToLevel(metering) };
  }

  const subscriptions = [
    // expo-audio pauses on an interruption without emitting an event.
    GalpiAudio.addListener('onInterruption', onInterruption),
    // Before `stop`, this event means an encoding error or a media services reset.
    recorder.addListener('recordingStatusUpdate', onInterruption),
  ];
  // `record` ignores a refusal by AVAudioRecorder, which only `isRecording` reveals.
  const pollTimer = setInterval(() => {
    if (expectedState === 'recording' && !recorder.isRecording) onInterruption();
  }, POLL_INTERVAL_MS);

  return {
    // Read once: a media services reset points `uri` at a new, empty file.
    path: `data/ExpoAudio/${recorder.uri?.split('/').pop()}`,
    getStatus,
    record() {
      recorder.record();
      expectedState = 'recording';
    },
    pause() {
      recorder.pause();
      expectedState = 'paused';
    },
    async stop() {
      durationMs = getStatus().durationMs;
      expectedState = 'stopped';
      clearInterval(pollTimer);
      for (const subscription of subscriptions) subscription.remove();
      try {
        await recorder.stop();
      } finally {
        recorder.release();
      }
    },
  };
}
