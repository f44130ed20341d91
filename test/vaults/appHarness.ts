import { WEBDAV_TEST_LOGIN } from '@/dev/testLogins';
import { type AppServices, createAppServices } from '@/services/appServices';
import { encodeText } from '@/services/files/bytes';
import { createTestPlatform } from '@/test/support/createTestPlatform';
import { type FileContents, TestServer } from '@/test/support/TestServer';

type TestApp = Awaited<ReturnType<typeof launchApp>>;

const cleanupFunctions: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const runCleanup of cleanupFunctions.splice(0)) await runCleanup();
});

async function closeVaults({ vaults }: Pick<AppServices, 'vaults'>) {
  for (const { id } of vaults.store.getState().records) await vaults.closeVault(id);
}

export async function launchApp(platform = createTestPlatform()) {
  const app = await createAppServices({ platform, getSettings: () => ({ isWifiOnly: false }) });
  cleanupFunctions.push(() => closeVaults(app));
  return { ...app, platform };
}

export async function relaunchApp(app: TestApp) {
  await closeVaults(app);
  return launchApp(app.platform);
}

export async function connectWebDavVault(files: FileContents = {}) {
  const app = await launchApp();
  const server = await TestServer.start();
  cleanupFunctions.push(() => server.dispose());
  server.writeFiles(files);
  const vault = await app.connector.addWebDavVault(
    { rootUrl: server.url, ...WEBDAV_TEST_LOGIN },
    'Notes',
  );
  await vault.sync.syncNow();
  return { app, vault, server };
}

export async function connectOneDriveVault(textsByPath: Record<string, string> = {}) {
  const app = await launchApp();
  const { graph } = app.platform;
  const directory = graph.drive.createDirectory('Notes');
  for (const [path, text] of Object.entries(textsByPath)) {
    graph.drive.writeFile(`Notes/${path}`, encodeText(text));
  }
  const { credentialKey } = await app.connector.signInToOneDrive();
  const vault = await app.connector.addOneDriveVault(credentialKey, directory);
  await vault.sync.syncNow();
  return { app, vault, graph };
}

export async function connectLocalVault(textsByPath: Record<string, string> = {}) {
  const app = await launchApp();
  for (const [path, text] of Object.entries(textsByPath)) {
    app.platform.directoryAccess.putFile(path, encodeText(text));
  }
  const vault = await app.connector.addLocalVault();
  await vault.sync.syncNow();
  return { app, vault };
}

export const VAULT_CONNECTORS = [
  ['WebDAV', connectWebDavVault],
  ['OneDrive', connectOneDriveVault],
  ['local', connectLocalVault],
] as const;
