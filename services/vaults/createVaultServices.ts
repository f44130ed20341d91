import type { DevicePlatform } from '@/platform/devicePlatform';
import { Attachments } from '@/services/attachments/attachments';
import { VaultBrowser } from '@/services/browsing/vaultBrowser';
import { Conflicts } from '@/services/conflicts/conflicts';
import type { Database } from '@/services/database/database';
import { Downloads } from '@/services/downloads/downloads';
import { FileCache } from '@/services/downloads/fileCache';
import { FileOperations } from '@/services/fileOperations/fileOperations';
import { FileTaskQueue } from '@/services/fileOperations/fileTaskQueue';
import { DatabaseFileStore } from '@/services/files/databaseFileStore';
import { VersionHistory } from '@/services/history/versionHistory';
import { NoteIndex } from '@/services/indexing/noteIndex';
import { Links } from '@/services/links/links';
import { NoteSessions } from '@/services/notes/noteSessions';
import { Recents } from '@/services/recents/recents';
import { VaultRecordings } from '@/services/recording/vaultRecordings';
import { NoteSearch } from '@/services/search/noteSearch';
import { RecentSearches } from '@/services/search/recentSearches';
import { Tags } from '@/services/search/tags';
import type { VaultSource } from '@/services/sources/vaultSource';
import { SyncEngine } from '@/services/sync/syncEngine';
import { Templates } from '@/services/templates/templates';
import { Trash } from '@/services/trash/trash';
import { VaultConfig } from '@/services/vaultConfig/vaultConfig';

import { createVaultEvents } from './vaultEvents';
import { getVaultStorage } from './vaultStorage';

interface VaultServicesDependencies {
  id: string;
  platform: Pick<DevicePlatform, 'sandbox' | 'network' | 'lifecycle' | 'audio' | 'speech'>;
  database: Database;
  source: VaultSource;
  isNetworkSource: boolean;
  getIsWifiOnly(): boolean;
}

export type VaultServices = ReturnType<typeof createVaultServices>;

/** Wires the services of one vault together without starting any of them. */
export function createVaultServices(dependencies: VaultServicesDependencies) {
  const { id, database, source, isNetworkSource, getIsWifiOnly } = dependencies;
  const { sandbox, network, lifecycle, audio, speech } = dependencies.platform;
  const { dataPath, cachePath } = getVaultStorage(id);
  const events = createVaultEvents();

  // The local copy and its synchronization.
  const files = new DatabaseFileStore({
    database,
    events,
    sandbox,
    stagingPath: `${dataPath}/staging`,
  });
  const cache = new FileCache({ sandbox, cachePath });
  const transfer = { database, files, source, sandbox, cache };
  const sync = new SyncEngine({
    ...transfer,
    events,
    network,
    lifecycle,
    isNetworkSource,
    getIsWifiOnly,
  });
  const downloads = new Downloads(transfer);
  const history = new VersionHistory({ database, files });
  const conflicts = new Conflicts({ database, files });

  // Data derived from the local copy.
  const config = new VaultConfig({ database, events });
  const index = new NoteIndex({ database, events });
  const search = new NoteSearch({ database, config });
  const tags = new Tags({ database, config });
  const links = new Links({ database, config, index });
  const browser = new VaultBrowser({ database, files });
  const recents = new Recents({ database, files, events });
  const recentSearches = new RecentSearches({ database, events });

  // Editing.
  const requestUpload = () => sync.requestUpload();
  const notes = new NoteSessions({ files, downloads, events, lifecycle, requestUpload });
  const flushOpenNotes = () => notes.flushAll();
  const fileTasks = new FileTaskQueue({ database, files, events, flushOpenNotes });
  const operations = new FileOperations({ files, fileTasks, links, flushOpenNotes });
  const trash = new Trash({ database, files, fileTasks });
  const templates = new Templates({ files, config, operations, downloads });
  const attachments = new Attachments({ files, config, links, downloads, sandbox });
  const recordings = new VaultRecordings({
    database,
    files,
    events,
    notes,
    links,
    downloads,
    trash,
    sandbox,
    audio,
    speech,
  });

  return {
    id,
    database,
    source,
    events,
    files,
    sync,
    downloads,
    history,
    conflicts,
    config,
    index,
    search,
    tags,
    links,
    browser,
    recents,
    recentSearches,
    notes,
    fileTasks,
    operations,
    trash,
    templates,
    attachments,
    recordings,
  };
}
