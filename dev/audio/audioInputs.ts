import { encodeWav, SAMPLE_RATE } from './wavFile';

const CHUNK_INTERVAL_MS = 500;
const TONE_DURATION_MS = 500;
const TONE_FREQUENCIES_HZ = [262, 294, 330, 392, 440, 523, 440, 392, 330, 294];
const TONE_LEVELS = [0.9, 0.5, 0.75, 0.35, 1, 0.6, 0.45];

/** `durationMs` is the time captured so far. */
export interface AudioInput {
  record?(): void;
  pause?(): void;
  close?(): Promise<void>;
  getLevel(durationMs: number): number;
  readBytes(durationMs: number): Promise<Uint8Array>;
}

function getToneLevel(offsetMs: number): number {
  const peakLevel = TONE_LEVELS[Math.floor(offsetMs / TONE_DURATION_MS) % TONE_LEVELS.length] ?? 0;
  return peakLevel * Math.sin((Math.PI * (offsetMs % TONE_DURATION_MS)) / TONE_DURATION_MS);
}

function getToneSample(sampleIndex: number): number {
  const offsetMs = (sampleIndex / SAMPLE_RATE) * 1000;
  const toneIndex = Math.floor(offsetMs / TONE_DURATION_MS) % TONE_FREQUENCIES_HZ.length;
  const phase = (2 * Math.PI * (TONE_FREQUENCIES_HZ[toneIndex] ?? 0) * offsetMs) / 1000;
  return 0.2 * getToneLevel(offsetMs) * Math.sin(phase);
}

/** A sequence of tones, for a computer that has no microphone. */
export const toneInput: AudioInput = {
  getLevel: getToneLevel,
  async readBytes(durationMs) {
    const samples = new Float32Array(Math.ceil((durationMs / 1000) * SAMPLE_RATE));
    return encodeWav(samples.map((_, sampleIndex) => getToneSample(sampleIndex)));
  },
};

export function createMicrophoneInput(stream: MediaStream): AudioInput {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);

  const chunks: Blob[] = [];
  const recorder = new MediaRecorder(stream);
  recorder.addEventListener('dataavailable', (event) => chunks.push(event.data));

  return {
    record() {
      if (recorder.state === 'inactive') recorder.start(CHUNK_INTERVAL_MS);
      else recorder.resume();
    },
    pause: () => recorder.pause(),
    async close() {
      if (recorder.state !== 'inactive') {
        recorder.stop();
        await new Promise((resolve) => recorder.addEventListener('stop', resolve));
      }
      for (const track of stream.getTracks()) track.stop();
      await context.close();
    },
    getLevel() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return Math.min(1, Math.sqrt(Math.max(0, ...samples)));
    },
    readBytes: async () => new Uint8Array(await new Blob(chunks).arrayBuffer()),
  };
}
