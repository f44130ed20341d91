import { createHash } from 'node:crypto';

import { VAULT_MIGRATIONS } from '@/services/vaults/vaultSchema';

/** Devices have already run these. Append a migration, and its hash, instead of editing one. */
const RELEASED_MIGRATION_HASHES = ['dd2eaba76921d231'];

test('no released migration has changed', () => {
  const hashes = VAULT_MIGRATIONS.map((sql) =>
    createHash('sha256').update(sql).digest('hex').slice(0, 16),
  );

  expect(hashes).toEqual(RELEASED_MIGRATION_HASHES);
});
