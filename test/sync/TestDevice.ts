import { Conflicts } from '@/services/conflicts/conflicts';
import { CONFLICTS_SCHEMA } from '@/services/conflicts/schema';
import { type Database, openDatabase } from '@/services/database/database';
import { Downloads } from '@/services/downloads/downloads';
import { FileCache } from '@/services/downloads/fileCache';
import { decodeText, encodeText } from '@/services/files/bytes';
import { DatabaseFileStore } from '@/services/files/databaseFileStore';
import { FILES_SCHEMA } from '@/services/files/schema';
import { HISTORY_SCHEMA } from '@/services/history/schema';
import { VersionHistory } from '@/services/history/versionHistory';
import { SourceError } from '@/services/sources/sourceError';
import { SYNC_SCHEMA } from '@/services/sync/schema';
import { SyncEngine } from '@/services/sync/syncEngine';
import { createVaultEvents } from '@/services/vaults/vaultEvents';
import { FakeAppLifecycle } from '@/test/fakes/FakeAppLifecycle';
import { FakeNetworkMonitor } from '@/test/fakes/FakeNetworkMonitor';
import { InMemorySandbox } from '@/test/fakes/InMemorySandbox';
import { InMemorySqliteProvider } from '@/test/fakes/InMemorySqliteProvider';
import { InMemoryStorage, InMemoryVaultSource } from '@/test/fakes/InMemoryVaultSource';
import { getEntry, getEntryId } from '@/test/support/vaultEntries';

import { type Interceptor, interceptSource, type SourceCall } from './interceptSource';

const DATABASE_NAME = 'vault';
const MIGRATIONS = [FILES_SCHEMA + SYNC_SCHEMA + HISTORY_SCHEMA + CONFLICTS_SCHEMA];

/** What outlives a launch of the app. */
interface Environment {
  sqlite: InMemorySqliteProvider;
  sandbox: InMemorySandbox;
  /** The source without interception, as another app sees it. */
  remote: InMemoryVaultSource;
  maxConcurrency: number;
}

/** One launch of the app, with the file store and the services that sync it. */
export class TestDevice {
  readonly events = createVaultEvents();
  readonly network = new FakeNetworkMonitor();
  readonly lifecycle = new FakeAppLifecycle();
  readonly isNetworkSource = true;
  readonly sandbox: InMemorySandbox;
  readonly remote: InMemoryVaultSource;
  readonly files: DatabaseFileStore;
  readonly sync: SyncEngine;
  readonly history: VersionHistory;
  readonly conflicts: Conflicts;
  readonly downloads: Downloads;

  calls: SourceCall[] = [];
  interceptor: Interceptor | null = null;
  isWifiOnly = false;
  private isKilled = false;

  static launch(storage = new InMemoryStorage(), maxConcurrency = 4): Promise<TestDevice> {
    const sandbox = new InMemorySandbox();
    const remote = new InMemoryVaultSource(sandbox, storage);
    return TestDevice.open({
      sqlite: new InMemorySqliteProvider(),
      sandbox,
      remote,
      maxConcurrency,
    });
  }

  private static async open(environment: Environment): Promise<TestDevice> {
    const database = await openDatabase(environment.sqlite, DATABASE_NAME, MIGRATIONS);
    return new TestDevice(environment, database);
  }

  private constructor(
    private readonly environment: Environment,
    readonly database: Database,
  ) {
    const { sandbox, remote, maxConcurrency } = environment;
    const { events, network, lifecycle, isNetworkSource } = this;
    const source = interceptSource(remote, maxConcurrency, async (call, send) => {
      if (this.isKilled) throw new SourceError('unreachable', 'The process was killed');
      this.calls.push(call);
      return this.interceptor ? this.interceptor(call, send) : send();
    });
    const files = new DatabaseFileStore({ database, events, sandbox, stagingPath: 'data/staging' });
    const cache = new FileCache({ sandbox, cachePath: 'cache/vault' });
    const dependencies = { database, files, source, sandbox, cache };
    const getIsWifiOnly = () => this.isWifiOnly;

    this.sandbox = sandbox;
    this.remote = remote;
    this.files = files;
    this.sync = new SyncEngine({
      ...dependencies,
      events,
      network,
      lifecycle,
      isNetworkSource,
      getIsWifiOnly,
    });
    this.history = new VersionHistory(dependencies);
    this.conflicts = new Conflicts(dependencies);
    this.downloads = new Downloads(dependencies);
  }

  /** Kills this launch without any cleanup, and returns the next one. */
  relaunch(): Promise<TestDevice> {
    this.isKilled = true;
    return TestDevice.open(this.environment);
  }

  async dispose() {
    await this.sync.stop();
    await this.environment.sqlite.deleteDatabase(DATABASE_NAME);
  }

  getEntry(path: string) {
    return getEntry(this, path);
  }

  getEntryId(path: string) {
    return getEntryId(this, path);
  }

  async openNote(path: string) {
    return this.downloads.fetchNote(await this.getEntryId(path));
  }

  createNote(path: string, text: string) {
    return this.files.createFile(path, encodeText(text));
  }

  async editNote(path: string, text: string) {
    return this.files.saveFile(await this.openNote(path), encodeText(text));
  }

  async importAttachment(path: string, text: string) {
    await this.sandbox.writeFile('cache/picked', encodeText(text));
    return this.files.importFile(path, 'cache/picked');
  }

  async moveEntry(path: string, destinationPath: string) {
    return this.files.moveEntry(await this.getEntryId(path), destinationPath);
  }

  async deleteEntry(path: string) {
    await this.files.deleteEntry(await this.getEntryId(path));
  }

  async listPaths(): Promise<string[]> {
    return (await this.files.listDescendants('')).map(({ path }) => path).sort();
  }

  /** The text of every file that is in the database, by path. */
  async getTexts(): Promise<Record<string, string | null>> {
    const rows = await this.database.selectRows<{ path: string; bytes: Uint8Array }>(
      'SELECT path, bytes FROM entries JOIN contents ON entry_id = id',
    );
    return Object.fromEntries(rows.map(({ path, bytes }) => [path, decodeText(bytes)]));
  }

  async getVersionTexts(path: string): Promise<(string | null)[]> {
    const versions = await this.history.listVersions(await this.getEntryId(path));
    const contents = await Promise.all(versions.map(({ id }) => this.history.readVersion(id)));
    return contents.map((bytes) => bytes && decodeText(bytes));
  }

  getCalledPaths(method: SourceCall['method']): string[] {
    return this.calls.filter((call) => call.method === method).map(({ path }) => path);
  }
}
