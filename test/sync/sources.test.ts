import { createLocalFixture } from '@/test/sources/support/localFixture';
import { createOneDriveFixture } from '@/test/sources/support/oneDriveFixture';
import { setUpWebDavServer } from '@/test/sources/support/webDavFixture';

import { describeSyncThroughSource } from './describeSyncThroughSource';

describe('sync through WebDAV', () => describeSyncThroughSource(setUpWebDavServer()));

describe('sync through OneDrive', () => describeSyncThroughSource(createOneDriveFixture));

describe('sync through a local directory', () => describeSyncThroughSource(createLocalFixture));
