import type { Sandbox, SandboxFile, SandboxPath } from '@/platform/sandbox';

export async function requireSandboxFile(sandbox: Sandbox, path: SandboxPath) {
  const file = await sandbox.getFile(path);
  if (!file) throw new Error(`Sandbox file "${path}" does not exist`);
  return file;
}

export function sumFileSizes(files: readonly SandboxFile[]): number {
  return files.reduce((total, file) => total + file.sizeBytes, 0);
}
