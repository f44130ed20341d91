import { createRecentItems } from '@/components/files/recentItems';
import { createTestVault } from '@/test/support/createTestVault';
import { getEntry } from '@/test/support/vaultEntries';

afterEach(() => jest.restoreAllMocks());

test('starts a new group at local midnight', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2028-01-09T12:00'));
  const vault = await createTestVault({ 'a.md': '', 'b.md': '', 'c.md': '' });
  const notes = [
    { entry: await getEntry(vault, 'a.md'), usedAt: Date.parse('2028-01-09T08:00') },
    { entry: await getEntry(vault, 'b.md'), usedAt: Date.parse('2028-01-09T00:00') },
    { entry: await getEntry(vault, 'c.md'), usedAt: Date.parse('2028-01-08T23:59') },
  ];

  const items = createRecentItems([], notes);

  expect(items.map((item) => item.isFirst)).toEqual([true, false, true]);
});
