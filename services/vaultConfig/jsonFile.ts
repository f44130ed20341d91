import type { z } from 'zod';

/** Returns null when `bytes` are not JSON that matches `schema`: any app may have written them. */
export function parseJsonFile<Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return null;
  }
}
