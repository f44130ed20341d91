export interface VaultFile {
  path: string;
  bytes: Uint8Array;
  modifiedAt: number;
}

type SerializedVaultFile = Omit<VaultFile, 'bytes'> & { bytes: number[] };

/** The preview's launcher writes this file to dev/public, from where the browser loads it. */
export const SAMPLE_VAULT_FILE_NAME = 'sample-vault.json';

export function serializeVaultFiles(files: VaultFile[]): string {
  return JSON.stringify(files.map((file) => ({ ...file, bytes: [...file.bytes] })));
}

export async function fetchSampleVaultFiles(): Promise<VaultFile[]> {
  const response = await fetch(`/${SAMPLE_VAULT_FILE_NAME}`);
  const files = (await response.json()) as SerializedVaultFile[];
  return files.map((file) => ({ ...file, bytes: Uint8Array.from(file.bytes) }));
}
