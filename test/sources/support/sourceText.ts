import { decodeText, encodeText } from '@/services/files/bytes';
import { getParentPath } from '@/services/files/paths';
import type { VaultSource } from '@/services/sources/vaultSource';

export async function readText(source: VaultSource, path: string): Promise<string | null> {
  const bytes = await source.readFile(path);
  return bytes && decodeText(bytes);
}

/** `writeFile` with text in its arguments and in its result. */
export async function writeText(
  source: VaultSource,
  path: string,
  text: string,
  expectedText: string | null,
) {
  const expectedBytes = expectedText === null ? null : encodeText(expectedText);
  const result = await source.writeFile(path, encodeText(text), expectedBytes);
  if (result.status === 'written') return result;
  return {
    status: result.status,
    actualText: result.actualBytes && decodeText(result.actualBytes),
  };
}

/** Creates each file together with its parent directories. */
export async function createFiles(source: VaultSource, textsByPath: Record<string, string>) {
  for (const [path, text] of Object.entries(textsByPath)) {
    await createDirectories(source, getParentPath(path));
    const { status } = await writeText(source, path, text, null);
    if (status !== 'written') throw new Error(`Creating "${path}" returned status ${status}`);
  }
}

/** The sorted paths of the whole tree, with a trailing slash on directories. */
export async function listPaths(source: VaultSource): Promise<string[]> {
  const { entries } = await source.listTree();
  return entries.map(({ path, isDirectory }) => (isDirectory ? `${path}/` : path)).sort();
}

async function createDirectories(source: VaultSource, directoryPath: string) {
  if (directoryPath === '') return;
  await createDirectories(source, getParentPath(directoryPath));
  await source.createDirectory(directoryPath);
}
