import type { SandboxPath } from './sandbox';

export interface PickedFile {
  name: string;
  /** A copy that the caller owns. */
  path: SandboxPath;
}

/** Screens that the system presents. Pickers resolve with null when the user cancels. */
export interface SystemUi {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  previewFile(path: SandboxPath): Promise<void>;
  /** Opens the share sheet for a file or a directory. */
  shareEntry(path: SandboxPath): Promise<void>;
  pickPhoto(): Promise<PickedFile | null>;
  pickFile(): Promise<PickedFile | null>;
  /** Sets the appearance of the keyboard, pickers and other system views. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  hideSplashScreen(): void;
}
