import { LocalSource } from '@/services/sources/local/localSource';
import { FakeDirectoryAccess } from '@/test/fakes/FakeDirectoryAccess';
import { InMemorySandbox } from '@/test/fakes/InMemorySandbox';

export async function createLocalFixture(entries = new Map()) {
  const sandbox = new InMemorySandbox();
  const directoryAccess = new FakeDirectoryAccess({ sandbox, entries });
  const vaultRecord = await directoryAccess.pickDirectory();
  const source = new LocalSource({
    directoryAccess,
    getBookmark: () => vaultRecord.bookmark,
    async onBookmarkRenewed(bookmark) {
      vaultRecord.bookmark = bookmark;
    },
  });
  return { source, sandbox, directoryAccess, vaultRecord };
}
