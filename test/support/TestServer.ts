import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readSampleVaultFiles, readVaultFiles, writeVaultFile } from '@/dev/cli/vaultFiles';
import { startWebDavServer, type WebDavServer } from '@/dev/webdav/startWebDavServer';

export type FileContents = Record<string, string | Uint8Array>;

/** The dev WebDAV server on a temporary directory, which a test changes as another device would. */
export class TestServer {
  static async start() {
    const directoryPath = mkdtempSync(join(tmpdir(), 'galpi-test-'));
    return new TestServer(directoryPath, await startWebDavServer({ directoryPath }));
  }

  private constructor(
    readonly directoryPath: string,
    private server: WebDavServer,
  ) {}

  get url() {
    return this.server.url;
  }

  /** The requests since the latest start. */
  get requests() {
    return this.server.requests;
  }

  writeFiles(files: FileContents, modifiedAt = Date.now()) {
    for (const [path, content] of Object.entries(files)) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      writeVaultFile(this.directoryPath, { path, bytes, modifiedAt });
    }
  }

  writeSampleVault() {
    for (const file of readSampleVaultFiles()) writeVaultFile(this.directoryPath, file);
  }

  readText(path: string): string | null {
    const filePath = join(this.directoryPath, path);
    return existsSync(filePath) ? readFileSync(filePath, 'utf8') : null;
  }

  listFilePaths(): string[] {
    return readVaultFiles(this.directoryPath).map(({ path }) => path);
  }

  deleteEntry(path: string) {
    rmSync(join(this.directoryPath, path), { recursive: true });
  }

  stop() {
    return this.server.stop();
  }

  async restart() {
    await this.stop();
    this.server = await startWebDavServer({
      directoryPath: this.directoryPath,
      port: this.server.port,
    });
  }

  async dispose() {
    await this.stop();
    this.deleteEntry('');
  }
}
