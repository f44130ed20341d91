/**
 * A path relative to the app container, which moves on every app update. The system may purge
 * `cache/` at any time; `data/` is durable.
 */
export type SandboxPath = `${'data' | 'cache'}/${string}`;

export interface SandboxFile {
  path: SandboxPath;
  sizeBytes: number;
  modifiedAt: number;
}

/** The app's private files. Writes create parent directories and replace the destination. */
export interface Sandbox {
  getFile(path: SandboxPath): Promise<SandboxFile | null>;
  /** Lists files at any depth. A missing directory is empty. */
  listFiles(directoryPath: SandboxPath): Promise<SandboxFile[]>;
  readFile(path: SandboxPath): Promise<Uint8Array>;
  readRange(path: SandboxPath, byteOffset: number, byteLength: number): Promise<Uint8Array>;
  /** Atomic: after a crash the file holds either the old or the new bytes. */
  writeFile(path: SandboxPath, bytes: Uint8Array): Promise<void>;
  copyFile(sourcePath: SandboxPath, destinationPath: SandboxPath): Promise<void>;
  moveFile(sourcePath: SandboxPath, destinationPath: SandboxPath): Promise<void>;
  /** Deletes a file or a directory tree. Does nothing when `path` does not exist. */
  deleteEntry(path: SandboxPath): Promise<void>;
  /** An opaque content digest, computed without loading the file into JavaScript. */
  hashFile(path: SandboxPath): Promise<string>;
  /** A URI that native image, audio and preview components can load. Never store it. */
  getFileUri(path: SandboxPath): Promise<string>;
  getFreeBytes(): Promise<number>;
}
