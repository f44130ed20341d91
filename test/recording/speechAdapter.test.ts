import { EventEmitter } from 'node:events';

import { PermissionStatus } from 'expo';
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionNativeEventMap as EventMap,
} from 'expo-speech-recognition';

import { GalpiAudio } from '@/modules/galpi-audio';
import { sandbox } from '@/platform/expo/sandbox';
import { createSpeechRecognizer } from '@/platform/expo/speechRecognizer';
import type { RecognitionRequest } from '@/platform/speech';

const mockEvents = new EventEmitter();

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///Caches/' }, document: { uri: 'file:///Documents/' } },
}));
jest.mock('@/platform/expo/sandbox', () => ({ sandbox: { deleteEntry: jest.fn() } }));
jest.mock('@/modules/galpi-audio', () => ({
  GalpiAudio: { supportsOnDeviceRecognition: jest.fn(), decodeRange: jest.fn() },
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    abort: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    addListener(name: string, listener: () => void) {
      mockEvents.on(name, listener);
      return { remove: () => mockEvents.off(name, listener) };
    },
  },
}));

const library = jest.mocked(ExpoSpeechRecognitionModule);
const nativeModule = jest.mocked(GalpiAudio);
const request: RecognitionRequest = {
  path: 'cache/회의.m4a',
  language: 'ko-KR',
  range: { startMs: 0, endMs: 50_000 },
};

function emitEvent<Name extends keyof EventMap>(name: Name, event: EventMap[Name]) {
  mockEvents.emit(name, event);
}

function emitResult(
  segment: string,
  startTimeMillis: number,
  { isFinal = true, confidence = 0.9 } = {},
) {
  const segments = [
    { segment, startTimeMillis, endTimeMillis: startTimeMillis + 2000, confidence },
  ];
  emitEvent('result', { isFinal, results: [{ transcript: segment, confidence, segments }] });
}

function simulateRecognition(emitEvents: () => void) {
  library.start.mockImplementation(() => {
    emitEvents();
    emitEvent('end', null);
  });
}

function setPermission(granted: boolean) {
  const status = granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
  library.requestPermissionsAsync.mockResolvedValue({
    granted,
    status,
    canAskAgain: false,
    expires: 'never',
  });
}

async function recognizeTexts() {
  return (await createSpeechRecognizer().recognizeWords(request)).map((word) => word.text);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  nativeModule.supportsOnDeviceRecognition.mockImplementation(
    async (language) => language === 'ko-KR',
  );
  setPermission(true);
  simulateRecognition(() => emitResult('첫 문장', 0));
});

afterEach(() => jest.useRealTimers());

test('requires on-device recognition of a file with an ASCII name', async () => {
  await recognizeTexts();

  expect(library.start.mock.lastCall?.[0]).toMatchObject({
    lang: 'ko-KR',
    requiresOnDeviceRecognition: true,
    audioSource: { uri: 'file:///Caches/speech/range.caf' },
  });
});

test('never starts the library for a language without an on-device model', async () => {
  const recognition = createSpeechRecognizer().recognizeWords({ ...request, language: 'de-DE' });

  await expect(recognition).rejects.toMatchObject({ code: 'unsupportedLanguage' });
  expect(library.start).not.toHaveBeenCalled();
});

test('reports a denied permission', async () => {
  setPermission(false);

  await expect(recognizeTexts()).rejects.toMatchObject({ code: 'permissionDenied' });
});

test('returns times as offsets into the whole file', async () => {
  const range = { startMs: 47_000, endMs: 97_000 };

  const words = await createSpeechRecognizer().recognizeWords({ ...request, range });

  expect(words).toEqual([{ text: '첫 문장', startMs: 47_000, endMs: 49_000 }]);
});

test.each([
  { system: 'iOS 18', isFinal: true },
  { system: 'iOS 17', isFinal: false },
])('keeps the speech before a pause on $system', async ({ isFinal }) => {
  simulateRecognition(() => {
    emitResult('첫 문장', 0, { isFinal });
    emitResult('둘째 문장', 8000);
  });

  expect(await recognizeTexts()).toEqual(['첫 문장', '둘째 문장']);
});

test('ignores partial results', async () => {
  simulateRecognition(() => {
    emitResult('첫 문', 0, { isFinal: false, confidence: 0 });
    emitResult('첫 문장', 0);
  });

  expect(await recognizeTexts()).toEqual(['첫 문장']);
});

test('does not duplicate a result that is delivered twice', async () => {
  simulateRecognition(() => {
    emitResult('첫 문장', 0);
    emitResult('첫 문장', 0);
  });

  expect(await recognizeTexts()).toEqual(['첫 문장']);
});

test('returns no words for silence', async () => {
  simulateRecognition(() => emitEvent('error', { error: 'no-speech', message: 'No speech' }));

  expect(await recognizeTexts()).toEqual([]);
});

test('fails after an error that no end event follows', async () => {
  library.start.mockImplementation(() => emitEvent('error', { error: 'not-allowed', message: '' }));

  const failure = recognizeTexts().catch((error: unknown) => error);
  await jest.runAllTimersAsync();

  expect(await failure).toMatchObject({ code: 'permissionDenied' });
});

test('aborts a recognition that never ends', async () => {
  library.start.mockReset();
  library.abort.mockImplementation(() => emitEvent('error', { error: 'aborted', message: '' }));

  const failure = recognizeTexts().catch((error: unknown) => error);
  await jest.runAllTimersAsync();

  expect(await failure).toMatchObject({ code: 'recognitionFailed' });
});

test('deletes the decoded audio after a recognition', async () => {
  await recognizeTexts();

  expect(sandbox.deleteEntry).toHaveBeenCalledWith('cache/speech/range.caf');
});

test('deletes the decoded audio after a failed recognition', async () => {
  simulateRecognition(() => emitEvent('error', { error: 'audio-capture', message: '' }));

  await expect(recognizeTexts()).rejects.toMatchObject({ code: 'recognitionFailed' });

  expect(sandbox.deleteEntry).toHaveBeenCalledWith('cache/speech/range.caf');
});

test('keeps the decoded audio while the recognition runs', async () => {
  library.start.mockReset();

  void recognizeTexts();
  await jest.advanceTimersByTimeAsync(1000);

  expect(library.start).toHaveBeenCalled();
  expect(sandbox.deleteEntry).not.toHaveBeenCalled();
});
