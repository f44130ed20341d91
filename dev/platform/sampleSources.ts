import type { Sandbox } from '@/platform/sandbox';
import { FakeDirectoryAccess } from '@/test/fakes/FakeDirectoryAccess';
import type { StoredEntry } from '@/test/fakes/FakeScopedDirectory';
import { FakeGraph } from '@/test/fakes/graph/FakeGraph';

import { fetchSampleVaultFiles } from '../sampleVault';
import { PersistentMap } from './PersistentMap';

const DRIVE_VAULT_PATH = 'Documents/My Notes';
const OTHER_DRIVE_PATHS = ['Documents/Receipts', 'Pictures', 'Shared'];

/** A fake OneDrive and a fake Files directory, each with its own copy of the sample vault. */
export async function createSampleSources(sandbox: Sandbox) {
  const entries = await PersistentMap.load<string, StoredEntry>('files-directory');
  const directoryAccess = new FakeDirectoryAccess({ sandbox, entries, name: 'Sample Vault' });
  const graph = new FakeGraph(await PersistentMap.load('onedrive'));

  if (!graph.drive.findItem(DRIVE_VAULT_PATH)) {
    for (const path of OTHER_DRIVE_PATHS) graph.drive.createDirectory(path);
    for (const { path, bytes, modifiedAt } of await fetchSampleVaultFiles()) {
      directoryAccess.putFile(path, bytes, modifiedAt);
      graph.drive.writeFile(`${DRIVE_VAULT_PATH}/${path}`, bytes, modifiedAt);
    }
  }
  return { graph, directoryAccess };
}
