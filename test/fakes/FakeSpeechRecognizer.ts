import {
  SpeechError,
  type RecognitionRequest,
  type SpeechErrorCode,
  type SpeechRecognizer,
  type SpokenWord,
} from '@/platform/speech';

const MAX_RANGE_MS = 60_000;

export class FakeSpeechRecognizer implements SpeechRecognizer {
  /** The speech in every audio file. */
  words: SpokenWord[] = [];
  /** When set, every request rejects with this code. */
  errorCode: SpeechErrorCode | null = null;
  readonly requests: RecognitionRequest[] = [];

  async recognizeWords(request: RecognitionRequest) {
    const { startMs, endMs } = request.range;
    this.requests.push(request);
    if (this.errorCode) throw new SpeechError(this.errorCode, `Simulated ${this.errorCode}`);
    if (endMs - startMs > MAX_RANGE_MS) {
      throw new SpeechError('recognitionFailed', `Range exceeds ${MAX_RANGE_MS} ms`);
    }
    // A word that the range cuts is misrecognised.
    return this.words
      .filter((word) => word.endMs > startMs && word.startMs < endMs)
      .map((word) => ({
        text: word.startMs < startMs || word.endMs > endMs ? '(truncated)' : word.text,
        startMs: Math.max(word.startMs, startMs),
        endMs: Math.min(word.endMs, endMs),
      }));
  }
}
