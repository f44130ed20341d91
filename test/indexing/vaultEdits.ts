import { encodeText } from '@/services/files/bytes';
import type { VaultServices } from '@/services/vaults/createVaultServices';

export async function getEntryId({ files }: VaultServices, path: string): Promise<number> {
  const entry = await files.findEntry(path);
  if (!entry) throw new Error(`The vault has no entry at "${path}"`);
  return entry.id;
}

/** Does not wait for the index. */
export async function saveText(vault: VaultServices, path: string, text: string): Promise<void> {
  const snapshot = await vault.files.readFile(await getEntryId(vault, path));
  if (!snapshot) throw new Error(`The vault has no content for "${path}"`);
  await vault.files.saveFile(snapshot, encodeText(text));
}

/** Does not wait for the index. */
export async function movePath(vault: VaultServices, path: string, destinationPath: string) {
  await vault.files.moveEntry(await getEntryId(vault, path), destinationPath);
}
