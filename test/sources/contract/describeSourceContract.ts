import { describeContents } from './describeContents';
import { describeListing } from './describeListing';
import { describeNames } from './describeNames';
import { describeStructure } from './describeStructure';
import type { CreateSourceFixture } from './sourceFixture';

/** What the sync engine relies on, which every `VaultSource` must do alike. */
export function describeSourceContract(createFixture: CreateSourceFixture) {
  describeListing(createFixture);
  describeContents(createFixture);
  describeStructure(createFixture);
  describeNames(createFixture);
}
