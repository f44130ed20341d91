import { isRelativeLocation, normalizeSettingPath } from './vaultSettings';

export const ATTACHMENT_MODES = ['root', 'current', 'subdirectory', 'directory'] as const;

const DEFAULT_DIRECTORY_PATH = 'Attachments';

/** The two choices that Obsidian encodes in the single `attachmentLocation` string. */
interface AttachmentLocation {
  mode: (typeof ATTACHMENT_MODES)[number];
  directoryPath: string;
}

export function parseAttachmentLocation(location: string): AttachmentLocation {
  const directoryPath = normalizeSettingPath(location);
  if (isRelativeLocation(location))
    return { mode: directoryPath === '' ? 'current' : 'subdirectory', directoryPath };
  return { mode: directoryPath === '' ? 'root' : 'directory', directoryPath };
}

export function formatAttachmentLocation({ mode, directoryPath }: AttachmentLocation): string {
  const path = directoryPath || DEFAULT_DIRECTORY_PATH;
  return { root: '/', current: './', subdirectory: `./${path}`, directory: path }[mode];
}
