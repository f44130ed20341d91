import type { SandboxPath } from './sandbox';

interface AudioRange {
  startMs: number;
  endMs: number;
}

/** Times are offsets into the audio file. */
export interface SpokenWord extends AudioRange {
  text: string;
}

export interface RecognitionRequest {
  path: SandboxPath;
  /** A BCP 47 tag, such as `ko-KR`. */
  language: string;
  /** At most one minute long, which is the system's limit for one request. */
  range: AudioRange;
}

export type SpeechErrorCode = 'permissionDenied' | 'unsupportedLanguage' | 'recognitionFailed';

export class SpeechError extends Error {
  constructor(
    readonly code: SpeechErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'SpeechError';
  }
}

/** Speech recognition that never sends audio off the device. */
export interface SpeechRecognizer {
  /**
   * Prompts for permission on first use. Resolves with no words for silence, and rejects with
   * `unsupportedLanguage` when the device has no local model for `language`.
   */
  recognizeWords(request: RecognitionRequest): Promise<SpokenWord[]>;
}
