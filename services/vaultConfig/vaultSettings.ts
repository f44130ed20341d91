import { getParentPath, getPathKey, joinPath } from '@/services/files/paths';

/** Paths are stored as the user typed them. Pass them through `normalizeSettingPath`. */
export interface VaultSettings {
  /** `/` is the root, `./` the note's directory, `./name` below it, and `name` a fixed directory. */
  attachmentLocation: string;
  newNoteLocation: 'root' | 'current' | 'directory';
  /** Applies only when `newNoteLocation` is `directory`. */
  newNoteDirectoryPath: string;
  linkFormat: 'shortest' | 'relative' | 'absolute';
  usesMarkdownLinks: boolean;
  excludedPathPrefixes: readonly string[];
  indentsWithTab: boolean;
  tabSize: number;
  dailyNoteDirectoryPath: string;
  /** A Moment format. A `/` in it makes subdirectories. */
  dailyNoteFormat: string;
  /** Empty when there is no template. `.md` is optional. */
  dailyNoteTemplatePath: string;
  templateDirectoryPath: string;
  templateDateFormat: string;
  templateTimeFormat: string;
}

/** Obsidian writes a key only after it is changed, so these match its defaults where it has one. */
export const DEFAULT_VAULT_SETTINGS: VaultSettings = {
  attachmentLocation: '/',
  newNoteLocation: 'root',
  newNoteDirectoryPath: '',
  linkFormat: 'shortest',
  usesMarkdownLinks: false,
  excludedPathPrefixes: [],
  indentsWithTab: true,
  tabSize: 4,
  dailyNoteDirectoryPath: '',
  dailyNoteFormat: 'YYYY-MM-DD',
  dailyNoteTemplatePath: '',
  templateDirectoryPath: 'Templates',
  templateDateFormat: 'YYYY-MM-DD',
  templateTimeFormat: 'HH:mm',
};

/** Converts a typed path to a vault path. Dropping `..` keeps the result inside the vault. */
export function normalizeSettingPath(typedPath: string): string {
  const segments = typedPath
    .normalize('NFC')
    .split(/[/\\]/)
    .map((segment) => segment.trim());
  return joinPath(...segments.filter((segment) => segment !== '.' && segment !== '..'));
}

export function isRelativeLocation(attachmentLocation: string): boolean {
  return attachmentLocation === '.' || attachmentLocation.startsWith('./');
}

export function getAttachmentDirectoryPath(settings: VaultSettings, notePath: string): string {
  const { attachmentLocation } = settings;
  const basePath = isRelativeLocation(attachmentLocation) ? getParentPath(notePath) : '';
  return joinPath(basePath, normalizeSettingPath(attachmentLocation));
}

export function getNewNoteDirectoryPath(
  settings: VaultSettings,
  currentDirectoryPath: string,
): string {
  switch (settings.newNoteLocation) {
    case 'root':
      return '';
    case 'current':
      return currentDirectoryPath;
    case 'directory':
      return normalizeSettingPath(settings.newNoteDirectoryPath);
  }
}

/** A path is excluded when its path key starts with one of these. */
export function getExcludedKeyPrefixes(settings: VaultSettings): string[] {
  return settings.excludedPathPrefixes
    .map((prefix) => getPathKey(prefix.trim()))
    .filter((prefix) => prefix !== '');
}
