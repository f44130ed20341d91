import type { Sandbox, SandboxPath } from '@/platform/sandbox';
import type { VaultEntry } from '@/services/files/fileStore';
import { getBaseName } from '@/services/files/paths';
import { sumFileSizes } from '@/services/files/sandboxFiles';

const DEFAULT_MAX_BYTES = 500 * 1024 * 1024;

interface FileCacheDependencies {
  sandbox: Sandbox;
  /** A directory that nothing else uses. */
  cachePath: SandboxPath;
  maxBytes?: number;
}

/** Disposable copies of vault files, under their own names. Never the only copy of anything. */
export class FileCache {
  /** The share sheet shows the last segment. */
  readonly exportPath: SandboxPath;
  private partialFileCount = 0;

  constructor(private readonly dependencies: FileCacheDependencies) {
    this.exportPath = `${dependencies.cachePath}/export/Galpi`;
  }

  async findFile(entry: VaultEntry): Promise<SandboxPath | null> {
    const { sandbox } = this.dependencies;
    const path = this.getFilePath(entry);
    if (await sandbox.getFile(path)) return path;

    const [renamedFile] = await sandbox.listFiles(this.getDirectoryPath(entry));
    if (!renamedFile) return null;
    await sandbox.moveFile(renamedFile.path, path);
    return path;
  }

  /** `writeFile` gets a temporary path, so an interrupted write is never found. */
  async storeFile(
    entry: VaultEntry,
    writeFile: (path: SandboxPath) => Promise<void>,
  ): Promise<SandboxPath> {
    const { sandbox, cachePath } = this.dependencies;
    const partialPath: SandboxPath = `${cachePath}/partial/${this.partialFileCount++}`;
    const path = this.getFilePath(entry);
    await writeFile(partialPath);
    await sandbox.moveFile(partialPath, path);
    await this.evictOldestFiles(entry);
    return path;
  }

  async getSize(): Promise<number> {
    return sumFileSizes(await this.dependencies.sandbox.listFiles(this.dependencies.cachePath));
  }

  deleteFiles(): Promise<void> {
    return this.dependencies.sandbox.deleteEntry(this.dependencies.cachePath);
  }

  private getDirectoryPath({ id, revision }: VaultEntry): SandboxPath {
    return `${this.dependencies.cachePath}/files/${id}-${revision}`;
  }

  private getFilePath(entry: VaultEntry): SandboxPath {
    return `${this.getDirectoryPath(entry)}/${getBaseName(entry.path)}`;
  }

  private async evictOldestFiles(retainedEntry: VaultEntry) {
    const { sandbox, cachePath, maxBytes = DEFAULT_MAX_BYTES } = this.dependencies;
    const files = await sandbox.listFiles(`${cachePath}/files`);
    let totalBytes = sumFileSizes(files);
    for (const file of files.sort((left, right) => left.modifiedAt - right.modifiedAt)) {
      if (totalBytes <= maxBytes) return;
      if (file.path.startsWith(`${this.getDirectoryPath(retainedEntry)}/`)) continue;
      await sandbox.deleteEntry(file.path);
      totalBytes -= file.sizeBytes;
    }
  }
}
