export const SAMPLE_RATE = 16_000;

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

/** Encodes mono samples in the range -1 to 1 as 16-bit PCM. */
export function encodeWav(samples: Float32Array): Uint8Array {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTES + dataByteCount);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();

  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Linear PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, dataByteCount, true);

  samples.forEach((sample, index) => {
    const amplitude = Math.max(-1, Math.min(1, sample)) * 0x7fff;
    view.setInt16(HEADER_BYTES + index * BYTES_PER_SAMPLE, amplitude, true);
  });
  return bytes;
}

/** Decodes the first channel of any format that the browser supports. */
export async function decodeSamples(bytes: Uint8Array): Promise<Float32Array> {
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  return (await context.decodeAudioData(bytes.slice().buffer)).getChannelData(0);
}
