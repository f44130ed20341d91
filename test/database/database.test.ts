import { openDatabase } from '@/services/database/database';
import { InMemorySqliteProvider } from '@/test/fakes/InMemorySqliteProvider';

const CREATE_TABLE = 'CREATE TABLE items (name TEXT)';
const ADD_COLUMN = 'ALTER TABLE items ADD COLUMN quantity INTEGER DEFAULT 1';
const INSERT_ITEM = 'INSERT INTO items (name) VALUES (?)';

test('applies a new migration and keeps the stored rows', async () => {
  const sqlite = new InMemorySqliteProvider();
  const original = await openDatabase(sqlite, 'test', [CREATE_TABLE]);
  await original.runStatement(INSERT_ITEM, ['회의']);

  const migrated = await openDatabase(sqlite, 'test', [CREATE_TABLE, ADD_COLUMN]);

  expect(await migrated.selectRows('SELECT * FROM items')).toEqual([{ name: '회의', quantity: 1 }]);
});

test('refuses a database that a newer version wrote', async () => {
  const sqlite = new InMemorySqliteProvider();
  await openDatabase(sqlite, 'test', [CREATE_TABLE, ADD_COLUMN]);

  await expect(openDatabase(sqlite, 'test', [CREATE_TABLE])).rejects.toThrow('user_version 2');
});

test('rolls back a failed transaction without a concurrent statement', async () => {
  const database = await openDatabase(new InMemorySqliteProvider(), 'test', [CREATE_TABLE]);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runStatement(INSERT_ITEM, ['rolled back']);
      throw new Error('Task failed');
    }),
    database.runStatement(INSERT_ITEM, ['concurrent']),
  ]);

  expect(await database.selectRows('SELECT name FROM items')).toEqual([{ name: 'concurrent' }]);
});
