import { z } from 'zod';

import { decodeJson, encodeJson } from '@/services/common/json';
import { isHiddenPath } from '@/services/files/paths';

export const TRASH_SIDECAR_SUFFIX = '.trashinfo.json';

/** Any app can write a sidecar, so its path must not lead to `..`, `.obsidian` or the root. */
function isRestorablePath(path: string): boolean {
  return !isHiddenPath(path) && !/[\\\p{Cc}]/u.test(path) && !path.split('/').includes('');
}

const sidecarSchema = z.object({
  originalPath: z.string().normalize('NFC').refine(isRestorablePath),
  deletedAt: z.iso.datetime({ offset: true }).transform((text) => Date.parse(text)),
});

export type TrashSidecar = z.output<typeof sidecarSchema>;

export function getTrashSidecarPath(trashPath: string): string {
  return trashPath + TRASH_SIDECAR_SUFFIX;
}

export function decodeTrashSidecar(bytes: Uint8Array): TrashSidecar | null {
  return decodeJson(bytes, sidecarSchema);
}

export function encodeTrashSidecar({ originalPath, deletedAt }: TrashSidecar): Uint8Array {
  return encodeJson({ originalPath, deletedAt: new Date(deletedAt).toISOString() });
}
