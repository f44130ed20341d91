import { z } from 'zod';

import { encodeText } from '@/services/files/bytes';
import { isHiddenPath } from '@/services/files/paths';
import { parseJsonFile } from '@/services/vaultConfig/jsonFile';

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

export function parseTrashSidecar(bytes: Uint8Array): TrashSidecar | null {
  return parseJsonFile(bytes, sidecarSchema);
}

export function serializeTrashSidecar({ originalPath, deletedAt }: TrashSidecar): Uint8Array {
  const json = { originalPath, deletedAt: new Date(deletedAt).toISOString() };
  return encodeText(`${JSON.stringify(json, null, 2)}\n`);
}
