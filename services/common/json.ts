import type { z } from 'zod';

import { encodeText } from '@/services/files/bytes';

/** Returns null when `bytes` are not JSON that matches `schema`. */
export function decodeJson<Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return null;
  }
}

/** Indented and newline-terminated, because users open these files in other apps. */
export function encodeJson(value: object): Uint8Array {
  return encodeText(`${JSON.stringify(value, null, 2)}\n`);
}
