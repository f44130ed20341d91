import { getBaseName, splitExtension } from '@/services/files/paths';

const IMAGE_MIME_TYPES = new Map([
  ['.avif', 'image/avif'],
  ['.bmp', 'image/bmp'],
  ['.gif', 'image/gif'],
  ['.heic', 'image/heic'],
  ['.jpeg', 'image/jpeg'],
  ['.jpg', 'image/jpeg'],
  ['.png', 'image/png'],
  ['.svg', 'image/svg+xml'],
  ['.webp', 'image/webp'],
]);
const AUDIO_EXTENSION_PATTERN = /\.(?:3gp|aac|flac|m4a|mp3|ogg|wav|webm)$/i;
const OTHER_EXTENSION_PATTERN = /\.(?:base|canvas|mkv|mov|mp4|ogv|pdf)$/i;

/** Null when `path` is not an image. */
export function getImageMimeType(path: string): string | null {
  return IMAGE_MIME_TYPES.get(splitExtension(getBaseName(path)).extension.toLowerCase()) ?? null;
}

export function isAudioPath(path: string): boolean {
  return AUDIO_EXTENSION_PATTERN.test(path);
}

/** Tells a link to a file, such as `plan.pdf`, from a note title with a period, such as `Node.js`. */
export function hasAttachmentExtension(path: string): boolean {
  return getImageMimeType(path) !== null || isAudioPath(path) || OTHER_EXTENSION_PATTERN.test(path);
}
