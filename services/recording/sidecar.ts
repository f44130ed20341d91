import { z } from 'zod';

import { decodeJson, encodeJson } from '@/services/common/json';
import type { FileStore, FileTree } from '@/services/files/fileStore';

import { MAX_EXCERPT_LENGTH } from './stamps/lineAnchors';

export const SIDECAR_VERSION = 1;

const storedStampSchema = z.object({
  offsetMs: z.number().nonnegative(),
  lineKey: z.string(),
  previousLineHash: z.string(),
  lineNumber: z.int().positive(),
  excerpt: z.string().max(MAX_EXCERPT_LENGTH),
});

const sidecarSchema = z.object({
  version: z.literal(SIDECAR_VERSION),
  startedAt: z.iso.datetime(),
  durationMs: z.number().nonnegative(),
  stamps: z.array(storedStampSchema),
});

export type StoredStamp = z.infer<typeof storedStampSchema>;
type Sidecar = z.infer<typeof sidecarSchema>;

export interface StoredSidecar extends Sidecar {
  entryId: number;
  revision: number;
}

export function encodeSidecar({ version, startedAt, durationMs, stamps }: Sidecar): Uint8Array {
  return encodeJson({ version, startedAt, durationMs, stamps });
}

export async function readSidecar(files: FileTree, entryId: number): Promise<StoredSidecar | null> {
  const snapshot = await files.readFile(entryId);
  if (!snapshot) return null;
  const sidecar = decodeJson(snapshot.bytes, sidecarSchema);
  return sidecar && { ...sidecar, entryId, revision: snapshot.entry.revision };
}

/** Returns `sidecar` unchanged, and writes nothing, if the file has changed since it was read. */
export function writeStamps(
  fileStore: FileStore,
  sidecar: StoredSidecar,
  stamps: StoredStamp[],
): Promise<StoredSidecar> {
  return fileStore.runTransaction(async (files) => {
    const snapshot = await files.readFile(sidecar.entryId);
    if (snapshot?.entry.revision !== sidecar.revision) return sidecar;
    const { revision } = await files.saveFile(snapshot, encodeSidecar({ ...sidecar, stamps }));
    return { ...sidecar, stamps, revision };
  });
}
