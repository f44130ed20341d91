import dayjs from 'dayjs';

import { parseEntryName } from '@/services/fileOperations/entryNames';
import { splitExtension } from '@/services/files/paths';

const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N} .,_()&+'-]+/gu;

/** Keeps as much of `pickedName` as every source and the link syntax accept. */
export function createAttachmentName(pickedName: string): string {
  const { stem, extension } = splitExtension(pickedName.replace(UNSAFE_CHARACTERS_PATTERN, '-'));
  try {
    return parseEntryName(stem + extension, extension);
  } catch {
    // The name is reserved, hidden or too long.
    return parseEntryName(dayjs().format('YYYY-MM-DD HH.mm.ss'), extension);
  }
}
