import dayjs from 'dayjs';

import { getAssetsPath, getParentPath, joinPath, splitExtension } from '@/services/files/paths';

const ASSETS_SUFFIX_PATTERN = /\.assets$/i;
const TRANSCRIPT_PATH_PATTERN = /\.assets\/[^/]+\.transcript\.md$/i;

export function isTranscriptPath(path: string): boolean {
  return TRANSCRIPT_PATH_PATTERN.test(path);
}

/** The name has no colon, which OneDrive and Windows reject. */
export function getAudioPath(notePath: string, startedAt: number): string {
  return joinPath(getAssetsPath(notePath), `${dayjs(startedAt).format('YYYY-MM-DD-HHmmss')}.m4a`);
}

export function getSidecarPath(audioPath: string): string {
  return `${splitExtension(audioPath).stem}.json`;
}

export function getTranscriptPath(audioPath: string): string {
  return `${splitExtension(audioPath).stem}.transcript.md`;
}

/** `a/b.md` for a file in `a/b.assets`. */
export function getRecordedNotePath(assetPath: string): string {
  return getParentPath(assetPath).replace(ASSETS_SUFFIX_PATTERN, '.md');
}
