import { LocalSource } from '@/services/sources/local/localSource';
import { FakeDirectoryAccess } from '@/test/fakes/FakeDirectoryAccess';
import { InMemorySandbox } from '@/test/fakes/InMemorySandbox';

export async function createLocalFixture() {
  const sandbox = new InMemorySandbox();
  const directoryAccess = new FakeDirectoryAccess({ sandbox });
  const { bookmark } = await directoryAccess.pickDirectory();
  const renewedBookmarks: string[] = [];
  const source = new LocalSource({
    directoryAccess,
    bookmark,
    async onBookmarkRenewed(renewedBookmark) {
      renewedBookmarks.push(renewedBookmark);
    },
  });
  return { source, sandbox, directoryAccess, bookmark, renewedBookmarks };
}
