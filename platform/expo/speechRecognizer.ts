import { Mutex } from 'async-mutex';
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';

import { GalpiAudio } from '@/modules/galpi-audio';

import type { SandboxPath } from '../sandbox';
import {
  SpeechError,
  type RecognitionRequest,
  type SpeechErrorCode,
  type SpeechRecognizer,
  type SpokenWord,
} from '../speech';
import { sandbox } from './sandbox';
import { getSandboxUri } from './sandboxUri';

/** ASCII only: the library force-unwraps `URL(string:)`. */
const RANGE_PATH: SandboxPath = 'cache/speech/range.caf';
const RECOGNITION_TIMEOUT_MS = 120_000;
/** `end` normally follows `error`, except when the native recognizer could not be created. */
const END_EVENT_TIMEOUT_MS = 1000;

const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechErrorCode>> = {
  'not-allowed': 'permissionDenied',
  'language-not-supported': 'unsupportedLanguage',
  'service-not-allowed': 'unsupportedLanguage',
};

/** A partial result has zero confidence and no usable times, and yields no words. */
function getFinalWords(event: ExpoSpeechRecognitionResultEvent, offsetMs: number): SpokenWord[] {
  const [result] = event.results;
  if (!result || !(event.isFinal || result.confidence > 0)) return [];
  return result.segments.map(({ segment, startTimeMillis, endTimeMillis }) => ({
    text: segment.trim(),
    startMs: offsetMs + Math.round(startTimeMillis),
    endMs: offsetMs + Math.round(endTimeMillis),
  }));
}

function recognizeFile(uri: string, { language, range }: RecognitionRequest) {
  return new Promise<SpokenWord[]>((resolve, reject) => {
    // Each pause in speech ends a result. The last result may repeat the words of earlier ones.
    const wordsByKey = new Map<string, SpokenWord>();
    let failure: SpeechError | null = null;
    // `abort` emits `error` and then `end`.
    let timer = setTimeout(() => ExpoSpeechRecognitionModule.abort(), RECOGNITION_TIMEOUT_MS);

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', (event) => {
        for (const word of getFinalWords(event, range.startMs)) {
          wordsByKey.set(`${word.startMs} ${word.text}`, word);
        }
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error, message }) => {
        if (error !== 'no-speech') {
          failure = new SpeechError(ERROR_CODES[error] ?? 'recognitionFailed', message);
        }
        // Settling at once would deliver this request's `end` event to the next request.
        clearTimeout(timer);
        timer = setTimeout(finishRecognition, END_EVENT_TIMEOUT_MS);
      }),
      ExpoSpeechRecognitionModule.addListener('end', finishRecognition),
    ];

    function finishRecognition() {
      clearTimeout(timer);
      for (const subscription of subscriptions) subscription.remove();
      if (failure) reject(failure);
      else resolve([...wordsByKey.values()]);
    }

    ExpoSpeechRecognitionModule.start({
      lang: language,
      audioSource: { uri },
      requiresOnDeviceRecognition: true,
      continuous: true,
      // Before iOS 18 the library forwards the speech before a pause only as an interim result.
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
    });
  });
}

async function recognizeWords(request: RecognitionRequest): Promise<SpokenWord[]> {
  const { path, language, range } = request;
  // Without local support the library drops `requiresOnDeviceRecognition` and uses Apple's servers.
  if (!(await GalpiAudio.supportsOnDeviceRecognition(language))) {
    throw new SpeechError('unsupportedLanguage', `No on-device model for language ${language}`);
  }
  // Also requests microphone access, which the library requires even for a file.
  const { granted, status } = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
  if (!granted) throw new SpeechError('permissionDenied', `Speech permission status is ${status}`);

  const rangeUri = getSandboxUri(RANGE_PATH);
  try {
    await GalpiAudio.decodeRange(getSandboxUri(path), rangeUri, range.startMs, range.endMs);
    return await recognizeFile(rangeUri, request);
  } finally {
    // The file is outside every vault's directories, so no other cleanup deletes it.
    await sandbox.deleteEntry(RANGE_PATH);
  }
}

export function createSpeechRecognizer(): SpeechRecognizer {
  // The library has one recognition task, and `start` cancels the running one.
  const mutex = new Mutex();
  return { recognizeWords: (request) => mutex.runExclusive(() => recognizeWords(request)) };
}
