import { decodeText, encodeText } from '@/services/files/bytes';
import type { VaultSource } from '@/services/sources/vaultSource';
import type { VaultServices } from '@/services/vaults/createVaultServices';
import type { InMemorySandbox } from '@/test/fakes/InMemorySandbox';
import { InMemorySqliteProvider } from '@/test/fakes/InMemorySqliteProvider';
import { openVaultServices } from '@/test/support/openVaultServices';
import { saveText } from '@/test/support/vaultEntries';

import { getConflictName } from './scenarios';

interface SourceFixture {
  source: VaultSource;
  sandbox: InMemorySandbox;
}

function connectDevice({ source, sandbox }: SourceFixture) {
  return openVaultServices({ sqlite: new InMemorySqliteProvider(), sandbox }, source);
}

async function syncInOrder(...devices: VaultServices[]) {
  for (const { sync } of devices) {
    await sync.syncNow();
    expect(sync.getStatus()).toMatchObject({
      errorDetail: undefined,
      failures: [],
      pendingCount: 0,
    });
  }
}

async function fetchTexts({ downloads, files }: VaultServices, { sandbox }: SourceFixture) {
  const texts: Record<string, string | null> = {};
  for (const { id, kind, path } of await files.listDescendants('')) {
    if (kind === 'directory') continue;
    texts[path] = decodeText(await sandbox.readFile(await downloads.fetchFile(id)));
  }
  return texts;
}

/** Runs the engine over a shipped source, with two devices that share it. */
export function describeSyncThroughSource(createFixture: () => Promise<SourceFixture>) {
  async function connectDevices() {
    const fixture = await createFixture();
    const phone = await connectDevice(fixture);
    const tablet = await connectDevice(fixture);
    const directory = await phone.files.createDirectory('자료');
    const note = await phone.files.createFile('자료/todo.md', encodeText('v1'));
    await fixture.sandbox.writeFile('cache/picked', encodeText('audio'));
    const attachment = await phone.files.importFile('자료/a.m4a', 'cache/picked');
    await syncInOrder(phone, tablet);
    return { fixture, phone, tablet, directory, note, attachment };
  }

  test('delivers a series of offline file operations to the other device', async () => {
    const { fixture, phone, tablet, directory, note, attachment } = await connectDevices();
    await phone.files.moveEntry(directory.id, '보관/자료');
    await phone.files.moveEntry(note.id, '보관/자료/Todo.md');
    await saveText(phone, '보관/자료/Todo.md', 'v2');
    await phone.files.copyEntry(attachment.id, 'copy.m4a');
    await phone.files.moveEntry(attachment.id, '.trash/a.m4a');
    await phone.files.createFile('empty.md', encodeText(''));

    await syncInOrder(phone, tablet);

    expect(await fetchTexts(tablet, fixture)).toEqual({
      '보관/자료/Todo.md': 'v2',
      'copy.m4a': 'audio',
      '.trash/a.m4a': 'audio',
      'empty.md': '',
    });
  });

  test('keeps both texts when two devices edit one note', async () => {
    const { fixture, phone, tablet } = await connectDevices();
    await saveText(phone, '자료/todo.md', 'v2');
    await saveText(tablet, '자료/todo.md', 'v3');

    await syncInOrder(phone, tablet, phone);

    expect(await fetchTexts(phone, fixture)).toMatchObject({
      '자료/todo.md': 'v2',
      [getConflictName('자료/todo')]: 'v3',
    });
  });

  test('permanently deletes a directory right after trashing it', async () => {
    const { fixture, phone, tablet, directory } = await connectDevices();
    await phone.files.moveEntry(directory.id, '.trash/자료');
    await syncInOrder(phone);

    await phone.files.deleteEntry(directory.id);
    await syncInOrder(phone, tablet);

    expect(await fetchTexts(tablet, fixture)).toEqual({});
  });
}
