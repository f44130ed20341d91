import { GalpiSystem } from '@/modules/galpi-system';
import { sandbox } from '@/platform/expo/sandbox';
import { sqliteProvider } from '@/platform/expo/sqliteProvider';

jest.mock('@/modules/galpi-system', () => ({ GalpiSystem: {} }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { document: { uri: 'file:///app/Documents/' }, cache: { uri: 'file:///app/Caches/' } },
}));

test('encodes each segment of a file URI', async () => {
  expect(await sandbox.getFileUri('cache/files/회 #1?.png')).toBe(
    'file:///app/Caches/files/%ED%9A%8C%20%231%3F.png',
  );
});

test('lists nested files by their sandbox paths', async () => {
  GalpiSystem.listFiles = async () => [{ relativePath: '7-1/a.png', sizeBytes: 3, modifiedAt: 5 }];

  expect(await sandbox.listFiles('cache/files')).toEqual([
    { path: 'cache/files/7-1/a.png', sizeBytes: 3, modifiedAt: 5 },
  ]);
});

test('opening a database excludes durable sandbox files from backups', async () => {
  GalpiSystem.excludeFromBackup = jest.fn();

  await sqliteProvider.openDatabase('vault.db');

  const [excludedUri] = GalpiSystem.excludeFromBackup.mock.lastCall;
  expect(await sandbox.getFileUri('data/vaults/1/a.m4a')).toContain(excludedUri);
});
