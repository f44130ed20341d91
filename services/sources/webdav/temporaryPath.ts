import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { encodeText } from '@/services/files/bytes';
import { getBaseName, getParentPath, getPathKey, joinPath } from '@/services/files/paths';

const TEMPORARY_NAME_PATTERN = /^\.galpi-[\da-f]{16}$/;

/**
 * Returns a hidden sibling of `path`. Equal arguments give an equal name on every device, so a
 * retry reuses what an interrupted attempt left behind.
 */
export function getTemporaryPath(path: string, purpose: string): string {
  const digest = sha256(encodeText(`${getPathKey(getBaseName(path))}/${purpose}`));
  return joinPath(getParentPath(path), `.galpi-${bytesToHex(digest).slice(0, 16)}`);
}

export function isTemporaryName(name: string): boolean {
  return TEMPORARY_NAME_PATTERN.test(name);
}
