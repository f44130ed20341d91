import {
  AudioModule,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
  type AudioRecorder,
  type RecorderState,
} from 'expo-audio';

import { GalpiAudio } from '@/modules/galpi-audio';
import type { PlayerOptions } from '@/platform/audio';
import { createAudioEngine } from '@/platform/expo/audioEngine';

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///Caches/' }, document: { uri: 'file:///Documents/' } },
}));
jest.mock('@/modules/galpi-audio', () => ({
  GalpiAudio: { addListener: jest.fn(() => ({ remove: jest.fn() })) },
}));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

function createNativeRecorder() {
  const state: RecorderState = {
    canRecord: true,
    isRecording: true,
    durationMillis: 60_000,
    fileSize: 1,
    mediaServicesDidReset: false,
    url: null,
  };
  return {
    uri: 'file:///Documents/ExpoAudio/recording-1.aac',
    isRecording: true as boolean,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    getStatus: () => state,
    stop: async () => {
      state.durationMillis = 0;
    },
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  } satisfies Partial<AudioRecorder>;
}

function createNativePlayer() {
  return {
    isLoaded: true as boolean,
    paused: true,
    currentTime: 12.5,
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  } satisfies Partial<AudioPlayer>;
}

let mockRecorder: ReturnType<typeof createNativeRecorder>;
let mockPlayer: ReturnType<typeof createNativePlayer>;
const playerOptions: PlayerOptions = {
  path: 'cache/a b.m4a',
  title: 'Meeting',
  onStatus: jest.fn(),
};

async function startCapture() {
  const engine = createAudioEngine();
  const onInterruption = jest.fn();
  const capture = await engine.prepareCapture(onInterruption);
  capture.record();
  return { engine, capture, onInterruption };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  mockRecorder = createNativeRecorder();
  mockPlayer = createNativePlayer();
});

afterEach(() => jest.useRealTimers());

describe('capture', () => {
  test('continues in the background', async () => {
    await startCapture();

    expect(jest.mocked(setAudioModeAsync).mock.lastCall?.[0]).toMatchObject({
      allowsRecording: true,
      allowsBackgroundRecording: true,
      playsInSilentMode: true,
    });
  });

  test('writes ADTS to the Documents directory', async () => {
    await startCapture();

    expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
      expect.objectContaining({ extension: '.aac', outputFormat: 'aac ', directory: 'document' }),
    );
  });

  test('has a path that is relative to the app container', async () => {
    const { capture } = await startCapture();

    expect(capture.path).toBe('data/ExpoAudio/recording-1.aac');
  });

  test('keeps its duration after the library resets it on stop', async () => {
    const { capture } = await startCapture();

    await capture.stop();

    expect(capture.getStatus().durationMs).toBe(60_000);
  });

  test('deactivates the audio session when it stops', async () => {
    const { capture } = await startCapture();

    await capture.stop();

    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  test.each([
    [-160, 0],
    [-27.5, 0.5],
    [3, 1],
  ])('converts %d dB to level %d', async (metering, expectedLevel) => {
    const { capture } = await startCapture();

    mockRecorder.getStatus().metering = metering;

    expect(capture.getStatus().level).toBe(expectedLevel);
  });

  test('reports an audio session interruption', async () => {
    const { onInterruption } = await startCapture();

    jest.mocked(GalpiAudio.addListener).mock.lastCall?.[1]();

    expect(onInterruption).toHaveBeenCalled();
  });

  test('reports a recorder that stopped without an event', async () => {
    const { onInterruption } = await startCapture();

    mockRecorder.isRecording = false;
    jest.runOnlyPendingTimers();

    expect(onInterruption).toHaveBeenCalled();
  });

  test('does not report a requested pause as an interruption', async () => {
    const { capture, onInterruption } = await startCapture();

    capture.pause();
    mockRecorder.isRecording = false;
    jest.runOnlyPendingTimers();

    expect(onInterruption).not.toHaveBeenCalled();
  });
});

describe('player', () => {
  test('is refused during a capture', async () => {
    const { engine } = await startCapture();

    await expect(engine.createPlayer(playerOptions)).rejects.toThrow('during a capture');
  });

  test('loads once the capture has stopped', async () => {
    const { engine, capture } = await startCapture();
    await capture.stop();

    await engine.createPlayer(playerOptions);

    expect(createAudioPlayer).toHaveBeenCalledWith({ uri: 'file:///Caches/a%20b.m4a' });
  });

  test('reactivates the audio session that a capture deactivated', async () => {
    const { engine, capture } = await startCapture();
    await capture.stop();

    await engine.createPlayer(playerOptions);

    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(true);
  });

  test('seeks with zero tolerance', async () => {
    const player = await createAudioEngine().createPlayer(playerOptions);

    await player.seekTo(12_500);

    expect(mockPlayer.seekTo).toHaveBeenCalledWith(12.5, 0, 0);
  });

  test('reports its position in milliseconds', async () => {
    await createAudioEngine().createPlayer(playerOptions);

    jest.runOnlyPendingTimers();

    expect(playerOptions.onStatus).toHaveBeenCalledWith({ isPlaying: false, positionMs: 12_500 });
  });

  test('fails when the file never loads', async () => {
    mockPlayer.isLoaded = false;

    const failure = createAudioEngine().createPlayer(playerOptions).catch(String);
    await jest.runAllTimersAsync();

    expect(await failure).toContain('failed to load');
  });
});
