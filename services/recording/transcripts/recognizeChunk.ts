import type { SandboxPath } from '@/platform/sandbox';
import { SpeechError, type SpeechRecognizer, type SpokenWord } from '@/platform/speech';

const CHUNK_DURATION_MS = 50_000;
/** The end of a chunk may cut a word, so this much of it is recognised again in the next chunk. */
const OVERLAP_MS = 3000;

interface ChunkRequest {
  path: SandboxPath;
  language: string;
  startMs: number;
  /** The duration of the whole file. */
  durationMs: number;
}

export interface RecognizedChunk {
  words: SpokenWord[];
  /** Equals `durationMs` after the last chunk. */
  nextOffsetMs: number;
}

export async function recognizeChunk(
  speech: SpeechRecognizer,
  { path, language, startMs, durationMs }: ChunkRequest,
): Promise<RecognizedChunk> {
  const endMs = Math.min(durationMs, startMs + CHUNK_DURATION_MS);
  const recognizeWords = () => speech.recognizeWords({ path, language, range: { startMs, endMs } });
  const words = await recognizeWords().catch((error: unknown) => {
    // A request fails when the app is suspended during it, and then succeeds on a second attempt.
    if (error instanceof SpeechError && error.code === 'recognitionFailed') return recognizeWords();
    throw error;
  });
  if (endMs === durationMs) return { words, nextOffsetMs: durationMs };

  const overlapStartMs = endMs - OVERLAP_MS;
  const completeWords = words.filter((word) => word.startMs < overlapStartMs);
  const lastWordEndMs = Math.min(endMs, completeWords.at(-1)?.endMs ?? 0);
  return { words: completeWords, nextOffsetMs: Math.max(overlapStartMs, lastWordEndMs) };
}
