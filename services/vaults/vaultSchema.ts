import { BROWSING_SCHEMA } from '@/services/browsing/schema';
import { CONFLICTS_SCHEMA } from '@/services/conflicts/schema';
import { FILE_TASKS_SCHEMA } from '@/services/fileOperations/schema';
import { FILES_SCHEMA } from '@/services/files/schema';
import { HISTORY_SCHEMA } from '@/services/history/schema';
import { INDEXING_SCHEMA } from '@/services/indexing/schema';
import { LINKS_SCHEMA } from '@/services/links/schema';
import { RECENTS_SCHEMA } from '@/services/recents/schema';
import { RECORDING_SCHEMA } from '@/services/recording/schema';
import { SEARCH_SCHEMA } from '@/services/search/schema';
import { ONE_DRIVE_SCHEMA } from '@/services/sources/onedrive/schema';
import { SYNC_SCHEMA } from '@/services/sync/schema';
import { VAULT_CONFIG_SCHEMA } from '@/services/vaultConfig/schema';

/** Version 1. A released migration never changes: to change a table, append a new one. */
const INITIAL_SCHEMA = [
  FILES_SCHEMA,
  SYNC_SCHEMA,
  HISTORY_SCHEMA,
  CONFLICTS_SCHEMA,
  ONE_DRIVE_SCHEMA,
  VAULT_CONFIG_SCHEMA,
  FILE_TASKS_SCHEMA,
  BROWSING_SCHEMA,
  RECENTS_SCHEMA,
  INDEXING_SCHEMA,
  SEARCH_SCHEMA,
  LINKS_SCHEMA,
  RECORDING_SCHEMA,
].join('\n');

export const VAULT_MIGRATIONS = [INITIAL_SCHEMA];
