import { describeNames } from '@/test/sources/contract/describeNames';
import { describeSourceContract } from '@/test/sources/contract/describeSourceContract';
import { setUpWebDavServer } from '@/test/sources/support/webDavFixture';

import { SERVER_NAMES, startRealServer } from './startRealServer';

/** Legal on a POSIX file system, but not on OneDrive. */
const POSIX_STEMS = ['왜?', '회의 10:30', '"a" <b> *|', 'back\\slash', ' padded '];

describe.each(SERVER_NAMES)('%s', (name) => {
  // rclone has no compression setting.
  describe.each(name === 'rclone' ? [false] : [false, true])('compression: %s', (isCompressed) => {
    const createFixture = setUpWebDavServer(() => startRealServer(name, { isCompressed }));

    describeSourceContract(createFixture);
    describeNames(createFixture, POSIX_STEMS);
  });
});
