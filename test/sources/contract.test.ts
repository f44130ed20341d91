import { describeSourceContract } from './contract/describeSourceContract';
import { createLocalFixture } from './support/localFixture';
import { createOneDriveFixture } from './support/oneDriveFixture';
import { setUpWebDavServer } from './support/webDavFixture';

describe('WebDavSource on the dev server', () => describeSourceContract(setUpWebDavServer()));

describe('OneDriveSource', () => describeSourceContract(createOneDriveFixture));

describe('LocalSource', () => describeSourceContract(createLocalFixture));
