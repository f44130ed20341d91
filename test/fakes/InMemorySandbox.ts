import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { Sandbox, SandboxFile, SandboxPath } from '@/platform/sandbox';

export interface StoredFile {
  bytes: Uint8Array;
  modifiedAt: number;
}

export class InMemorySandbox implements Sandbox {
  freeBytes = 32 * 1024 ** 3;

  constructor(private readonly files = new Map<SandboxPath, StoredFile>()) {}

  async getFile(path: SandboxPath) {
    return this.files.has(path) ? this.describeFile(path) : null;
  }

  async listFiles(directoryPath: SandboxPath) {
    return [...this.files.keys()]
      .filter((path) => path.startsWith(`${directoryPath}/`))
      .map((path) => this.describeFile(path));
  }

  async readFile(path: SandboxPath) {
    return new Uint8Array(this.requireFile(path).bytes);
  }

  async readRange(path: SandboxPath, byteOffset: number, byteLength: number) {
    return this.requireFile(path).bytes.slice(byteOffset, byteOffset + byteLength);
  }

  async writeFile(path: SandboxPath, bytes: Uint8Array) {
    this.files.set(path, { bytes: new Uint8Array(bytes), modifiedAt: Date.now() });
  }

  async copyFile(sourcePath: SandboxPath, destinationPath: SandboxPath) {
    await this.writeFile(destinationPath, this.requireFile(sourcePath).bytes);
  }

  async moveFile(sourcePath: SandboxPath, destinationPath: SandboxPath) {
    const file = this.requireFile(sourcePath);
    this.files.delete(sourcePath);
    this.files.set(destinationPath, file);
  }

  async deleteEntry(path: SandboxPath) {
    this.files.delete(path);
    for (const file of await this.listFiles(path)) this.files.delete(file.path);
  }

  async hashFile(path: SandboxPath) {
    return bytesToHex(sha256(this.requireFile(path).bytes));
  }

  async getFileUri(path: SandboxPath) {
    return `file:///${encodeURI(path)}`;
  }

  async getFreeBytes() {
    return this.freeBytes;
  }

  private requireFile(path: SandboxPath): StoredFile {
    const file = this.files.get(path);
    if (!file) throw new Error(`Sandbox file "${path}" does not exist`);
    return file;
  }

  private describeFile(path: SandboxPath): SandboxFile {
    const { bytes, modifiedAt } = this.requireFile(path);
    return { path, sizeBytes: bytes.length, modifiedAt };
  }
}
