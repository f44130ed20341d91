import {
  SpeechError,
  type SpeechErrorCode,
  type SpeechRecognizer,
  type SpokenWord,
} from '@/platform/speech';
import { waitForTimeout } from '@/services/common/waitForTimeout';

/** Long enough to see the progress state. */
const RECOGNITION_DELAY_MS = 2000;
const SENTENCE_INTERVAL_MS = 8000;
const WORD_DURATION_MS = 50;

const ENGLISH_SENTENCES = [
  '(Sample) The preview does not recognise speech, so this is not what you said.',
  '(Sample) On an iPhone or iPad, your own words appear here.',
  '(Sample) We agreed to hold the spring workshop in the first week of March.',
  '(Sample) The venue needs three quotes before the budget is final.',
];

const KOREAN_SENTENCES = [
  '(예시) 미리보기에서는 음성을 인식하지 않아서 실제로 말한 내용과 달라요.',
  '(예시) iPhone이나 iPad에서는 녹음한 말이 여기에 나와요.',
  '(예시) 봄 워크숍은 3월 첫째 주에 열기로 했습니다.',
  '(예시) 예산을 확정하기 전에 견적을 세 곳에서 받겠습니다.',
];

function createSampleWords(sentences: readonly string[], endMs: number): SpokenWord[] {
  const sentenceCount = Math.ceil(endMs / SENTENCE_INTERVAL_MS);
  return Array.from({ length: sentenceCount }).flatMap((_, sentenceIndex) =>
    (sentences[sentenceIndex % sentences.length] ?? '').split(' ').map((text, wordIndex) => {
      const startMs = sentenceIndex * SENTENCE_INTERVAL_MS + wordIndex * WORD_DURATION_MS;
      return { text, startMs, endMs: startMs + WORD_DURATION_MS };
    }),
  );
}

interface SampleSpeechRecognizer extends SpeechRecognizer {
  /** When set, every request rejects with this code. */
  errorCode: SpeechErrorCode | null;
}

/** Ignores the audio: a browser's own speech recognition would upload it. */
export function createSampleSpeechRecognizer(): SampleSpeechRecognizer {
  return {
    errorCode: null,
    async recognizeWords({ language, range }) {
      await waitForTimeout(RECOGNITION_DELAY_MS);
      if (this.errorCode) throw new SpeechError(this.errorCode, `Simulated ${this.errorCode}`);
      const sentences = language.startsWith('ko') ? KOREAN_SENTENCES : ENGLISH_SENTENCES;
      return createSampleWords(sentences, range.endMs).filter(
        (word) => word.startMs >= range.startMs,
      );
    },
  };
}
