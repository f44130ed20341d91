import { encodeText } from '@/services/files/bytes';
import type { VaultEntry } from '@/services/files/fileStore';
import type { VaultServices } from '@/services/vaults/createVaultServices';

type Vault = Pick<VaultServices, 'files'>;

export async function getEntry({ files }: Vault, path: string): Promise<VaultEntry> {
  const entry = await files.findEntry(path);
  if (!entry) throw new Error(`No entry exists at path "${path}"`);
  return entry;
}

export async function getEntryId(vault: Vault, path: string): Promise<number> {
  return (await getEntry(vault, path)).id;
}

/** Does not wait for the index. */
export async function saveText(vault: Vault, path: string, text: string): Promise<void> {
  const snapshot = await vault.files.readFile(await getEntryId(vault, path));
  if (!snapshot) throw new Error(`No content is stored for path "${path}"`);
  await vault.files.saveFile(snapshot, encodeText(text));
}

/** Does not wait for the index. */
export async function movePath(vault: Vault, path: string, destinationPath: string) {
  await vault.files.moveEntry(await getEntryId(vault, path), destinationPath);
}
