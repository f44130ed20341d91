import { encodeBase64 } from '@/services/files/base64';

const HASH_BYTE_COUNT = 20;
const SHIFT_BIT_COUNT = 11;

/** OneDrive's 160-bit content hash: each byte is XORed in, 11 bits after the previous one. */
export function computeQuickXorHash(bytes: Uint8Array): string {
  const hash = new Uint8Array(HASH_BYTE_COUNT);
  const xorByte = (index: number, value: number) => {
    hash[index % HASH_BYTE_COUNT] = (hash[index % HASH_BYTE_COUNT] ?? 0) ^ value;
  };

  bytes.forEach((byte, index) => {
    const bitOffset = (index * SHIFT_BIT_COUNT) % (HASH_BYTE_COUNT * 8);
    const shiftedByte = byte << (bitOffset % 8);
    xorByte(bitOffset >> 3, shiftedByte);
    xorByte((bitOffset >> 3) + 1, shiftedByte >> 8);
  });
  // The length goes into the last 64 bits, in little-endian order.
  for (let index = 0; index < 4; index++) xorByte(12 + index, bytes.length >>> (index * 8));
  return encodeBase64(hash);
}
