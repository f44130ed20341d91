import {
  DEFAULT_VAULT_SETTINGS,
  getAttachmentDirectoryPath,
  getNewNoteDirectoryPath,
} from '@/services/vaultConfig/vaultSettings';
import { createVaultDriver } from '@/test/support/createVaultDriver';

const APP_JSON_PATH = '.obsidian/app.json';

async function readSettings(appJson: string) {
  const vault = await createVaultDriver({ [APP_JSON_PATH]: appJson });
  return vault.config.getSettings();
}

test.each(['{}', '{', '[]', 'null', ''])('uses the defaults when app.json is %j', async (json) => {
  expect(await readSettings(json)).toEqual(DEFAULT_VAULT_SETTINGS);
});

test('reads link and exclusion settings from a file with a BOM', async () => {
  const json =
    '\uFEFF{"newLinkFormat":"relative","useMarkdownLinks":true,"userIgnoreFilters":["A/"]}';

  expect(await readSettings(json)).toMatchObject({
    linkFormat: 'relative',
    usesMarkdownLinks: true,
    excludedPathPrefixes: ['A/'],
  });
});

test('ignores an invalid value and keeps the others', async () => {
  expect(await readSettings('{"newLinkFormat":7,"tabSize":2}')).toMatchObject({
    linkFormat: 'shortest',
    tabSize: 2,
  });
});

test('applies a device setting only where .obsidian has none', async () => {
  const { config } = await createVaultDriver({ [APP_JSON_PATH]: '{"newLinkFormat":"absolute"}' });

  await config.updateSettings({ linkFormat: 'relative', usesMarkdownLinks: true });

  expect(await config.getSettings()).toMatchObject({
    linkFormat: 'absolute',
    usesMarkdownLinks: true,
  });
});

test('lists the settings that .obsidian defines', async () => {
  const { config } = await createVaultDriver({ [APP_JSON_PATH]: '{"attachmentFolderPath":"a"}' });

  expect(await config.listObsidianKeys()).toEqual(['attachmentLocation']);
});

test('writes nothing to the vault when a setting changes', async () => {
  const vault = await createVaultDriver({ [APP_JSON_PATH]: '{}' });

  await vault.config.updateSettings({ dailyNoteDirectoryPath: 'Daily' });

  expect(await vault.syncAndReadSource()).toEqual({ [APP_JSON_PATH]: '{}' });
});

test('follows a setting that changes at the source', async () => {
  const { config, source, sync } = await createVaultDriver({ [APP_JSON_PATH]: '{"tabSize":2}' });
  await config.getSettings();

  source.setText(APP_JSON_PATH, '{"tabSize":8}');
  await sync.syncNow();

  expect(await config.getSettings()).toMatchObject({ tabSize: 8 });
});

test.each([
  ['/', ''],
  ['./', 'a/b'],
  ['./images', 'a/b/images'],
  ['Files/Images/', 'Files/Images'],
  ['../../outside', 'outside'],
])('attachmentFolderPath %j puts attachments of a/b/c.md in %j', async (path, expectedPath) => {
  const settings = await readSettings(JSON.stringify({ attachmentFolderPath: path }));

  expect(getAttachmentDirectoryPath(settings, 'a/b/c.md')).toBe(expectedPath);
});

test.each([
  ['root', ''],
  ['current', 'a/b'],
  ['folder', 'Inbox'],
])(
  'newFileLocation %j puts a note created from a/b in %j',
  async (newFileLocation, expectedPath) => {
    const settings = await readSettings(
      JSON.stringify({ newFileLocation, newFileFolderPath: 'Inbox' }),
    );

    expect(getNewNoteDirectoryPath(settings, 'a/b')).toBe(expectedPath);
  },
);
