import { setUpWebDavServer } from '@/test/sources/support/webDavFixture';
import { describeSyncThroughSource } from '@/test/sync/describeSyncThroughSource';

import { SERVER_NAMES, startRealServer } from './startRealServer';

describe.each(SERVER_NAMES)('sync through %s', (serverName) => {
  describeSyncThroughSource(setUpWebDavServer(() => startRealServer(serverName)));
});
